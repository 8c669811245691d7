import { animalTable } from '@aboio/domain/herd';

import { buildDelete, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';

/** Includes the duplicates merged into each animal, which would otherwise stand alone again. */
export async function buildAnimalDeletions(
  scope: FarmScope,
  animalIds: readonly string[],
): Promise<Change[]> {
  const animals = await listRows(scope, animalTable, {
    where: `survivorId IN (
      SELECT survivorId FROM animals WHERE id IN (SELECT value FROM json_each(:animalIds))
    )`,
    parameters: { animalIds: JSON.stringify(animalIds) },
  });
  return animals.map((animal) => buildDelete(animalTable, animal.id));
}

/** A soft delete: the rows and their history stay stored, and their tags and EIDs become free. */
export async function deleteAnimals(
  context: FarmContext,
  { animalIds }: { animalIds: readonly string[] },
): Promise<void> {
  await saveChanges(context, (scope) => buildAnimalDeletions(scope, animalIds));
}
