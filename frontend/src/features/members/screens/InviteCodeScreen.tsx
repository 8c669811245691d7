import type { InviteCodeRequest } from '@aboio/domain/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

import { InviteCodeForm } from '../components/InviteCodeForm';
import { previewInvite } from '../store/inviteThunks';

/** Takes the code of a person who is not signed in. */
export function InviteCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  async function openInvite({ code }: InviteCodeRequest): Promise<void> {
    navigation.replace('InviteAccount', { code, preview: await dispatch(previewInvite({ code })) });
  }

  return <InviteCodeForm submitLabel={t('common.actions.continue')} onSubmit={openInvite} />;
}
