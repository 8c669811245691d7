import type { StockFlow } from '@aboio/domain/reports';

import type { FarmScope } from '@/database/context';

import { getFilterParameters, type HerdFilters } from './filterSql';

export const PRODUCTION_TABLES = ['animals', 'dailyWeights', 'placements', 'lots', 'paddocks'];

/** Sums the stays in one lot whose last paddock in the period was `paddockId`. */
export interface GroupStockFlow extends StockFlow {
  lotId: string | null;
  paddockId: string | null;
  /** Animals with no weight that ended the period here, or were sold from here. */
  unweighedCount: number;
  /** The other animals that ended the period or left the herd here. */
  finalAnimalIds: string[];
}

function buildLastWeightSql(dateCondition: string): string {
  return `(
    SELECT weightKg FROM dailyWeights
    WHERE animalId = stays.animalId AND ${dateCondition}
    ORDER BY date DESC LIMIT 1
  )`;
}

// A stay is one animal's time in one lot. A weighing on the day of a transfer closes the old stay
// and opens the new one. A stay with no lot joins the animal's first lot, as its gain does.
// The second condition on `arrival` is redundant, and selects the partial index.
const SELECT_STOCK_FLOWS = `
  WITH stays AS (
    SELECT arrival.animalId, COALESCE(arrival.lotId, departure.lotId) AS lotId, arrival.reason,
      arrival.startDate, departure.fromPaddockId,
      IIF(departure.startDate <= :endDate, departure.reason, NULL) AS exitReason,
      IIF(departure.startDate <= :endDate, departure.startDate, :endDate) AS lastDate
    FROM placements AS arrival INDEXED BY lotChangesByAnimal
    LEFT JOIN lotChanges AS departure
      ON departure.animalId = arrival.animalId AND departure.position = (
        SELECT MIN(position) FROM lotChanges
        WHERE animalId = arrival.animalId AND position > arrival.position
      )
    WHERE (arrival.position = 0 OR arrival.lotId IS NOT fromLotId)
      AND (arrival.lotId IS NOT fromLotId OR arrival.status <> 'active' OR arrival.position = 0)
      AND arrival.farmId = :farmId AND arrival.startDate <= :endDate
      AND (departure.startDate IS NULL OR departure.startDate >= :startDate)
  ),
  closingPaddocks AS MATERIALIZED (
    SELECT animalId, paddockId
    FROM paddocks
    CROSS JOIN placements ON paddockId = paddocks.id AND status = 'active'
    WHERE :isByPaddock AND paddocks.farmId = :farmId
      AND startDate <= :endDate AND (endDate IS NULL OR endDate > :endDate)
  ),
  weighedStays AS MATERIALIZED (
    SELECT animalId, lotId, exitReason, startDate < :startDate AS isOpening,
      CASE
        WHEN startDate < :startDate THEN ${buildLastWeightSql('date < :startDate')}
        WHEN reason = 'transfer' THEN ${buildLastWeightSql('date <= stays.startDate')}
      END AS startKg,
      ${buildLastWeightSql('date <= lastDate')} AS endKg,
      (SELECT weightKg FROM dailyWeights WHERE animalId = stays.animalId ORDER BY date) AS firstKg,
      IIF(:isByPaddock AND exitReason IS NOT NULL, fromPaddockId, closingPaddocks.paddockId)
        AS paddockId
    FROM stays
    LEFT JOIN closingPaddocks USING (animalId)
    WHERE :lotId IS NULL OR lotId = :lotId
  )
  SELECT lotId, paddockId,
    TOTAL(startKg) FILTER (WHERE isOpening) AS openingKg,
    TOTAL(firstKg) FILTER (
      WHERE startKg IS NULL AND endKg IS NOT NULL AND EXISTS (
        SELECT 1 FROM placements INDEXED BY lotChangesByAnimal
        WHERE animalId = weighedStays.animalId AND position = 0 AND reason <> 'birth'
      )
    ) AS inflowKg,
    TOTAL(startKg) FILTER (WHERE NOT isOpening)
      - TOTAL(endKg) FILTER (WHERE exitReason = 'transfer') AS netTransferKg,
    TOTAL(endKg) FILTER (WHERE exitReason = 'sale') AS soldKg,
    TOTAL(endKg) FILTER (WHERE exitReason IS NULL) AS closingKg,
    COUNT(*) FILTER (
      WHERE endKg IS NULL AND (exitReason IS NULL OR exitReason = 'sale')
    ) AS unweighedCount,
    json_group_array(animalId) FILTER (
      WHERE exitReason = 'death' OR (endKg IS NOT NULL AND exitReason IS NOT 'transfer')
    ) AS finalAnimalIds
  FROM weighedStays
  GROUP BY lotId, paddockId`;

/** Without `isByPaddock`, every `paddockId` is null and the query reads fewer pages. */
export async function listStockFlows(
  scope: FarmScope,
  filters: HerdFilters,
  { isByPaddock }: { isByPaddock: boolean },
): Promise<GroupStockFlow[]> {
  const rows = await scope.database.getAll<
    Omit<GroupStockFlow, 'finalAnimalIds'> & { finalAnimalIds: string }
  >(SELECT_STOCK_FLOWS, {
    ...getFilterParameters(scope, filters),
    isByPaddock: Number(isByPaddock),
  });
  return rows.map((row) => ({
    ...row,
    finalAnimalIds: JSON.parse(row.finalAnimalIds) as string[],
  }));
}
