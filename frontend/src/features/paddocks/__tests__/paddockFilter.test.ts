import { expect, it } from 'vitest';

import { filterPaddocks } from '../paddockFilter';

const PADDOCKS = [
  { name: 'A', headCount: 0, stateStartDate: null },
  { name: 'B', headCount: 0, stateStartDate: '2027-03-01' },
  { name: 'C', headCount: 5, stateStartDate: '2027-03-01' },
  { name: 'D', headCount: 0, stateStartDate: '2027-01-01' },
  { name: 'E', headCount: 9, stateStartDate: '2027-02-01' },
];

it.each([
  ['all', ['A', 'B', 'C', 'D', 'E']],
  ['occupied', ['E', 'C']],
  ['resting', ['D', 'B', 'A']],
])('lists the paddocks of the filter %s as %j', (filter, expectedNames) => {
  expect(filterPaddocks(PADDOCKS, filter).map(({ name }) => name)).toEqual(expectedNames);
});
