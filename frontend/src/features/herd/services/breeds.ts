import { RuleError } from '@aboio/domain/errors';
import { breedTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { getAnimalTotals } from '../repositories/animalListRepository';
import { assertUniqueName } from './assertUniqueName';

type BreedFields = FieldsInput<typeof breedTable>;

export async function createBreed(context: FarmContext, fields: BreedFields): Promise<void> {
  await saveChanges(context, async (scope) => {
    await assertUniqueName(scope, 'breeds', fields.name);
    return [buildCreate(breedTable, fields)];
  });
}

export async function updateBreed(
  context: FarmContext,
  { breedId, ...fields }: { breedId: string } & Partial<BreedFields>,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    if (fields.name !== undefined) {
      await assertUniqueName(scope, 'breeds', fields.name, breedId);
    }
    return [buildUpdate(breedTable, breedId, fields)];
  });
}

/** Sold and dead animals keep the name of a deleted breed. */
export async function deleteBreed(
  context: FarmContext,
  { breedId }: { breedId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const { headCount } = await getAnimalTotals(scope, { filter: { breedId } });
    if (headCount > 0) {
      throw new RuleError('breed_in_use', { headCount });
    }
    return [buildDelete(breedTable, breedId)];
  });
}
