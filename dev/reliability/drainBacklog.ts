import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { weighingTable } from '@aboio/domain/weight';
import { subDays } from 'date-fns/subDays';
import { chunk, delay, isEqual, range } from 'es-toolkit';

import { ConnectionError } from '@/api/errors';
import { buildCreate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getFarmToday } from '@/database/farms';
import { saveChangeGroups } from '@/database/saveChanges';
import { countUnsentPhotos } from '@/features/photos/repositories/photoFileRepository';
import { submitReadingDraft } from '@/features/readings/services/submitReadingDraft';
import { getOutboxCounts } from '@/sync/outbox';

import type { TestServer } from '../server/testServer.ts';
import { signInToApi } from '../testing/apiSession.ts';
import { dumpFarmRows } from '../testing/dumpFarmRows.ts';
import { FakeClock } from '../testing/FakeClock.ts';
import { insertAnimal } from '../testing/herdFixtures.ts';
import { addPhotoServices, createDraftWithImages, createJpeg } from '../testing/readingFixtures.ts';
import type { TestPhone } from '../testing/testFarm.ts';
import { createServerFarm } from './serverFarm.ts';
import { type ChunkFilter, startTcpProxy } from './tcpProxy.ts';

const OFFLINE_DAY_COUNT = 30;
const MAX_SYNC_COUNT = 1000;

interface BacklogOptions {
  /** Each animal is weighed on every day. */
  animalCount: number;
  photoCount: number;
  photoByteCount: number;
  linkBytesPerSecond: number;
}

interface DrainResult {
  weighingCount: number | null;
  conflictCount: number | null;
  /** Files on the server with exactly the bytes of a photo taken. */
  intactPhotoCount: number;
  unsentCount: number;
  agreesWithNewPhone: boolean;
  failedSyncCount: number;
}

/** Cuts every fourth request: alternately before the server receives it, and after it answers. */
function createSlowLink(bytesPerSecond: number): ChunkFilter {
  let requestCount = 0;
  return async (bytes, direction) => {
    requestCount += Number(
      direction === 'toServer' && /^(GET|POST) \//.test(bytes.toString('latin1', 0, 6)),
    );
    await delay((bytes.length / bytesPerSecond) * 1000);
    return requestCount % 8 !== (direction === 'toServer' ? 0 : 4);
  };
}

async function weighHerdDaily(phone: FarmContext, animalCount: number): Promise<void> {
  const clock = new FakeClock(subDays(new Date(), OFFLINE_DAY_COUNT));
  const context = { ...phone, clock };
  const animalIds: string[] = [];
  while (animalIds.length < animalCount) {
    animalIds.push(await insertAnimal(context, { entryDate: await getFarmToday(context) }));
  }
  for (const dayIndex of range(OFFLINE_DAY_COUNT)) {
    const fields = {
      date: await getFarmToday(context),
      recordedAt: clock.now().toISOString(),
      weightKg: 300 + dayIndex,
    };
    await saveChangeGroups(context, () =>
      animalIds.map((animalId) => [
        buildCreate(weighingTable, { ...fields, animalId, source: 'scale' }),
      ]),
    );
    clock.advanceDays(1);
  }
}

/** Resolves with the count of runs that lost their connection first. */
async function syncUntilComplete(phone: TestPhone): Promise<number> {
  for (const failedSyncCount of range(MAX_SYNC_COUNT)) {
    try {
      await phone.sync();
      return failedSyncCount;
    } catch (error) {
      if (!(error instanceof ConnectionError)) {
        throw error;
      }
    }
  }
  throw new Error(`No sync completed in ${MAX_SYNC_COUNT} runs`);
}

/** Records 30 days offline, then syncs over a slow link that keeps dropping. */
export async function drainBacklog(
  server: TestServer,
  options: BacklogOptions,
): Promise<DrainResult> {
  const link = await startTcpProxy(server.url, createSlowLink(options.linkBytesPerSecond));
  try {
    const { account, farm, session, countServerRows, ...owner } = await createServerFarm(
      server,
      link.url,
    );
    const phone = addPhotoServices(owner.phone, session.client);
    const images = range(options.photoCount).map(() =>
      Buffer.concat([createJpeg(0), randomBytes(options.photoByteCount)]),
    );
    await weighHerdDaily(phone, options.animalCount);
    for (const readingImages of chunk(images, 2)) {
      await submitReadingDraft(phone, await createDraftWithImages(phone, readingImages));
    }

    // The second sync pulls the versions that the uploads gave to the photo rows.
    const failedSyncCount = (await syncUntilComplete(phone)) + (await syncUntilComplete(phone));

    const newPhone = await (await signInToApi(server.url, account)).openPhone(farm);
    await newPhone.sync();
    const photoDirectory = join(server.mediaDirectory, farm.id);
    const files = await Promise.all(
      (await readdir(photoDirectory)).map((name) => readFile(join(photoDirectory, name))),
    );
    const { pendingGroupCount, failedGroupCount } = await getOutboxCounts(phone.database);
    return {
      weighingCount: await countServerRows(weighingTable.name),
      conflictCount: await countServerRows('conflicts'),
      intactPhotoCount: files.filter((file) => images.some((image) => image.equals(file))).length,
      unsentCount: pendingGroupCount + failedGroupCount + (await countUnsentPhotos(phone)),
      agreesWithNewPhone: isEqual(await dumpFarmRows(phone), await dumpFarmRows(newPhone)),
      failedSyncCount,
    };
  } finally {
    link.stop();
  }
}
