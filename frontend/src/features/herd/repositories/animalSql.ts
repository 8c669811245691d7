/** Selects the ids of the animal `:animalId` and of the duplicates merged into it. */
export const MERGED_ANIMAL_IDS_SQL = 'SELECT id FROM animals WHERE survivorId = :animalId';

/** True for the rows of `animals` that the JSON array `:animalIds` lists. */
export const IS_SELECTED_ANIMAL_SQL = 'animals.id IN (SELECT value FROM json_each(:animalIds))';

/** The transfers of `animals.id` that are dated after `:date`. */
export const LATER_TRANSFERS_SQL = `
  SELECT 1 FROM placements
  CROSS JOIN movements ON movements.id = placements.movementId
  WHERE placements.animalId = animals.id AND position > 0 AND movements.date > :date`;

/**
 * Returns a SQL expression for an animal's lot on a date. That is its last lot once it has left
 * the herd, and its first one before it entered. Both arguments are SQL expressions.
 */
export function buildLotOnDateSql(animalId: string, date: string): string {
  return `(
    SELECT lotId
    FROM lotChanges
    WHERE animalId = ${animalId} AND (startDate <= ${date} OR position = 0)
    ORDER BY position DESC
    LIMIT 1
  )`;
}
