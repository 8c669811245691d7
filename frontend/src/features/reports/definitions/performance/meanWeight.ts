import { calculateRatio } from '@aboio/domain/reports';
import { sumBy } from 'es-toolkit';

interface WeighedGroup {
  headCount: number;
  meanWeightKg: number | null;
}

export function mergeWeighedGroups(groups: readonly WeighedGroup[]): WeighedGroup {
  const headCount = sumBy(groups, (group) => group.headCount);
  const totalKg = sumBy(groups, (group) => (group.meanWeightKg ?? 0) * group.headCount);
  return { headCount, meanWeightKg: calculateRatio(totalKg, headCount) };
}
