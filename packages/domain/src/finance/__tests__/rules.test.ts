import { describe, expect, it } from 'vitest';

import {
  deriveId,
  deriveNextId,
  flattenCostCentreTree,
  getCropYearPeriod,
  getMonthPeriod,
  getUrgency,
  getValidTradeValue,
  positiveCentsSchema,
  scheduleSeries,
} from '../index.ts';

describe('series', () => {
  const terms = { amountCents: 100_000, dueDate: '2027-01-31', seriesLength: 3 };

  it('gives the first installment the odd cent and keeps the day of the month', () => {
    expect(scheduleSeries({ ...terms, seriesKind: 'installments' })).toEqual([
      { amountCents: 33_334, dueDate: '2027-01-31' },
      { amountCents: 33_333, dueDate: '2027-02-28' },
      { amountCents: 33_333, dueDate: '2027-03-31' },
    ]);
  });

  it('repeats the whole amount in a monthly series', () => {
    const schedule = scheduleSeries({ ...terms, seriesKind: 'monthly' });

    expect(schedule.map(({ amountCents }) => amountCents)).toEqual([100_000, 100_000, 100_000]);
  });

  it.each([0, 121, 1.5])('refuses a length of %d', (seriesLength) => {
    expect(() => scheduleSeries({ ...terms, seriesKind: 'monthly', seriesLength })).toThrow(
      RangeError,
    );
  });
});

it.each([
  [0, 'amount_not_positive'],
  [-1, 'amount_not_positive'],
  [100_000_000_000, 'amount_too_large'],
  [1e22, 'amount_too_large'],
  [10.5, 'amount_invalid'],
  [NaN, 'amount_invalid'],
  [null, 'amount_invalid'],
])('refuses an amount of %d cents with %s', (amountCents, code) => {
  expect(positiveCentsSchema.safeParse(amountCents).error.issues[0].message).toBe(code);
});

it.each([
  ['2027-03-14', 'overdue'],
  ['2027-03-15', 'withinWeek'],
  ['2027-03-22', 'withinWeek'],
  ['2027-03-23', 'withinMonth'],
  ['2027-04-15', 'later'],
])('on 15 March, an entry due on %s is %s', (dueDate, urgency) => {
  expect(getUrgency(dueDate, '2027-03-15')).toBe(urgency);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthPeriod('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it.each([
  ['2027-06-30', '2026-07-01'],
  ['2027-07-01', '2027-07-01'],
])('puts %s in the crop year that starts on %s', (date, startDate) => {
  expect(getCropYearPeriod(date).startDate).toBe(startDate);
});

it('skips a derived id that is taken although the count of rows points to it', () => {
  const entryId = '0190b9a2-7c00-7000-8000-000000000001';

  const nextId = deriveNextId('settlement', entryId, [deriveId('settlement', entryId, 1)]);

  expect(nextId).toBe(deriveId('settlement', entryId, 2));
});

describe('trade value', () => {
  const price = {
    headCount: 60,
    priceUnit: 'arroba',
    unitPriceCents: 32_000,
    totalWeightKg: 60 * 540,
    yieldPercent: 54,
    deductionCents: 0,
  };

  it.each([
    ['per arroba', {}, 37_324_800],
    ['per kg', { priceUnit: 'kg', unitPriceCents: 1150 }, 37_260_000],
    ['per head', { priceUnit: 'head', unitPriceCents: 280_000, totalWeightKg: null }, 16_800_000],
    ['less its deductions', { deductionCents: 559_872 }, 36_764_928],
  ])('prices 60 head of 540 kg %s', (_name, overrides, netCents) => {
    expect(getValidTradeValue({ ...price, ...overrides }).netCents).toBe(netCents);
  });

  it.each([
    [{ totalWeightKg: null }, 'trade_weight_required'],
    [{ yieldPercent: null }, 'trade_yield_required'],
    [{ totalWeightKg: 540 }, 'trade_weight_out_of_range'],
    [{ unitPriceCents: 99_999_999_999 }, 'trade_total_too_large'],
    [{ deductionCents: 37_324_800 }, 'deduction_too_large'],
  ])('refuses %o with %s', (overrides, code) => {
    expect(() => getValidTradeValue({ ...price, ...overrides })).toThrow(code);
  });
});

describe('cost centre tree', () => {
  function listDepths(parentIds) {
    const centres = Object.entries(parentIds).map(([id, parentId]) => ({ id, name: id, parentId }));
    return flattenCostCentreTree(centres).map(({ id, depth }) => `${id}${depth}`);
  }

  it.each([
    [
      'lists each parent before its children',
      { c: null, a: 'c', d: 'a', b: null },
      ['b0', 'c0', 'a1', 'd2'],
    ],
    ['cuts a cycle at its least id', { c: 'b', b: 'c', a: 'c' }, ['b0', 'c1', 'a2']],
    ['makes a root of a centre that is its own parent', { a: 'a' }, ['a0']],
    ['makes a root of a centre whose parent is missing', { a: 'z' }, ['a0']],
  ])('%s', (_name, parentIds, expected) => {
    expect(listDepths(parentIds)).toEqual(expected);
  });
});
