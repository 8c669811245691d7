import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { movementTable } from '@aboio/domain/herd';

import { buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getNextMovementTime } from '@/features/herd/services/recordMovement';

import { hasDestination } from '../movementDraft';
import { findEnteredAnimal } from '../repositories/draftRepository';

/** The movement becomes the last one of its new date. */
export async function correctMovementDate(
  context: FarmContext,
  { movementId, date }: { movementId: string; date: CalendarDate },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const { reason, animalIds } = await getRow(scope, movementTable, movementId);
    const laterEntry = hasDestination(reason)
      ? null
      : await findEnteredAnimal(scope, animalIds, date);
    if (laterEntry) {
      throw new RuleError('movement_before_entry', laterEntry);
    }
    const recordedAt = await getNextMovementTime(scope, date);
    return [buildUpdate(movementTable, movementId, { date, recordedAt })];
  });
}
