import { once } from 'node:events';
import { createServer } from 'node:http';

import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { dumpFarmRows } from '@dev/testing/dumpFarmRows.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { ConnectionError } from '@/api/errors';
import { HttpClient } from '@/api/HttpClient';
import { createSyncTransport } from '@/api/syncTransport';
import { listUnsentGroups } from '@/sync/outbox';
import { syncFarm } from '@/sync/syncFarm';

import { drainBacklog } from '../drainBacklog.ts';
import { forkProcess } from '../processes/forkProcess.ts';
import { startReplica } from '../replica.ts';
import { createServerFarm } from '../serverFarm.ts';
import { startTcpProxy } from '../tcpProxy.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** Stalls a push after it has written its rows and before it has recorded its results. */
async function lockResultsTable() {
  const client = await server.pool.connect();
  await client.query('BEGIN; LOCK TABLE applied_operations IN SHARE MODE');
  const countWaiters = async () =>
    (
      await client.query(
        "SELECT FROM pg_locks WHERE relation = 'applied_operations'::regclass AND NOT granted",
      )
    ).rowCount;
  return {
    waitUntilPushStalls: () => vi.waitUntil(countWaiters, { timeout: 30_000 }),
    unlock: () => client.release(true),
  };
}

async function startPortal(status) {
  const portal = createServer((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html', Connection: 'close' });
    response.end('<html><body>membership_revoked</body></html>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  return createSyncTransport(new HttpClient(`http://127.0.0.1:${portal.address().port}`));
}

it('applies a push once after the server is killed during it', { timeout: 180_000 }, async () => {
  const serverProcess = forkProcess('serverProcess.ts', [server.databaseUrl]);
  onTestFinished(() => void serverProcess.kill());
  const [url] = await once(serverProcess, 'message');
  const { phone, account, countServerRows } = await createServerFarm(server);
  const { client } = await signInToApi(url, account);
  await insertLot(phone);
  const lock = await lockResultsTable();
  const interruptedSync = syncFarm(phone, createSyncTransport(client));
  await lock.waitUntilPushStalls();
  serverProcess.kill('SIGKILL');
  await expect(interruptedSync).rejects.toThrow(ConnectionError);
  lock.unlock();

  await phone.sync();

  expect([await countServerRows('lots'), await countServerRows('conflicts')]).toEqual([1, 0]);
});

it.each([
  ['before', 'toServer'],
  ['after', 'toClient'],
])(
  'applies a push once when PostgreSQL is cut off just %s the commit',
  async (_moment, cutDirection) => {
    let isCutting = false;
    const proxy = await startTcpProxy(
      server.databaseUrl,
      (chunk, direction) =>
        !(isCutting && direction === cutDirection && chunk.includes('COMMIT\0')),
    );
    onTestFinished(proxy.stop);
    const replica = await startReplica(proxy.url);
    onTestFinished(replica.stop);
    const { phone, countServerRows } = await createServerFarm(server, replica.url);
    await insertLot(phone);
    isCutting = true;
    await expect(phone.sync()).rejects.toThrow('HTTP 500');
    isCutting = false;

    await phone.sync();

    expect([await countServerRows('lots'), await countServerRows('conflicts')]).toEqual([1, 0]);
  },
);

it('gives every row to four phones that write through two replicas at once', async () => {
  const replica = await startReplica(server.databaseUrl);
  onTestFinished(replica.stop);
  const { session, account, farm } = await createServerFarm(server);
  const sessions = [session, await signInToApi(replica.url, account)];
  const phones = await Promise.all(
    [...sessions, ...sessions].map(({ openPhone }) => openPhone(farm)),
  );

  await Promise.all(
    phones.map(async (phone) => {
      for (const index of range(10)) {
        await insertLot(phone, { name: `Lote ${index}` });
        await phone.sync();
      }
    }),
  );
  await Promise.all(phones.map((phone) => phone.sync()));

  const lotLists = await Promise.all(
    phones.map(({ database }) => database.getAll('SELECT id FROM lots')),
  );
  expect(lotLists.map((lots) => lots.length)).toEqual([40, 40, 40, 40]);
});

it.each([200, 400, 401, 403, 511])(
  'changes nothing when a captive portal answers %d with HTML',
  async (status) => {
    const { phone } = await createServerFarm(server);
    await insertLot(phone);
    const readState = async () => [await dumpFarmRows(phone), await listUnsentGroups(phone, 0, 10)];
    const expectedState = await readState();

    await expect(syncFarm(phone, await startPortal(status))).rejects.toThrow(ConnectionError);

    expect(await readState()).toEqual(expectedState);
  },
);

it("counts a proxy's 413 as an attempt", async () => {
  const { phone } = await createServerFarm(server);
  await insertLot(phone);
  const proxy = await startPortal(413);
  const push = (request) => (request.operations.length > 0 ? proxy : phone.transport).push(request);

  await syncFarm(phone, { ...phone.transport, push });

  expect(await listUnsentGroups(phone, 0, 10)).toMatchObject([
    [{ errorCode: 'body_too_large', attempts: 1 }],
  ]);
});

it('drains 30 days offline over a slow link that drops every fourth request', async () => {
  const options = {
    animalCount: 10,
    photoCount: 8,
    photoByteCount: 5000,
    linkBytesPerSecond: 1_000_000,
  };

  const { failedSyncCount, ...result } = await drainBacklog(server, options);

  expect(failedSyncCount).toBeGreaterThan(2);
  expect(result).toEqual({
    weighingCount: 300,
    conflictCount: 0,
    intactPhotoCount: 8,
    unsentCount: 0,
    agreesWithNewPhone: true,
  });
});
