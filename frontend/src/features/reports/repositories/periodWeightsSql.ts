import type { HerdFilters } from './filterSql';

// A weight belongs where its animal was on the day before. If the animal had no lot or paddock yet,
// that is its first one: the last placement with no origin.

/** For a placement that enters a lot: the weights after this date belong to that lot. */
function buildArrivalDateSql(placement: string): string {
  return `IIF(${placement}.fromLotId IS NULL, '', ${placement}.startDate)`;
}

const WEIGHTS_JOIN = `
  CROSS JOIN dailyWeights AS weights
    ON weights.animalId = animals.id AND date BETWEEN :startDate AND :endDate`;

// Reads one range of weights for each stay in a lot, instead of finding the lot of each weight.
const WEIGHTS_BY_LOT_JOIN = `
  LEFT JOIN placements AS arrival INDEXED BY lotChangesByAnimal
    ON arrival.animalId = animals.id AND arrival.status = 'active'
    AND (arrival.lotId IS NOT arrival.fromLotId OR arrival.status <> 'active' OR arrival.position = 0)
  CROSS JOIN dailyWeights AS weights
    ON weights.animalId = animals.id
    AND date > MAX(date(:startDate, '-1 day'), ${buildArrivalDateSql('arrival')})
    AND date <= COALESCE((
      SELECT MIN(:endDate, ${buildArrivalDateSql('departure')})
      FROM placements AS departure INDEXED BY lotChangesByAnimal
      WHERE departure.animalId = animals.id AND departure.position > arrival.position
        AND departure.lotId IS NOT departure.fromLotId
      ORDER BY departure.position LIMIT 1
    ), :endDate)`;

// The first condition is redundant, and skips the animals that were never in the paddock.
const PADDOCK_CONDITION = `
  animals.id IN (SELECT animalId FROM placements WHERE paddockId = :paddockId AND status = 'active')
  AND :paddockId = (
    SELECT paddockId FROM placements
    WHERE animalId = animals.id AND (startDate < date OR fromPaddockId IS NULL)
    ORDER BY position DESC LIMIT 1
  )`;

/**
 * Returns a subquery of the daily weights that match `filters`, ordered by animal. It takes
 * `getFilterParameters`. Without `needsLot`, `lotId` may be null and half as many pages are read.
 */
export function buildPeriodWeightsSql(
  { lotId, paddockId }: HerdFilters,
  { needsLot }: { needsLot: boolean },
): string {
  const isByLot = needsLot || lotId !== null;
  return `(
    SELECT animals.id AS animalId, tag, sex, category, birthDate, breedId, origin,
      date, weightKg, gainKg, dayCount, ${isByLot ? 'arrival.lotId' : 'NULL'} AS lotId
    FROM animals INDEXED BY animalsInIdOrder
    ${isByLot ? WEIGHTS_BY_LOT_JOIN : WEIGHTS_JOIN}
    WHERE animals.farmId = :farmId AND (:category IS NULL OR category = :category)
      AND ${lotId === null ? 'true' : 'arrival.lotId = :lotId'}
      AND ${paddockId === null ? 'true' : PADDOCK_CONDITION}
  )`;
}
