import { pick, union } from 'es-toolkit';

import type { Permissions } from '../access/index.ts';
import { describeConflict, isConflictId, type NewConflict } from './conflict.ts';
import { isSuccessorCreation, isDuplicateRow, mergeRepeatedCreate } from './existingRow.ts';
import {
  createRecord,
  type FieldStamp,
  mergeOperation,
  type MergeResult,
  type ServerRecord,
} from './mergeOperation.ts';
import { getWriteKind, listReferences, type SyncOperation } from './operation.ts';
import type { OperationResult } from './protocol.ts';
import { findTable } from './registry.ts';
import { authorizeRestoration, mergeRestoredEdits } from './restoration.ts';
import { conflictTable } from './serverTables.ts';
import { parsePayload } from './validation.ts';

export interface PushAuthor {
  userId: string;
  deviceId: string;
  permissions: Permissions;
}

interface GroupContext {
  author: PushAuthor;
  records: ReadonlyMap<string, ServerRecord>;
  /**
   * The rows whose delete was skipped earlier in this push. Their replacements are duplicates too,
   * also in ops of the first release, whose groups do not repeat that delete.
   */
  undeletedRecords: readonly ServerRecord[];
  allocateVersion: () => number;
}

interface GroupOutcome {
  results: OperationResult[];
  records: ServerRecord[];
  conflicts: NewConflict[];
  undeletedRecords?: ServerRecord[];
}

type RecordFinder = (rowId: string) => ServerRecord | undefined;

type OperationErrorCode =
  'table_unknown' | 'payload_invalid' | 'forbidden' | 'row_not_found' | 'reference_not_found';

/** Applies one group whole or not at all. Does not modify `context.records`. */
export function applyGroup(group: readonly SyncOperation[], context: GroupContext): GroupOutcome {
  const { userId, deviceId, permissions } = context.author;
  const stagedRecords = new Map<string, ServerRecord>();
  const findRecord: RecordFinder = (rowId) =>
    stagedRecords.get(rowId) ?? context.records.get(rowId);
  const validOperations: SyncOperation[] = [];
  const results: OperationResult[] = [];
  const conflicts: NewConflict[] = [];
  let duplicatedRecord: ServerRecord | undefined;

  for (const receivedOperation of group) {
    const operation = checkOperation(receivedOperation, permissions, findRecord);
    if (typeof operation === 'string') {
      return refuseGroup(group, operation);
    }
    validOperations.push(operation);

    const stored = findRecord(operation.rowId);
    if (!stored) {
      duplicatedRecord ??= context.undeletedRecords.find((record) =>
        isSuccessorCreation(record, operation),
      );
    }
    if (stored && isDuplicateRow(stored, operation, deviceId)) {
      duplicatedRecord = stored;
      continue;
    }
    const stamp = {
      updatedAt: operation.updatedAt,
      version: context.allocateVersion(),
      deviceId,
      sequence: operation.sequence,
      userId,
    };
    const merged = applyOperation(stored, operation, stamp);
    stagedRecords.set(operation.rowId, merged.record);
    conflicts.push(...merged.conflicts);
    results.push({ id: operation.id, status: merged.conflicts.length > 0 ? 'conflict' : 'ok' });
  }

  if (!validOperations.every((operation) => hasValidReferences(operation, findRecord))) {
    return refuseGroup(group, 'reference_not_found');
  }
  if (duplicatedRecord) {
    return skipDuplicateGroup(validOperations, duplicatedRecord, context);
  }
  return { results, records: [...stagedRecords.values()], conflicts };
}

function applyOperation(
  stored: ServerRecord | undefined,
  operation: SyncOperation,
  stamp: FieldStamp,
): MergeResult {
  if (operation.op === 'restore') {
    return mergeRestoredEdits(stored ?? createRecord(operation, stamp), operation, stamp);
  }
  if (!stored) {
    return { record: createRecord(operation, stamp), conflicts: [] };
  }
  if (getWriteKind(operation) === 'create') {
    return { record: mergeRepeatedCreate(stored, operation, stamp), conflicts: [] };
  }
  return mergeOperation(stored, operation, stamp);
}

/** Returns the op with a normalized payload, or the code that refuses it. */
function checkOperation(
  operation: SyncOperation,
  permissions: Permissions,
  findRecord: RecordFinder,
): SyncOperation | OperationErrorCode {
  const table = findTable(operation.table);
  if (!table) {
    return 'table_unknown';
  }
  if (!table.canRead(permissions)) {
    return 'forbidden';
  }
  const kind = getWriteKind(operation);
  const parsed = parsePayload(table, kind, operation.payload);
  const stored = findRecord(operation.rowId);
  const idTableName = isConflictId(operation.rowId) ? conflictTable.name : stored?.tableName;
  if (!parsed.isValid || (idTableName && idTableName !== table.name)) {
    return 'payload_invalid';
  }
  const parsedOperation = { ...operation, payload: parsed.payload };
  if (operation.op === 'restore') {
    return authorizeRestoration(parsedOperation, table, permissions, stored?.row) ?? 'forbidden';
  }
  const storedRow = kind === 'create' ? null : stored?.row;
  if (storedRow === undefined) {
    return 'row_not_found';
  }
  if (!table.canWrite(permissions, { kind, storedRow, payload: parsed.payload })) {
    return 'forbidden';
  }
  return parsedOperation;
}

function hasValidReferences(operation: SyncOperation, findRecord: RecordFinder): boolean {
  return listReferences(operation).every(({ rowId, tableNames }) => {
    const record = findRecord(rowId);
    return record !== undefined && tableNames.includes(record.tableName);
  });
}

function refuseGroup(group: readonly SyncOperation[], code: OperationErrorCode): GroupOutcome {
  return {
    results: group.map(({ id }) => ({ id, status: 'error', code })),
    records: [],
    conflicts: [],
  };
}

/** Lists every op of the group as a conflict, so that no skipped value disappears unseen. */
function skipDuplicateGroup(
  group: readonly SyncOperation[],
  duplicatedRecord: ServerRecord,
  { author, records, allocateVersion }: GroupContext,
): GroupOutcome {
  const conflicts = group.map((operation) => {
    const storedRow = records.get(operation.rowId)?.row;
    const keptValues = storedRow ? pick(storedRow, Object.keys(operation.payload)) : {};
    return describeConflict(
      'duplicate',
      operation,
      { values: keptValues, userId: duplicatedRecord.row.createdBy },
      { values: operation.payload, userId: author.userId, updatedAt: operation.updatedAt },
    );
  });
  const keptRecords = group
    .filter((operation) => getWriteKind(operation) === 'create')
    .flatMap(({ rowId }) => records.get(rowId) ?? [])
    .map((record) => ({
      ...record,
      row: { ...record.row, version: allocateVersion() },
      duplicateDeviceIds: union(record.duplicateDeviceIds, [author.deviceId]),
    }));
  return {
    results: group.map(({ id }) => ({ id, status: 'conflict' })),
    records: keptRecords,
    undeletedRecords: group
      .filter(({ op }) => op === 'delete')
      .flatMap(({ rowId }) => records.get(rowId) ?? [])
      .filter(({ row }) => row.deletedAt === null),
    conflicts,
  };
}
