import type { HerdTotals } from '@aboio/domain/stocking';

import type { FarmScope } from '@/database/context';

/** The active animals that share a lot and a paddock. */
export interface HerdGroup extends HerdTotals {
  lotId: string | null;
  lotName: string | null;
  paddockId: string | null;
  paddockName: string | null;
}

export const HERD_GROUP_TABLES = ['animals', 'lots', 'paddocks'];

/** Returns the largest group first. */
export function listHerdGroups({ database, farmId }: FarmScope): Promise<HerdGroup[]> {
  return database.getAll<HerdGroup>(
    `SELECT totals.*, lots.name AS lotName, paddocks.name AS paddockName
     FROM (
       SELECT lotId, paddockId, COUNT(*) AS headCount, COUNT(lastWeightKg) AS weighedCount,
         TOTAL(lastWeightKg) AS totalWeightKg, TOTAL(lastGainKg) AS gainKg,
         TOTAL(lastGainDayCount) AS gainDayCount
       FROM animals
       WHERE farmId = :farmId AND status = 'active'
       GROUP BY lotId, paddockId
     ) AS totals
     LEFT JOIN lots ON lots.id = totals.lotId
     LEFT JOIN paddocks ON paddocks.id = totals.paddockId
     ORDER BY headCount DESC`,
    { farmId },
  );
}
