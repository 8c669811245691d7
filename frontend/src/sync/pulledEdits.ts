import type { TableRow } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';
import { pick } from 'es-toolkit';

import { insertMany } from '@/database/bulkWrite';
import type { FarmTransaction } from '@/database/farmTransaction';

// For each row that was edited after its creation, the edited fields and their `editTimes` as the
// server last sent them. They are read only to return those edits after a server restore.

export function savePulledEdits(
  { database, farmId }: FarmTransaction,
  serverRows: TableRow[],
): Promise<void> {
  return insertMany(database, {
    tableName: 'pulledEdits',
    farmId,
    columns: ['rowId', 'tableName', 'content'],
    rows: serverRows
      .filter(({ row }) => row.editTimes)
      .map(({ tableName, row }) => ({
        rowId: row.id,
        tableName,
        content: pick(row, ['editTimes', ...Object.keys(row.editTimes ?? {})]),
      })),
    onConflict: 'ON CONFLICT DO UPDATE SET content = excluded.content',
  });
}

export async function getPulledEdits(
  { database }: FarmTransaction,
  rowIds: string[],
): Promise<Map<string, Partial<SyncedRow>>> {
  const rows = await database.getAll<{ rowId: string; content: string }>(
    'SELECT rowId, content FROM pulledEdits WHERE rowId IN (SELECT value FROM json_each(:rowIds))',
    { rowIds: JSON.stringify(rowIds) },
  );
  return new Map(
    rows.map(({ rowId, content }) => [rowId, JSON.parse(content) as Partial<SyncedRow>]),
  );
}
