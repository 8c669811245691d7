import type { RowsByTable } from '@aboio/domain/sync';

import type { FarmTransaction } from '../farmTransaction';
import { refreshAnimalState } from './animalState';
import { refreshEntryState } from './entryState';
import { refreshTreatmentAnimals } from './treatmentAnimals';

/** Recomputes derived state in the transaction that wrote or removed `changedRows`. */
export async function refreshProjections(
  scope: FarmTransaction,
  changedRows: RowsByTable,
): Promise<void> {
  await refreshAnimalState(scope, changedRows);
  await refreshEntryState(scope, changedRows);
  await refreshTreatmentAnimals(scope, changedRows);
}
