import type { NewOperation, SyncOperation } from '@aboio/domain/sync';
import type { Fields } from '@aboio/domain/tables';

import type { SqlParameters } from '@/platform/database';

import { insertMany } from './bulkWrite';
import type { FarmScope } from './context';
import type { FarmTransaction } from './farmTransaction';

// An op is unsent until the server acknowledges it, which makes its state `sent` or `conflict`.

export interface StoredOperation extends SyncOperation {
  state: 'pending' | 'failed' | 'sent' | 'conflict';
  attempts: number;
  errorCode: string | null;
}

interface OperationRow extends Omit<StoredOperation, 'payload' | 'editTimes'> {
  payload: string;
  editTimes: string | null;
}

export function isUnsent({ state }: StoredOperation): boolean {
  return state === 'pending' || state === 'failed';
}

export function appendOperations(
  { database, farmId }: FarmTransaction,
  operations: NewOperation[],
): Promise<void> {
  return insertMany(database, {
    tableName: 'syncOperations',
    farmId,
    columns: [
      'id',
      'operationGroupId',
      'tableName',
      'rowId',
      'op',
      'payload',
      'baseVersion',
      'updatedAt',
      'editTimes',
    ],
    rows: operations.map((operation) => ({ ...operation, tableName: operation.table })),
  });
}

/** `clauses` is the SQL that follows `FROM syncOperations`, and may use `:farmId`. */
export async function selectOperations(
  { database, farmId }: FarmScope,
  clauses: string,
  parameters: SqlParameters = {},
): Promise<StoredOperation[]> {
  const rows = await database.getAll<OperationRow>(
    `SELECT sequence, id, operationGroupId, tableName AS "table", rowId, op, payload, baseVersion,
       updatedAt, editTimes, state, attempts, errorCode
     FROM syncOperations
     ${clauses}`,
    { ...parameters, farmId },
  );
  return rows.map((row) => ({
    ...row,
    payload: JSON.parse(row.payload) as Fields,
    editTimes: row.editTimes
      ? (JSON.parse(row.editTimes) as SyncOperation['editTimes'])
      : undefined,
  }));
}

export async function listRowIdsWithUnsentOperations(
  { database, farmId }: FarmScope,
  rowIds: string[],
): Promise<Set<string>> {
  if (rowIds.length === 0) {
    return new Set();
  }
  const rows = await database.getAll<{ rowId: string }>(
    `SELECT rowId
     FROM syncOperations INDEXED BY syncOperationsByRow
     WHERE rowId IN (SELECT value FROM json_each(:rowIds))
       AND farmId = :farmId AND acknowledgedAt IS NULL`,
    { farmId, rowIds: JSON.stringify(rowIds) },
  );
  return new Set(rows.map((row) => row.rowId));
}
