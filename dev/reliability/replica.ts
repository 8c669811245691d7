import { createApp } from '@backend/createApp.ts';

import { getDevConfig } from '../server/devConfig.ts';

interface Replica {
  url: string;
  stop: () => Promise<void>;
}

/** Starts another server on an existing database, with its own connections, on a free loopback port. */
export async function startReplica(databaseUrl: string): Promise<Replica> {
  const app = await createApp({
    ...getDevConfig(),
    databaseUrl,
    logLevel: 'silent',
    smtp: undefined,
  });
  await app.listen(0, '127.0.0.1');
  return { url: await app.getUrl(), stop: () => app.close() };
}
