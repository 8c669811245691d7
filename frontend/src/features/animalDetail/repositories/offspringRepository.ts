import type { FarmScope } from '@/database/context';
import {
  type AnimalSummary,
  SELECT_ANIMAL_SUMMARIES,
} from '@/features/herd/repositories/animalRepository';

/** Returns the youngest first, sold and dead ones included. */
export function listOffspring({ database }: FarmScope, damId: string): Promise<AnimalSummary[]> {
  return database.getAll<AnimalSummary>(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE damId IN (SELECT id FROM animals WHERE survivorId = :damId) AND status <> 'deleted'
     ORDER BY birthDate DESC, tagSortKey`,
    { damId },
  );
}
