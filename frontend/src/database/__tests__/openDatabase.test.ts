import { describe, expect, it } from 'vitest';

import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection';

import { openDatabase } from '../openDatabase';

const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";
const SECOND_MIGRATION = "INSERT INTO notes VALUES ('second')";

/** Keeps the in-memory data when a failed migration closes the connection. */
function openReusableConnection() {
  return { ...openNodeSqlConnection(), close: async () => {} };
}

describe('openDatabase', () => {
  it('applies only the missing migrations', async () => {
    const connection = openReusableConnection();
    await openDatabase(connection, [FIRST_MIGRATION]);

    const database = await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await database.getAll('SELECT body FROM notes')).toEqual([
      { body: 'first' },
      { body: 'second' },
    ]);
  });

  it('rolls back a migration that fails midway', async () => {
    const connection = openReusableConnection();

    await expect(
      openDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await connection.getAll('SELECT body FROM notes', {})).toEqual([{ body: 'first' }]);
  });

  it('refuses a database that a newer app has migrated', async () => {
    const connection = openReusableConnection();
    await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

    await expect(openDatabase(connection, [FIRST_MIGRATION])).rejects.toMatchObject({
      code: 'database_too_new',
    });
  });
});
