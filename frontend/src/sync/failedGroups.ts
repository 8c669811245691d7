import { getWriteKind, groupOperations } from '@aboio/domain/sync';

import type { FarmContext, FarmScope } from '@/database/context';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { selectOperations, type StoredOperation } from '@/database/operationLog';
import { deleteServerCopies } from '@/database/serverCopies';

import { BlockedRows } from './BlockedRows';
import { deleteOperations, markOperationsPending } from './outbox';
import { rebuildRows } from './rebuildRows';
import { filterUnconfirmedRowIds } from './unconfirmedRows';

export async function listFailedGroups(scope: FarmScope): Promise<StoredOperation[][]> {
  const operations = await selectOperations(
    scope,
    "WHERE farmId = :farmId AND acknowledgedAt IS NULL AND state = 'failed' ORDER BY sequence",
  );
  return groupOperations(operations);
}

/** Retries `operationGroupId`, or every failed group of the farm when it is omitted. */
export function retryFailedGroups(context: FarmContext, operationGroupId?: string): Promise<void> {
  return transactFarm(context, async (scope) => {
    const operations = (await listFailedGroups(scope))
      .flat()
      .filter(
        (operation) =>
          operationGroupId === undefined || operation.operationGroupId === operationGroupId,
      );
    await markOperationsPending(scope, operations);
  });
}

/** Returns the failed group followed by every unsent group that needs a row that it creates. */
export async function listGroupsToDiscard(
  scope: FarmScope,
  operationGroupId: string,
): Promise<StoredOperation[][]> {
  const operations = await selectOperations(
    scope,
    'WHERE farmId = :farmId AND acknowledgedAt IS NULL ORDER BY sequence',
  );
  const blockedRows = new BlockedRows();
  const groups: StoredOperation[][] = [];
  for (const group of groupOperations(operations)) {
    const isTarget = group.some(
      (operation) =>
        operation.operationGroupId === operationGroupId && operation.state === 'failed',
    );
    if (isTarget || blockedRows.areUsedBy(group)) {
      blockedRows.addRowsCreatedBy(group);
      groups.push(group);
    }
  }
  return groups;
}

export function discardFailedGroup(context: FarmContext, operationGroupId: string): Promise<void> {
  return transactFarm(context, async (scope) => {
    const operations = (await listGroupsToDiscard(scope, operationGroupId)).flat();
    await deleteOperations(scope, operations);
    await deleteCopiesOfLostRows(scope, operations);
    await rebuildRows(scope, operations);
  });
}

/** A copy from before a restore would keep a row whose create is being discarded. */
async function deleteCopiesOfLostRows(
  scope: FarmTransaction,
  operations: StoredOperation[],
): Promise<void> {
  const createdIds = operations
    .filter((operation) => getWriteKind(operation) === 'create')
    .map(({ rowId }) => rowId);
  await deleteServerCopies(scope, [...(await filterUnconfirmedRowIds(scope, createdIds))]);
}
