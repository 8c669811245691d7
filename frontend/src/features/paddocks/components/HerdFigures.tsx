import { calculateMeanWeightKg, type HerdTotals } from '@aboio/domain/stocking';
import { calculateGainPerDay } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile, Text } from '@/components/ui';
import { formatAdg, formatCount, formatFixed, formatKg, joinDetails } from '@/i18n';

interface TotalsProps {
  totals: HerdTotals;
}

export function HeadCount({ headCount }: { headCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="bodyStrong" isTabular>
      {formatCount(headCount)}
      <Text variant="caption" color="muted">{` ${t('common.units.head')}`}</Text>
    </Text>
  );
}

/** The mean weight and ADG of a group, as the last line of its row. */
export function WeightLine({ totals }: TotalsProps): ReactNode {
  const meanWeightKg = calculateMeanWeightKg(totals);
  const gainKgPerDay = calculateGainPerDay(totals.gainKg, totals.gainDayCount);
  if (meanWeightKg === null) {
    return null;
  }
  return (
    <Text variant="caption" color="muted" className="mt-0.5">
      {joinDetails(
        formatKg(Math.round(meanWeightKg)),
        gainKgPerDay !== null && formatAdg(gainKgPerDay),
      )}
    </Text>
  );
}

export function HerdMetrics({ totals }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  const unweighedCount = totals.headCount - totals.weighedCount;
  return (
    <>
      <MetricRow>
        <MetricTile
          label={t('herd.labels.animals')}
          value={formatCount(totals.headCount)}
          unit={t('common.units.head')}
        />
        <MetricTile
          label={t('paddocks.metrics.meanWeight')}
          value={formatFixed(calculateMeanWeightKg(totals), 0)}
          unit={t('common.units.kg')}
        />
        <MetricTile
          label={t('paddocks.metrics.dailyGain')}
          value={formatFixed(calculateGainPerDay(totals.gainKg, totals.gainDayCount), 3)}
        />
      </MetricRow>
      {unweighedCount > 0 && (
        <Text variant="helper" color="secondary">
          {t('paddocks.metrics.unweighed', { count: unweighedCount })}
        </Text>
      )}
    </>
  );
}
