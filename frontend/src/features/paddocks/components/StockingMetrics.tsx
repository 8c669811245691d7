import { calculateFarmStocking } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile } from '@/components/ui';
import { formatFixed, formatNumber } from '@/i18n';

import type { PaddockSummary } from '../repositories/paddockRepository';

/** From this area on, the decimals would not fit in a tile. */
const MIN_ROUNDED_AREA_HA = 1000;

export function StockingMetrics({ paddocks }: { paddocks: readonly PaddockSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { areaHa, headPerHa, animalUnitsPerHa } = calculateFarmStocking(paddocks);
  return (
    <MetricRow>
      <MetricTile
        label={t('herd.labels.area')}
        value={formatNumber(areaHa, (areaHa ?? 0) < MIN_ROUNDED_AREA_HA ? 2 : 0)}
        unit={t('common.units.hectare')}
      />
      <MetricTile label={t('paddocks.metrics.headPerHa')} value={formatFixed(headPerHa, 2)} />
      <MetricTile
        label={t('paddocks.metrics.animalUnitsPerHa')}
        value={formatFixed(animalUnitsPerHa, 2)}
      />
    </MetricRow>
  );
}
