import { addCalendarDays, type CalendarDate } from '../calendar/index.ts';
import { roundToDecimals } from '../numbers/index.ts';
import type { DailyWeight } from '../weight/index.ts';

/** Over a shorter interval, gut fill outweighs growth, so rankings and projections skip it. */
export const MIN_RELIABLE_INTERVAL_DAYS = 14;

const MAX_PROJECTION_DAYS = 3 * 365;

/** Returns null when the animal is not gaining, or would need more than three years. */
export function projectTargetDate(
  latest: DailyWeight,
  gainKgPerDay: number | null,
  targetWeightKg: number,
): CalendarDate | null {
  if (latest.weightKg >= targetWeightKg) {
    return latest.date;
  }
  if (gainKgPerDay === null || gainKgPerDay <= 0) {
    return null;
  }
  const dayCount = Math.ceil(roundToDecimals((targetWeightKg - latest.weightKg) / gainKgPerDay, 6));
  return dayCount > MAX_PROJECTION_DAYS ? null : addCalendarDays(latest.date, dayCount);
}
