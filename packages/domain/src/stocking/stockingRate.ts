import { sumBy } from 'es-toolkit';

import { convertToAnimalUnits } from '../weight/index.ts';

interface StockedArea {
  areaHa: number | null;
  headCount: number;
  totalWeightKg: number;
}

export interface StockingRate {
  headPerHa: number | null;
  /** Counts weighed animals only. Null when there are animals and none has a weight. */
  animalUnitsPerHa: number | null;
}

export function calculateStockingRate({
  areaHa,
  headCount,
  totalWeightKg,
}: StockedArea): StockingRate {
  if (!areaHa) {
    return { headPerHa: null, animalUnitsPerHa: null };
  }
  const isWeightUnknown = headCount > 0 && totalWeightKg === 0;
  return {
    headPerHa: headCount / areaHa,
    animalUnitsPerHa: isWeightUnknown ? null : convertToAnimalUnits(totalWeightKg) / areaHa,
  };
}

/** A paddock with no area is left out together with its animals. */
export function calculateFarmStocking(
  paddocks: readonly StockedArea[],
): StockingRate & { areaHa: number | null } {
  const measuredPaddocks = paddocks.filter(({ areaHa }) => areaHa !== null);
  const areaHa = sumBy(measuredPaddocks, (paddock) => paddock.areaHa ?? 0) || null;
  return {
    areaHa,
    ...calculateStockingRate({
      areaHa,
      headCount: sumBy(measuredPaddocks, (paddock) => paddock.headCount),
      totalWeightKg: sumBy(measuredPaddocks, (paddock) => paddock.totalWeightKg),
    }),
  };
}
