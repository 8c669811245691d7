import { describe, expect, it } from 'vitest';

import {
  addCalendarDays,
  addCalendarMonths,
  calendarDateSchema,
  countCompletedMonths,
  getDateInTimeZone,
} from '../index.ts';

describe('calendar dates', () => {
  it('adds days across a leap day', () => {
    expect(addCalendarDays('2024-02-28', 2)).toBe('2024-03-01');
  });

  it('clamps an added month to its last day', () => {
    expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it.each([
    ['2025-01-14', 11],
    ['2025-01-15', 12],
  ])('counts completed months from 2024-01-15 to %s', (endDate, expected) => {
    expect(countCompletedMonths('2024-01-15', endDate)).toBe(expected);
  });

  it.each([
    ['2027-02-28', 12],
    ['2027-03-01', 13],
  ])('counts completed months from 2026-01-31 to %s', (endDate, expected) => {
    expect(countCompletedMonths('2026-01-31', endDate)).toBe(expected);
  });

  it('rejects a day that the month does not have', () => {
    expect(calendarDateSchema.safeParse('2027-02-30').success).toBe(false);
  });
});

describe('getDateInTimeZone', () => {
  it.each([
    ['America/Sao_Paulo', '2027-03-11'],
    ['America/Rio_Branco', '2027-03-10'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getDateInTimeZone(new Date('2027-03-11T04:00:00Z'), timeZone)).toBe(expected);
  });
});
