import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import SqliteDatabase from 'better-sqlite3-multiple-ciphers';
import { mapKeys, mapValues } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { ConnectionError } from '@/api/errors';
import { HttpClient } from '@/api/HttpClient';
import { TokenStore } from '@/api/TokenStore';
import { getFarm } from '@/database/farms';
import { openDatabase } from '@/database/openDatabase';
import { createExpoSqlConnection } from '@/platform/native/expoSqlConnection';
import { nativeSecureStorage } from '@/platform/native/nativeSecureStorage';
import { AccountStore } from '@/session/AccountStore';
import { storeFarms } from '@/sync/farmAccess';
import { syncFarm } from '@/sync/syncFarm';
import { DEMO_FARMS } from '@dev/seed/demoFarms';
import { runSeedSteps } from '@dev/seed/seedStep';
import { createTestFarm } from '@dev/testing/testFarm';

const HEAD_COUNT = 60;

/** expo-sqlite binds a whole number as INTEGER on Android and as REAL on iOS. */
function convertParameters(parameters) {
  return mapValues(
    mapKeys(parameters, (_value, name) => name.slice(1)),
    (value) => (Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value),
  );
}

/** Real SQLite, in memory, behind the methods of expo-sqlite that the adapter calls. */
function createExpoDatabase() {
  const database = new SqliteDatabase(':memory:');
  return {
    execAsync: async (sql) => void (sql.startsWith('PRAGMA key') || database.exec(sql)),
    runAsync: async (sql, parameters) => database.prepare(sql).run(convertParameters(parameters)),
    getAllAsync: async (sql, parameters) =>
      sql === 'PRAGMA cipher_version'
        ? [{ cipher_version: '4.7.0' }]
        : database.prepare(sql).all(convertParameters(parameters)),
    isInTransactionAsync: async () => database.inTransaction,
  };
}

/** Stores a small, synced farm in the database that the app will open. */
export async function seedPhone() {
  // Node's SQLite driver needs `Buffer` to open a database.
  globalThis.Buffer = Buffer;
  const expoDatabase = createExpoDatabase();
  const { phone } = await createTestFarm();
  delete globalThis.Buffer;

  openDatabaseAsync.mockResolvedValue(expoDatabase);
  const context = { ...phone, database: await openDatabase(createExpoSqlConnection(expoDatabase)) };
  await storeFarms(context, [await getFarm(phone)]);
  await syncFarm(context, phone.transport);
  await runSeedSteps(context, { ...DEMO_FARMS[0], headCount: HEAD_COUNT });
  await syncFarm(context, phone.transport);
  return context;
}

/** Answers the requests that a screen makes as it opens. Any other finds no server. */
function mockServer(farm) {
  const bodiesByUrl = {
    '/farms': { farms: [farm], subscription: farm.coverage },
    [`/farms/${farm.id}/members`]: { members: [], invites: [] },
  };
  jest.spyOn(HttpClient.prototype, 'request').mockImplementation(async ({ url }, schema) => {
    if (!(url in bodiesByUrl)) {
      throw new ConnectionError(`no mock answers ${url}`);
    }
    return schema.parse(bodiesByUrl[url]);
  });
}

export async function signInAsOwner(context) {
  const farm = await getFarm(context);
  mockServer(farm);
  const accountStore = new AccountStore({
    secureStorage: nativeSecureStorage,
    preferences: AsyncStorage,
  });
  await accountStore.saveAccount({
    user: { id: context.userId, name: 'owner', email: 'owner@aboio.test' },
    subscription: farm.coverage,
  });
  await accountStore.saveActiveFarmId(farm.id);
  await new TokenStore(nativeSecureStorage, context.userId).saveTokens({
    accessToken: 'access',
    refreshToken: 'refresh',
  });
}
