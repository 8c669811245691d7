import type { FarmScope } from '@/database/context';

export interface Occupancy {
  lotId: string;
  paddockId: string;
  headCount: number;
}

/** Counts the active animals of each lot in each paddock. */
export function listOccupancies({ database, farmId }: FarmScope): Promise<Occupancy[]> {
  return database.getAll<Occupancy>(
    `SELECT lotId, paddockId, count(*) AS headCount
     FROM animals
     WHERE farmId = :farmId AND status = 'active' AND lotId IS NOT NULL AND paddockId IS NOT NULL
     GROUP BY lotId, paddockId`,
    { farmId },
  );
}
