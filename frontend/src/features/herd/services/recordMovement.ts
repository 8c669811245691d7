import type { CalendarDate, Instant } from '@aboio/domain/calendar';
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

/** Returns the `recordedAt` that puts a movement last on `date`. Rejects a future date. */
export async function getNextMovementTime(scope: FarmScope, date: CalendarDate): Promise<Instant> {
  await assertNotFutureDate(scope, date);
  return getNextRecordedAt(scope.clock, await getLatestMovementTime(scope, date));
}

/** Returns one movement for each `MAX_ANIMALS_PER_MOVEMENT` animals. */
export async function buildMovements(scope: FarmScope, input: MovementInput): Promise<Change[]> {
  const recordedAt = await getNextMovementTime(scope, input.date);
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
