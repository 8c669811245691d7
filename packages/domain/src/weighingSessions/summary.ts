import { countBy, range, sumBy } from 'es-toolkit';

import { calculateGainPerDay, convertToLiveArrobas } from '../weight/index.ts';

const BIN_WIDTHS_KG = [10, 20, 25, 50, 100];
const MAX_BIN_WIDTH_KG = 200;
const MAX_BIN_COUNT = 8;

/** One animal's weight, with the interval since its previous daily weight. */
export interface SessionWeight {
  weightKg: number;
  gainKg: number | null;
  dayCount: number | null;
}

export interface WeightBin {
  minKg: number;
  /** Exclusive. */
  maxKg: number;
  headCount: number;
}

export interface SessionTotals {
  headCount: number;
  totalWeightKg: number;
  liveArrobas: number;
  averageWeightKg: number | null;
  gainKgPerDay: number | null;
  distribution: WeightBin[];
}

function buildDistribution(weightsKg: readonly number[]): WeightBin[] {
  if (weightsKg.length === 0) {
    return [];
  }
  const lightestKg = weightsKg.reduce((left, right) => Math.min(left, right));
  const heaviestKg = weightsKg.reduce((left, right) => Math.max(left, right));
  const listBinIndexes = (widthKg: number): number[] =>
    range(Math.floor(lightestKg / widthKg), Math.floor(heaviestKg / widthKg) + 1);

  const widthKg =
    BIN_WIDTHS_KG.find((width) => listBinIndexes(width).length <= MAX_BIN_COUNT) ??
    MAX_BIN_WIDTH_KG;
  const headCounts = countBy(weightsKg, (weightKg) => Math.floor(weightKg / widthKg));
  return listBinIndexes(widthKg).map((index) => ({
    minKg: index * widthKg,
    maxKg: (index + 1) * widthKg,
    headCount: headCounts[index] ?? 0,
  }));
}

export function summarizeWeights(weights: readonly SessionWeight[]): SessionTotals {
  const totalWeightKg = sumBy(weights, ({ weightKg }) => weightKg);
  return {
    headCount: weights.length,
    totalWeightKg,
    liveArrobas: convertToLiveArrobas(totalWeightKg),
    averageWeightKg: weights.length === 0 ? null : totalWeightKg / weights.length,
    gainKgPerDay: calculateGainPerDay(
      sumBy(weights, ({ gainKg }) => gainKg ?? 0),
      sumBy(weights, ({ dayCount }) => dayCount ?? 0),
    ),
    distribution: buildDistribution(weights.map(({ weightKg }) => weightKg)),
  };
}
