import type { SyncOperation, SyncTransport } from '@aboio/domain/sync';

import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import type { StoredOperation } from '@/database/operationLog';

import { BlockedRows } from './BlockedRows';
import { listUnsentGroups } from './outbox';
import { storePushResponse } from './pushResponse';
import { getOrCreateDeviceId, getSyncState } from './syncState';

// A request stays small enough to finish on a rural link. A larger group travels alone.
const BATCH_OPERATION_COUNT = 1000;
const BATCH_JSON_LENGTH = 600_000;

interface Batch {
  groups: StoredOperation[][];
  /** The last op that the batch includes or skips. */
  lastSequence: number;
}

/** Sends each pending group once, oldest first, except those that depend on a refused group. */
export async function pushOperations(
  context: FarmContext,
  transport: SyncTransport,
): Promise<void> {
  const blockedRows = new BlockedRows();
  let batch = await readBatch(context, 0, blockedRows);
  while (batch) {
    if (batch.groups.length > 0) {
      await sendGroups(context, transport, batch.groups, blockedRows);
    }
    batch = await readBatch(context, batch.lastSequence, blockedRows);
  }
}

async function readBatch(
  context: FarmContext,
  afterSequence: number,
  blockedRows: BlockedRows,
): Promise<Batch | null> {
  const unsentGroups = await listUnsentGroups(context, afterSequence, BATCH_OPERATION_COUNT);
  if (unsentGroups.length === 0) {
    return null;
  }
  const batch: Batch = { groups: [], lastSequence: afterSequence };
  let jsonLength = 0;
  for (const group of unsentGroups) {
    if (group.some(({ state }) => state === 'failed') || blockedRows.areUsedBy(group)) {
      blockedRows.addRowsCreatedBy(group);
    } else {
      jsonLength += JSON.stringify(group).length;
      if (jsonLength > BATCH_JSON_LENGTH && batch.groups.length > 0) {
        break;
      }
      batch.groups.push(group);
    }
    batch.lastSequence = Math.max(...group.map(({ sequence }) => sequence));
  }
  return batch;
}

async function sendGroups(
  context: FarmContext,
  transport: SyncTransport,
  groups: StoredOperation[][],
  blockedRows: BlockedRows,
): Promise<void> {
  const { epoch } = await getSyncState(context);
  const response = await transport.push({
    farmId: context.farmId,
    deviceId: await getOrCreateDeviceId(context.database),
    deviceTime: context.clock.now().toISOString(),
    epoch: epoch ?? undefined,
    operations: groups.flat().map(omitLocalState),
  });
  await transactFarm(context, (scope) => storePushResponse(scope, groups, response, blockedRows));
}

function omitLocalState({
  state,
  attempts,
  errorCode,
  ...operation
}: StoredOperation): SyncOperation {
  return operation;
}
