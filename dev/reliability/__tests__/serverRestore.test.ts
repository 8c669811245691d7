import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { memberFarmSchema } from '@aboio/domain/farms';
import { breedTable, lotTable } from '@aboio/domain/herd';
import { createFarmBackup, restoreFarmBackup, startEpoch } from '@dev/server/farmBackup.ts';
import { startTestServer } from '@dev/server/testServer.ts';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import {
  addPhotoServices,
  createDraftWithImages,
  createJpeg,
} from '@dev/testing/readingFixtures.ts';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { z } from 'zod';

import { buildCreate } from '@/database/changes';
import { getFarm } from '@/database/farms';
import { listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { submitReadingDraft } from '@/features/readings/services/submitReadingDraft';
import { syncOrRecreateFarm } from '@/sync/lostFarm';

import { createServerFarm } from '../serverFarm.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

it('uploads again the photos that are newer than the backup', async () => {
  const { farm, session, ...owner } = await createServerFarm(server);
  const phone = addPhotoServices(owner.phone, session.client);
  const backup = await createFarmBackup(server.pool, farm.id);
  await submitReadingDraft(
    phone,
    await createDraftWithImages(phone, [createJpeg(1), createJpeg(2)]),
  );
  await phone.sync();
  await rm(join(server.mediaDirectory, farm.id), { recursive: true });
  await restoreFarmBackup(server.pool, farm.id, backup);

  await phone.sync();

  expect(await readdir(join(server.mediaDirectory, farm.id))).toHaveLength(2);
});

it("rebuilds a farm that is newer than the backup from its owner's phone", async () => {
  const { phone, farm, session, countServerRows } = await createServerFarm(server);
  const breeds = await listRows(phone, breedTable);
  await insertAnimal(phone, { breedId: breeds[0].id, entryDate: '2020-01-01' });
  await phone.sync();
  await restoreFarmBackup(server.pool, farm.id, {});

  await syncOrRecreateFarm(phone, session.client, phone.sync);

  expect([await countServerRows('animals'), await countServerRows('breeds')]).toEqual([
    1,
    breeds.length,
  ]);
});

it('keeps the settings of a rebuilt farm when the response to its creation is lost', async () => {
  const { phone, farm, session } = await createServerFarm(server);
  const settings = { timeZone: 'America/Manaus', carcassYieldPercent: 56 };
  await session.client.request(
    { method: 'PATCH', url: `/farms/${farm.id}`, data: settings },
    memberFarmSchema,
  );
  await phone.sync();
  await restoreFarmBackup(server.pool, farm.id, {});
  const failingClient = {
    async request(request, schema) {
      await session.client.request(request, schema);
      throw new Error('response lost');
    },
  };
  await expect(syncOrRecreateFarm(phone, failingClient, phone.sync)).rejects.toThrow(
    'response lost',
  );

  await syncOrRecreateFarm(phone, session.client, phone.sync);

  expect(await getFarm(phone)).toMatchObject(settings);
});

it('does not rebuild a farm whose owner deleted the account', async () => {
  const { phone, session, account } = await createServerFarm(server);
  await session.client.request(
    { method: 'POST', url: '/auth/delete-account', data: { password: account.password } },
    z.unknown(),
  );

  await Promise.allSettled([syncOrRecreateFarm(phone, session.client, phone.sync)]);

  const { rowCount } = await server.pool.query('SELECT FROM farms WHERE id = $1', [phone.farmId]);
  expect(rowCount).toBe(0);
});

it('reports the progress of a pull across an epoch by its rows', async () => {
  const { phone, farm } = await createServerFarm(server);
  const insertLots = () =>
    saveChanges(phone, () =>
      range(3000).map(() => buildCreate(lotTable, { name: 'Lote', purpose: 'cria' })),
    );
  await insertLots();
  await insertLots();
  await phone.sync();
  await startEpoch(server.pool);

  const page = await phone.transport.pull({ farmId: farm.id });

  expect(page.progress).toBeCloseTo(0.83, 2);
});
