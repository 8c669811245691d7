import { animalTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { assertUniqueIdentification } from './assertUniqueIdentification';
import { assertValidTraits } from './assertValidTraits';
import { buildHerdEntry, type HerdEntry, omitHerdEntry } from './buildHerdEntry';
import { buildTagRelease } from './buildTagRelease';

export interface AnimalRegistration extends FieldsInput<typeof animalTable>, HerdEntry {
  /** Takes the tag from the sold or dead animal that holds it. */
  reusesTag?: boolean;
}

/** Returns the animal, followed by the movement that enters it into the herd. */
export async function buildAnimalRegistration(
  scope: FarmScope,
  { reusesTag, ...registration }: AnimalRegistration,
): Promise<[Change, ...Change[]]> {
  const fields = omitHerdEntry(registration);
  await assertValidTraits(scope, fields);
  await assertUniqueIdentification(scope, { ...fields, reusesTag });

  const animal = buildCreate(animalTable, fields);
  return [
    animal,
    ...(await buildHerdEntry(scope, [animal.rowId], registration)),
    ...(reusesTag ? await buildTagRelease(scope, animal.rowId, fields.tag) : []),
  ];
}

/** Resolves with the id of the animal. */
export async function registerAnimal(
  context: FarmContext,
  registration: AnimalRegistration,
): Promise<string> {
  const [animal] = await saveChanges(context, (scope) =>
    buildAnimalRegistration(scope, registration),
  );
  return animal.rowId;
}
