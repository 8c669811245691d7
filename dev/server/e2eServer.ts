import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { getE2eDatabaseUrl } from './databaseUrls.ts';
import { getDevConfig } from './devConfig.ts';
import { startTestServer } from './testServer.ts';

/** The listeners stay registered, because npm forwards a second copy of the signal. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

await runEntryPoint(async () => {
  const { port } = getDevConfig();
  const server = await startTestServer({ port, throwawayDatabaseUrl: getE2eDatabaseUrl(port) });
  await waitForTerminationSignal();
  await server.stop();
});
