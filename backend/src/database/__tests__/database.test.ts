import { randomBytes } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase } from '@dev/server/databaseLifecycle.ts';
import { getDatabaseUrl } from '@dev/server/databaseUrls.ts';

import { createLogger } from '../../logging/logger.ts';
import { DatabaseService } from '../database.service.ts';
import { migrateDatabase } from '../migrateDatabase.ts';

let databaseUrl;
let database;

beforeEach(async () => {
  databaseUrl = getDatabaseUrl(`aboio_test_${randomBytes(8).toString('hex')}`);
  await createDatabaseIfAbsent(databaseUrl);
  database = new DatabaseService(databaseUrl, createLogger('silent'));
});

afterEach(async () => {
  await database.onApplicationShutdown();
  await dropDatabase(databaseUrl);
});

describe('migrateDatabase', () => {
  it('applies a migration once when two replicas start together', async () => {
    const names = await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    expect(names.flat().filter((name) => name === '0001_accounts')).toHaveLength(1);
  });

  it('says what to set when it cannot connect', async () => {
    await dropDatabase(databaseUrl);

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(/does not exist.*set DATABASE_URL/);
  });
});

describe('DatabaseService', () => {
  beforeEach(() => database.query('CREATE TABLE items (id integer)'));

  it('rolls back a transaction whose body throws', async () => {
    const attempt = database.runInTransaction(async (transaction) => {
      await transaction.query('INSERT INTO items VALUES (1)');
      throw new Error('body failed');
    });

    await expect(attempt).rejects.toThrow('body failed');
    expect((await database.query('SELECT id FROM items')).rows).toEqual([]);
  });

  it('hides from a snapshot what is committed after its first statement', async () => {
    const { rows } = await database.runInSnapshot(async (snapshot) => {
      await snapshot.query('SELECT 1');
      await database.query('INSERT INTO items VALUES (1)');
      return snapshot.query('SELECT id FROM items');
    });

    expect(rows).toEqual([]);
  });

  it('stays usable after losing a connection in the middle of a transaction', async () => {
    const attempt = database.runInTransaction(async (transaction) => {
      const { rows } = await transaction.query(
        'INSERT INTO items VALUES (pg_backend_pid()) RETURNING id',
      );
      await database.query('SELECT pg_terminate_backend($1, 10000)', [rows[0].id]);
    });

    await expect(attempt).rejects.toThrow(/connection/i);
    expect((await database.query('SELECT id FROM items')).rows).toEqual([]);
  });
});
