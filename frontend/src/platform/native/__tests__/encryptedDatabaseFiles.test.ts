import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage';

import { createEncryptedDatabaseFiles } from '../encryptedDatabaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(0xab),
}));

let database, secureStorage, databaseFiles;

beforeEach(async () => {
  database = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ cipher_version: '4.7.0' }]),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  secureStorage = new InMemorySecureStorage();
  databaseFiles = createEncryptedDatabaseFiles(secureStorage);
  await databaseFiles.delete('user');
});

it('sets a random 32-byte key before any other statement', async () => {
  await databaseFiles.open('user');

  expect(database.execAsync.mock.calls[0]).toEqual([`PRAGMA key = "x'${'ab'.repeat(32)}'"`]);
});

it('reuses the stored key', async () => {
  await secureStorage.setItem('databaseKey.user', 'c0ffee');

  await databaseFiles.open('user');

  expect(database.execAsync.mock.calls[0]).toEqual([`PRAGMA key = "x'c0ffee'"`]);
});

it('refuses a SQLite build without SQLCipher', async () => {
  database.getAllAsync.mockResolvedValue([]);

  await expect(databaseFiles.open('user')).rejects.toThrow('useSQLCipher');
});

it('creates no key over an existing database', async () => {
  new File(Paths.document, 'databases', 'user', 'aboio.db').create({ intermediates: true });

  await expect(databaseFiles.open('user')).rejects.toThrow('no key for the existing database');
});

it('creates no key after a failed read of the keychain', async () => {
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(databaseFiles.open('user')).rejects.toThrow('keychain is locked');
  expect(await secureStorage.getItem('databaseKey.user')).toBeNull();
});

it('deletes the directory together with the key', async () => {
  await databaseFiles.open('user');

  await databaseFiles.delete('user');

  expect(new Directory(Paths.document, 'databases', 'user').exists).toBe(false);
  expect(await secureStorage.getItem('databaseKey.user')).toBeNull();
});

it('binds parameters under the names that expo-sqlite expects', async () => {
  const connection = await databaseFiles.open('user');

  await connection.run('SELECT :tag', { tag: '007' });

  expect(database.runAsync).toHaveBeenCalledWith('SELECT :tag', { ':tag': '007' });
});
