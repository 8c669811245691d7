import type { CalendarDate } from '@aboio/domain/calendar';

import type { FarmTransaction } from '../farmTransaction';

const DELETE_STALE_WEIGHTS = `
  DELETE FROM dailyWeights
  WHERE (animalId, date) IN (
    SELECT daily.animalId, daily.date
    FROM json_each(:staleDates) AS stale
    CROSS JOIN dailyWeights AS daily ON daily.animalId = stale.key AND daily.date >= stale.value
  )`;

// With a single MAX, SQLite takes the ungrouped columns from the row that holds the maximum.
const INSERT_DAILY_WEIGHTS = `
  WITH collapsed AS (
    SELECT survivor.id AS animalId, weighings.date, weighings.weightKg,
      MAX(weighings.recordedAt || weighings.id)
    FROM json_each(:staleDates) AS stale
    CROSS JOIN animals AS survivor ON survivor.id = stale.key AND survivor.deletedAt IS NULL
    CROSS JOIN animals AS member ON member.survivorId = survivor.id
    CROSS JOIN weighings ON weighings.animalId = member.id AND weighings.date >= stale.value
    WHERE weighings.deletedAt IS NULL
    GROUP BY survivor.id, weighings.date
  )
  INSERT INTO dailyWeights (animalId, date, weightKg, gainKg, dayCount)
  SELECT collapsed.animalId, collapsed.date, collapsed.weightKg,
    collapsed.weightKg - LAG(collapsed.weightKg, 1, earlier.weightKg) OVER history,
    julianday(collapsed.date) - julianday(LAG(collapsed.date, 1, earlier.date) OVER history)
  FROM collapsed
  LEFT JOIN dailyWeights AS earlier
    ON earlier.animalId = collapsed.animalId
    AND earlier.date = (SELECT MAX(date) FROM dailyWeights WHERE animalId = collapsed.animalId)
  WINDOW history AS (PARTITION BY collapsed.animalId ORDER BY collapsed.date)`;

const SELECT_IDS_WITH_NEW_FIRST_DATE = `
  SELECT animals.id
  FROM json_each(:staleDates) AS stale
  CROSS JOIN animals ON animals.id = stale.key
  WHERE firstWeighedAt IS NOT (SELECT MIN(date) FROM dailyWeights WHERE animalId = animals.id)`;

const UPDATE_ANIMAL_WEIGHTS = `
  UPDATE animals
  SET (firstWeightKg, firstWeighedAt) = (
      SELECT weightKg, date
      FROM dailyWeights WHERE animalId = animals.id ORDER BY date LIMIT 1
    ),
    (lastWeightKg, lastWeighedAt, lastGainKg, lastGainDayCount) = (
      SELECT weightKg, date, gainKg, dayCount
      FROM dailyWeights WHERE animalId = animals.id ORDER BY date DESC LIMIT 1
    )
  WHERE id IN (SELECT key FROM json_each(:staleDates))`;

/**
 * Recomputes each animal's daily weights from its date in `staleDates` on, so that a new weighing
 * costs the same however long the history is. Returns the animals whose first date changed.
 */
export async function refreshDailyWeights(
  { database }: FarmTransaction,
  staleDates: Map<string, CalendarDate>,
): Promise<string[]> {
  if (staleDates.size === 0) {
    return [];
  }
  const parameters = { staleDates: JSON.stringify(Object.fromEntries(staleDates)) };
  await database.write('dailyWeights', DELETE_STALE_WEIGHTS, parameters);
  await database.write('dailyWeights', INSERT_DAILY_WEIGHTS, parameters);
  const rows = await database.getAll<{ id: string }>(SELECT_IDS_WITH_NEW_FIRST_DATE, parameters);
  await database.write('animals', UPDATE_ANIMAL_WEIGHTS, parameters);
  return rows.map((row) => row.id);
}
