import { expect, it } from 'vitest';

import {
  createWeightBands,
  getAgeBand,
  getAgingBand,
  getPresetPeriod,
  projectTargetDate,
  reportPeriodSchema,
} from '../index.ts';

it.each([
  ['cropYear', '2027-06-30', '2026-07-01', '2027-06-30'],
  ['cropYear', '2027-07-01', '2027-07-01', '2028-06-30'],
  ['previousCropYear', '2027-01-08', '2025-07-01', '2026-06-30'],
  ['previousMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['last30Days', '2027-01-30', '2027-01-01', '2027-01-30'],
  ['previousYear', '2027-01-08', '2026-01-01', '2026-12-31'],
  ['next90Days', '2027-01-01', '2027-01-01', '2027-03-31'],
  ['last12Months', '2027-01-08', '2026-02-01', '2027-01-08'],
])('resolves %s on %s to %s through %s', (preset, today, startDate, endDate) => {
  expect(getPresetPeriod(preset, today)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-01-02', '2027-01-01', 'report_period_reversed'],
  ['2016-01-01', '2027-01-01', 'report_period_too_long'],
])('refuses the period from %s to %s', (startDate, endDate, expectedCode) => {
  const { error } = reportPeriodSchema.safeParse({ startDate, endDate });

  expect(error.issues[0].message).toBe(expectedCode);
});

it.each([
  [12, 'upTo12'],
  [13, 'upTo24'],
  [24, 'upTo24'],
  [25, 'upTo36'],
  [36, 'upTo36'],
  [37, 'over36'],
])('puts %i completed months in the band %s', (monthCount, expectedBand) => {
  expect(getAgeBand(monthCount)).toBe(expectedBand);
});

it.each([
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
])('puts %i days overdue in the band %s', (dayCount, expectedBand) => {
  expect(getAgingBand(dayCount)).toBe(expectedBand);
});

it('adds a band for a heaviest weight that is on a limit', () => {
  expect(createWeightBands(405, 410)).toEqual([
    { minKg: 400, maxKg: 410 },
    { minKg: 410, maxKg: 420 },
  ]);
});

it.each([
  [400, 0.7, '2027-01-31'],
  [400, 2, '2027-01-12'],
  [421, null, '2027-01-01'],
  [400, -0.2, null],
  [400, 0.001, null],
])('projects 421 kg from %d kg at %s kg/day on %s', (weightKg, gainKgPerDay, expectedDate) => {
  expect(projectTargetDate({ date: '2027-01-01', weightKg }, gainKgPerDay, 421)).toBe(expectedDate);
});
