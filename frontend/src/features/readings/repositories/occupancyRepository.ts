import type { FarmScope } from '@/database/context';

export interface Occupancy {
  lotId: string;
  paddockId: string;
  headCount: number;
}

export type OccupancyFilter = { lotId?: string; paddockId?: string };

/** Counts the active animals of each lot in each paddock. */
export function listOccupancies(
  { database, farmId }: FarmScope,
  filter: OccupancyFilter = {},
): Promise<Occupancy[]> {
  // Listing the lots lets SQLite seek a paddock in the index on (lotId, paddockId).
  return database.getAll<Occupancy>(
    `SELECT lotId, paddockId, count(*) AS headCount
     FROM animals
     WHERE farmId = :farmId AND status = 'active'
       AND lotId ${filter.lotId ? '= :lotId' : 'IN (SELECT id FROM lots)'}
       AND paddockId ${filter.paddockId ? '= :paddockId' : 'IS NOT NULL'}
     GROUP BY lotId, paddockId`,
    { farmId, ...filter },
  );
}
