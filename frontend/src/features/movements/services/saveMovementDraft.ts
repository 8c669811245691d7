import { movementTable } from '@aboio/domain/herd';

import type { Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';
import { buildMovements } from '@/features/herd/services/recordMovement';
import { buildAnimalRegistration } from '@/features/herd/services/registerAnimal';
import { buildAnimalBatch } from '@/features/herd/services/registerAnimalBatch';

import type { MovementDraft } from '../movementDraft';
import { assertValidDraft } from './assertValidDraft';

/** `changes` holds the movements, and any animals and weighings that they bring. */
export async function buildMovementDraft(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<{ changes: Change[]; movementIds: string[] }> {
  await assertValidDraft(scope, draft);
  const changes = await buildDraftChanges(scope, draft);
  return { changes, movementIds: listMovementIds(changes) };
}

/** Resolves with the ids of the movements. */
export async function saveMovementDraft(
  context: FarmContext,
  draft: MovementDraft,
): Promise<string[]> {
  return listMovementIds(
    await saveChanges(context, async (scope) => (await buildMovementDraft(scope, draft)).changes),
  );
}

function buildDraftChanges(
  scope: FarmScope,
  { newAnimals, ...movement }: MovementDraft,
): Promise<Change[]> {
  if (!newAnimals) {
    return buildMovements(scope, movement);
  }
  if (movement.reason !== 'purchase' && movement.reason !== 'birth') {
    throw new RangeError(
      `reason must be purchase or birth for a draft with newAnimals, received ${movement.reason}`,
    );
  }
  const registration = {
    ...newAnimals,
    entryReason: movement.reason,
    entryDate: movement.date,
    entryNotes: movement.notes,
    lotId: movement.toLotId,
    paddockId: movement.toPaddockId,
  };
  return 'headCount' in registration
    ? buildAnimalBatch(scope, registration)
    : buildAnimalRegistration(scope, registration);
}

function listMovementIds(changes: readonly Change[]): string[] {
  return changes.filter(({ table }) => table === movementTable).map(({ rowId }) => rowId);
}
