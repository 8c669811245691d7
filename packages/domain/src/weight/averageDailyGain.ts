import { type CalendarDate, countDaysBetween } from '../calendar/index.ts';
import { roundToDecimals } from '../numbers/index.ts';

export interface DailyWeight {
  date: CalendarDate;
  weightKg: number;
}

/**
 * Returns kg/day rounded to 3 decimals, or null when there is no interval. For a group, pass the
 * total gain and the total animal-days. Null arguments are what SQL `SUM` gives for no rows.
 */
export function calculateGainPerDay(gainKg: number | null, dayCount: number | null): number | null {
  if (gainKg === null || dayCount === null || dayCount === 0) {
    return null;
  }
  return roundToDecimals(gainKg / dayCount, 3);
}

/** Returns kg/day rounded to 3 decimals, or null when `previous.date` equals `latest.date`. */
export function calculateAverageDailyGain(
  previous: DailyWeight,
  latest: DailyWeight,
): number | null {
  return calculateGainPerDay(
    latest.weightKg - previous.weightKg,
    countDaysBetween(previous.date, latest.date),
  );
}
