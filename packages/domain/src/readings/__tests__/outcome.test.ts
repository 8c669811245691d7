import { expect, it } from 'vitest';

import { getReadingSeverity, isValidOutcome } from '../outcome.ts';

it.each([
  ['trough', 0, null, true],
  ['trough', null, null, false],
  ['trough', 2, 'ok', false],
  ['water', null, 'leaking', true],
  ['water', null, 'lame', false],
  ['animal', 3, 'ok', false],
])('validates a %s reading with score %s and status %s as %s', (type, score, status, expected) => {
  expect(isValidOutcome({ type, score, status })).toBe(expected);
});

it.each([
  ['trough', 0, null, 'warning'],
  ['trough', 1, null, 'normal'],
  ['water', null, 'ok', 'normal'],
  ['water', null, 'dirty', 'warning'],
  ['water', null, 'dry', 'urgent'],
])('rates a %s reading with score %s and status %s as %s', (type, score, status, expected) => {
  expect(getReadingSeverity({ type, score, status })).toBe(expected);
});
