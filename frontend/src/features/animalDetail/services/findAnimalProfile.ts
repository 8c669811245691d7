import type { DailyWeight } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';
import {
  type AnimalRecord,
  type AnimalSummary,
  findAnimal,
  findAnimalRecord,
} from '@/features/herd/repositories/animalRepository';
import { listDailyWeights } from '@/features/weighing/repositories/weighingRepository';

import { listOffspring } from '../repositories/offspringRepository';

export interface AnimalProfile {
  animal: AnimalRecord;
  /** Oldest first. */
  weights: DailyWeight[];
  dam: AnimalSummary | null;
  offspring: AnimalSummary[];
}

export async function findAnimalProfile(
  scope: FarmScope,
  args: { animalId: string },
): Promise<AnimalProfile | null> {
  const animal = await findAnimalRecord(scope, args);
  if (!animal) {
    return null;
  }
  const [weights, dam, offspring] = await Promise.all([
    listDailyWeights(scope, animal.id),
    animal.damId === null ? null : findAnimal(scope, animal.damId),
    listOffspring(scope, animal.id),
  ]);
  return { animal, weights, dam, offspring };
}
