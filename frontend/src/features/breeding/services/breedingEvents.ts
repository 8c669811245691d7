import { breedingEventTable, isService } from '@aboio/domain/breeding';
import { RuleError } from '@aboio/domain/errors';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { getNextRecordedAt } from '@/database/recordedAt';
import { saveChanges } from '@/database/saveChanges';
import { assertInHerdOnDate } from '@/features/health/services/assertInHerdOnDate';
import { listAnimalsByIds } from '@/features/herd/repositories/animalListRepository';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

import { getLatestEventTime } from '../repositories/eventRepository';

interface BreedingInput extends Omit<
  FieldsInput<typeof breedingEventTable>,
  'animalId' | 'recordedAt'
> {
  animalIds: string[];
}

export function assertFemale({ sex, tag }: AnimalSummary): void {
  if (sex !== 'F') {
    throw new RuleError('animal_is_male', { tag });
  }
}

/** Returns one event for each animal, without the fields that belong to other kinds. */
export async function buildBreedingEvents(
  scope: FarmScope,
  { animalIds, kind, date, notes, sire, isPregnant = null, pregnancyDays }: BreedingInput,
): Promise<Change[]> {
  const animals = await listAnimalsByIds(scope, { animalIds });
  if (animals.length === 0) {
    throw new RuleError('row_not_found', { tableName: 'animals' });
  }
  animals.forEach(assertFemale);
  await assertNotFutureDate(scope, date);
  await assertInHerdOnDate(scope, animalIds, date);
  const isCheck = kind === 'pregnancyCheck';
  if (isCheck && isPregnant === null) {
    throw new RuleError('check_without_result');
  }

  const fields = {
    kind,
    date,
    notes,
    recordedAt: getNextRecordedAt(scope.clock, await getLatestEventTime(scope, date)),
    sire: isService(kind) ? sire : null,
    isPregnant: isCheck ? isPregnant : null,
    pregnancyDays: isCheck && isPregnant ? pregnancyDays : null,
  };
  return animals.map(({ id }) => buildCreate(breedingEventTable, { ...fields, animalId: id }));
}

/** Resolves with the ids of the events. */
export async function recordBreedingEvents(
  context: FarmContext,
  input: BreedingInput,
): Promise<string[]> {
  const changes = await saveChanges(context, (scope) => buildBreedingEvents(scope, input));
  return changes.map(({ rowId }) => rowId);
}

export async function deleteBreedingEvents(
  context: FarmContext,
  { eventIds }: { eventIds: string[] },
): Promise<void> {
  await saveChanges(context, () => eventIds.map((id) => buildDelete(breedingEventTable, id)));
}
