import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Permissions, Role } from '@aboio/domain/access';
import { noop } from 'es-toolkit';
import pg from 'pg';

import type { ServerConfig } from '@backend/config/config.ts';
import { createApp } from '@backend/createApp.ts';
import { runWithClient } from '@backend/database/runWithClient.ts';
import type { Mail, Mailer } from '@backend/mail/mailer.ts';

import { createDatabaseIfAbsent, dropDatabase } from './databaseLifecycle.ts';
import { getDatabaseUrl } from './databaseUrls.ts';
import {
  addMember,
  createAccount,
  type TestAccount,
  type TestAccountOptions,
} from './testAccounts.ts';

interface TestServerOptions extends Partial<
  Pick<ServerConfig, 'port' | 'logLevel' | 'trustedProxyCount' | 'smtp'>
> {
  /** False gives a server that sends no mail. */
  hasMailer?: boolean;
  /** The server drops this database when it starts and when it stops. */
  throwawayDatabaseUrl?: string;
  /** Runs on the empty database, before the server migrates it. */
  initialSql?: string;
  logDestination?: { write: (line: string) => void };
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** What the server has mailed, oldest first. */
  mails: Mail[];
  pool: pg.Pool;
  createAccount: (options?: TestAccountOptions) => Promise<TestAccount>;
  addMember: (
    farmId: string,
    userId: string,
    role: Role,
    permissions?: Permissions,
  ) => Promise<void>;
  stop: () => Promise<void>;
}

/** Starts the real server on loopback, with a throwaway database and, by default, a free port. */
export async function startTestServer({
  port = 0,
  logLevel = 'error',
  trustedProxyCount = 0,
  throwawayDatabaseUrl: databaseUrl = getDatabaseUrl(
    `aboio_test_${randomBytes(8).toString('hex')}`,
  ),
  logDestination,
  smtp,
  initialSql,
  hasMailer = true,
}: TestServerOptions = {}): Promise<TestServer> {
  await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);
  if (initialSql) {
    await runWithClient(databaseUrl, (client) => client.query(initialSql));
  }
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'aboio-media-'));
  const jwtSecret = randomBytes(32).toString('hex');
  const mails: Mail[] = [];
  const mailer: Mailer = {
    sendMail(mail) {
      mails.push(mail);
      return Promise.resolve();
    },
  };
  const app = await createApp(
    { databaseUrl, jwtSecret, mediaDirectory, port, trustedProxyCount, logLevel, smtp },
    { allowsCrossOrigin: true, logDestination, mailer: hasMailer ? mailer : undefined },
  );
  await app.listen(port, '127.0.0.1');

  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  // Dropping the database terminates the idle connections that have not finished closing.
  pool.on('error', noop);

  return {
    url: await app.getUrl(),
    databaseUrl,
    mediaDirectory,
    mails,
    pool,
    createAccount: (options) => createAccount(pool, options),
    addMember: (...membership) => addMember(pool, ...membership),
    stop: async () => {
      await app.close();
      await pool.end();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
