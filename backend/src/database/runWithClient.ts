import pg from 'pg';

import { OperatorError } from '../process/operatorError.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `body` on a connection of its own, for work that precedes the server's pool. */
export async function runWithClient<Result>(
  databaseUrl: string,
  body: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await body(client);
  } finally {
    await client.end();
  }
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
}
