import { authorTable, SYNCED_TABLES } from '@aboio/domain/sync';
import { without } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { FarmTransaction } from '@/database/farmTransaction';

// After an epoch change, a row is unconfirmed until a pull shows that the server still has it.

/** Leaves out authors, whose names stay useful after the server has lost their membership. */
export async function markEveryRowUnconfirmed({
  database,
  farmId,
}: FarmTransaction): Promise<void> {
  for (const { name } of without(SYNCED_TABLES, authorTable)) {
    await database.write(
      'unconfirmedRows',
      `INSERT OR IGNORE INTO unconfirmedRows (farmId, rowId, tableName)
       SELECT farmId, id, :name FROM ${name} WHERE farmId = :farmId`,
      { farmId, name },
    );
  }
}

export async function hasUnconfirmedRows({ database, farmId }: FarmScope): Promise<boolean> {
  const row = await database.getFirst(
    'SELECT 1 FROM unconfirmedRows WHERE farmId = :farmId LIMIT 1',
    { farmId },
  );
  return row !== null;
}

export async function countUnconfirmedRows({ database, farmId }: FarmScope): Promise<number> {
  const { rowCount } = await database.getOne<{ rowCount: number }>(
    'SELECT COUNT(*) AS rowCount FROM unconfirmedRows WHERE farmId = :farmId',
    { farmId },
  );
  return rowCount;
}

export async function filterUnconfirmedRowIds(
  { database, farmId }: FarmScope,
  rowIds: string[],
): Promise<Set<string>> {
  const rows = await database.getAll<{ rowId: string }>(
    `SELECT rowId
     FROM unconfirmedRows
     WHERE farmId = :farmId AND rowId IN (SELECT value FROM json_each(:rowIds))`,
    { farmId, rowIds: JSON.stringify(rowIds) },
  );
  return new Set(rows.map(({ rowId }) => rowId));
}

/** Also deletes the rows' pulled edits, which date from before the restore. */
export async function clearUnconfirmedRows(
  { database, farmId }: FarmTransaction,
  rowIds: string[],
): Promise<void> {
  if (rowIds.length === 0) {
    return;
  }
  for (const tableName of ['unconfirmedRows', 'pulledEdits']) {
    await database.write(
      tableName,
      `DELETE FROM ${tableName}
       WHERE farmId = :farmId AND rowId IN (SELECT value FROM json_each(:rowIds))`,
      { farmId, rowIds: JSON.stringify(rowIds) },
    );
  }
}
