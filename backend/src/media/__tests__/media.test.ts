import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_PHOTO_BYTES, photoTable, readingTable } from '@aboio/domain/readings';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { getRow } from '@/database/rowReader';
import { recordReading } from '@/features/readings/services/recordReading';
import { createFarmBackup, restoreFarmBackup } from '@dev/server/farmBackup.ts';
import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { deleteRow, insertPaddock, insertRow } from '@dev/testing/herdFixtures.ts';
import { createJpeg } from '@dev/testing/readingFixtures.ts';

import { CLEANUP_INTERVAL_MS } from '../mediaCleanup.service.ts';

let server, owner, otherUser, phone, readingId, photoId;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  server = await startTestServer();
  owner = await signInToApi(server.url, await server.createAccount());
  otherUser = await signInToApi(server.url, await server.createAccount());
});
afterAll(async () => {
  await server.stop();
  vi.useRealTimers();
});

beforeEach(async () => {
  phone = await owner.openPhone(await createFarm(owner));
  const target = { paddockId: await insertPaddock(phone) };
  readingId = await recordReading(phone, { type: 'trough', score: 1, target });
  photoId = await insertRow(phone, photoTable, { readingId });
  await phone.sync();
});

function createFarm(session) {
  return session.createFarm({
    id: randomUUID(),
    name: 'Teste',
    city: 'Barretos',
    state: 'SP',
    areaHa: 10,
  });
}

function createBody(bytes, field = 'file') {
  const body = new FormData();
  body.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'foto.jpg');
  return body;
}

function uploadPhoto({ body = createBody(createJpeg(1)), session = owner, headers } = {}) {
  return fetch(`${server.url}/media?farmId=${phone.farmId}&photoId=${photoId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.accessToken}`, ...headers },
    body,
  });
}

function downloadPhoto(session = owner, farmId = phone.farmId) {
  return fetch(`${server.url}/media/${farmId}/${photoId}`, {
    headers: { Authorization: `Bearer ${session.accessToken}` },
  });
}

async function pullPhoto() {
  await phone.sync();
  return getRow(phone, photoTable, photoId);
}

describe('POST /media', () => {
  it('returns the remoteKey that phones then pull', async () => {
    const response = await uploadPhoto();

    const expected = { remoteKey: `${phone.farmId}/${photoId}` };
    expect(await response.json()).toEqual(expected);
    expect(await pullPhoto()).toMatchObject(expected);
  });

  it('stores one file for concurrent uploads', async () => {
    await Promise.all([uploadPhoto(), uploadPhoto(), uploadPhoto()]);

    expect(await readdir(join(server.mediaDirectory, phone.farmId))).toEqual([photoId]);
  });

  it('changes neither the row nor the file when repeated', async () => {
    await uploadPhoto();
    const storedPhoto = await pullPhoto();

    const response = await uploadPhoto({ body: createBody(createJpeg(2)) });

    expect(response.status).toBe(200);
    expect(await pullPhoto()).toEqual(storedPhoto);
    expect(new Uint8Array(await (await downloadPhoto()).arrayBuffer())).toEqual(createJpeg(1));
  });

  it.each([
    ['text named as a JPEG', 415, { body: createBody('<html></html>') }],
    ['an empty file', 415, { body: createBody('') }],
    ['a file over the limit', 413, { body: createBody(new Uint8Array(MAX_PHOTO_BYTES + 1)) }],
    ['a file in another part', 400, { body: createBody(createJpeg(1), 'image') }],
    ['no body', 400, { body: null }],
    ['a JSON body', 415, { body: '{}', headers: { 'Content-Type': 'application/json' } }],
    [
      'a truncated body',
      400,
      { body: '--x\r\n', headers: { 'Content-Type': 'multipart/form-data; boundary=x' } },
    ],
  ])('refuses %s with %i', async (_name, status, request) => {
    expect((await uploadPhoto(request)).status).toBe(status);
    expect(await pullPhoto()).toMatchObject({ remoteKey: null });
  });

  it('refuses a photo whose row has not synced', async () => {
    photoId = await insertRow(phone, photoTable, { readingId });

    expect(await (await uploadPhoto()).json()).toMatchObject({ code: 'photo_not_found' });
  });

  it('checks the permission before the size of the file', async () => {
    await server.addMember(phone.farmId, otherUser.user.id, 'finance');
    const body = createBody(new Uint8Array(MAX_PHOTO_BYTES + 1));

    expect((await uploadPhoto({ session: otherUser, body })).status).toBe(403);
  });

  it('refuses a user who is not a member', async () => {
    expect((await uploadPhoto({ session: otherUser })).status).toBe(404);
  });
});

describe('GET /media/:farmId/:photoId', () => {
  beforeEach(async () => {
    await uploadPhoto();
  });

  it('sends the detected type and forbids caching', async () => {
    const { headers } = await downloadPhoto();

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  it('refuses a call with no token', async () => {
    expect((await fetch(`${server.url}/media/${phone.farmId}/${photoId}`)).status).toBe(401);
  });

  it('refuses a member who may not read readings', async () => {
    const permissions = {
      herd: 'none',
      field: 'none',
      finance: 'edit',
      reports: 'none',
      members: 'none',
    };
    await server.addMember(phone.farmId, otherUser.user.id, 'finance', permissions);

    expect((await downloadPhoto(otherUser)).status).toBe(403);
  });

  it('does not find the photo through another farm', async () => {
    const otherFarm = await createFarm(otherUser);

    expect((await downloadPhoto(otherUser, otherFarm.id)).status).toBe(404);
  });

  it('does not find the photo of a deleted reading', async () => {
    await deleteRow(phone, readingTable, readingId);
    await phone.sync();

    expect((await downloadPhoto()).status).toBe(404);
  });
});

describe('the daily cleanup', () => {
  it.each([
    ['photo', () => deleteRow(phone, photoTable, photoId)],
    ['reading', () => deleteRow(phone, readingTable, readingId)],
  ])('deletes only the file of a deleted %s', async (_name, deleteTarget) => {
    const directory = join(server.mediaDirectory, phone.farmId);
    const target = { paddockId: await insertPaddock(phone, { name: 'Outro' }) };
    const otherReadingId = await recordReading(phone, { type: 'trough', score: 1, target });
    const livePhotoId = await insertRow(phone, photoTable, { readingId: otherReadingId });
    const unsyncedPhotoId = randomUUID();
    const expectedIds = [livePhotoId, unsyncedPhotoId].sort();
    await uploadPhoto();
    await Promise.all(expectedIds.map((id) => writeFile(join(directory, id), createJpeg(2))));
    await deleteTarget();
    await phone.sync();

    vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);

    await expect.poll(() => readdir(directory), { timeout: 10_000 }).toEqual(expectedIds);
  });

  it('links a returned row to the file that outlasted a restore', async () => {
    const backup = await createFarmBackup(server.pool, phone.farmId);
    await uploadPhoto();
    await restoreFarmBackup(server.pool, phone.farmId, backup);

    vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);

    await expect
      .poll(() => phone.sync().then(() => getRow(phone, photoTable, photoId)), { timeout: 10_000 })
      .toMatchObject({ remoteKey: `${phone.farmId}/${photoId}` });
  });
});
