import type { FarmScope } from '@/database/context';

interface LotLocation {
  paddockId: string;
  paddockName: string;
}

/** Finds the paddock that holds most of the lot's active animals. */
export function findLotLocation(
  { database, farmId }: FarmScope,
  { lotId }: { lotId: string },
): Promise<LotLocation | null> {
  return database.getFirst<LotLocation>(
    `SELECT paddockId, paddocks.name AS paddockName
     FROM animals
     CROSS JOIN paddocks ON paddocks.id = paddockId AND paddocks.deletedAt IS NULL
     WHERE animals.farmId = :farmId AND status = 'active' AND lotId = :lotId
     GROUP BY paddockId
     ORDER BY COUNT(*) DESC
     LIMIT 1`,
    { farmId, lotId },
  );
}
