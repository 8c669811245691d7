import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/store';

import { InviteCodeForm } from '../components/InviteCodeForm';
import { acceptInvite } from '../store/inviteThunks';

/** Takes the code of a signed-in user. */
export function JoinFarmScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <InviteCodeForm
      submitLabel={t('members.join.accept')}
      onSubmit={(request) => dispatch(acceptInvite(request))}
    />
  );
}
