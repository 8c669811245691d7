import { isEqual, mapValues, omit, pick, uniqBy } from 'es-toolkit';

import type { Instant } from '../calendar/index.ts';
import { isDerivedId } from '../ids/index.ts';
import type { SyncedRow } from '../tables/index.ts';
import { describeConflict, type NewConflict } from './conflict.ts';
import { applyOperationToRow, createRowFromOperation, type SyncOperation } from './operation.ts';
import { findTable } from './registry.ts';
import { conflictTable } from './serverTables.ts';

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
  conflicts: NewConflict[];
}

/**
 * After a restore, another phone's row may be the first to take a derived id. The stamp of `id`
 * shows whether an op's author had seen this row, or only an earlier one with that id.
 */
export function createInitialStamps(rowId: string, stamp: FieldStamp): ServerRecord['stamps'] {
  return isDerivedId(rowId) ? { id: stamp } : {};
}

export function createRecord(operation: SyncOperation, stamp: FieldStamp): ServerRecord {
  const { table, payload } = operation;
  return {
    tableName: table,
    accessTableName: table === conflictTable.name ? String(payload.tableName) : table,
    row: { ...createRowFromOperation(operation, stamp.userId), version: stamp.version },
    stamps: createInitialStamps(operation.rowId, stamp),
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

function mergeIntoDeletedRow(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  if (operation.op === 'delete') {
    return { record, conflicts: [] };
  }
  const deletion = { values: {}, userId: record.row.updatedBy };
  const edit = { ...stamp, values: operation.payload };
  return { record, conflicts: [describeConflict('deleted', operation, deletion, edit)] };
}

function mergeDelete(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const deletion = { values: {}, userId: stamp.userId };
  const unseenStamps = listUnseenStamps(record, operation, stamp);
  const conflicts = uniqBy(unseenStamps, ([, { version }]) => version).map(([, writeStamp]) => {
    const fields = unseenStamps
      .filter(([, { version }]) => version === writeStamp.version)
      .map(([field]) => field);
    const write = { ...writeStamp, values: pick(record.row, fields) };
    return describeConflict('deleted', operation, deletion, write);
  });
  const row = applyOperationToRow(record.row, operation, stamp.userId);
  return { record: { ...record, row }, conflicts };
}

function mergeUpdate(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  const conflicts: NewConflict[] = [];
  const supersededFields: string[] = [];

  for (const [field, storedStamp] of listUnseenStamps(record, operation, stamp)) {
    if (!(field in operation.payload)) {
      continue;
    }
    const stored = { ...storedStamp, values: { [field]: record.row[field] } };
    const incoming = { ...stamp, values: { [field]: operation.payload[field] } };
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
  const editTimes = { ...row.editTimes, ...mapValues(payload, () => stamp.updatedAt) };
  return { record: { ...record, row: { ...row, editTimes }, stamps }, conflicts };
}

/** Returns the fields whose current value the op's author had not seen when making the op. */
function listUnseenStamps(
  record: ServerRecord,
  operation: SyncOperation,
  stamp: FieldStamp,
): [string, FieldStamp][] {
  const { id: creationStamp, ...editStamps } = record.stamps;
  const fields = findTable(record.tableName)?.fields.shape ?? {};
  const initialStamps = creationStamp && mapValues(fields, () => creationStamp);
  return Object.entries({ ...initialStamps, ...editStamps }).filter(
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
