import { addCalendarDays, type CalendarDate, countCompletedMonths } from '../calendar/index.ts';

const MIN_BRUCELLOSIS_AGE_MONTHS = 3;
export const MAX_BRUCELLOSIS_AGE_MONTHS = 8;

/** Returns the last day of the withdrawal, or null when `withdrawalDays` is 0. */
export function getWithdrawalEndDate(
  treatmentDate: CalendarDate,
  withdrawalDays: number,
): CalendarDate | null {
  return withdrawalDays === 0 ? null : addCalendarDays(treatmentDate, withdrawalDays);
}

export function getReleaseDate(withdrawalEndDate: CalendarDate): CalendarDate {
  return addCalendarDays(withdrawalEndDate, 1);
}

export function isBrucellosisVaccinationAge(birthDate: CalendarDate, date: CalendarDate): boolean {
  const ageMonths = countCompletedMonths(birthDate, date);
  return ageMonths >= MIN_BRUCELLOSIS_AGE_MONTHS && ageMonths <= MAX_BRUCELLOSIS_AGE_MONTHS;
}
