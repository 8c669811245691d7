import { setTimeout } from 'node:timers/promises';

import { ApiError } from '@aboio/domain/errors';
import { lotTable } from '@aboio/domain/herd';
import { isEqual, range } from 'es-toolkit';

import { buildCreate } from '@/database/changes';
import { listRows } from '@/database/rowReader';
import { saveChangeGroups } from '@/database/saveChanges';
import { listConflicts } from '@/sync/conflicts';

import type { ApiSession } from '../testing/apiSession.ts';
import { dumpFarmRows } from '../testing/dumpFarmRows.ts';
import type { TestPhone } from '../testing/testFarm.ts';
import { FARM_REQUEST } from './serverFarm.ts';

const PHONE_COUNT = 3;
const LOTS_PER_PUSH = 20;
const PUSHES_BETWEEN_OUTAGES = 6;
const POLL_INTERVAL_MS = 50;

interface OutageResult {
  savedLotCount: number;
  failedSyncCount: number;
  deliveredLotCount: number;
  conflictCount: number;
  agreesWithNewPhone: boolean;
}

function saveLots(phone: TestPhone): Promise<void> {
  return saveChangeGroups(phone, () =>
    range(LOTS_PER_PUSH).map(() => [buildCreate(lotTable, { name: 'Lote', purpose: 'cria' })]),
  );
}

/** Runs each of `outages` while several phones push without a pause. */
export async function syncThroughOutages(
  session: ApiSession,
  outages: (() => Promise<void>)[],
): Promise<OutageResult> {
  const farm = await session.createFarm(FARM_REQUEST);
  const phones = await Promise.all(range(PHONE_COUNT).map(() => session.openPhone(farm)));
  let isWriting = true;
  let pushCount = 0;
  let failedSyncCount = 0;

  async function syncWithRetry(phone: TestPhone): Promise<void> {
    try {
      await phone.sync();
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 500)) {
        throw error;
      }
      failedSyncCount += 1;
      await setTimeout(POLL_INTERVAL_MS);
      await syncWithRetry(phone);
    }
  }

  async function pushContinuously(phone: TestPhone): Promise<void> {
    while (isWriting) {
      await saveLots(phone);
      await syncWithRetry(phone);
      pushCount += 1;
    }
  }

  async function runOutages(): Promise<void> {
    for (const runOutage of outages) {
      const targetPushCount = pushCount + PUSHES_BETWEEN_OUTAGES;
      while (isWriting && pushCount < targetPushCount) {
        await setTimeout(POLL_INTERVAL_MS);
      }
      if (isWriting) {
        await runOutage();
      }
    }
  }

  const tasks = [runOutages(), ...phones.map(pushContinuously)];
  await Promise.race(tasks).finally(() => (isWriting = false));
  await Promise.all(tasks);

  const newPhone = await session.openPhone(farm);
  await Promise.all([...phones, newPhone].map(syncWithRetry));
  const [expectedRows, ...actualRows] = await Promise.all([newPhone, ...phones].map(dumpFarmRows));
  return {
    savedLotCount: pushCount * LOTS_PER_PUSH,
    failedSyncCount,
    deliveredLotCount: (await listRows(newPhone, lotTable)).length,
    conflictCount: (await listConflicts(newPhone)).length,
    agreesWithNewPhone: actualRows.every((rows) => isEqual(rows, expectedRows)),
  };
}
