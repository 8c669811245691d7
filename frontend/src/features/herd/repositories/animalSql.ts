/** Selects the ids of the animal `:animalId` and of the duplicates merged into it. */
export const MERGED_ANIMAL_IDS_SQL = 'SELECT id FROM animals WHERE survivorId = :animalId';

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
