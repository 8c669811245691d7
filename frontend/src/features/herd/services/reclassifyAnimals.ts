import { type Animal, animalTable, isCategoryOfSex } from '@aboio/domain/herd';

import { buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listAnimalsByIds } from '../repositories/animalListRepository';
import type { AnimalSummary } from '../repositories/animalRepository';

export type Classification = Pick<Animal, 'category'> | Pick<Animal, 'breedId'>;

function needsChange(animal: AnimalSummary, classification: Classification): boolean {
  if ('breedId' in classification) {
    return animal.breedId !== classification.breedId;
  }
  const { category } = classification;
  return animal.category !== category && isCategoryOfSex(category, animal.sex);
}

/** A category skips the animals of the other sex. Resolves with the number of animals changed. */
export async function reclassifyAnimals(
  context: FarmContext,
  { animalIds, classification }: { animalIds: string[]; classification: Classification },
): Promise<number> {
  const changes = await saveChanges(context, async (scope) =>
    (await listAnimalsByIds(scope, { animalIds }))
      .filter((animal) => needsChange(animal, classification))
      .map((animal) => buildUpdate(animalTable, animal.id, classification)),
  );
  return changes.length;
}
