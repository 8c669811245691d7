import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  createHttpTransport,
  setUpTestServer,
  signInFarmOwner,
} from '@dev/server/__tests__/apiClient.ts';
import { buildAnimal, buildLot, buildTransfer } from '@dev/server/__tests__/operations.ts';
import { TestDevice } from '@dev/server/__tests__/TestDevice.ts';
import { revokeMember } from '@dev/server/testAccounts.ts';

const server = setUpTestServer({ logLevel: 'silent' });
let owner;
let device;

beforeEach(async () => {
  owner = await signInFarmOwner(server);
  device = createDevice();
});

function createDevice() {
  return new TestDevice(createHttpTransport(owner.api), owner.farm.id, owner.account.id);
}

describe('concurrent writers', () => {
  async function pushSeparately(operations) {
    const writer = createDevice();
    for (const operation of operations) {
      await writer.push([operation]);
    }
  }

  async function waitUntilLockIsAwaited() {
    const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await server.pool.query(sql)).rowCount, { timeout: 30_000 });
  }

  it('misses no row while four devices push', async () => {
    const lotsByWriter = range(4).map(() => range(40).map(buildLot));
    let isWriting = true;
    const writing = Promise.all(lotsByWriter.map(pushSeparately)).finally(() => {
      isWriting = false;
    });

    const pages = [];
    while (isWriting) {
      pages.push(await device.pull({ cursor: pages.at(-1)?.cursor }));
    }
    await writing;
    pages.push(await device.pull({ cursor: pages.at(-1).cursor }));

    const pulledIds = pages.flatMap((page) => page.rows.lots ?? []).map((lot) => lot.id);
    const pushedIds = lotsByWriter.flat().map((lot) => lot.rowId);
    expect(pulledIds.sort()).toEqual(pushedIds.sort());
  });

  it('refuses a push whose member was revoked while it waited for the lock', async () => {
    const transaction = await server.pool.connect();
    onTestFinished(() => transaction.release(true));
    await transaction.query('BEGIN');
    await transaction.query('SELECT FROM farms WHERE id = $1 FOR UPDATE', [owner.farm.id]);
    const refusal = device.push([buildLot()]).catch((error) => error);
    await waitUntilLockIsAwaited();

    await revokeMember(transaction, owner.farm.id, owner.account.id);
    await transaction.query('COMMIT');

    expect(await refusal).toMatchObject({ status: 403 });
  });
});

describe('a push that fails after writing its rows', () => {
  it('stores nothing', async () => {
    const lot = buildLot();
    await server.pool.query(`ALTER TABLE applied_operations ADD CHECK (id <> '${lot.id}')`);

    await expect(device.push([lot])).rejects.toMatchObject({ body: { code: 'internal_error' } });
    expect(await device.pullRows('lots')).toEqual([]);
  });
});

describe('a pull response', () => {
  it('ends with the row that reaches 3 MiB', async () => {
    const animals = range(2000).map(() => buildAnimal());
    const animalIds = animals.map((animal) => animal.rowId);
    await device.push(animals);
    const { cursor } = await device.pull();
    await device.push(range(50).map(() => buildTransfer(animalIds)));

    const pages = await device.pullPages(cursor);

    expect(pages.map((page) => page.rows.movements.length)).toEqual([41, 9]);
  });

  it.each(['gzip', 'br'])('is compressed with %s', async (encoding) => {
    const { headers } = await owner.api.send(`/sync/pull?farmId=${owner.farm.id}`, {
      headers: { 'Accept-Encoding': encoding },
    });

    expect(headers.get('Content-Encoding')).toBe(encoding);
  });

  it('may not be cached', async () => {
    const { headers } = await owner.api.get(`/sync/pull?farmId=${owner.farm.id}`);

    expect(headers.get('Cache-Control')).toBe('no-store');
  });
});

describe("a member's last sync time", () => {
  async function setSyncAge(age) {
    await server.pool.query(
      'UPDATE memberships SET last_synced_at = now() - $2::interval WHERE farm_id = $1',
      [owner.farm.id, age],
    );
  }

  async function getSyncTime() {
    const { rows } = await server.pool.query(
      'SELECT last_synced_at FROM memberships WHERE farm_id = $1',
      [owner.farm.id],
    );
    return rows[0].last_synced_at;
  }

  it.each([
    ['pull', () => device.pull()],
    ['push', () => device.push([buildLot()])],
  ])('is recorded by the first %s', async (_title, sendRequest) => {
    await sendRequest();

    expect(await getSyncTime()).toBeInstanceOf(Date);
  });

  it.each([
    { age: '1 minute', isRewritten: false },
    { age: '6 minutes', isRewritten: true },
  ])('is rewritten after $age: $isRewritten', async ({ age, isRewritten }) => {
    await setSyncAge(age);
    const previousTime = await getSyncTime();

    await device.pull();

    expect((await getSyncTime()) > previousTime).toBe(isRewritten);
  });
});
