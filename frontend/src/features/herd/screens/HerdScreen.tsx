import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '@/components/ui';
import { TabHeader } from '@/navigation/TabHeader';
import { useContributions } from '@/registry/useContributions';

export function HerdScreen(): ReactNode {
  const { t } = useTranslation();
  const sections = sortBy(useContributions('herdSections'), ['order']);
  const [sectionKey, setSectionKey] = useState('animals');
  const section = sections.find(({ key }) => key === sectionKey);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Herd')}>
        <SegmentedControl
          options={sections.map(({ key, label }) => ({ value: key, label }))}
          value={sectionKey}
          onChange={setSectionKey}
        />
      </TabHeader>
      {section && <section.component />}
    </Screen>
  );
}
