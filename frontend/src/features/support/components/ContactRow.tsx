import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/ui';
import { SupportContacts } from '@/features/auth/components/SupportContacts';
import { useAppNavigation } from '@/navigation/routes';

export function ContactRow({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SupportContacts title={title}>
      <ShortcutTile
        icon="pulse-outline"
        label={t('support.diagnostics.title')}
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </SupportContacts>
  );
}
