const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/aboio_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the dev database's PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.toString();
}

export function getE2eDatabaseUrl(apiPort: number): string {
  return getDatabaseUrl(`aboio_e2e_${apiPort}`);
}
