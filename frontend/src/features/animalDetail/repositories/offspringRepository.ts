import type { FarmScope } from '@/database/context';
import {
  type AnimalSummary,
  SELECT_ANIMAL_SUMMARIES,
} from '@/features/herd/repositories/animalRepository';
import { MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

/** Returns the youngest first, sold and dead ones included. */
export function listOffspring({ database }: FarmScope, damId: string): Promise<AnimalSummary[]> {
  return database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE damId IN (${MERGED_ANIMAL_IDS_SQL}) AND status <> 'deleted'
     ORDER BY birthDate DESC, tagSortKey`,
    { animalId: damId },
  );
}
