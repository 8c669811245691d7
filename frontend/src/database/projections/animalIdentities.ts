import { compact, uniq } from 'es-toolkit';

import { updateMany } from '../bulkWrite';
import type { FarmTransaction } from '../farmTransaction';

interface IdentityRow {
  id: string;
  survivorId: string;
  previousSurvivorId: string | null;
}

/**
 * Refreshes `survivorId`: the end of an animal's chain of merges, or its own id. A merge into an
 * animal that another phone deleted has no effect, or both would disappear.
 * Returns the ids of the animals whose history must be recomputed.
 */
export async function refreshAnimalIdentities(
  { database }: FarmTransaction,
  animalIds: string[],
): Promise<string[]> {
  if (animalIds.length === 0) {
    return [];
  }
  const rows = await database.getAll<IdentityRow>(
    `WITH RECURSIVE
       affected (id) AS (
         SELECT value FROM json_each(:animalIds)
         UNION
         SELECT animals.id FROM affected JOIN animals ON animals.mergedIntoId = affected.id
       ),
       chain (id, targetId) AS (
         SELECT id, id FROM affected
         UNION ALL
         SELECT chain.id, animals.mergedIntoId
         FROM chain CROSS JOIN animals ON animals.id = chain.targetId
         LEFT JOIN animals AS target ON target.id = animals.mergedIntoId
         WHERE animals.mergedIntoId < animals.id
           AND (target.deletedAt IS NULL OR animals.deletedAt IS NOT NULL)
       )
     SELECT animals.id, MIN(targetId) AS survivorId,
       animals.survivorId AS previousSurvivorId
     FROM chain CROSS JOIN animals ON animals.id = chain.id
     GROUP BY chain.id`,
    { animalIds: JSON.stringify(animalIds) },
  );

  await updateMany(database, { tableName: 'animals', columns: ['survivorId'], rows });

  const relatedIds = rows.flatMap((row) => [row.id, row.survivorId, row.previousSurvivorId]);
  return uniq([...animalIds, ...compact(relatedIds)]);
}

export async function getSurvivorIdsOfMergedAnimals({
  database,
}: FarmTransaction): Promise<Map<string, string>> {
  const rows = await database.getAll<{ id: string; survivorId: string }>(
    `SELECT id, survivorId
     FROM animals INDEXED BY animalsByMergeTarget
     WHERE mergedIntoId IS NOT NULL`,
  );
  return new Map(rows.map((row) => [row.id, row.survivorId]));
}
