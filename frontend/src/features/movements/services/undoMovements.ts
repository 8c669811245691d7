import { RuleError } from '@aboio/domain/errors';
import { movementTable } from '@aboio/domain/herd';
import { pick } from 'es-toolkit';

import { buildCreate, buildDelete, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { buildAnimalDeletions } from '@/features/herd/services/deleteAnimals';

import { listDependentAnimalIds } from '../repositories/detailRepository';

interface MovementUndo {
  movementIds: string[];
  /**
   * Applies to the animals whose only entry is an undone purchase or birth. By default they stay
   * in the herd, with a registration in its place.
   */
  deletesAnimals?: boolean;
}

export async function undoMovements(
  context: FarmContext,
  { movementIds, deletesAnimals = false }: MovementUndo,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const changes: Change[] = [];
    for (const movementId of movementIds) {
      changes.push(...(await buildUndo(scope, movementId, deletesAnimals)));
    }
    return changes;
  });
}

async function buildUndo(
  scope: FarmScope,
  movementId: string,
  deletesAnimals: boolean,
): Promise<Change[]> {
  const movement = await getRow(scope, movementTable, movementId);
  if (movement.reason === 'registration') {
    throw new RuleError('movement_is_registration', { movementId });
  }
  const deletion = buildDelete(movementTable, movementId);
  const animalIds = await listDependentAnimalIds(scope, movement);
  if (animalIds.length === 0) {
    return [deletion];
  }
  if (deletesAnimals) {
    return [deletion, ...(await buildAnimalDeletions(scope, animalIds))];
  }
  const entry = pick(movement, ['date', 'recordedAt', 'toLotId', 'toPaddockId']);
  return [deletion, buildCreate(movementTable, { ...entry, animalIds, reason: 'registration' })];
}
