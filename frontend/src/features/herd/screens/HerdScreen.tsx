import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { TabHeader } from '@/navigation/TabHeader';

import { EmptyHerd } from '../components/EmptyHerd';

export function HerdScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Herd')} />
      <EmptyHerd />
    </Screen>
  );
}
