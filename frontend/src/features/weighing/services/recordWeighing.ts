import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import {
  requiresWeightConfirmation,
  type WeighingSource,
  weighingTable,
  weightKgSchema,
} from '@aboio/domain/weight';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate, getFarmToday } from '@/database/farms';
import { getNextRecordedAt } from '@/database/recordedAt';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal } from '@/features/herd/repositories/animalRepository';

import { findWeightAsOf, getLatestWeighingTime } from '../repositories/weighingRepository';

export interface WeighingInput {
  animalId: string;
  weightKg: number;
  source: WeighingSource;
  /** Defaults to today. */
  date?: CalendarDate;
  sessionId?: string;
  /** True once the user has confirmed a change of more than 30% from the last weight. */
  isChangeConfirmed?: boolean;
}

export async function buildWeighing(scope: FarmScope, input: WeighingInput): Promise<Change> {
  const { weightKg, source, sessionId, isChangeConfirmed } = input;
  if (!weightKgSchema.safeParse(weightKg).success) {
    throw new RuleError('weight_out_of_range', { field: 'weightKg', weightKg });
  }
  const animal = await getAnimal(scope, input.animalId);
  const date = input.date ?? (await getFarmToday(scope));
  await assertNotFutureDate(scope, date);
  if (animal.exitDate !== null && date > animal.exitDate) {
    throw new RuleError('animal_left_herd', { tag: animal.tag, exitDate: animal.exitDate });
  }

  const lastWeight = await findWeightAsOf(scope, animal.id, date);
  if (
    lastWeight &&
    !isChangeConfirmed &&
    requiresWeightConfirmation(lastWeight.weightKg, weightKg)
  ) {
    throw new RuleError('weight_change_unconfirmed', {
      lastWeightKg: lastWeight.weightKg,
      weightKg,
    });
  }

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
