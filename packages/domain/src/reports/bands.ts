import { range } from 'es-toolkit';

/** The bands of the GTA, the animal transit permit. */
export const AGE_BANDS = ['upTo12', 'upTo24', 'upTo36', 'over36', 'unknown'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function getAgeBand(completedMonthCount: number | null): AgeBand {
  if (completedMonthCount === null) return 'unknown';
  if (completedMonthCount <= 12) return 'upTo12';
  if (completedMonthCount <= 24) return 'upTo24';
  return completedMonthCount <= 36 ? 'upTo36' : 'over36';
}

export const OVERDUE_BANDS = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type AgingBand = 'notDue' | (typeof OVERDUE_BANDS)[number];

/** `overdueDayCount` is 0 on the due date, when the entry is not yet overdue. */
export function getAgingBand(overdueDayCount: number): AgingBand {
  if (overdueDayCount <= 0) return 'notDue';
  if (overdueDayCount <= 30) return 'upTo30';
  if (overdueDayCount <= 60) return 'upTo60';
  return overdueDayCount <= 90 ? 'upTo90' : 'over90';
}

const MAX_WEIGHT_BAND_COUNT = 10;
const WIDEST_BAND_KG = 200;
const BAND_WIDTHS_KG = [10, 20, 30, 50, 100];

/** Holds the weights from `minKg` up to, but not including, `maxKg`. */
export interface WeightBand {
  minKg: number;
  maxKg: number;
}

/** Returns up to ten bands of one round width that cover both weights. */
export function createWeightBands(lightestKg: number, heaviestKg: number): WeightBand[] {
  function listBandIndexes(widthKg: number): number[] {
    return range(Math.floor(lightestKg / widthKg), Math.floor(heaviestKg / widthKg) + 1);
  }
  const widthKg =
    BAND_WIDTHS_KG.find(
      (candidateKg) => listBandIndexes(candidateKg).length <= MAX_WEIGHT_BAND_COUNT,
    ) ?? WIDEST_BAND_KG;
  return listBandIndexes(widthKg).map((index) => ({
    minKg: index * widthKg,
    maxKg: (index + 1) * widthKg,
  }));
}
