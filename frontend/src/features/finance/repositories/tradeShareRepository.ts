import { allocateTradeCents, type Period, type TradeKind } from '@aboio/domain/finance';
import { groupBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { buildLotOnDateSql } from '@/features/herd/repositories/animalSql';
import type { SqlParameters } from '@/platform/database';

import { COST_CENTRE_CONDITION } from './costCentreRepository';

/** `animalId` and `lotId` are null for a settled trade that has no movement or animal left. */
export interface TradeShare {
  tradeId: string;
  kind: TradeKind;
  animalId: string | null;
  lotId: string | null;
  shareCents: number;
}

interface TradeShareFilter {
  /** Applies to the due dates of the trades' entries. */
  period: Period;
  /** From `getCostCentreParameter`. */
  costCentreIds: string | null;
  /** Null covers every trade. */
  tradeIds: string[] | null;
}

interface TradedAnimal {
  tradeId: string;
  animalId: string | null;
  lotId: string | null;
  weightKg: number | null;
}

// The movement's own placement comes first: the animal may have changed lots later on that date.
const TRADED_LOT_ID = `COALESCE(
  (SELECT lotId FROM lotChanges WHERE animalId = animals.survivorId AND movementId = movements.id),
  ${buildLotOnDateSql('animals.survivorId', 'movements.date')}
)`;

const SELECT_TRADED_ANIMALS = `
  SELECT trades.id AS tradeId, animals.survivorId AS animalId,
    ${TRADED_LOT_ID} AS lotId,
    IIF(trades.priceUnit = 'head', NULL, (
      SELECT weightKg
      FROM dailyWeights
      WHERE animalId = animals.survivorId AND date <= movements.date
      ORDER BY date DESC
      LIMIT 1
    )) AS weightKg
  FROM json_each(:tradeIds) AS selected
  CROSS JOIN trades ON trades.id = selected.value
  CROSS JOIN tradeMovements ON tradeMovements.tradeId = trades.id
  CROSS JOIN movements ON movements.id = tradeMovements.movementId AND movements.deletedAt IS NULL
  CROSS JOIN json_each(movements.animalIds) AS member
  CROSS JOIN animals ON animals.id = member.value AND animals.deletedAt IS NULL`;

/** Splits each trade among its animals: evenly when priced per head, and otherwise by weight. */
export async function listTradeShares(
  { database, farmId }: FarmScope,
  { period, costCentreIds, tradeIds }: TradeShareFilter,
): Promise<TradeShare[]> {
  const trades = await database.getAll<{ tradeId: string; kind: TradeKind; totalCents: number }>(
    `SELECT trades.id AS tradeId, trades.kind, SUM(amountCents) AS totalCents
     FROM trades CROSS JOIN entryStates ON entryStates.tradeId = trades.id
     WHERE trades.farmId = :farmId AND state <> 'cancelled'
       AND dueDate BETWEEN :startDate AND :endDate AND ${COST_CENTRE_CONDITION}
       AND (:tradeIds IS NULL OR trades.id IN (SELECT value FROM json_each(:tradeIds)))
     GROUP BY trades.id`,
    { farmId, ...period, costCentreIds, tradeIds: tradeIds && JSON.stringify(tradeIds) },
  );
  const tradedAnimals = await database.getAll<TradedAnimal>(SELECT_TRADED_ANIMALS, {
    tradeIds: JSON.stringify(trades.map(({ tradeId }) => tradeId)),
  });
  const animalsByTrade = groupBy(tradedAnimals, ({ tradeId }) => tradeId);

  return trades.flatMap(({ tradeId, kind, totalCents }) => {
    const animals = animalsByTrade[tradeId] ?? [
      { tradeId, animalId: null, lotId: null, weightKg: null },
    ];
    const sharesCents = allocateTradeCents(
      totalCents,
      animals.map(({ weightKg }) => weightKg),
    );
    return animals.map(({ animalId, lotId }, index) => ({
      tradeId,
      kind,
      animalId,
      lotId,
      shareCents: sharesCents[index] ?? 0,
    }));
  });
}

export async function listLotTradeIds(
  { database, farmId }: FarmScope,
  lotId: string,
): Promise<string[]> {
  const rows = await database.getAll<{ tradeId: string }>(
    `SELECT DISTINCT tradeId
     FROM tradeMovements
     CROSS JOIN movements ON movements.id = tradeMovements.movementId
     WHERE tradeMovements.farmId = :farmId AND movements.deletedAt IS NULL AND EXISTS (
       SELECT 1
       FROM json_each(movements.animalIds) AS member
       CROSS JOIN animals ON animals.id = member.value
       WHERE ${TRADED_LOT_ID} = :lotId
     )`,
    { farmId, lotId },
  );
  return rows.map(({ tradeId }) => tradeId);
}

/** Returns the parameters of `buildLotCondition`. A null `lotId` matches every row. */
export async function getLotParameters(
  scope: FarmScope,
  lotId: string | null,
): Promise<SqlParameters> {
  return { lotId, lotTradeIds: JSON.stringify(lotId ? await listLotTradeIds(scope, lotId) : []) };
}

export async function listAnimalTradeIds(
  { database }: FarmScope,
  animalId: string,
): Promise<string[]> {
  const rows = await database.getAll<{ tradeId: string }>(
    `SELECT DISTINCT tradeId
     FROM animals
     CROSS JOIN movementAnimals ON movementAnimals.animalId = animals.id
     CROSS JOIN tradeMovements ON tradeMovements.movementId = movementAnimals.movementId
     WHERE animals.survivorId = :animalId`,
    { animalId },
  );
  return rows.map(({ tradeId }) => tradeId);
}
