import { type PullResponse, SCHEMA_VERSION, type SyncTransport } from '@aboio/domain/sync';
import { chunk, noop } from 'es-toolkit';

import { runWithSmallCache } from '@/database/connectionPragmas';
import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { listStoredAnimalIds, rebuildAnimalHistories } from '@/database/projections/animalState';

import { storeFarm } from './farmAccess';
import { storeServerRows } from './rebuildRows';
import { splitRows } from './splitRows';
import {
  getSyncState,
  saveEpoch,
  savePullPosition,
  saveSyncTime,
  type SyncState,
} from './syncState';

export type ProgressListener = (progress: number) => void;

type PullPosition = Pick<SyncState, 'cursor' | 'epoch'>;

const ANIMALS_PER_TRANSACTION = 100;
/** The part of a first pull's progress that the pages take. The rest is for derived state. */
const DOWNLOAD_FRACTION = 0.8;

/** Pulls until nothing is left. */
export async function pullChanges(
  context: FarmContext,
  transport: SyncTransport,
  onProgress: ProgressListener = noop,
): Promise<void> {
  const { lastSyncedAt } = await getSyncState(context);
  if (lastSyncedAt === null) {
    await runWithSmallCache(context.database, () => runFirstPull(context, transport, onProgress));
  } else {
    await pullPages(context, transport, onProgress);
  }
  await transactFarm(context, saveSyncTime);
}

/** Derives each animal's weights and placements once, after the last page. */
async function runFirstPull(
  context: FarmContext,
  transport: SyncTransport,
  onProgress: ProgressListener,
): Promise<void> {
  await pullPages(context, transport, (progress) => onProgress(progress * DOWNLOAD_FRACTION));
  await deriveAnimalHistories(context, (progress) =>
    onProgress(DOWNLOAD_FRACTION + progress * (1 - DOWNLOAD_FRACTION)),
  );
}

/** The next page downloads while the current one is stored. */
async function pullPages(
  context: FarmContext,
  transport: SyncTransport,
  onProgress: ProgressListener,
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
      return pullPages(context, transport, onProgress);
    }
    position = page;
    onProgress(page.progress);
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
      const { cursor, lastSyncedAt } = await getSyncState(scope);
      if (cursor !== requestedCursor) {
        return false;
      }
      await storeFarm(scope, page.farm);
      await storeServerRows({ ...scope, defersAnimalHistories: lastSyncedAt === null }, batch);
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

async function deriveAnimalHistories(
  context: FarmContext,
  onProgress: ProgressListener,
): Promise<void> {
  const batches = chunk(await listStoredAnimalIds(context), ANIMALS_PER_TRANSACTION);
  for (const [batchIndex, animalIds] of batches.entries()) {
    onProgress(batchIndex / batches.length);
    await transactFarm(context, (scope) => rebuildAnimalHistories(scope, animalIds));
  }
  onProgress(1);
}
