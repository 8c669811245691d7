import {
  addFieldDefaults,
  applyOperationToRow,
  createRowFromOperation,
  findTable,
  getWriteKind,
  groupRowsByTable,
  type RowsByTable,
  type SyncOperation,
  type TableRow,
} from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';
import { groupBy, partition, pick, uniqBy } from 'es-toolkit';

import type { FarmTransaction } from '@/database/farmTransaction';
import {
  isUnsent,
  listRowIdsWithUnsentOperations,
  selectOperations,
  type StoredOperation,
} from '@/database/operationLog';
import { listRowsByIds } from '@/database/rowReader';
import { writeRows } from '@/database/rowWriter';
import { deleteServerCopies, getServerCopies, saveServerCopies } from '@/database/serverCopies';

import { confirmRows } from './lostRows';
import { clearUnconfirmedRows } from './unconfirmedRows';

type RowKey = Pick<SyncOperation, 'table' | 'rowId'>;

export function listTableRows(rowsByTable: RowsByTable): TableRow[] {
  return Object.entries(rowsByTable).flatMap(([tableName, rows]) =>
    rows.map((row) => ({ tableName, row })),
  );
}

/** Stores rows received from the server, keeping this phone's unsent edits on top. */
export async function storeServerRows(
  scope: FarmTransaction,
  rowsByTable: RowsByTable,
): Promise<void> {
  const tableRows = listTableRows(rowsByTable);
  await confirmRows(scope, tableRows);
  const rowIds = tableRows.map(({ row }) => row.id);
  const editedIds = await listRowIdsWithUnsentOperations(scope, rowIds);
  const [editedRows, uneditedRows] = partition(tableRows, ({ row }) => editedIds.has(row.id));

  await writeRows(scope, { upserted: addFieldDefaults(groupRowsByTable(uneditedRows)) });
  await saveServerCopies(scope, editedRows);
  await rebuildRows(
    scope,
    editedRows.map(({ tableName, row }) => ({ table: tableName, rowId: row.id })),
  );
}

/**
 * Recomputes each row from its server copy and its unsent ops. A row that has neither a copy nor
 * an unsent op that creates it does not exist on the server, and is removed.
 */
export async function rebuildRows(scope: FarmTransaction, keys: RowKey[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const rowIds = keys.map((key) => key.rowId);
  const serverCopies = await getServerCopies(scope, rowIds);
  const operations = await selectOperations(
    scope,
    `INDEXED BY syncOperationsByRow
     WHERE rowId IN (SELECT value FROM json_each(:rowIds)) AND farmId = :farmId
     ORDER BY sequence`,
    { rowIds: JSON.stringify(rowIds) },
  );
  const operationsByRow = groupBy(operations, (operation) => operation.rowId);

  const rebuiltRows: TableRow[] = [];
  const removedKeys: RowKey[] = [];
  for (const key of uniqBy(keys, ({ rowId }) => rowId)) {
    const row = replayOperations(
      serverCopies.get(key.rowId),
      operationsByRow[key.rowId] ?? [],
      scope.userId,
    );
    if (row) {
      rebuiltRows.push({ tableName: key.table, row });
    } else {
      removedKeys.push(key);
    }
  }

  await writeRows(scope, {
    upserted: addFieldDefaults(groupRowsByTable(rebuiltRows)),
    removed: await loadRows(scope, removedKeys),
  });
  await clearUnconfirmedRows(
    scope,
    removedKeys.map(({ rowId }) => rowId),
  );
  await deleteServerCopies(
    scope,
    rowIds.filter((rowId) => !operationsByRow[rowId]?.some(isUnsent)),
  );
}

/** As on the server, a create of an existing row and an edit of a deleted one change nothing. */
export function applyLocalOperation(
  row: SyncedRow | undefined,
  operation: SyncOperation,
  userId: string,
): SyncedRow | undefined {
  if (getWriteKind(operation) === 'create') {
    return row ?? createRowFromOperation(operation, userId);
  }
  return row?.deletedAt === null ? applyOperationToRow(row, operation, userId) : row;
}

function replayOperations(
  serverCopy: SyncedRow | undefined,
  operations: StoredOperation[],
  userId: string,
): SyncedRow | undefined {
  let row = serverCopy;
  for (const operation of operations) {
    if (isUnsent(operation)) {
      row = applyLocalOperation(row, operation, userId);
      // The op hides the values pulled since it was made, so a later edit has not seen them either.
      row &&= { ...row, version: Math.min(row.version, operation.baseVersion ?? row.version) };
    } else if (row && serverCopy) {
      // An acknowledged edit supersedes an earlier failed edit of the same field.
      row = { ...row, ...pick(serverCopy, Object.keys(operation.payload)) };
    }
  }
  return row;
}

async function loadRows(scope: FarmTransaction, keys: RowKey[]): Promise<RowsByTable> {
  const rowsByTable: RowsByTable = {};
  for (const [tableName, tableKeys] of Object.entries(groupBy(keys, (key) => key.table))) {
    const table = findTable(tableName);
    if (table) {
      rowsByTable[tableName] = await listRowsByIds(
        scope,
        table,
        tableKeys.map((key) => key.rowId),
      );
    }
  }
  return rowsByTable;
}
