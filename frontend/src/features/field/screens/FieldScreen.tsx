import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody } from '@/components/ui';
import { TabHeader } from '@/navigation/TabHeader';
import { useContributions } from '@/registry/useContributions';
import { useSyncNow } from '@/store';

export function FieldScreen(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const sections = sortBy(useContributions('fieldSections'), ['order']);
  const floatingActions = useContributions('fieldFloatingActions');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Field')} />
      <ScrollBody onRefresh={syncNow} hasFloatingAction={floatingActions.length > 0}>
        {sections.map(({ component: Section }, index) => (
          <Section key={index} />
        ))}
      </ScrollBody>
      {floatingActions.map((Action, index) => (
        <Action key={index} />
      ))}
    </Screen>
  );
}
