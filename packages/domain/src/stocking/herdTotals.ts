import { sumBy } from 'es-toolkit';

/** Sums over a group of active animals. */
export interface HerdTotals {
  headCount: number;
  weighedCount: number;
  /** The last weights of the `weighedCount` animals. */
  totalWeightKg: number;
  /** The gain and the length of each animal's last weighing interval. */
  gainKg: number;
  gainDayCount: number;
}

export function sumHerdTotals(groups: readonly HerdTotals[]): HerdTotals {
  return {
    headCount: sumBy(groups, (group) => group.headCount),
    weighedCount: sumBy(groups, (group) => group.weighedCount),
    totalWeightKg: sumBy(groups, (group) => group.totalWeightKg),
    gainKg: sumBy(groups, (group) => group.gainKg),
    gainDayCount: sumBy(groups, (group) => group.gainDayCount),
  };
}

/** Leaves out animals with no weight, and returns null when none has one. */
export function calculateMeanWeightKg({
  weighedCount,
  totalWeightKg,
}: Pick<HerdTotals, 'weighedCount' | 'totalWeightKg'>): number | null {
  return weighedCount === 0 ? null : totalWeightKg / weighedCount;
}
