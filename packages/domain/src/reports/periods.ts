import { z } from 'zod';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
} from '../calendar/index.ts';
import { getCropYearPeriod, getMonthPeriod, type Period } from '../finance/index.ts';

const MAX_PERIOD_DAYS = 3653;

export const reportPeriodSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine((period) => period.startDate <= period.endDate, {
    path: ['endDate'],
    error: 'report_period_reversed',
  })
  .refine((period) => countPeriodDays(period) <= MAX_PERIOD_DAYS, {
    path: ['endDate'],
    error: 'report_period_too_long',
  });

export const PERIOD_PRESETS = [
  'cropYear',
  'previousCropYear',
  'month',
  'previousMonth',
  'last30Days',
  'last90Days',
  'last12Months',
  'year',
  'previousYear',
  'next90Days',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Returns the whole period, so the current safra, month and year end after `today`. */
export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): Period {
  switch (preset) {
    case 'cropYear':
      return getCropYearPeriod(today);
    case 'previousCropYear':
      return getCropYearPeriod(addCalendarMonths(today, -12));
    case 'month':
      return getMonthPeriod(today);
    case 'previousMonth':
      return getMonthPeriod(addCalendarMonths(today, -1));
    case 'last30Days':
      return { startDate: addCalendarDays(today, -29), endDate: today };
    case 'last90Days':
      return { startDate: addCalendarDays(today, -89), endDate: today };
    case 'last12Months':
      return { startDate: getMonthPeriod(addCalendarMonths(today, -11)).startDate, endDate: today };
    case 'year':
      return { startDate: `${today.slice(0, 4)}-01-01`, endDate: `${today.slice(0, 4)}-12-31` };
    case 'previousYear':
      return getPresetPeriod('year', addCalendarMonths(today, -12));
    case 'next90Days':
      return { startDate: today, endDate: addCalendarDays(today, 89) };
  }
}

/** Returns the month of `date` as `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns each month that `period` touches, as `YYYY-MM`. */
export function listMonthKeys({ startDate, endDate }: Period): string[] {
  const monthKeys: string[] = [];
  let date = getMonthPeriod(startDate).startDate;
  while (date <= endDate) {
    monthKeys.push(getMonthKey(date));
    date = addCalendarMonths(date, 1);
  }
  return monthKeys;
}

export function countPeriodDays({ startDate, endDate }: Period): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isInPeriod(date: CalendarDate, { startDate, endDate }: Period): boolean {
  return date >= startDate && date <= endDate;
}
