import { expect, it } from 'vitest';

import { summarizeWeights } from '../index.ts';

const WEIGHTS = [
  { weightKg: 400, gainKg: 30, dayCount: 30 },
  { weightKg: 409, gainKg: 30, dayCount: 90 },
  { weightKg: 421, gainKg: null, dayCount: null },
];

it('totals the weights in kg and live arrobas', () => {
  expect(summarizeWeights(WEIGHTS)).toMatchObject({
    headCount: 3,
    totalWeightKg: 1230,
    averageWeightKg: 410,
    liveArrobas: 41,
  });
});

it('divides the total gain by the total animal-days', () => {
  expect(summarizeWeights(WEIGHTS).gainKgPerDay).toBe(0.5);
});

it('keeps the empty bins of the distribution', () => {
  expect(summarizeWeights(WEIGHTS).distribution).toEqual([
    { minKg: 400, maxKg: 410, headCount: 2 },
    { minKg: 410, maxKg: 420, headCount: 0 },
    { minKg: 420, maxKg: 430, headCount: 1 },
  ]);
});

it('has no average or gain with no weights', () => {
  expect(summarizeWeights([])).toMatchObject({ averageWeightKg: null, gainKgPerDay: null });
});
