import { calculateMeanWeightKg, type HerdTotals } from '@aboio/domain/stocking';
import { calculateGainPerDay } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { AnimalTotalsRow } from '@/features/herd/components/list/AnimalTotalsRow';
import { formatMeanWeightAndGain } from '@/features/herd/labels';
import { formatCount } from '@/i18n';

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
      {formatMeanWeightAndGain(meanWeightKg, gainKgPerDay)}
    </Text>
  );
}

export function UnweighedNote({ totals }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  const count = totals.headCount - totals.weighedCount;
  return (
    count > 0 && (
      <Text variant="helper" color="secondary">
        {t('paddocks.metrics.unweighed', { count })}
      </Text>
    )
  );
}

export function HerdMetrics({ totals }: TotalsProps): ReactNode {
  return (
    <>
      <AnimalTotalsRow
        totals={{
          headCount: totals.headCount,
          meanWeightKg: calculateMeanWeightKg(totals),
          gainKgPerDay: calculateGainPerDay(totals.gainKg, totals.gainDayCount),
        }}
      />
      <UnweighedNote totals={totals} />
    </>
  );
}
