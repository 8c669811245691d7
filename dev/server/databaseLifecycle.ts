import { runWithClient } from '@backend/database/runWithClient.ts';

import { getDatabaseUrl } from './databaseUrls.ts';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runWithClient(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${client.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runWithClient(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)} WITH (FORCE)`);
  });
}
