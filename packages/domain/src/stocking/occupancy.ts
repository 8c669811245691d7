export const OCCUPANCY_LEVELS = ['occupied', 'nearCapacity', 'overCapacity', 'resting'] as const;
export type OccupancyLevel = (typeof OCCUPANCY_LEVELS)[number];

const NEAR_CAPACITY_PERCENT = 90;

export interface Occupancy {
  headCount: number;
  capacityHead: number | null;
}

export function calculateOccupancyPercent({ headCount, capacityHead }: Occupancy): number | null {
  return capacityHead === null ? null : (100 * headCount) / capacityHead;
}

export function getOccupancyLevel(occupancy: Occupancy): OccupancyLevel {
  if (occupancy.headCount === 0) {
    return 'resting';
  }
  const percent = calculateOccupancyPercent(occupancy) ?? 0;
  if (percent > 100) {
    return 'overCapacity';
  }
  return percent >= NEAR_CAPACITY_PERCENT ? 'nearCapacity' : 'occupied';
}
