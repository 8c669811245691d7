import type { TableRow } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';

import { insertMany } from './bulkWrite';
import type { FarmTransaction } from './farmTransaction';

// A row that has unsent ops keeps its last known server state here, unless one of them creates it.

export function saveServerCopies(
  { database, farmId }: FarmTransaction,
  copies: TableRow[],
): Promise<void> {
  return insertMany(database, {
    tableName: 'serverCopies',
    farmId,
    columns: ['rowId', 'tableName', 'content'],
    rows: copies.map(({ tableName, row }) => ({ rowId: row.id, tableName, content: row })),
    onConflict: 'ON CONFLICT DO UPDATE SET content = excluded.content',
  });
}

export async function getServerCopies(
  { database }: FarmTransaction,
  rowIds: string[],
): Promise<Map<string, SyncedRow>> {
  const rows = await database.getAll<{ rowId: string; content: string }>(
    'SELECT rowId, content FROM serverCopies WHERE rowId IN (SELECT value FROM json_each(:rowIds))',
    { rowIds: JSON.stringify(rowIds) },
  );
  return new Map(rows.map(({ rowId, content }) => [rowId, JSON.parse(content) as SyncedRow]));
}

export function deleteServerCopies({ database }: FarmTransaction, rowIds: string[]): Promise<void> {
  return database.write(
    'serverCopies',
    'DELETE FROM serverCopies WHERE rowId IN (SELECT value FROM json_each(:rowIds))',
    { rowIds: JSON.stringify(rowIds) },
  );
}
