import { ApiError } from '@aboio/domain/errors';
import type { SyncOperation, SyncTransport } from '@aboio/domain/sync';
import { chunk } from 'es-toolkit';

import type { FarmContext } from '@/database/context';
import { getFarm } from '@/database/farms';
import { transactFarm } from '@/database/farmTransaction';
import type { StoredOperation } from '@/database/operationLog';

import { BlockedRows } from './BlockedRows';
import { listUnsentGroups, recordFailedAttempt } from './outbox';
import { storePushResponse } from './pushResponse';
import { getOrCreateDeviceId, getSyncState } from './syncState';
import { findWaitingGroups } from './waitingGroups';

// A request stays small enough to finish on a rural link. A larger group travels alone.
const BATCH_OPERATION_COUNT = 1000;
const BATCH_JSON_LENGTH = 600_000;
/** A run starts with a short request, so a link that stays up only briefly still makes progress. */
const FIRST_BATCH_OPERATION_COUNT = 100;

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
  let batch = await readBatch(context, 0, FIRST_BATCH_OPERATION_COUNT, blockedRows);
  while (batch) {
    await sendOrSplitGroups(context, transport, batch.groups, blockedRows);
    batch = await readBatch(context, batch.lastSequence, BATCH_OPERATION_COUNT, blockedRows);
  }
}

async function readBatch(
  context: FarmContext,
  afterSequence: number,
  operationCount: number,
  blockedRows: BlockedRows,
): Promise<Batch | null> {
  const unsentGroups = await listUnsentGroups(context, afterSequence, operationCount);
  if (unsentGroups.length === 0) {
    return null;
  }
  const waitingGroups = await findWaitingGroups(context, unsentGroups);
  const batch: Batch = { groups: [], lastSequence: afterSequence };
  let jsonLength = 0;
  for (const group of unsentGroups) {
    const hasFailed = group.some(({ state }) => state === 'failed');
    if (hasFailed || waitingGroups.has(group) || blockedRows.areUsedBy(group)) {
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

/** Halves a request whose body is refused, so that only the group at fault uses up attempts. */
async function sendOrSplitGroups(
  context: FarmContext,
  transport: SyncTransport,
  groups: StoredOperation[][],
  blockedRows: BlockedRows,
): Promise<void> {
  if (groups.length === 0) {
    return;
  }
  try {
    await sendGroups(context, transport, groups, blockedRows);
  } catch (error) {
    if (!(error instanceof ApiError && (error.status === 400 || error.status === 413))) {
      throw error;
    }
    if (groups.length === 1) {
      // Rejects when a request with no ops is refused too, since no group is then at fault.
      await sendGroups(context, transport, [], blockedRows);
      blockedRows.addRowsCreatedBy(groups.flat());
      await transactFarm(context, (scope) =>
        recordFailedAttempt(scope, groups.flat(), error.body.code),
      );
      return;
    }
    for (const half of chunk(groups, Math.ceil(groups.length / 2))) {
      await sendOrSplitGroups(context, transport, half, blockedRows);
    }
  }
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
  await transactFarm(context, async (scope) => {
    // Rejects when the farm was wiped during the request.
    await getFarm(scope);
    await storePushResponse(scope, groups, response, blockedRows);
  });
}

function omitLocalState({
  state,
  attempts,
  errorCode,
  ...operation
}: StoredOperation): SyncOperation {
  return operation;
}
