import { animalTable } from '@aboio/domain/herd';
import { findTable, type RowsByTable } from '@aboio/domain/sync';
import type { SyncedRow, TableDefinition } from '@aboio/domain/tables';
import { mergeWith } from 'es-toolkit';

import { insertMany } from './bulkWrite';
import type { FarmTransaction } from './farmTransaction';
import { refreshProjections } from './projections';
import { addAnimalKeys, ANIMAL_KEY_COLUMNS } from './projections/animalKeys';
import { listChangedRows } from './projections/changedRows';
import { deleteStateOfRemovedRows } from './projections/removedRows';
import { listSyncedColumns } from './rowReader';

interface RowWrites {
  upserted?: RowsByTable;
  /** Rows that never reached the server. A synced row is soft-deleted through `upserted`. */
  removed?: RowsByTable;
}

/** Writes synced rows and refreshes what derives from them. Ignores unknown tables and fields. */
export async function writeRows(
  scope: FarmTransaction,
  { upserted = {}, removed = {} }: RowWrites,
): Promise<void> {
  for (const [tableName, rows] of Object.entries(upserted)) {
    const table = findTable(tableName);
    if (tableName === animalTable.name) {
      const animals = listChangedRows(upserted, animalTable).map(addAnimalKeys);
      await upsertRows(scope, animalTable, animals, ANIMAL_KEY_COLUMNS);
    } else if (table) {
      await upsertRows(scope, table, rows);
    }
  }
  for (const [tableName, rows] of Object.entries(removed)) {
    await scope.database.write(
      tableName,
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(:rowIds))`,
      { rowIds: JSON.stringify(rows.map((row) => row.id)) },
    );
  }
  await refreshProjections(scope, mergeRowsByTable(upserted, removed));
  await deleteStateOfRemovedRows(scope, removed);
}

function mergeRowsByTable(left: RowsByTable, right: RowsByTable): RowsByTable {
  return mergeWith(
    { ...left },
    right,
    (leftRows: SyncedRow[] | undefined, rightRows: SyncedRow[]) => [
      ...(leftRows ?? []),
      ...rightRows,
    ],
  );
}

/** Leaves the other local columns as they are, and never overwrites a row of another farm. */
function upsertRows(
  { database, farmId }: FarmTransaction,
  table: TableDefinition,
  rows: SyncedRow[],
  localColumns: readonly string[] = [],
): Promise<void> {
  const columns = [...listSyncedColumns(table), ...localColumns];
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  return insertMany(database, {
    tableName: table.name,
    farmId,
    columns,
    rows,
    onConflict: `ON CONFLICT DO UPDATE SET ${assignments.join(', ')} WHERE farmId = excluded.farmId`,
  });
}
