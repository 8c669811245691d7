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

/** Matches a `linkId` that is the animal `:animalId` or a duplicate merged into it. */
export const ANIMAL_LINK_CONDITION =
  'linkId IN (SELECT id FROM animals WHERE survivorId = :animalId)';
