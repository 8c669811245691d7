import { describe, expect, it } from 'vitest';

import {
  calculateAverageDailyGain,
  convertToCarcassArrobas,
  convertToLiveArrobas,
  requiresWeightConfirmation,
} from '../index.ts';

describe('calculateAverageDailyGain', () => {
  it.each([
    [400, 430, '2027-01-31', 1],
    [345, 495, '2027-05-06', 1.2],
    [400, 396, '2027-01-31', -0.133],
    [400, 430, '2027-01-01', null],
  ])(
    'gives %d kg on 1 January and %d kg on %s an ADG of %s',
    (previousKg, weightKg, date, expected) => {
      expect(
        calculateAverageDailyGain({ date: '2027-01-01', weightKg: previousKg }, { date, weightKg }),
      ).toBe(expected);
    },
  );
});

describe('arrobas', () => {
  it('converts live weight at 30 kg each', () => {
    expect(convertToLiveArrobas(540)).toBe(18);
  });

  it('converts carcass weight at 15 kg each', () => {
    expect(convertToCarcassArrobas(520, 54)).toBe(18.72);
  });
});

describe('requiresWeightConfirmation', () => {
  it.each([
    [400, 520, false],
    [400, 520.5, true],
    [400, 280, false],
    [400, 279, true],
    [null, 900, false],
  ])('from %s kg to %d kg is %s', (lastWeightKg, weightKg, expected) => {
    expect(requiresWeightConfirmation(lastWeightKg, weightKg)).toBe(expected);
  });
});
