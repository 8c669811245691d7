export const KG_PER_LIVE_ARROBA = 30;
export const KG_PER_CARCASS_ARROBA = 15;
export const KG_PER_ANIMAL_UNIT = 450;

export function convertToLiveArrobas(weightKg: number): number {
  return weightKg / KG_PER_LIVE_ARROBA;
}

export function convertToCarcassArrobas(weightKg: number, yieldPercent: number): number {
  return (weightKg * yieldPercent) / (100 * KG_PER_CARCASS_ARROBA);
}

export function convertToAnimalUnits(weightKg: number): number {
  return weightKg / KG_PER_ANIMAL_UNIT;
}
