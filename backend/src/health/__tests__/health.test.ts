import { afterEach, expect, it } from 'vitest';

import { createApiClient, setUpTestServer } from '@dev/server/__tests__/apiClient.ts';
import { getDatabaseUrl } from '@dev/server/databaseUrls.ts';

import { runWithClient } from '../../database/runWithClient.ts';

const server = setUpTestServer({ logLevel: 'silent' });

afterEach(() => setDatabaseAvailability(true));

function getHealth() {
  return createApiClient(server).get('/health');
}

/** Ends the connections to the test's own database, as a restart of PostgreSQL would. */
function setDatabaseAvailability(isAvailable) {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  return runWithClient(getDatabaseUrl('postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
  });
}

it('answers 200 while the database is available', async () => {
  expect(await getHealth()).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('answers 503 while the database is unavailable', async () => {
  await setDatabaseAvailability(false);

  expect(await getHealth()).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
});

it('recovers when the database returns', async () => {
  await getHealth();
  await setDatabaseAvailability(false);
  await getHealth();

  await setDatabaseAvailability(true);

  expect((await getHealth()).status).toBe(200);
});
