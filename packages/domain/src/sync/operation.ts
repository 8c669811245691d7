import { groupBy } from 'es-toolkit';
import { z } from 'zod';

import { instantSchema } from '../calendar/index.ts';
import type { SyncedRow, WriteKind } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import { findTable } from './registry.ts';

export const syncOperationSchema = z.object({
  id: idSchema,
  /** Shared by the ops of one user action. A group is applied whole or not at all. */
  operationGroupId: idSchema,
  /** The order of the ops of one device, which its clock cannot be trusted to give. */
  sequence: z.int().nonnegative(),
  table: z.string().max(64),
  rowId: idSchema,
  /** `restore` returns a row as a phone had pulled it before the server lost it or its edits. */
  op: z.enum(['upsert', 'delete', 'restore']),
  /** The changed fields only. */
  payload: z.record(z.string(), z.unknown()),
  /** The version of the row that the author had pulled, or null when the op creates the row. */
  baseVersion: z.int().nonnegative().nullable(),
  updatedAt: instantSchema,
  /** Only for a `restore`: the `editTimes` of the row. */
  editTimes: z.record(z.string(), instantSchema).optional(),
});
export type SyncOperation = z.infer<typeof syncOperationSchema>;

/** An op before the phone's log assigns its sequence number. */
export type NewOperation = Omit<SyncOperation, 'sequence'>;

export interface TableRow {
  tableName: string;
  row: SyncedRow;
}

export interface RowReference {
  rowId: string;
  tableNames: readonly string[];
}

export function getWriteKind(operation: SyncOperation): WriteKind {
  if (operation.op === 'delete') {
    return 'delete';
  }
  return operation.op === 'restore' || operation.baseVersion === null ? 'create' : 'update';
}

/** Returns the rows that the op's payload points to. */
export function listReferences(operation: SyncOperation): RowReference[] {
  const references = findTable(operation.table)?.references ?? {};
  return Object.entries(references).flatMap(([field, tableNames]) =>
    [operation.payload[field]]
      .flat()
      .filter((value) => typeof value === 'string')
      .map((rowId) => ({ rowId, tableNames })),
  );
}

/** Returns the id of the op's own row and of every row that it points to. */
export function listUsedRowIds(operation: SyncOperation): string[] {
  return [operation.rowId, ...listReferences(operation).map((reference) => reference.rowId)];
}

/** Splits `operations` into groups, ordered by each group's first op. */
export function groupOperations<Operation extends SyncOperation>(
  operations: readonly Operation[],
): Operation[][] {
  return Object.values(groupBy(operations, (operation) => operation.operationGroupId));
}

export function createRowFromOperation(operation: NewOperation, userId: string): SyncedRow {
  return {
    ...operation.payload,
    id: operation.rowId,
    version: 0,
    createdAt: operation.updatedAt,
    createdBy: userId,
    updatedAt: operation.updatedAt,
    updatedBy: userId,
    deletedAt: null,
  };
}

/** Returns `row` with an update or a delete on top. The version is unchanged. */
export function applyOperationToRow(
  row: SyncedRow,
  operation: NewOperation,
  userId: string,
): SyncedRow {
  return {
    ...row,
    ...operation.payload,
    updatedAt: operation.updatedAt,
    updatedBy: userId,
    deletedAt: row.deletedAt ?? (operation.op === 'delete' ? operation.updatedAt : null),
  };
}
