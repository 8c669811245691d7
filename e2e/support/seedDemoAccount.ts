import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import pg from 'pg';

import { TEST_LOGINS } from '@dev/seed/testLogins.ts';

/** Seeds a database once. The advisory lock makes the other workers wait for the first one. */
export async function seedDemoAccount(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('seedDemoAccount'))");
    const emails = TEST_LOGINS.map(({ email }) => email);
    const { rowCount } = await client.query('SELECT FROM users WHERE email = ANY($1)', [emails]);
    if (rowCount !== emails.length) {
      await promisify(execFile)('npm', ['run', '--silent', 'dev:seed'], {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      });
    }
  } finally {
    await client.end();
  }
}
