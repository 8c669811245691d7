import type { FarmContext } from '@/database/context';
import type { MovementDraft } from '@/features/movements/movementDraft';
import { saveMovementDraft } from '@/features/movements/services/saveMovementDraft';

/** Returns a transfer on 1 March 2027, unless `fields` says otherwise. */
export function createMovementDraft(fields: Partial<MovementDraft>): MovementDraft {
  return {
    reason: 'transfer',
    date: '2027-03-01',
    animalIds: [],
    toLotId: null,
    toPaddockId: null,
    deathCause: null,
    notes: '',
    ...fields,
  };
}

/** Resolves with the ids of the movements. */
export function insertMovements(
  context: FarmContext,
  fields: Partial<MovementDraft>,
): Promise<string[]> {
  return saveMovementDraft(context, createMovementDraft(fields));
}
