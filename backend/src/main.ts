import { parseServerConfig } from './config/config.ts';
import { createApp } from './createApp.ts';
import { runEntryPoint } from './process/runEntryPoint.ts';

await runEntryPoint(async () => {
  const config = parseServerConfig(process.env);
  const app = await createApp(config);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(config.port);
});
