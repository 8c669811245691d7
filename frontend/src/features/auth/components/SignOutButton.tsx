import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="dangerOutline"
      icon="log-out-outline"
      label={t('auth.signOut.action')}
      onPress={signOut}
      className="mt-3"
    />
  );
}
