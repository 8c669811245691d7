import { compareNaturally } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';

export interface BreedSummary {
  id: string;
  name: string;
  gestationDays: number;
  /** Active animals only. */
  headCount: number;
}

/** The most numerous breed comes first. */
export async function listBreeds({ database, farmId }: FarmScope): Promise<BreedSummary[]> {
  const breeds = await database.getAll<BreedSummary>(
    `SELECT id, name, gestationDays, ifnull(headCount, 0) AS headCount
     FROM breeds
     LEFT JOIN (
       SELECT breedId, COUNT(*) AS headCount
       FROM animals
       WHERE farmId = :farmId AND status = 'active'
       GROUP BY breedId
     ) ON breedId = id
     WHERE farmId = :farmId AND deletedAt IS NULL`,
    { farmId },
  );
  return breeds.sort(
    (left, right) => right.headCount - left.headCount || compareNaturally(left.name, right.name),
  );
}
