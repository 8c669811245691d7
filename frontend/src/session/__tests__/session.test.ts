import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  FARM_FIELDS,
  setUpTestServer,
  signInFarmOwner,
  signInMember,
} from '@dev/server/__tests__/apiClient.ts';
import { setSubscription } from '@dev/server/testAccounts.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';

import {
  changePassword,
  enableLock,
  unlockWithPassword,
} from '@/features/security/store/securityThunks';
import { reportedSubscriptionStatus } from '@/platform/subscriptionStatus';
import { openFarm, signIn, signOut, syncNow } from '@/store';
import { createStore } from '@/store/createStore';

const server = setUpTestServer();
let store, owner, databaseDirectory, isConnected;

function getSession() {
  return store.dispatch((_dispatch, _getState, { sessionManager }) => sessionManager.getSession());
}

async function signInAndSync({ email, password }) {
  await store.dispatch(signIn({ email, password }));
  await store.dispatch(syncNow());
}

async function saveLotsOffline(names, farmId = owner.farm.id) {
  isConnected = false;
  for (const name of names) {
    await insertLot({ ...getSession().context, farmId }, { name });
  }
}

function reconnect() {
  isConnected = true;
  return store.dispatch(syncNow());
}

async function listServerLotNames(farmId = owner.farm.id) {
  const { rows } = await server.pool.query(
    `SELECT data FROM synced_rows WHERE farm_id = $1 AND table_name = 'lots' ORDER BY version`,
    [farmId],
  );
  return rows.map((row) => row.data.name);
}

beforeEach(async () => {
  isConnected = true;
  databaseDirectory = mkdtempSync(join(tmpdir(), 'aboio-session-'));
  owner = await signInFarmOwner(server);
  const services = {
    biometrics: { authenticate: async () => 'success' },
    config: { apiUrl: server.url },
    databaseFiles: {
      open: async (userId) => openNodeSqlConnection(join(databaseDirectory, userId)),
      delete: async (userId) => rmSync(join(databaseDirectory, userId)),
    },
    lifecycle: { subscribe: () => () => {} },
    network: { isConnected: async () => isConnected, subscribe: () => () => {} },
    preferences: { setItem: async () => {}, removeItem: async () => {} },
    secureStorage: new InMemorySecureStorage(),
    subscriptionStatus: reportedSubscriptionStatus,
  };
  store = createStore(services, []);
  await signInAndSync(owner.account);
});

afterEach(async () => {
  vi.useRealTimers();
  isConnected = false;
  await store.dispatch(signOut());
  rmSync(databaseDirectory, { recursive: true });
});

describe('three pending ops and an expired refresh token', () => {
  beforeEach(async () => {
    await saveLotsOffline(['A', 'B', 'C']);
    await server.pool.query('UPDATE sessions SET expires_at = now()');
    vi.setSystemTime(Date.now() + millisecondsInDay);
    await reconnect();
    await vi.waitUntil(() => store.getState().session.phase === 'signedOut');
  });

  it('sync when the same user signs in', async () => {
    await signInAndSync(owner.account);

    expect(await listServerLotNames()).toEqual(['A', 'B', 'C']);
  });

  it('are neither seen nor sent by another user', async () => {
    await signInAndSync((await signInMember(server, owner.farm.id, 'manager')).account);

    expect(await getSession().context.database.getAll('SELECT name FROM lots')).toEqual([]);
    expect(await listServerLotNames()).toEqual([]);
  });

  it("outlast another user's sign-out", async () => {
    await signInAndSync((await signInMember(server, owner.farm.id, 'manager')).account);
    await store.dispatch(signOut());

    await signInAndSync(owner.account);

    expect(await listServerLotNames()).toEqual(['A', 'B', 'C']);
  });
});

it('syncs the pending work of a farm that is not open', async () => {
  const { body: otherFarm } = await owner.api.post('/farms', FARM_FIELDS);
  await getSession().refreshFarms();
  await store.dispatch(openFarm(owner.farm.id));
  await saveLotsOffline(['A'], otherFarm.id);

  await reconnect();

  expect(await listServerLotNames(otherFarm.id)).toEqual(['A']);
});

it('deletes the database when the account was deleted on another phone', async () => {
  await saveLotsOffline(['A']);
  await owner.api.post('/auth/delete-account', owner.account);

  await reconnect();

  await expect.poll(() => readdirSync(databaseDirectory), { timeout: 20_000 }).toEqual([]);
});

it('stays locked offline when the clock is set back', async () => {
  await setSubscription(server.pool, owner.account.id, new Date());
  await store.dispatch(syncNow());
  isConnected = false;
  vi.setSystemTime(Date.now() + 8 * millisecondsInDay);
  await store.dispatch(syncNow());

  vi.useRealTimers();

  expect((await getSession().getSnapshot()).farms).toMatchObject([{ access: { level: 'locked' } }]);
});

describe('the offline unlock refuses the old password', () => {
  const newPassword = 'senha-nova';

  beforeEach(() => store.dispatch(enableLock(owner.account)));

  it('after a change on this phone', async () => {
    await store.dispatch(changePassword({ currentPassword: owner.account.password, newPassword }));

    await expect(store.dispatch(unlockWithPassword(owner.account))).rejects.toThrow(
      'password_incorrect',
    );
  });

  it('after a change on another phone and a new sign-in', async () => {
    await owner.api.post('/auth/change-password', {
      currentPassword: owner.account.password,
      newPassword,
    });
    await store.dispatch(syncNow());

    await signInAndSync({ ...owner.account, password: newPassword });

    await expect(store.dispatch(unlockWithPassword(owner.account))).rejects.toThrow(
      'password_incorrect',
    );
  });
});
