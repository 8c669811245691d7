import { keyBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';

import { listAnimalsByIds } from './animalListRepository';
import type { AnimalSummary } from './animalRepository';

/** Two animals with the same tag or EID. `original` has the lesser id, and survives a merge. */
export interface DuplicatePair {
  original: AnimalSummary;
  duplicate: AnimalSummary;
}

/** The subquery reads only the column's index, so that few rows are loaded. */
function buildPairQuery(column: 'tagKey' | 'eid'): string {
  return `
    SELECT MIN(id) AS originalId, MAX(id) AS duplicateId
    FROM animals
    WHERE ${column} IN (
        SELECT ${column} FROM animals WHERE ${column} IS NOT NULL
        GROUP BY ${column} HAVING COUNT(*) > 1
      )
      AND +farmId = :farmId AND status <> 'deleted'
    GROUP BY ${column}
    HAVING COUNT(*) > 1`;
}

/** Three animals with one tag give one pair, and another once that one is resolved. */
const SELECT_PAIRS = `${buildPairQuery('tagKey')} UNION ${buildPairQuery('eid')}`;

export async function countDuplicatePairs({ database, farmId }: FarmScope): Promise<number> {
  const { pairCount } = await database.getOne<{ pairCount: number }>(
    `SELECT COUNT(*) AS pairCount FROM (${SELECT_PAIRS})`,
    { farmId },
  );
  return pairCount;
}

export async function listDuplicatePairs(scope: FarmScope): Promise<DuplicatePair[]> {
  const rows = await scope.database.getAll<{ originalId: string; duplicateId: string }>(
    SELECT_PAIRS,
    { farmId: scope.farmId },
  );
  const animalIds = rows.flatMap((row) => [row.originalId, row.duplicateId]);
  const animalsById = keyBy(await listAnimalsByIds(scope, { animalIds }), (animal) => animal.id);
  return rows.flatMap(({ originalId, duplicateId }) => {
    const original = animalsById[originalId];
    const duplicate = animalsById[duplicateId];
    return original && duplicate ? [{ original, duplicate }] : [];
  });
}
