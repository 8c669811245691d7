import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createId } from '@aboio/domain/ids';
import { weighingSessionTable } from '@aboio/domain/weighingSessions';
import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  FARM_FIELDS,
  setUpTestServer,
  signInFarmOwner,
  signInMember,
} from '@dev/server/__tests__/apiClient.ts';
import { restoreFarmBackup } from '@dev/server/farmBackup.ts';
import { setSubscription } from '@dev/server/testAccounts.ts';
import { insertLot, insertPaddock, insertRow } from '@dev/testing/herdFixtures.ts';
import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';

import { transactFarm } from '@/database/farmTransaction';
import { writeFenceDraft } from '@/features/paddocks/repositories/fenceDraftRepository';
import { upsertDraft } from '@/features/readings/repositories/draftRepository';
import {
  changePassword,
  enableLock,
  unlockWithPassword,
} from '@/features/security/store/securityThunks';
import { storeUnsavedPairs } from '@/features/weighingSessions/repositories/chuteRepository';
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

it('uploads the unsent work before it refuses a sign-in with an inactive subscription', async () => {
  await saveLotsOffline(['A']);
  await store.dispatch(signOut());
  await setSubscription(server.pool, owner.account.id, '2020-01-01');
  isConnected = true;

  await expect(signInAndSync(owner.account)).rejects.toThrow('subscription_inactive');

  expect(await listServerLotNames()).toEqual(['A']);
});

describe('synced records of a farm and a renewal that a restore has lost', () => {
  beforeEach(async () => {
    await saveLotsOffline(['A']);
    await reconnect();
    isConnected = false;
    await setSubscription(server.pool, owner.account.id, '2020-01-01');
    await restoreFarmBackup(server.pool, owner.farm.id, {});
  });

  async function signInAfterRenewal() {
    await setSubscription(server.pool, owner.account.id, '2099-01-01');
    await signInAndSync(owner.account);
  }

  it('outlast a sign-out', async () => {
    await reconnect();
    await store.dispatch(signOut());

    await signInAfterRenewal();

    expect(await listServerLotNames()).toEqual(['A']);
  });

  it('outlast a refused sign-in', async () => {
    await server.pool.query('DELETE FROM sessions');
    await reconnect();
    await vi.waitUntil(() => store.getState().session.phase === 'signedOut', { timeout: 20_000 });
    await expect(signInAndSync(owner.account)).rejects.toThrow('subscription_inactive');

    await signInAfterRenewal();

    expect(await listServerLotNames()).toEqual(['A']);
  });
});

it('deletes the database when the account was deleted on another phone', async () => {
  await saveLotsOffline(['A']);
  await owner.api.post('/auth/delete-account', owner.account);

  await reconnect();

  await expect.poll(() => readdirSync(databaseDirectory), { timeout: 20_000 }).toEqual([]);
});

describe('sign-out', () => {
  const vertex = [-20.5, -48.5];
  const pair = {
    animal: { id: '982000123456789', animalId: null, date: '2026-03-01' },
    weightKg: 412,
  };

  function saveReadingDraft(context) {
    return transactFarm(context, (scope) => upsertDraft(scope, { readingId: createId() }));
  }

  async function saveFenceDraft(context, vertices) {
    const paddockId = await insertPaddock(context);
    await transactFarm(context, (scope) => writeFenceDraft(scope, { paddockId, vertices }));
  }

  async function saveChutePairs(context, pairs) {
    const sessionId = await insertRow(context, weighingSessionTable, {
      date: '2026-03-01',
      lotId: null,
      isAutoSaveEnabled: false,
      isWeightSpoken: false,
      draftRanges: [],
    });
    await storeUnsavedPairs(context, sessionId, pairs);
  }

  it.each([
    ['a reading draft', 1, saveReadingDraft],
    ['a fence walk', 1, (context) => saveFenceDraft(context, [vertex])],
    ['a pair held at the chute', 1, (context) => saveChutePairs(context, [pair])],
    ['a cleared fence walk', 0, (context) => saveFenceDraft(context, [])],
    ['an empty chute', 0, (context) => saveChutePairs(context, [])],
  ])('with %s leaves %i databases', async (_title, expectedCount, saveDraft) => {
    await saveDraft({ ...getSession().context, farmId: owner.farm.id });
    await store.dispatch(syncNow());

    await store.dispatch(signOut());

    expect(readdirSync(databaseDirectory)).toHaveLength(expectedCount);
  });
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
