import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import type { TradeKind } from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import type { DraftSummary } from '@/features/movements/repositories/draftRepository';

import { MEMBER_TRADE_IDS } from './tradeRepository';

/** The movements that one user action recorded. There are several above 2,000 animals. */
export interface UnpricedBatch {
  kind: TradeKind;
  date: CalendarDate;
  movementIds: string[];
  headCount: number;
}

/** Leaves out a movement whose animals are all deleted, or priced through a repeated record. */
export async function listUnpricedBatches({
  database,
  farmId,
}: FarmScope): Promise<UnpricedBatch[]> {
  const rows = await database.getAll<Omit<UnpricedBatch, 'movementIds'> & { movementIds: string }>(
    `SELECT reason AS kind, date, group_concat(id) AS movementIds,
       SUM(json_array_length(animalIds)) AS headCount
     FROM movements INDEXED BY purchasesAndSales
     WHERE farmId = :farmId AND reason IN ('purchase', 'sale') AND deletedAt IS NULL
       AND NOT EXISTS (
         SELECT 1 FROM tradeMovements WHERE movementId = movements.id AND deletedAt IS NULL
       )
       AND EXISTS (
         SELECT 1
         FROM json_each(animalIds) AS member CROSS JOIN animals ON animals.id = member.value
         WHERE animals.deletedAt IS NULL AND NOT EXISTS (${MEMBER_TRADE_IDS})
       )
     GROUP BY date, recordedAt, reason, createdBy
     ORDER BY date DESC, recordedAt DESC`,
    { farmId },
  );
  return rows.map((row) => ({ ...row, movementIds: row.movementIds.split(',') }));
}

export interface MovementsSummary extends DraftSummary {
  kind: TradeKind;
  date: CalendarDate;
  /** Those that are not deleted. */
  movementIds: string[];
}

/** Uses each animal's last weight up to the date of its movement. */
export async function summarizeMovements(
  { database, farmId }: FarmScope,
  { movementIds }: { movementIds: string[] },
): Promise<MovementsSummary> {
  const row = await database.getFirst<
    Omit<MovementsSummary, 'movementIds'> & { movementIds: string }
  >(
    `WITH moved AS (
       SELECT movements.id, reason, date, (
         SELECT weightKg
         FROM dailyWeights
         WHERE animalId = (SELECT survivorId FROM animals WHERE id = member.value)
           AND date <= movements.date
         ORDER BY date DESC
         LIMIT 1
       ) AS weightKg
       FROM movements CROSS JOIN json_each(movements.animalIds) AS member
       WHERE movements.id IN (SELECT value FROM json_each(:movementIds))
         AND +farmId = :farmId AND reason IN ('purchase', 'sale') AND deletedAt IS NULL
     )
     SELECT reason AS kind, MIN(date) AS date, group_concat(DISTINCT id) AS movementIds,
       COUNT(*) AS headCount, COUNT(weightKg) AS weighedCount, TOTAL(weightKg) AS totalWeightKg
     FROM moved
     GROUP BY reason`,
    { farmId, movementIds: JSON.stringify(movementIds) },
  );
  if (!row) {
    throw new RuleError('trade_has_no_movement');
  }
  return { ...row, movementIds: row.movementIds.split(',') };
}
