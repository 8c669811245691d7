import { isEqual, pick } from 'es-toolkit';
import { NIL as UNKNOWN_USER_ID } from 'uuid';

import type { Permissions } from '../access/index.ts';
import type { Fields, TableDefinition } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import {
  type FieldStamp,
  mergeOperation,
  type MergeResult,
  type ServerRecord,
} from './mergeOperation.ts';
import type { SyncOperation } from './operation.ts';
import { findTable } from './registry.ts';
import { conflictTable } from './serverTables.ts';
import { isUpdatableField } from './validation.ts';

// A `restore` op writes no value that its author could not write with an ordinary op.

/** Returns true when `permissions` allow a `restore` op with `payload`. */
export function canRestoreRow(
  table: TableDefinition,
  permissions: Permissions,
  payload: Fields,
): boolean {
  return table.name === conflictTable.name
    ? canRestoreConflict(permissions, payload)
    : table.canWrite(permissions, { kind: 'create', storedRow: null, payload });
}

/** Returns the part of `operation` that `permissions` allow, or null when they allow none. */
export function authorizeRestoration(
  operation: SyncOperation,
  table: TableDefinition,
  permissions: Permissions,
  storedRow: Fields | undefined,
): SyncOperation | null {
  const { payload } = operation;
  if (!canRestoreRow(table, permissions, payload)) {
    return null;
  }
  if (table.name === conflictTable.name) {
    // The server cannot verify who wrote the values.
    const authors = { keptBy: UNKNOWN_USER_ID, discardedBy: UNKNOWN_USER_ID };
    return { ...operation, payload: { ...payload, ...authors }, editTimes: {} };
  }
  const canEditField = (field: string): boolean =>
    !storedRow ||
    table.canWrite(permissions, { kind: 'update', storedRow, payload: pick(payload, [field]) });
  const editTimes = Object.entries(operation.editTimes ?? {}).filter(
    ([field]) => isUpdatableField(table, field) && canEditField(field),
  );
  return { ...operation, editTimes: Object.fromEntries(editTimes) };
}

/** Merges each edit that `stored` lacks at its original time, as concurrent with any stored edit. */
export function mergeRestoredEdits(
  stored: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const result: MergeResult = { record: stored, conflicts: [] };
  for (const [field, updatedAt] of Object.entries(operation.editTimes ?? {})) {
    const value = operation.payload[field];
    const storedStamp = stored.stamps[field];
    if (storedStamp && storedStamp.updatedAt >= updatedAt && isEqual(stored.row[field], value)) {
      continue;
    }
    const edit = { ...operation, payload: { [field]: value }, baseVersion: 0, updatedAt };
    const { record, conflicts } = mergeOperation(result.record, edit, { ...stamp, updatedAt });
    result.record = record;
    result.conflicts.push(...conflicts);
  }
  return result;
}

function canRestoreConflict(permissions: Permissions, payload: Fields): boolean {
  const conflict = conflictTable.fields.safeParse(payload).data;
  const table = conflict && findTable(conflict.tableName);
  if (!table || !idSchema.safeParse(conflict.rowId).success) {
    return false;
  }
  return [conflict.keptValues, conflict.discardedValues].every(
    (values) =>
      table.fields.partial().safeParse(values).success &&
      !table.serverFields?.some((field) => values[field]) &&
      table.canWrite(permissions, { kind: 'update', storedRow: null, payload: values }),
  );
}
