import { parseServerConfig } from './config/config.ts';
import { runEntryPoint } from './process/runEntryPoint.ts';
import { startServer } from './process/startServer.ts';

await runEntryPoint(async () => {
  const app = await startServer(parseServerConfig(process.env));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
});
