import { migrateDatabase } from '@backend/database/migrateDatabase.ts';
import { runEntryPoint } from '@backend/process/runEntryPoint.ts';

import { createDatabaseIfAbsent } from './databaseLifecycle.ts';
import { getDevConfig } from './devConfig.ts';

await runEntryPoint(async () => {
  const { databaseUrl } = getDevConfig();
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
});
