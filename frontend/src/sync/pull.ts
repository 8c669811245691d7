import { type PullResponse, SCHEMA_VERSION, type SyncTransport } from '@aboio/domain/sync';

import type { FarmContext } from '@/database/context';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';

import { storeFarm } from './farmAccess';
import { storeServerRows } from './rebuildRows';
import { getSyncState, savePullPosition } from './syncState';

export type ProgressListener = (progress: number) => void;

/** Pulls pages until none is left. Each page is stored with its cursor in one transaction. */
export async function pullChanges(
  context: FarmContext,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, epoch } = await getSyncState(context);
    const page = await transport.pull({
      farmId: context.farmId,
      cursor: cursor ?? undefined,
      epoch: epoch ?? undefined,
      schemaVersion: SCHEMA_VERSION,
    });
    const isStored = await transactFarm(context, (scope) => storePage(scope, page, cursor));
    hasMore = page.hasMore || !isStored;
    onProgress?.(page.progress);
  }
}

/** Returns false, and stores nothing, when the cursor was reset while the request was under way. */
async function storePage(
  scope: FarmTransaction,
  page: PullResponse,
  requestedCursor: string | null,
): Promise<boolean> {
  const { cursor } = await getSyncState(scope);
  if (cursor !== requestedCursor) {
    return false;
  }
  await storeFarm(scope, page.farm);
  await storeServerRows(scope, page.rows);
  await savePullPosition(scope, page);
  return true;
}
