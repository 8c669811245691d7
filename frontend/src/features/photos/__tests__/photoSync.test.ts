import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { ConnectionError } from '@/api/errors';
import { getUnsentPhotos } from '@/features/readings/repositories/unsentPhotoRepository';
import { deleteReading } from '@/features/readings/services/deleteReading';
import { submitReadingDraft } from '@/features/readings/services/submitReadingDraft';
import { prepareForNewEpoch } from '@/sync/epochChange';
import { syncFarm } from '@/sync/syncFarm';
import { revokeMember, setSubscription } from '@dev/server/testAccounts.ts';
import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import {
  addPhotoServices,
  createDraftWithImages,
  createJpeg,
} from '@dev/testing/readingFixtures.ts';

import { countUnsentPhotos } from '../repositories/photoFileRepository';
import { listPhotos } from '../repositories/photoRepository';
import { loadPhotoUri } from '../services/photoFiles';
import { photoSyncTask, syncPhotos } from '../services/photoSyncTask';

const FINANCE_ONLY = {
  herd: 'none',
  field: 'none',
  finance: 'edit',
  reports: 'none',
  members: 'none',
};

let server, owner, farm, phone, files;

async function openPhone(account) {
  const session = await signInToApi(server.url, account);
  const openedPhone = addPhotoServices(await session.openPhone(session.farms[0]), session.client);
  await openedPhone.sync();
  return openedPhone;
}

async function saveReadingWithImages(...images) {
  const draft = await createDraftWithImages(phone, images);
  await submitReadingDraft(phone, draft);
  return { readingId: draft.readingId };
}

async function listUploadStates(reading) {
  return (await listPhotos(phone, reading)).map((photo) => photo.uploadState);
}

async function loadUris(context, reading) {
  const uris = [];
  for (const { id: photoId, remoteKey } of await listPhotos(context, reading)) {
    uris.push(await loadPhotoUri(context, { photoId, remoteKey }));
  }
  return uris;
}

const syncRowsOnly = () => syncFarm(phone, phone.transport);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  owner = await server.createAccount();
  const session = await signInToApi(server.url, owner);
  farm = await session.createFarm({
    id: randomUUID(),
    name: 'Teste',
    city: 'Barretos',
    state: 'SP',
    areaHa: 10,
  });
  const member = await server.createAccount();
  await server.addMember(farm.id, member.id, 'manager');
  phone = await openPhone(member);
  files = phone.services.photoStorage.files;
});

describe('after attaching 3 photos, removing 1, saving, and moving the document directory', () => {
  let draft;

  beforeEach(async () => {
    draft = await createDraftWithImages(phone, [1, 2, 3].map(createJpeg));
    draft.values.photoIds.splice(1, 1);
    await submitReadingDraft(phone, draft);
    phone.services.photoStorage.documentDirectory = 'file:///moved';
  });

  it('shows 2 photos', async () => {
    const movedUri = expect.stringContaining('file:///moved/');

    expect(await loadUris(phone, draft)).toEqual([movedUri, movedUri]);
  });

  it('delivers those 2 to a second phone', async () => {
    await phone.sync();
    const secondPhone = await openPhone(owner);

    await loadUris(secondPhone, draft);

    expect([...secondPhone.services.photoStorage.files.values()]).toEqual([
      createJpeg(1),
      createJpeg(3),
    ]);
  });
});

