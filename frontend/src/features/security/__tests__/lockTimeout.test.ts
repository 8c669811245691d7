import { expect, it } from 'vitest';

import { isLockDue } from '../lockTimeout';

it.each([
  [299_999, false],
  [300_000, true],
  [-1, true],
])('after %i ms in the background, locking is %s', (durationMs, expected) => {
  expect(isLockDue(durationMs)).toBe(expected);
});
