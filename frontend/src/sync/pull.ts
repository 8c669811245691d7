import { type PullResponse, SCHEMA_VERSION, type SyncTransport } from '@aboio/domain/sync';
import { noop } from 'es-toolkit';

import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';

import { storeFarm } from './farmAccess';
import { storeServerRows } from './rebuildRows';
import { splitRows } from './splitRows';
import { getSyncState, saveEpoch, savePullPosition, type SyncState } from './syncState';

export type ProgressListener = (progress: number) => void;

type PullPosition = Pick<SyncState, 'cursor' | 'epoch'>;

/** Pulls pages until none is left. The next page downloads while the current one is stored. */
export async function pullChanges(
  context: FarmContext,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  function requestPage({ cursor, epoch }: PullPosition): Promise<PullResponse> {
    return transport.pull({
      farmId: context.farmId,
      cursor: cursor ?? undefined,
      epoch: epoch ?? undefined,
      schemaVersion: SCHEMA_VERSION,
    });
  }

  let position: PullPosition = await getSyncState(context);
  let response: Promise<PullResponse> | null = requestPage(position);
  while (response) {
    const page: PullResponse = await response;
    response = page.hasMore ? requestPage(page) : null;
    // The next iteration rethrows a failure. Until then, it must not count as unhandled.
    response?.catch(noop);
    if (!(await storePage(context, page, position.cursor))) {
      return pullChanges(context, transport, onProgress);
    }
    position = page;
    onProgress?.(page.progress);
  }
}

/**
 * Stores each batch in its own transaction and the cursor with the last, so an interrupted page is
 * pulled again. Returns false, and stops, when the cursor was reset after the request was sent.
 */
async function storePage(
  context: FarmContext,
  page: PullResponse,
  requestedCursor: string | null,
): Promise<boolean> {
  const batches = splitRows(page.rows);
  for (const batch of batches) {
    const isStored = await transactFarm(context, async (scope) => {
      const { cursor } = await getSyncState(scope);
      if (cursor !== requestedCursor) {
        return false;
      }
      await storeFarm(scope, page.farm);
      await storeServerRows(scope, batch);
      if (batch === batches.at(-1)) {
        await savePullPosition(scope, page);
      } else {
        await saveEpoch(scope, page.epoch);
      }
      return true;
    });
    if (!isStored) {
      return false;
    }
  }
  return true;
}
