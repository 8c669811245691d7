import { expect, it } from 'vitest';

import {
  calculateFarmStocking,
  calculateStockingRate,
  getOccupancyLevel,
  mergeGrazingPeriods,
} from '../index.ts';

it.each([
  ['weighed animals', 50, 100, 36_000, { headPerHa: 2, animalUnitsPerHa: 1.6 }],
  ['animals with no weight', 50, 100, 0, { headPerHa: 2, animalUnitsPerHa: null }],
  ['an empty paddock', 50, 0, 0, { headPerHa: 0, animalUnitsPerHa: 0 }],
  ['a paddock with no area', null, 100, 36_000, { headPerHa: null, animalUnitsPerHa: null }],
])('calculates the stocking rate of %s', (_case, areaHa, headCount, totalWeightKg, expected) => {
  expect(calculateStockingRate({ areaHa, headCount, totalWeightKg })).toEqual(expected);
});

it('leaves a paddock with no area, and its animals, out of the farm stocking', () => {
  const stocking = calculateFarmStocking([
    { areaHa: 40, headCount: 100, totalWeightKg: 45_000 },
    { areaHa: 10, headCount: 0, totalWeightKg: 0 },
    { areaHa: null, headCount: 500, totalWeightKg: 250_000 },
  ]);

  expect(stocking).toEqual({ areaHa: 50, headPerHa: 2, animalUnitsPerHa: 2 });
});

it.each([
  [0, 100, 'resting'],
  [89, 100, 'occupied'],
  [90, 100, 'nearCapacity'],
  [100, 100, 'nearCapacity'],
  [101, 100, 'overCapacity'],
  [5000, null, 'occupied'],
])('classifies %i head with capacity %s as %s', (headCount, capacityHead, expectedLevel) => {
  expect(getOccupancyLevel({ headCount, capacityHead })).toBe(expectedLevel);
});

it('merges grazing periods that touch or overlap and keeps the rest between the others', () => {
  const periods = mergeGrazingPeriods([
    { startDate: '2027-03-05', endDate: '2027-03-08' },
    { startDate: '2027-01-10', endDate: '2027-01-20' },
    { startDate: '2027-03-01', endDate: null },
    { startDate: '2027-01-01', endDate: '2027-01-10' },
  ]);

  expect(periods).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-20' },
    { startDate: '2027-03-01', endDate: null },
  ]);
});
