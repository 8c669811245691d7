import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { animalTable } from '@aboio/domain/herd';
import { type WeighingSource, weighingTable } from '@aboio/domain/weight';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate, getFarmToday } from '@/database/farms';
import { getNextRecordedAt } from '@/database/recordedAt';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal, type AnimalSummary } from '@/features/herd/repositories/animalRepository';

import { getLatestWeighingTime } from '../repositories/weighingRepository';
import { assertPlausibleWeight, type WeightInput } from './assertPlausibleWeight';

export interface WeighingInput extends WeightInput {
  source: WeighingSource;
  /** Defaults to today. */
  date?: CalendarDate;
  sessionId?: string;
}

async function assertValidWeighingDate(
  scope: FarmScope,
  { id, tag, birthDate, exitDate }: AnimalSummary,
  date: CalendarDate,
): Promise<void> {
  await assertNotFutureDate(scope, date);
  if (exitDate !== null && date > exitDate) {
    throw new RuleError('animal_left_herd', { tag, exitDate });
  }
  const isBeforeBirth = birthDate !== null && date < birthDate;
  if (isBeforeBirth && !(await getRow(scope, animalTable, id)).isBirthDateEstimated) {
    throw new RuleError('weighing_before_birth', { tag, birthDate });
  }
}

export async function buildWeighing(scope: FarmScope, input: WeighingInput): Promise<Change> {
  const { weightKg, source, sessionId } = input;
  const animal = await getAnimal(scope, input.animalId);
  const date = input.date ?? (await getFarmToday(scope));
  await assertValidWeighingDate(scope, animal, date);
  await assertPlausibleWeight(scope, { ...input, animalId: animal.id, date });

  const recordedAt = getNextRecordedAt(
    scope.clock,
    await getLatestWeighingTime(scope, animal.id, date),
  );
  return buildCreate(weighingTable, {
    animalId: animal.id,
    weightKg,
    date,
    recordedAt,
    source,
    sessionId,
  });
}

/** Resolves with the id of the weighing. */
export async function recordWeighing(context: FarmContext, input: WeighingInput): Promise<string> {
  const [weighing] = await saveChanges(context, async (scope) => [
    await buildWeighing(scope, input),
  ]);
  return weighing.rowId;
}
