import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { z } from 'zod';

/** A day as `YYYY-MM-DD`, with no time zone. Text order is chronological order. */
export type CalendarDate = string;

/** A UTC time as `Date.prototype.toISOString` writes it. Text order is chronological order. */
export type Instant = string;

export const calendarDateSchema = z.iso
  .date('date_invalid')
  .refine((date) => date >= '1950-01-01' && date <= '2199-12-31', 'date_invalid');

export const instantSchema = z.iso.datetime({ precision: 3 });

function formatUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/**
 * A month from 31 January ends on 1 March, so subtracting the count from `endDate` never passes
 * `startDate`. `differenceInMonths` breaks that at the end of February.
 */
export function countCompletedMonths(startDate: CalendarDate, endDate: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(endDate, startDate, { in: utc });
  const isLastMonthComplete = utc(endDate).getDate() >= utc(startDate).getDate();
  return Math.max(0, isLastMonthComplete ? monthCount : monthCount - 1);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatUtcDate(addMonths(date, monthCount, { in: utc }));
}
