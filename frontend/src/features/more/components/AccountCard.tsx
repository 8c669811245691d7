import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import { PersonCard } from '@/features/auth/components/PersonCard';
import { useAccount, useActiveFarm } from '@/store';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { role } = useActiveFarm();

  return (
    <PersonCard name={user.name} email={user.email}>
      <StatusPill tone="success" label={t(`common.roles.${role}`)} />
    </PersonCard>
  );
}
