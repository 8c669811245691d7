import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { animalTable, isCategoryOfSex } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate, getFarmToday } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';

import { assertUniqueIdentification } from './assertUniqueIdentification';
import { buildMovements } from './recordMovement';

export interface AnimalRegistration extends FieldsInput<typeof animalTable> {
  lotId?: string | null;
  paddockId?: string | null;
  /** How the animal entered the herd. The default means that it was already on the farm. */
  entryReason?: 'registration' | 'birth' | 'purchase';
  /** Defaults to today. */
  entryDate?: CalendarDate;
}

/** Returns the animal, followed by the movement that enters it into the herd. */
export async function buildAnimalRegistration(
  scope: FarmScope,
  registration: AnimalRegistration,
): Promise<[Change, ...Change[]]> {
  const { lotId, paddockId, entryReason = 'registration', entryDate, ...fields } = registration;
  if (!isCategoryOfSex(fields.category, fields.sex)) {
    throw new RuleError('category_sex_mismatch', { field: 'category' });
  }
  if (fields.birthDate) {
    await assertNotFutureDate(scope, fields.birthDate, 'birthDate');
  }
  await assertUniqueIdentification(scope, fields);

  const animal = buildCreate(animalTable, fields);
  const entryMovements = await buildMovements(scope, {
    animalIds: [animal.rowId],
    reason: entryReason,
    date: entryDate ?? (await getFarmToday(scope)),
    toLotId: lotId,
    toPaddockId: paddockId,
  });
  return [animal, ...entryMovements];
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
