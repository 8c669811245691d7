import { describe, expect, it } from 'vitest';

import { convertCategoryToSex, suggestCategory } from '../index.ts';

describe('suggestCategory', () => {
  it.each([
    ['M', 12, 'bezerro'],
    ['M', 13, 'garrote'],
    ['M', 24, 'garrote'],
    ['M', 90, 'boi'],
    ['F', 12, 'bezerro'],
    ['F', 36, 'novilha'],
    ['F', 37, 'vaca'],
  ])('gives sex %s at %d months the category %s', (sex, ageMonths, expected) => {
    expect(suggestCategory(sex, ageMonths)).toBe(expected);
  });
});

it.each([
  ['garrote', 'F', 'novilha'],
  ['vaca', 'M', 'boi'],
  ['touro', 'M', 'touro'],
  ['bezerro', 'F', 'bezerro'],
])('converts %s for sex %s to %s', (category, sex, expectedCategory) => {
  expect(convertCategoryToSex(category, sex)).toBe(expectedCategory);
});
