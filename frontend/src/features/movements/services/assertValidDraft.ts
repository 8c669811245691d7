import { RuleError } from '@aboio/domain/errors';
import { lotTable, paddockTable } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { findRow } from '@/database/rowReader';

import type { MovementDraft } from '../movementDraft';
import {
  countAnimalsOutsideDestination,
  findEnteredAnimal,
  listMovableAnimalIds,
} from '../repositories/draftRepository';

export async function assertValidDraft(scope: FarmScope, draft: MovementDraft): Promise<void> {
  await assertValidDestination(scope, draft);
  if (draft.newAnimals) {
    return;
  }
  await assertActiveAnimals(scope, draft);
  // A backdated transfer of a whole lot may precede the birth of the calves that it takes.
  if (draft.reason === 'transfer') {
    await assertTransferHasEffect(scope, draft);
  } else {
    await assertConsistentWithEntry(scope, draft);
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

async function assertActiveAnimals(scope: FarmScope, { animalIds }: MovementDraft): Promise<void> {
  if (animalIds.length === 0) {
    throw new RuleError('movement_without_animals');
  }
  const movableIds = await listMovableAnimalIds(scope, { selection: { animalIds } });
  if (movableIds.length < animalIds.length) {
    throw new RuleError('movement_animal_inactive');
  }
}

/** A backdated transfer to the current destination is valid: it makes the arrival earlier. */
async function assertTransferHasEffect(scope: FarmScope, draft: MovementDraft): Promise<void> {
  const isDatedToday = draft.date === (await getFarmToday(scope));
  if (isDatedToday && (await countAnimalsOutsideDestination(scope, draft)) === 0) {
    throw new RuleError('movement_without_effect');
  }
}

async function assertConsistentWithEntry(
  scope: FarmScope,
  { reason, date, animalIds }: MovementDraft,
): Promise<void> {
  const isPurchase = reason === 'purchase';
  const animal = await findEnteredAnimal(scope, animalIds, isPurchase ? undefined : date);
  if (animal) {
    throw new RuleError(isPurchase ? 'movement_entry_repeated' : 'movement_before_entry', animal);
  }
}
