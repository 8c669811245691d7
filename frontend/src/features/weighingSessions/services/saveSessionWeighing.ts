import type { CalendarDate } from '@aboio/domain/calendar';
import { movementTable } from '@aboio/domain/herd';
import { weighingTable } from '@aboio/domain/weight';
import { findDraftRange, getDraftMovementId } from '@aboio/domain/weighingSessions';

import { buildDelete, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { buildMovements } from '@/features/herd/services/recordMovement';
import { buildWeighing, type WeighingInput } from '@/features/weighing/services/recordWeighing';

import { getSessionDetail } from '../repositories/sessionRepository';
import { findLotIdBeforeDraft } from '../repositories/sessionWeighingRepository';

interface SessionWeighingInput extends WeighingInput {
  sessionId: string;
  date: CalendarDate;
}

async function buildDraftMovements(
  scope: FarmScope,
  input: SessionWeighingInput,
  weighingId: string,
): Promise<Change[]> {
  const { draftRanges } = await getSessionDetail(scope, input);
  const range = findDraftRange(draftRanges, input.weightKg);
  if (!range) {
    return [];
  }
  const animal = await getAnimal(scope, input.animalId);
  const toLotId = range.lotId ?? (await findLotIdBeforeDraft(scope, input));
  if (toLotId === null || animal.lotId === toLotId || animal.status !== 'active') {
    return [];
  }
  const movements = await buildMovements(scope, {
    animalIds: [animal.id],
    reason: 'transfer',
    date: input.date,
    toLotId,
  });
  return movements.map((movement) => ({ ...movement, rowId: getDraftMovementId(weighingId) }));
}

/** Saves the weighing and its draft movement as one action. Resolves with the weighing's id. */
export async function saveSessionWeighing(
  context: FarmContext,
  input: SessionWeighingInput,
): Promise<string> {
  const [{ rowId }] = await saveChanges(context, async (scope) => {
    const weighing = await buildWeighing(scope, input);
    return [weighing, ...(await buildDraftMovements(scope, input, weighing.rowId))];
  });
  return rowId;
}

export async function undoSessionWeighing(context: FarmContext, weighingId: string): Promise<void> {
  await saveChanges(context, async (scope) => {
    const movement = await findRow(scope, movementTable, getDraftMovementId(weighingId));
    const deletion = buildDelete(weighingTable, weighingId);
    return movement ? [deletion, buildDelete(movementTable, movement.id)] : [deletion];
  });
}
