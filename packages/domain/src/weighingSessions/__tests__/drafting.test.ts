import { expect, it } from 'vitest';

import { draftRangesSchema, findDraftRange } from '../index.ts';

const RANGES = [0, 400, 450].map((minKg) => ({ minKg, lotId: null }));

it.each([
  [399.5, 0],
  [400, 400],
  [449.9, 400],
  [450, 450],
])('puts %d kg in the range from %d kg', (weightKg, expectedMinKg) => {
  expect(findDraftRange(RANGES, weightKg).minKg).toBe(expectedMinKg);
});

it('rejects a range that does not start above the previous one', () => {
  const { error } = draftRangesSchema.safeParse([...RANGES, { minKg: 450, lotId: null }]);

  expect(error.issues).toMatchObject([{ message: 'draft_range_unordered', path: [3, 'minKg'] }]);
});
