import { describe, expect, it } from 'vitest';

import { areIndistinguishable } from '../index.ts';

const ANIMAL = { tag: 'A1', eid: '076000123456789', sex: 'M', status: 'active' };

describe('areIndistinguishable', () => {
  it.each([
    [{ tag: 'a1' }, true],
    [{ eid: null }, true],
    [{ tag: 'A2' }, false],
    [{ eid: '076000123456780' }, false],
    [{ sex: 'F' }, false],
    [{ status: 'sold' }, false],
  ])('for a record that differs by %o is %s', (difference, expected) => {
    expect(areIndistinguishable(ANIMAL, { ...ANIMAL, ...difference })).toBe(expected);
  });

  it('is false for a provisional tag', () => {
    const untaggedAnimal = { ...ANIMAL, tag: 'SBKX01', eid: null };

    expect(areIndistinguishable(untaggedAnimal, untaggedAnimal)).toBe(false);
  });
});
