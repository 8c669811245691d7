import { RuleError } from '@aboio/domain/errors';
import { lotTable, movementTable, paddockTable } from '@aboio/domain/herd';

import type { Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { buildMovements } from '@/features/herd/services/recordMovement';
import { buildAnimalRegistration } from '@/features/herd/services/registerAnimal';
import { buildAnimalBatch } from '@/features/herd/services/registerAnimalBatch';

import type { MovementDraft } from '../movementDraft';
import { findEnteredAnimal, listMovableAnimalIds } from '../repositories/draftRepository';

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

export async function assertValidDraft(scope: FarmScope, draft: MovementDraft): Promise<void> {
  await assertValidDestination(scope, draft);
  if (!draft.newAnimals) {
    await assertMovableAnimals(scope, draft);
  }
}

async function assertValidDestination(
  scope: FarmScope,
  { reason, toLotId, toPaddockId }: MovementDraft,
): Promise<void> {
  if (reason === 'transfer' && toLotId === null && toPaddockId === null) {
    throw new RuleError('movement_destination_required');
  }
  if (toLotId !== null && !(await findRow(scope, lotTable, toLotId))?.active) {
    throw new RuleError('movement_lot_unavailable', { toLotId });
  }
  if (toPaddockId !== null && !(await findRow(scope, paddockTable, toPaddockId))) {
    throw new RuleError('movement_paddock_unavailable', { toPaddockId });
  }
}

async function assertMovableAnimals(
  scope: FarmScope,
  { reason, date, animalIds }: MovementDraft,
): Promise<void> {
  if (animalIds.length === 0) {
    throw new RuleError('movement_without_animals');
  }
  const movableIds = await listMovableAnimalIds(scope, { selection: { animalIds } });
  if (movableIds.length < animalIds.length) {
    throw new RuleError('movement_animal_inactive');
  }
  // A backdated transfer of a whole lot also takes the calves born into it since.
  if (reason === 'transfer') {
    return;
  }
  const isPurchase = reason === 'purchase';
  const animal = await findEnteredAnimal(scope, animalIds, isPurchase ? undefined : date);
  if (animal) {
    throw new RuleError(isPurchase ? 'movement_entry_repeated' : 'movement_before_entry', animal);
  }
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
