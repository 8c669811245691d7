import { animalTable, movementTable } from '@aboio/domain/herd';
import type { RowsByTable } from '@aboio/domain/sync';

import type { FarmTransaction } from '../farmTransaction';
import { listChangedRows } from './changedRows';

/** A refresh starts from stored rows, so it leaves behind what derives from a removed one. */
export async function deleteStateOfRemovedRows(
  { database }: FarmTransaction,
  removedRows: RowsByTable,
): Promise<void> {
  for (const { id } of listChangedRows(removedRows, animalTable)) {
    await database.write('placements', 'DELETE FROM placements WHERE animalId = :id', { id });
  }
  for (const { id, animalIds } of listChangedRows(removedRows, movementTable)) {
    await database.write(
      'movementAnimals',
      `DELETE FROM movementAnimals
       WHERE movementId = :id AND animalId IN (SELECT value FROM json_each(:animalIds))`,
      { id, animalIds: JSON.stringify(animalIds) },
    );
  }
}
