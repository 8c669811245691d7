import { RuleError } from '@aboio/domain/errors';
import { type Animal, animalTable, movementTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';

import { getAnimal, hasWeighingBefore, type AnimalSummary } from '../repositories/animalRepository';
import { findOwnBirthMovement } from '../repositories/movementRepository';
import { assertUniqueIdentification } from './assertUniqueIdentification';
import { assertValidTraits } from './assertValidTraits';
import { buildTagRelease } from './buildTagRelease';
import { buildMovements } from './recordMovement';

interface Destination {
  lotId?: string | null;
  paddockId?: string | null;
}

/** Holds only the fields that the user changed. */
export interface AnimalEdit extends Partial<FieldsInput<typeof animalTable>>, Destination {
  /** Takes `tag` from the sold or dead animal that holds it. */
  reusesTag?: boolean;
}

async function buildTransfer(
  scope: FarmScope,
  animal: AnimalSummary,
  { lotId, paddockId }: Destination,
): Promise<Change[]> {
  const toLotId = lotId === animal.lotId ? null : lotId;
  const toPaddockId = paddockId === animal.paddockId ? null : paddockId;
  if (!toLotId && !toPaddockId) {
    return [];
  }
  if (animal.exitDate !== null) {
    throw new RuleError('animal_left_herd', { tag: animal.tag, exitDate: animal.exitDate });
  }
  return buildMovements(scope, {
    animalIds: [animal.id],
    reason: 'transfer',
    date: await getFarmToday(scope),
    toLotId,
    toPaddockId,
  });
}

/** Keeps the birth movement on an exact birth date, since reports count births by movement. */
async function buildBirthCorrection(
  scope: FarmScope,
  { id, birthDate, isBirthDateEstimated }: Animal,
): Promise<Change[]> {
  if (birthDate === null || isBirthDateEstimated) {
    return [];
  }
  if (await hasWeighingBefore(scope, id, birthDate)) {
    throw new RuleError('birth_after_weighing', { birthDate });
  }
  const birth = await findOwnBirthMovement(scope, id);
  return birth ? [buildUpdate(movementTable, birth.id, { date: birthDate })] : [];
}

/** A new lot or paddock is saved as a transfer dated today, in the same action. */
export async function updateAnimal(
  context: FarmContext,
  { animalId, edit }: { animalId: string; edit: AnimalEdit },
): Promise<void> {
  const { lotId, paddockId, reusesTag, ...fields } = edit;
  await saveChanges(context, async (scope) => {
    const animal = await getAnimal(scope, animalId);
    const editedAnimal = { ...(await getRow(scope, animalTable, animal.id)), ...fields };
    if (fields.damId === animal.id) {
      throw new RuleError('dam_is_same_animal', { field: 'damId' });
    }
    if (fields.sex || fields.category || fields.birthDate) {
      await assertValidTraits(scope, editedAnimal);
    }
    await assertUniqueIdentification(scope, { ...fields, animalId: animal.id, reusesTag });
    return [
      buildUpdate(animalTable, animal.id, fields),
      ...(reusesTag && fields.tag ? await buildTagRelease(scope, animal.id, fields.tag) : []),
      ...(fields.birthDate ? await buildBirthCorrection(scope, editedAnimal) : []),
      ...(await buildTransfer(scope, animal, { lotId, paddockId })),
    ];
  });
}
