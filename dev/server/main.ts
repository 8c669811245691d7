import { createApp } from '@backend/createApp.ts';
import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { consoleMailer } from './consoleMailer.ts';
import { getDevConfig } from './devConfig.ts';

await runEntryPoint(async () => {
  const config = getDevConfig();
  // The browser preview is served from another port.
  const app = await createApp(config, { allowsCrossOrigin: true, mailer: consoleMailer });
  await app.listen(config.port);
  console.log(`API listening on http://localhost:${config.port}`);
});
