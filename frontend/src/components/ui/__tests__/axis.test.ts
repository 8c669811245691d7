import { expect, it } from 'vitest';

import { createAxis } from '../charts/axis';

it.each([
  [
    [330, 472],
    [300, 350, 400, 450, 500],
  ],
  [
    [-12_300, 98_400],
    [-50_000, 0, 50_000, 100_000],
  ],
  [
    [0.45, 1.1],
    [0.4, 0.6, 0.8, 1, 1.2],
  ],
  [
    [0, 2],
    [0, 1, 2],
  ],
  [
    [1_136_202, 1_139_000],
    [1_120_000, 1_140_000],
  ],
  [[400], [400, 500]],
  [[], [0, 1]],
])('spans %j with the ticks %j', (values, expectedTicks) => {
  expect(createAxis(values).ticks).toEqual(expectedTicks);
});
