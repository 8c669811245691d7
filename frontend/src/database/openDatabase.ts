import { RuleError } from '@aboio/domain/errors';

import type { SqlConnection } from '@/platform/database';

import { Database } from './Database';
import { MIGRATIONS } from './migrations';

/** Applies the missing migrations, each in its own transaction. Closes `connection` on failure. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = new Database(connection);
  try {
    await migrateDatabase(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const { user_version: appliedCount } = await database.getOne<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (appliedCount > migrations.length) {
    throw new RuleError('database_too_new', { appliedCount, knownCount: migrations.length });
  }
  for (const [index, sql] of [...migrations.entries()].slice(appliedCount)) {
    await database.transact((transaction) =>
      transaction.executeScript(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
