import { range, uniq } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';

import { createId } from '../index.ts';

afterEach(() => {
  vi.useRealTimers();
});

it('creates distinct ids in ascending order', () => {
  const ids = range(10_000).map(() => createId());

  expect(ids).toEqual(uniq(ids).sort());
});

it('keeps the order when the clock is set back', () => {
  const earlierId = createId();
  vi.setSystemTime('2020-01-01');

  expect(createId() > earlierId).toBe(true);
});
