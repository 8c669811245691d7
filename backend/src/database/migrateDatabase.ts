import { fileURLToPath } from 'node:url';

import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

import { runWithClient } from './runWithClient.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return runWithClient(databaseUrl, async (client) => {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      // Replicas that start together migrate one after the other.
      advisoryLockMode: 'wait',
      log: noop,
    });
    return migrations.map((migration) => migration.name);
  });
}
