import { animalTable } from '@aboio/domain/herd';

import { buildDelete } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listAnimalsByIds } from '../repositories/animalListRepository';

/** A soft delete: the rows and their history stay stored, and their tags and EIDs become free. */
export async function deleteAnimals(
  context: FarmContext,
  args: { animalIds: readonly string[] },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const animals = await listAnimalsByIds(scope, args);
    return animals.map((animal) => buildDelete(animalTable, animal.id));
  });
}
