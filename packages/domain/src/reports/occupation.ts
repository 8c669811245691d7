import { clamp, sumBy } from 'es-toolkit';

import { type CalendarDate, countDaysBetween } from '../calendar/index.ts';
import type { Period } from '../finance/index.ts';
import type { GrazingPeriod } from '../stocking/index.ts';
import { countPeriodDays } from './periods.ts';

export interface Occupation {
  occupiedDayCount: number;
  restDayCount: number;
}

/**
 * `grazingPeriods` are merged and in chronological order. The days before the first one are not
 * rest, since nothing is known about them.
 */
export function calculateOccupation(
  grazingPeriods: readonly GrazingPeriod[],
  period: Period,
): Occupation {
  const dayCount = countPeriodDays(period);
  function getDayIndex(date: CalendarDate | null | undefined): number {
    return date ? clamp(countDaysBetween(period.startDate, date), 0, dayCount) : dayCount;
  }
  const occupiedDayCount = sumBy(
    grazingPeriods,
    ({ startDate, endDate }) => getDayIndex(endDate) - getDayIndex(startDate),
  );
  const recordedDayCount = dayCount - getDayIndex(grazingPeriods[0]?.startDate);
  return { occupiedDayCount, restDayCount: recordedDayCount - occupiedDayCount };
}
