import { sortBy } from 'es-toolkit';

import type { CalendarDate } from '../calendar/index.ts';

/** `endDate` is null while the period lasts. */
export interface GrazingPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

/** Merges the periods that overlap or touch, and returns the result in chronological order. */
export function mergeGrazingPeriods(periods: readonly GrazingPeriod[]): GrazingPeriod[] {
  const mergedPeriods: GrazingPeriod[] = [];
  for (const { startDate, endDate } of sortBy(periods, ['startDate'])) {
    const latest = mergedPeriods.at(-1);
    if (!latest || (latest.endDate !== null && latest.endDate < startDate)) {
      mergedPeriods.push({ startDate, endDate });
    } else if (latest.endDate !== null && (endDate === null || endDate > latest.endDate)) {
      latest.endDate = endDate;
    }
  }
  return mergedPeriods;
}
