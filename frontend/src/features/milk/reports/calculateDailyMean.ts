import { calculateRatio } from '@aboio/domain/reports';
import { sumBy } from 'es-toolkit';

import type { MeasuredTotal } from '../repositories/milkRepository';

/** Returns the litres per cow and complete day, or null when no day is complete. */
export function calculateDailyMean(totals: readonly MeasuredTotal[]): number | null {
  return calculateRatio(
    sumBy(totals, ({ completeDayLitres }) => completeDayLitres),
    sumBy(totals, ({ completeDayCount }) => completeDayCount),
  );
}
