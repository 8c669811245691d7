import { RuleError } from '@aboio/domain/errors';
import {
  healthProductTable,
  MAX_ANIMALS_PER_TREATMENT,
  treatmentTable,
} from '@aboio/domain/health';
import type { FieldsInput } from '@aboio/domain/tables';
import { weighingSessionTable } from '@aboio/domain/weighingSessions';
import { chunk, pick } from 'es-toolkit';

import { buildCreate, buildDelete, buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { getRow, listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { listMatchingAnimalIds } from '@/features/herd/repositories/animalListRepository';

import type { ScheduledDose } from '../repositories/dueDoseRepository';
import { assertInHerdOnDate } from './assertInHerdOnDate';

/** A lot stands for the active animals that it holds now. */
export type TreatmentTarget = { animalIds: string[] } | { lotId: string } | { sessionId: string };

export interface TreatmentInput extends Pick<
  FieldsInput<typeof treatmentTable>,
  'productId' | 'date' | 'dose' | 'nextDoseDate' | 'notes'
> {
  target: TreatmentTarget;
}

/** Returns one treatment for each `MAX_ANIMALS_PER_TREATMENT` animals. */
async function buildTreatments(
  scope: FarmScope,
  { target, ...input }: TreatmentInput,
): Promise<Change[]> {
  await assertNotFutureDate(scope, input.date);
  if (input.nextDoseDate && input.nextDoseDate <= input.date) {
    throw new RuleError('next_dose_too_early', { nextDoseDate: input.nextDoseDate });
  }
  const product = await getRow(scope, healthProductTable, input.productId);
  const fields = {
    ...input,
    ...pick(product, ['doseUnit', 'meatWithdrawalDays', 'milkWithdrawalDays']),
  };
  if ('sessionId' in target) {
    const { date } = await getRow(scope, weighingSessionTable, target.sessionId);
    return [buildCreate(treatmentTable, { ...fields, ...target, date, animalIds: [] })];
  }

  const targetIds =
    'lotId' in target ? await listMatchingAnimalIds(scope, { filter: target }) : target.animalIds;
  if (targetIds.length === 0) {
    throw new RuleError('treatment_without_animals');
  }
  await assertInHerdOnDate(scope, targetIds, input.date);
  return chunk(targetIds, MAX_ANIMALS_PER_TREATMENT).map((animalIds) =>
    buildCreate(treatmentTable, { ...fields, animalIds }),
  );
}

/** Resolves with the ids of the treatments. */
export async function recordTreatment(
  context: FarmContext,
  input: TreatmentInput,
): Promise<string[]> {
  const changes = await saveChanges(context, (scope) => buildTreatments(scope, input));
  return changes.map(({ rowId }) => rowId);
}

export async function deleteTreatments(
  context: FarmContext,
  { treatmentIds }: { treatmentIds: string[] },
): Promise<void> {
  await saveChanges(context, () => treatmentIds.map((id) => buildDelete(treatmentTable, id)));
}

export async function cancelScheduledDose(
  context: FarmContext,
  { productId, dueDate }: ScheduledDose,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const treatments = await listRows(scope, treatmentTable, {
      where: 'productId = :productId AND nextDoseDate = :dueDate',
      parameters: { productId, dueDate },
    });
    return treatments.map(({ id }) => buildUpdate(treatmentTable, id, { nextDoseDate: null }));
  });
}
