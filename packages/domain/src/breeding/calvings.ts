import { type CalendarDate, countDaysBetween } from '../calendar/index.ts';

/** Allows for a calf whose birth date was estimated or corrected. */
export const MAX_SAME_CALVING_GAP_DAYS = 60;

export function isSameCalving(leftDate: CalendarDate, rightDate: CalendarDate): boolean {
  return Math.abs(countDaysBetween(leftDate, rightDate)) <= MAX_SAME_CALVING_GAP_DAYS;
}

/** A calf registered with its dam implies a calving. Returns the dates of those with no event. */
export function listImpliedCalvingDates(
  recordedDates: readonly CalendarDate[],
  calfBirthDates: readonly CalendarDate[],
): CalendarDate[] {
  const impliedDates: CalendarDate[] = [];
  for (const birthDate of [...calfBirthDates].sort()) {
    if (![...recordedDates, ...impliedDates].some((date) => isSameCalving(date, birthDate))) {
      impliedDates.push(birthDate);
    }
  }
  return impliedDates;
}
