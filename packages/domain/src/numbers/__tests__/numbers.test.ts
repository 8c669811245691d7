import { describe, expect, it } from 'vitest';

import { parseDecimal, roundToDecimals } from '../index.ts';

describe('parseDecimal', () => {
  it.each([
    ['412,5', 412.5],
    ['412.5', 412.5],
    ['1.020', 1020],
    ['1.250,00', 1250],
    ['0.850', 0.85],
    [' 38 ', 38],
    ['-3,5', -3.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'abc', '1,2,3', '1e3', '12.34.56', '1,250.00'])('returns null for %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('roundToDecimals', () => {
  it.each([
    [1.005, 1.01],
    [-1.005, -1.01],
    [-0.001, 0],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundToDecimals(value, 2)).toBe(expected);
  });
});
