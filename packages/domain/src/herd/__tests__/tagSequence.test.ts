import { describe, expect, it } from 'vitest';

import { createTagSequence } from '../index.ts';

describe('createTagSequence', () => {
  it.each([
    ['99', ['99', '100']],
    ['009', ['009', '010']],
    ['A-01B', ['A-01B', 'A-02B']],
    ['L2-7', ['L2-7', 'L2-8']],
    ['BBG 0834/25', ['BBG 0834/25', 'BBG 0835/25']],
  ])('continues %s', (firstTag, expectedTags) => {
    expect(createTagSequence(firstTag, 2)).toEqual(expectedTags);
  });

  it('refuses a tag with no number', () => {
    expect(() => createTagSequence('ABC', 2)).toThrow('tag_without_number');
  });

  it.each([0, 1.5, 2001])('refuses a count of %d', (tagCount) => {
    expect(() => createTagSequence('1', tagCount)).toThrow('head_count_out_of_range');
  });
});
