import { ApiError } from '@aboio/domain/errors';
import type { SyncTransport } from '@aboio/domain/sync';

import type { FarmContext } from '@/database/context';

import { prepareForLostMembership, prepareForNewEpoch } from './epochChange';
import { hasRejoinedSince, lockFarm, wipeFarm } from './farmAccess';
import { queueLostRows } from './lostRows';
import { type ProgressListener, pullChanges } from './pull';
import { pushOperations } from './push';
import { countUnconfirmedRows } from './unconfirmedRows';

/** Pushes and then pulls one farm. Rejects, with every op still stored, when a request fails. */
export async function syncFarm(
  context: FarmContext,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await exchangeChanges(context, transport, onProgress);
  } catch (error) {
    if (isRefusal(error, 403, 'membership_revoked') && error.body.farmId === context.farmId) {
      if (await hasRejoinedSince(context, error.body.revokedAt)) {
        await prepareForLostMembership(context);
        throw error;
      }
      await wipeFarm(context);
    } else if (isRefusal(error, 402, 'subscription_locked')) {
      await lockFarm(context);
    } else if (isRefusal(error, 409, 'epoch_changed')) {
      await prepareForNewEpoch(context);
      await syncFarm(context, transport, onProgress);
    } else if (isRefusal(error, 404, 'farm_not_found')) {
      await prepareForLostMembership(context);
      throw error;
    } else {
      throw error;
    }
  }
}

/** After a restore, repeats while rows return to the server, since other ops may wait for them. */
async function exchangeChanges(
  context: FarmContext,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  const unconfirmedCount = await countUnconfirmedRows(context);
  await pushOperations(context, transport);
  await pullChanges(context, transport, onProgress);
  if (unconfirmedCount === 0) {
    return;
  }
  const queuedCount = await queueLostRows(context);
  if (queuedCount > 0 || (await countUnconfirmedRows(context)) < unconfirmedCount) {
    await exchangeChanges(context, transport, onProgress);
  }
}

function isRefusal(error: unknown, status: number, code: string): error is ApiError {
  return error instanceof ApiError && error.status === status && error.body.code === code;
}
