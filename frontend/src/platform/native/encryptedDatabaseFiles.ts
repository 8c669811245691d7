import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS } from '@/database/connectionPragmas';

import type { DatabaseFiles, SqlConnection } from '../database';
import type { SecureStorage } from '../secureStorage';
import { createExpoSqlConnection } from './expoSqlConnection';

const DATABASE_FILE_NAME = 'aboio.db';
const KEY_BYTE_COUNT = 32;

/** One directory per user, so that deleting it also removes the write-ahead log. */
function getDatabaseDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'databases', userId);
}

function getStorageKey(userId: string): string {
  return `databaseKey.${userId}`;
}

async function getOrCreateKey(secureStorage: SecureStorage, userId: string): Promise<string> {
  const storedKey = await secureStorage.getItem(getStorageKey(userId));
  if (storedKey !== null) {
    return storedKey;
  }
  if (new File(getDatabaseDirectory(userId), DATABASE_FILE_NAME).exists) {
    throw new Error(`Secure storage has no key for the existing database of userId ${userId}`);
  }
  const hexKey = bytesToHex(await getRandomBytesAsync(KEY_BYTE_COUNT));
  await secureStorage.setItem(getStorageKey(userId), hexKey);
  return hexKey;
}

async function unlockConnection(connection: SqlConnection, hexKey: string): Promise<void> {
  // PRAGMA takes no bound parameter. A raw hex key skips SQLCipher's key derivation.
  await connection.execute(`PRAGMA key = "x'${hexKey}'"`);
  const cipherVersions = await connection.getAll('PRAGMA cipher_version', {});
  if (cipherVersions.length === 0) {
    throw new Error('PRAGMA cipher_version returned no row: expo-sqlite needs useSQLCipher');
  }
  await connection.execute(CONNECTION_PRAGMAS);
}

export function createEncryptedDatabaseFiles(secureStorage: SecureStorage): DatabaseFiles {
  return {
    async open(userId) {
      const hexKey = await getOrCreateKey(secureStorage, userId);
      const directory = getDatabaseDirectory(userId);
      directory.create({ intermediates: true, idempotent: true });
      const connection = createExpoSqlConnection(
        await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }, directory.uri),
      );
      try {
        await unlockConnection(connection, hexKey);
      } catch (error) {
        await connection.close();
        throw error;
      }
      return connection;
    },

    async delete(userId) {
      const directory = getDatabaseDirectory(userId);
      if (directory.exists) {
        directory.delete();
      }
      await secureStorage.deleteItem(getStorageKey(userId));
    },
  };
}
