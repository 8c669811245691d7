import { groupBy, mapValues, uniq, uniqBy } from 'es-toolkit';

import type { Permissions } from '../access/index.ts';
import type { Instant } from '../calendar/index.ts';
import type { Fields } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import { applyGroup } from './applyGroup.ts';
import { correctClockSkew } from './clockSkew.ts';
import type { ServerRecord } from './mergeOperation.ts';
import { groupOperations, listUsedRowIds, type SyncOperation, type TableRow } from './operation.ts';
import type { OperationResult, PushRequest, RowsByTable } from './protocol.ts';
import { findTable } from './registry.ts';
import { conflictTable } from './serverTables.ts';

/** What the server reads, under the farm's lock, before it applies a push. */
export interface PushState {
  userId: string;
  permissions: Permissions;
  serverTime: Instant;
  /** The farm's change counter. */
  lastVersion: number;
  /** The farm's records among `listRowIdsToLoad(operations)`. */
  records: readonly ServerRecord[];
  /** The stored results of those ops in the request that were applied before. */
  storedResults: readonly OperationResult[];
}

export interface PushOutcome {
  results: OperationResult[];
  rows: RowsByTable;
  /** The server stores the remaining properties in one transaction. */
  changedRecords: ServerRecord[];
  newResults: OperationResult[];
  lastVersion: number;
}

export interface ServerWrite {
  tableName: string;
  id: string;
  fields: Fields;
  version: number;
  userId: string;
  serverTime: Instant;
}

/** Payloads are not validated yet, so a referenced value may not be a UUID. */
export function listRowIdsToLoad(operations: readonly SyncOperation[]): string[] {
  return uniq(operations.flatMap(listUsedRowIds)).filter((id) => idSchema.safeParse(id).success);
}

/** Builds a row that the server writes by itself, with no op. */
export function createServerWrittenRecord({
  tableName,
  id,
  fields,
  version,
  userId,
  serverTime,
}: ServerWrite): ServerRecord {
  return {
    tableName,
    accessTableName: tableName,
    row: {
      ...fields,
      id,
      version,
      createdAt: serverTime,
      createdBy: userId,
      updatedAt: serverTime,
      updatedBy: userId,
      deletedAt: null,
    },
    stamps: {},
    isRestored: false,
    duplicateDeviceIds: [],
  };
}

export function groupRowsByTable(records: readonly TableRow[]): RowsByTable {
  const recordsByTable = groupBy(records, (record) => record.tableName);
  return mapValues(recordsByTable, (tableRecords) => tableRecords.map((record) => record.row));
}

/** A restore group holds other phones' writes, whose times are already on the server's clock. */
function getGroupOrigin(
  [firstOperation]: readonly SyncOperation[],
  request: PushRequest,
  serverTime: Instant,
): Pick<PushRequest, 'deviceId' | 'deviceTime'> {
  return firstOperation?.op === 'restore'
    ? { deviceId: firstOperation.operationGroupId, deviceTime: serverTime }
    : request;
}

function convertToServerClock(
  operation: SyncOperation,
  deviceTime: Instant,
  serverTime: Instant,
): SyncOperation {
  const convertTime = (time: Instant): Instant => correctClockSkew(time, deviceTime, serverTime);
  return {
    ...operation,
    updatedAt: convertTime(operation.updatedAt),
    editTimes: operation.editTimes && mapValues(operation.editTimes, convertTime),
  };
}

/** Validates, authorizes and merges a whole push in memory. */
export function applyPush(request: PushRequest, state: PushState): PushOutcome {
  const { userId, permissions, serverTime } = state;
  const records = new Map(state.records.map((record) => [record.row.id, record]));
  const replayedIds = new Set(state.storedResults.map((result) => result.id));
  const operations = uniqBy(request.operations, (operation) => operation.id);
  let lastVersion = state.lastVersion;
  const allocateVersion = (): number => (lastVersion += 1);

  const newOperations = operations.filter((operation) => !replayedIds.has(operation.id));
  const groupResults: OperationResult[] = [];
  const undeletedRecords: ServerRecord[] = [];
  for (const group of groupOperations(newOperations)) {
    const { deviceId, deviceTime } = getGroupOrigin(group, request, serverTime);
    const outcome = applyGroup(
      group.map((operation) => convertToServerClock(operation, deviceTime, serverTime)),
      { author: { userId, permissions, deviceId }, records, undeletedRecords, allocateVersion },
    );
    undeletedRecords.push(...(outcome.undeletedRecords ?? []));
    const conflictRecords = outcome.conflicts.map(({ id, fields }) => ({
      ...createServerWrittenRecord({
        tableName: conflictTable.name,
        id,
        fields,
        version: allocateVersion(),
        userId,
        serverTime,
      }),
      accessTableName: fields.tableName,
    }));
    for (const record of [...outcome.records, ...conflictRecords]) {
      records.set(record.row.id, record);
    }
    groupResults.push(...outcome.results);
  }

  const resultsById = new Map(
    [...state.storedResults, ...groupResults].map((result) => [result.id, result]),
  );
  // After a conflict or a replay, the phone cannot compute the server's row from its own op.
  const divergentRecords = operations
    .filter(({ id }) => replayedIds.has(id) || resultsById.get(id)?.status === 'conflict')
    .flatMap(({ rowId }) => records.get(rowId) ?? [])
    .filter((record) => findTable(record.accessTableName)?.canRead(permissions));

  return {
    results: operations.flatMap(({ id }) => resultsById.get(id) ?? []),
    rows: groupRowsByTable(uniq(divergentRecords)),
    changedRecords: [...records.values()].filter(({ row }) => row.version > state.lastVersion),
    newResults: groupResults.filter((result) => result.status !== 'error'),
    lastVersion,
  };
}
