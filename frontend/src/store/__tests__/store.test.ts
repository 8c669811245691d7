import { randomUUID } from 'node:crypto';

import { lotTable } from '@aboio/domain/herd';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';

import { TokenStore } from '@/api/TokenStore';
import { listRows } from '@/database/rowReader';
import { reportedSubscriptionStatus } from '@/platform/subscriptionStatus';

import { appApi, defineFarmMutation, defineFarmQuery, signIn, signOut, syncNow } from '..';
import { createStore } from '../createStore';

let server, store, services, account, farmId, isConnected, afterRead;

async function countLots(context) {
  const lots = await listRows(context, lotTable);
  await afterRead();
  return lots.length;
}

const { endpoints } = appApi.injectEndpoints({
  endpoints: (build) => ({
    countLots: build.query(defineFarmQuery(countLots, ['lots'])),
    insertLot: build.mutation(defineFarmMutation(insertLot)),
  }),
});

const saveLot = () => store.dispatch(endpoints.insertLot.initiate({ farmId })).unwrap();
const getCachedLotCount = () => endpoints.countLots.select({ farmId })(store.getState()).data;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  isConnected = true;
  afterRead = vi.fn();
  account = await server.createAccount();
  farmId = randomUUID();
  const session = await signInToApi(server.url, account);
  await session.createFarm({ id: farmId, name: 'Teste', city: 'Coxim', state: 'MS', areaHa: 10 });
  services = {
    config: { apiUrl: server.url },
    databaseFiles: { open: async () => openNodeSqlConnection(), delete: vi.fn() },
    lifecycle: { subscribe: () => () => {} },
    network: { isConnected: async () => isConnected, subscribe: () => () => {} },
    preferences: { removeItem: async () => {} },
    secureStorage: new InMemorySecureStorage(),
    subscriptionStatus: reportedSubscriptionStatus,
  };
  store = createStore(services, []);
  await store.dispatch(signIn({ email: account.email, password: account.password }));
  await store.dispatch(syncNow());
});

afterEach(() => {
  isConnected = false;
  return store.dispatch(signOut());
});

it('runs a query again after a commit to its table', async () => {
  await store.dispatch(endpoints.countLots.initiate({ farmId }));

  await saveLot();

  await expect.poll(getCachedLotCount).toBe(1);
});

it('runs a query again when a commit lands while it is running', async () => {
  afterRead.mockImplementationOnce(saveLot);

  await store.dispatch(endpoints.countLots.initiate({ farmId }));

  await expect.poll(getCachedLotCount).toBe(1);
});

it('runs a query again when a commit lands while it is refetching', async () => {
  await store.dispatch(endpoints.countLots.initiate({ farmId }));
  afterRead.mockImplementationOnce(saveLot);

  await saveLot();

  await expect.poll(getCachedLotCount).toBe(2);
});

it('runs each query once more for a commit that lands while one of them is running', async () => {
  await store.dispatch(endpoints.countLots.initiate({ farmId, isOther: true }));
  afterRead.mockClear().mockImplementationOnce(saveLot);

  await store.dispatch(endpoints.countLots.initiate({ farmId }));

  await expect.poll(getCachedLotCount).toBe(1);
  expect(afterRead).toHaveBeenCalledTimes(3);
});

it('deletes the local data at sign-out when nothing is unsent', async () => {
  await store.dispatch(signOut());

  expect(services.databaseFiles.delete).toHaveBeenCalledWith(account.id);
});

it('keeps the local data at sign-out when a change is unsent', async () => {
  isConnected = false;
  await saveLot();

  await store.dispatch(signOut());

  expect(services.databaseFiles.delete).not.toHaveBeenCalled();
});

it('asks for sign-in and keeps the local data when the session has expired', async () => {
  const tokenStore = new TokenStore(services.secureStorage, account.id);
  await tokenStore.saveTokens({ accessToken: 'expired', refreshToken: 'expired' });

  await store.dispatch(syncNow());

  await expect.poll(() => tokenStore.getTokens()).toBeNull();
  expect(store.getState().session).toEqual({ phase: 'signedOut', expiredEmail: account.email });
  expect(services.databaseFiles.delete).not.toHaveBeenCalled();
});