describe('upload', () => {
  it('waits until the row has synced', async () => {
    const reading = await saveReadingWithImages(createJpeg(1));

    await syncPhotos(phone, new AbortController().signal);

    expect(await listUploadStates(reading)).toEqual(['pending']);
  });

  it('counts a photo as unsent work after its row has synced', async () => {
    await saveReadingWithImages(createJpeg(1));
    await syncRowsOnly();

    expect(await countUnsentPhotos(phone)).toBe(1);
  });

  it('lists only the readings whose photos are unsent', async () => {
    await saveReadingWithImages(createJpeg(1));
    await phone.sync();

    const { readingId } = await saveReadingWithImages(createJpeg(2), createJpeg(3));

    expect(await getUnsentPhotos(phone)).toMatchObject({
      photoCount: 2,
      unlistedPhotoCount: 0,
      readings: [{ id: readingId, unsentPhotoCount: 2 }],
    });
  });

  it('retries on the run after a lost connection', async () => {
    const reading = await saveReadingWithImages(createJpeg(1));
    const { client } = phone;
    phone.client = { request: () => Promise.reject(new ConnectionError('timeout')) };
    await expect(phone.sync()).rejects.toThrow(ConnectionError);
    phone.client = client;

    await phone.sync();

    expect(await listUploadStates(reading)).toEqual(['uploaded']);
  });

  it('keeps a refused file and uploads the next one', async () => {
    const reading = await saveReadingWithImages(Uint8Array.of(1, 2, 3), createJpeg(1));

    await phone.sync();

    expect(await listUploadStates(reading)).toEqual(['failed', 'uploaded']);
    expect(files.size).toBe(2);
  });

  it('does not send a refused file again at once', async () => {
    await saveReadingWithImages(Uint8Array.of(1, 2, 3));
    await phone.sync();
    phone.client = { request: vi.fn() };

    await phone.sync();

    expect(phone.client.request).not.toHaveBeenCalled();
  });

  it('works while the subscription is locked', async () => {
    const reading = await saveReadingWithImages(createJpeg(1));
    await setSubscription(server.pool, owner.id, '2020-01-01');

    await phone.sync();

    expect(await listUploadStates(reading)).toEqual(['uploaded']);
  });

  it('repeats when a restored server has lost the file', async () => {
    await saveReadingWithImages(createJpeg(1));
    await phone.sync();
    await rm(join(server.mediaDirectory, farm.id), { recursive: true });
    await server.pool.query(
      `UPDATE synced_rows SET data = data::jsonb || '{"remoteKey": null}'
       WHERE farm_id = $1 AND table_name = 'photos'`,
      [farm.id],
    );
    await prepareForNewEpoch(phone);

    await phone.sync();

    expect(await readdir(join(server.mediaDirectory, farm.id))).toHaveLength(1);
  });
});

it('shows a downloaded photo offline', async () => {
  const reading = await saveReadingWithImages(createJpeg(1));
  await phone.sync();
  const secondPhone = await openPhone(owner);
  await loadUris(secondPhone, reading);

  secondPhone.client = { request: () => Promise.reject(new ConnectionError('offline')) };

  expect(await loadUris(secondPhone, reading)).toEqual([expect.stringMatching(/\.jpg$/)]);
});

describe('file removal', () => {
  it.each([
    ['its reading is deleted', (reading) => deleteReading(phone, reading)],
    ['the membership is revoked', () => revokeMember(server.pool, farm.id, phone.userId)],
    [
      'the permission is withdrawn',
      () => server.addMember(farm.id, phone.userId, 'finance', FINANCE_ONLY),
    ],
    ['the user data is deleted', () => photoSyncTask.deleteUserData(phone.services, phone.userId)],
  ])('removes an uploaded file when %s', async (_name, changeAccess) => {
    const reading = await saveReadingWithImages(createJpeg(1));
    await phone.sync();

    await changeAccess(reading);
    await phone.sync();

    expect(files.size).toBe(0);
  });

  it('keeps an unsent file until a withdrawn permission returns', async () => {
    const reading = await saveReadingWithImages(createJpeg(1));
    await syncRowsOnly();
    await server.addMember(farm.id, phone.userId, 'finance', FINANCE_ONLY);
    await phone.sync();

    await server.addMember(farm.id, phone.userId, 'field');
    await phone.sync();

    expect(await listUploadStates(reading)).toEqual(['uploaded']);
  });
});
