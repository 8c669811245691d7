import { isEqual, mapValues, omit } from 'es-toolkit';

import type { Instant } from '../calendar/index.ts';
import type { Fields, SyncedRow } from '../tables/index.ts';
import { applyOperationToRow, createRowFromOperation, type SyncOperation } from './operation.ts';
import type { ConflictFields } from './serverTables.ts';

/** Who wrote a field's current value, and when. */
export interface FieldStamp {
  updatedAt: Instant;
  version: number;
  deviceId: string;
  sequence: number;
  userId: string;
}

/** A row as the server stores it. */
export interface ServerRecord {
  tableName: string;
  /** The table whose read permission applies: for a conflict, the table that it describes. */
  accessTableName: string;
  row: SyncedRow;
  /** A field that still has its initial value has no stamp: whoever edits the row has seen it. */
  stamps: Record<string, FieldStamp>;
  /** True from a `restore` op until the op that first created the row arrives again. */
  isRestored: boolean;
  /** The devices whose own create of this id was skipped as a duplicate. */
  duplicateDeviceIds: string[];
}

export interface MergeResult {
  record: ServerRecord;
  conflicts: ConflictFields[];
}

interface AuthoredValues {
  values: Fields;
  userId: string;
}

export function createRecord(operation: SyncOperation, stamp: FieldStamp): ServerRecord {
  return {
    tableName: operation.table,
    accessTableName: operation.table,
    row: { ...createRowFromOperation(operation, stamp.userId), version: stamp.version },
    stamps: {},
    isRestored: operation.op === 'restore',
    duplicateDeviceIds: [],
  };
}

/** Merges an update or a delete into `stored`. The result has `stamp.version`, whoever wins. */
export function mergeOperation(
  stored: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const record = { ...stored, row: { ...stored.row, version: stamp.version } };
  if (stored.row.deletedAt !== null) {
    return mergeIntoDeletedRow(record, operation, stamp);
  }
  if (operation.op === 'delete') {
    return mergeDelete(record, operation, stamp);
  }
  return mergeUpdate(record, operation, stamp);
}

export function describeConflict(
  kind: ConflictFields['kind'],
  operation: SyncOperation,
  kept: AuthoredValues,
  discarded: AuthoredValues,
): ConflictFields {
  return {
    kind,
    tableName: operation.table,
    rowId: operation.rowId,
    keptValues: kept.values,
    keptBy: kept.userId,
    discardedValues: discarded.values,
    discardedBy: discarded.userId,
  };
}

function mergeIntoDeletedRow(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  if (operation.op === 'delete') {
    return { record, conflicts: [] };
  }
  const deletion = { values: {}, userId: record.row.updatedBy };
  const edit = { values: operation.payload, userId: stamp.userId };
  return { record, conflicts: [describeConflict('deleted', operation, deletion, edit)] };
}

function mergeDelete(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const deletion = { values: {}, userId: stamp.userId };
  const conflicts = listUnseenStamps(record, operation, stamp).map(([field, { userId }]) =>
    describeConflict('deleted', operation, deletion, {
      values: { [field]: record.row[field] },
      userId,
    }),
  );
  const row = applyOperationToRow(record.row, operation, stamp.userId);
  return { record: { ...record, row }, conflicts };
}

function mergeUpdate(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const conflicts: ConflictFields[] = [];
  const supersededFields: string[] = [];

  for (const [field, storedStamp] of listUnseenStamps(record, operation, stamp)) {
    if (!(field in operation.payload)) {
      continue;
    }
    const stored = { values: { [field]: record.row[field] }, userId: storedStamp.userId };
    const incoming = { values: { [field]: operation.payload[field] }, userId: stamp.userId };
    const [kept, discarded] = isLater(stamp, storedStamp) ? [incoming, stored] : [stored, incoming];
    if (kept === stored) {
      supersededFields.push(field);
    }
    if (!isEqual(kept.values, discarded.values)) {
      conflicts.push(describeConflict('concurrentEdit', operation, kept, discarded));
    }
  }

  const payload = omit(operation.payload, supersededFields);
  if (Object.keys(payload).length === 0) {
    return { record, conflicts };
  }
  const row = applyOperationToRow(record.row, { ...operation, payload }, stamp.userId);
  const stamps = { ...record.stamps, ...mapValues(payload, () => stamp) };
  return { record: { ...record, row, stamps }, conflicts };
}

/** Returns the fields whose current value the op's author had not seen when making the op. */
function listUnseenStamps(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): [string, FieldStamp][] {
  return Object.entries(record.stamps).filter(
    ([, stored]) =>
      stored.version > (operation.baseVersion ?? 0) &&
      // A failed op that is retried arrives after later ops of the same device.
      (stored.deviceId !== stamp.deviceId || stored.sequence > stamp.sequence),
  );
}

/** The device id breaks a tie, so the winner does not depend on the order of arrival. */
function isLater(stamp: FieldStamp, other: FieldStamp): boolean {
  if (stamp.deviceId === other.deviceId) {
    return stamp.sequence > other.sequence;
  }
  if (stamp.updatedAt === other.updatedAt) {
    return stamp.deviceId > other.deviceId;
  }
  return stamp.updatedAt > other.updatedAt;
}
