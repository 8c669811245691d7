import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { type Movement, movementTable } from '@aboio/domain/herd';
import { z } from 'zod';

import { buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { listAnimalsByIds } from '@/features/herd/repositories/animalListRepository';
import { getNextMovementTime } from '@/features/herd/services/recordMovement';

import { DRAFT_REASONS, hasDestination, type MovementDraft } from '../movementDraft';
import { countAnimalsRemainingAfter, findEnteredAnimal } from '../repositories/draftRepository';

export interface DateCorrection {
  movementId: string;
  date: CalendarDate;
}

/** In `animalIds`, a merged duplicate becomes its survivor, and a deleted animal is left out. */
async function getMovement(scope: FarmScope, movementId: string): Promise<Movement> {
  const movement = await getRow(scope, movementTable, movementId);
  const animals = await listAnimalsByIds(scope, movement);
  return { ...movement, animalIds: animals.map(({ id }) => id) };
}

async function assertValidDate(
  scope: FarmScope,
  { reason, animalIds }: Movement,
  date: CalendarDate,
): Promise<void> {
  if (hasDestination(reason)) {
    if ((await countAnimalsRemainingAfter(scope, animalIds, date)) === 0) {
      throw new RuleError('movement_after_exit');
    }
    return;
  }
  const laterEntry = await findEnteredAnimal(scope, animalIds, date);
  if (laterEntry) {
    throw new RuleError('movement_before_entry', laterEntry);
  }
}

/** Returns the draft whose warnings apply to the new date. Its destination needs no review. */
export async function buildCorrectionDraft(
  scope: FarmScope,
  { movementId, date }: DateCorrection,
): Promise<MovementDraft> {
  const movement = await getMovement(scope, movementId);
  await assertValidDate(scope, movement, date);
  const reason = z.enum(DRAFT_REASONS).parse(movement.reason);
  return { ...movement, movementId, reason, date, toLotId: null, toPaddockId: null };
}

/** The movement becomes the last one of its new date. */
export async function correctMovementDate(
  context: FarmContext,
  { movementId, date }: DateCorrection,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    await assertValidDate(scope, await getMovement(scope, movementId), date);
    const recordedAt = await getNextMovementTime(scope, date);
    return [buildUpdate(movementTable, movementId, { date, recordedAt })];
  });
}
