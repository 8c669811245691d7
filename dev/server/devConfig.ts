import { fileURLToPath } from 'node:url';

import { parseServerConfig, type ServerConfig } from '@backend/config/config.ts';

import { getDevDatabaseUrl } from './databaseUrls.ts';

const DEV_ENVIRONMENT = {
  JWT_SECRET: 'public-secret-for-development-and-tests-only',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../media', import.meta.url)),
  LOG_LEVEL: 'warn',
};

/** Returns the configuration from the environment, with a default for every variable. */
export function getDevConfig(): ServerConfig {
  return parseServerConfig({
    ...DEV_ENVIRONMENT,
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
}
