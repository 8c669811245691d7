import { isEqual } from 'es-toolkit';

import { isDerivedId } from '../ids/index.ts';
import { createInitialStamps, type FieldStamp, type ServerRecord } from './mergeOperation.ts';
import { getWriteKind, type SyncOperation } from './operation.ts';
import { findTable } from './registry.ts';
import { conflictTable } from './serverTables.ts';

/** Returns true when `operation` is about the device's own row, and `stored` is another with its id. */
export function isDuplicateRow(
  stored: ServerRecord,
  operation: SyncOperation,
  deviceId: string,
): boolean {
  if (operation.op === 'restore') {
    return stored.tableName !== conflictTable.name && !isSameRow(stored, operation);
  }
  if (getWriteKind(operation) === 'create') {
    return !(stored.isRestored && isSameRow(stored, operation));
  }
  // With version 0, the author had not pulled the row that was kept.
  return operation.baseVersion === 0 && stored.duplicateDeviceIds.includes(deviceId);
}

/** Returns true when `operation` creates the next derived id under the parent of `record`. */
export function isSuccessorCreation(record: ServerRecord, operation: SyncOperation): boolean {
  const { references = {}, immutableFields = [] } = findTable(record.tableName) ?? {};
  return (
    operation.table === record.tableName &&
    operation.op === 'upsert' &&
    operation.baseVersion === null &&
    isDerivedId(operation.rowId) &&
    immutableFields.some(
      (field) =>
        field in references &&
        record.row[field] !== null &&
        record.row[field] === operation.payload[field],
    )
  );
}

/** A restored row keeps its values, which are newer than its first op's, and regains its author. */
export function mergeRepeatedCreate(
  stored: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): ServerRecord {
  const row = {
    ...stored.row,
    version: stamp.version,
    createdAt: stamp.updatedAt,
    createdBy: stamp.userId,
  };
  const stamps = { ...stored.stamps, ...createInitialStamps(row.id, stamp) };
  return { ...stored, row, stamps, isRestored: false };
}

/** Another phone may create a derived id with other values, so its time or values must match too. */
function isSameRow(
  { tableName, row }: ServerRecord,
  { payload, updatedAt, editTimes = {} }: SyncOperation,
): boolean {
  const fields =
    isDerivedId(row.id) && updatedAt !== row.createdAt
      ? Object.keys(payload).filter((field) => !(field in editTimes))
      : (findTable(tableName)?.immutableFields ?? []);
  return fields.every((field) => isEqual(row[field], payload[field]));
}
