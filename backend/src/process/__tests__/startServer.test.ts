import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { setUpTestServer } from '@dev/server/__tests__/apiClient.ts';

import { startServer } from '../startServer.ts';

const server = setUpTestServer();

function startOnSamePort(mediaDirectory) {
  return startServer({
    databaseUrl: server.databaseUrl,
    jwtSecret: 'a'.repeat(32),
    mediaDirectory,
    port: Number(new URL(server.url).port),
    trustedProxyCount: 0,
    logLevel: 'silent',
  });
}

it('names MEDIA_DIRECTORY when it is a file', async () => {
  await expect(startOnSamePort(fileURLToPath(import.meta.url))).rejects.toThrow(
    'MEDIA_DIRECTORY: must be a writable directory',
  );
});

it('names PORT when another server listens on it', async () => {
  await expect(startOnSamePort(server.mediaDirectory)).rejects.toThrow('PORT: must be available');
});
