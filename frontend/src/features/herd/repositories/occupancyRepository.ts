import type { FarmScope } from '@/database/context';

interface Occupancy {
  lotId: string;
  paddockId: string;
  headCount: number;
}

type OccupancyFilter = { lotId?: string; paddockId?: string };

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

/** Returns undefined when `filter` matches no pair of lot and paddock, or several. */
export async function findOnlyOccupancy(
  scope: FarmScope,
  filter: OccupancyFilter,
): Promise<Occupancy | undefined> {
  const occupancies = await listOccupancies(scope, filter);
  return occupancies.length === 1 ? occupancies[0] : undefined;
}
