import type { OperationResult, PushResponse, TableRow } from '@aboio/domain/sync';
import { groupBy, keyBy, partition } from 'es-toolkit';

import type { FarmTransaction } from '@/database/farmTransaction';
import { listRowIdsWithUnsentOperations, type StoredOperation } from '@/database/operationLog';
import { deleteServerCopies, getServerCopies, saveServerCopies } from '@/database/serverCopies';

import type { BlockedRows } from './BlockedRows';
import { confirmRows } from './lostRows';
import { deleteExpiredOperations, markOperationsAcknowledged, recordFailedAttempt } from './outbox';
import { applyLocalOperation, listTableRows, rebuildRows } from './rebuildRows';
import { saveEpoch } from './syncState';

type ResultsById = Record<string, OperationResult | undefined>;

export async function storePushResponse(
  scope: FarmTransaction,
  groups: StoredOperation[][],
  response: PushResponse,
  blockedRows: BlockedRows,
): Promise<void> {
  const resultsById: ResultsById = keyBy(response.results, (result) => result.id);
  const operations = groups.flat();
  const applied = operations.filter(({ id }) => resultsById[id]?.status === 'ok');
  const conflicted = operations.filter(({ id }) => resultsById[id]?.status === 'conflict');

  await saveEpoch(scope, response.epoch);
  await markOperationsAcknowledged(scope, applied, 'sent', response.serverTime);
  await markOperationsAcknowledged(scope, conflicted, 'conflict', response.serverTime);
  await recordRefusals(scope, groups, resultsById, blockedRows);
  await reconcileRows(scope, applied, conflicted, listTableRows(response.rows));
  await deleteExpiredOperations(scope, response.serverTime);
}

/** A group that was refused only because an earlier one was does not use up an attempt. */
async function recordRefusals(
  scope: FarmTransaction,
  groups: StoredOperation[][],
  resultsById: ResultsById,
  blockedRows: BlockedRows,
): Promise<void> {
  const refusedGroups = groups.filter((group) =>
    group.some(({ id }) => resultsById[id]?.status === 'error'),
  );
  const attempted: StoredOperation[] = [];
  for (const group of refusedGroups) {
    if (!blockedRows.areUsedBy(group)) {
      attempted.push(...group);
    }
    blockedRows.addRowsCreatedBy(group);
  }
  const attemptedByCode = groupBy(attempted, ({ id }) => resultsById[id]?.code ?? 'unknown');
  for (const [errorCode, operations] of Object.entries(attemptedByCode)) {
    await recordFailedAttempt(scope, operations, errorCode);
  }
}

/** Most rows already equal the server's once their ops are applied, and need no rebuild. */
async function reconcileRows(
  scope: FarmTransaction,
  applied: StoredOperation[],
  conflicted: StoredOperation[],
  serverRows: TableRow[],
): Promise<void> {
  await confirmRows(scope, serverRows);
  const divergentIds = new Set([
    ...(await listRowIdsWithUnsentOperations(
      scope,
      applied.map(({ rowId }) => rowId),
    )),
    ...conflicted.map(({ rowId }) => rowId),
    ...serverRows.map(({ row }) => row.id),
  ]);
  const [divergent, settled] = partition(applied, ({ rowId }) => divergentIds.has(rowId));

  await deleteServerCopies(
    scope,
    settled.map(({ rowId }) => rowId),
  );
  await applyToServerCopies(scope, divergent);
  await saveServerCopies(scope, serverRows);
  await rebuildRows(scope, [...divergent, ...conflicted]);
}

async function applyToServerCopies(
  scope: FarmTransaction,
  operations: StoredOperation[],
): Promise<void> {
  const serverCopies = await getServerCopies(
    scope,
    operations.map(({ rowId }) => rowId),
  );
  const updatedCopies = new Map<string, TableRow>();
  for (const operation of operations) {
    const row = applyLocalOperation(serverCopies.get(operation.rowId), operation, scope.userId);
    if (row) {
      serverCopies.set(row.id, row);
      updatedCopies.set(row.id, { tableName: operation.table, row });
    }
  }
  await saveServerCopies(scope, [...updatedCopies.values()]);
}
