import { isEqual } from 'es-toolkit';

import type { FieldStamp, ServerRecord } from './mergeOperation.ts';
import { getWriteKind, type SyncOperation } from './operation.ts';
import { findTable } from './registry.ts';

/** Returns true when `operation` is about the device's own row, and `stored` is another with its id. */
export function isDuplicate(
  stored: ServerRecord,
  operation: SyncOperation,
  deviceId: string,
): boolean {
  if (operation.op === 'restore') {
    return false;
  }
  if (getWriteKind(operation) === 'create') {
    return !(stored.isRestored && hasSameImmutableFields(stored, operation));
  }
  // With version 0, the author had not pulled the row that was kept.
  return operation.baseVersion === 0 && stored.duplicateDeviceIds.includes(deviceId);
}

/** A restored row keeps its values, which are newer than its first op's, and regains its author. */
export function mergeRepeatedCreate(
  stored: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): ServerRecord {
  if (operation.op === 'restore') {
    return stored;
  }
  const row = {
    ...stored.row,
    version: stamp.version,
    createdAt: stamp.updatedAt,
    createdBy: stamp.userId,
  };
  return { ...stored, row, isRestored: false };
}

function hasSameImmutableFields(
  { tableName, row }: ServerRecord,
  { payload }: SyncOperation,
): boolean {
  const fields = findTable(tableName)?.immutableFields ?? [];
  return fields.every((field) => isEqual(row[field], payload[field]));
}
