import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile } from '@/components/ui';
import { formatCount, formatFixed } from '@/i18n';

import type { AnimalTotals } from '../../repositories/animalListRepository';

export function AnimalTotalsRow({ totals }: { totals?: AnimalTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <MetricRow>
      <MetricTile
        label={t('herd.labels.animals')}
        value={formatCount(totals?.headCount)}
        unit={t('common.units.head')}
      />
      <MetricTile
        label={t('herd.list.meanWeight')}
        value={formatFixed(totals?.meanWeightKg, 0)}
        unit={t('common.units.kg')}
      />
      <MetricTile label={t('herd.list.gain')} value={formatFixed(totals?.gainKgPerDay, 3)} />
    </MetricRow>
  );
}
