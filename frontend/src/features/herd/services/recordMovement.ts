import { MAX_ANIMALS_PER_MOVEMENT, movementTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';
import { chunk } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { getNextRecordedAt } from '@/database/recordedAt';
import { saveChanges } from '@/database/saveChanges';

import { getLatestMovementTime } from '../repositories/movementRepository';

export type MovementInput = Omit<FieldsInput<typeof movementTable>, 'recordedAt'>;

/** Returns one movement for each `MAX_ANIMALS_PER_MOVEMENT` animals. */
export async function buildMovements(scope: FarmScope, input: MovementInput): Promise<Change[]> {
  await assertNotFutureDate(scope, input.date);
  const recordedAt = getNextRecordedAt(scope.clock, await getLatestMovementTime(scope, input.date));
  return chunk(input.animalIds, MAX_ANIMALS_PER_MOVEMENT).map((animalIds) =>
    buildCreate(movementTable, { ...input, animalIds, recordedAt }),
  );
}

/** Resolves with the ids of the movements. */
export async function recordMovement(
  context: FarmContext,
  input: MovementInput,
): Promise<string[]> {
  const changes = await saveChanges(context, (scope) => buildMovements(scope, input));
  return changes.map((change) => change.rowId);
}
