import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { type Trade, tradeMovementTable, tradeTable } from '@aboio/domain/finance';
import type { RowOf } from '@aboio/domain/tables';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { type EntryItem, selectEntries } from '@/features/finance/repositories/entryRepository';

export interface TradeItem extends Trade {
  /** The date of its movements. */
  date: CalendarDate;
  /** The head count of its movements that are not deleted. */
  movedHeadCount: number;
}

export interface TradeDetails {
  trade: TradeItem;
  /** Those that are not deleted. */
  movementIds: string[];
  /** Includes any entry of an earlier price that was settled on another phone. */
  entries: EntryItem[];
  hasSettlement: boolean;
  /** Another trade of its kind has one of its animals, as when two offline phones record a sale. */
  isBilledTwice: boolean;
}

/** A subquery for the trades of the animal `member.value` that have the reason of `movements`. */
export const MEMBER_TRADE_IDS = `
  SELECT pricing.tradeId
  FROM movementAnimals
  CROSS JOIN tradeMovements AS pricing ON pricing.movementId = movementAnimals.movementId
  CROSS JOIN movements AS priced ON priced.id = pricing.movementId
  WHERE movementAnimals.animalId = member.value AND priced.reason = movements.reason
    AND pricing.deletedAt IS NULL AND priced.deletedAt IS NULL`;

const SELECT_TRADES = `
  SELECT trades.*, MIN(movements.date) AS date,
    TOTAL(json_array_length(movements.animalIds)) FILTER (WHERE movements.deletedAt IS NULL)
      AS movedHeadCount
  FROM trades
  CROSS JOIN tradeMovements ON tradeMovements.tradeId = trades.id
  CROSS JOIN movements ON movements.id = tradeMovements.movementId
  WHERE trades.farmId = :farmId`;

export function listTrades({ database, farmId }: FarmScope): Promise<TradeItem[]> {
  return database.getAll(
    `${SELECT_TRADES} AND trades.deletedAt IS NULL
     GROUP BY trades.id
     HAVING movedHeadCount > 0
     ORDER BY date DESC, trades.id`,
    { farmId },
  );
}

export function findMovementTrade(
  { database, farmId }: FarmScope,
  { movementId }: { movementId: string },
): Promise<TradeItem | null> {
  return database.getFirst(
    `${SELECT_TRADES} AND trades.id IN (
       SELECT tradeId FROM tradeMovements WHERE movementId = :movementId AND deletedAt IS NULL
     )
     GROUP BY trades.id`,
    { farmId, movementId },
  );
}

/** Includes the deleted rows of earlier prices. */
export function listPricings(
  scope: FarmScope,
  movementIds: readonly string[],
): Promise<RowOf<typeof tradeMovementTable>[]> {
  return listRows(scope, tradeMovementTable, {
    where: 'movementId IN (SELECT value FROM json_each(:movementIds))',
    parameters: { movementIds: JSON.stringify(movementIds) },
    includeDeleted: true,
  });
}

/** Also returns a deleted trade, which its cancelled entries still refer to. */
export async function getTradeDetails(
  scope: FarmScope,
  { tradeId }: { tradeId: string },
): Promise<TradeDetails> {
  const { database, farmId } = scope;
  const trade = await database.getFirst<TradeItem>(
    `${SELECT_TRADES} AND trades.id = :tradeId GROUP BY trades.id`,
    { farmId, tradeId },
  );
  if (!trade) {
    throw new RuleError('row_not_found', { tableName: tradeTable.name, rowId: tradeId });
  }
  const movements = await database.getAll<{ id: string; hasOtherTrade: number }>(
    `SELECT movements.id, EXISTS (
       SELECT 1
       FROM json_each(movements.animalIds) AS member
       WHERE EXISTS (${MEMBER_TRADE_IDS} AND pricing.tradeId <> :tradeId)
     ) AS hasOtherTrade
     FROM tradeMovements CROSS JOIN movements ON movements.id = tradeMovements.movementId
     WHERE tradeId = :tradeId AND movements.deletedAt IS NULL`,
    { tradeId },
  );
  const entries = await selectEntries(
    scope,
    `WHERE (tradeId = :tradeId OR state <> 'cancelled') AND tradeId IN (
       SELECT other.tradeId
       FROM tradeMovements AS own JOIN tradeMovements AS other USING (movementId)
       WHERE own.tradeId = :tradeId
     )
     ORDER BY dueDate`,
    { tradeId },
  );
  const isBilledTwice = movements.some(({ hasOtherTrade }) => hasOtherTrade === 1);
  const hasSettlement = entries.some(({ settledCents }) => settledCents > 0);
  return {
    trade,
    movementIds: movements.map(({ id }) => id),
    entries,
    hasSettlement,
    isBilledTwice,
  };
}
