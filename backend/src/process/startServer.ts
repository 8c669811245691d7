import { access, constants, mkdir } from 'node:fs/promises';

import type { INestApplication } from '@nestjs/common';

import type { ServerConfig } from '../config/config.ts';
import { createApp } from '../createApp.ts';
import { OperatorError } from './operatorError.ts';

/** Fails at the start, since otherwise the server would look healthy and refuse every photo. */
async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `MEDIA_DIRECTORY: must be a writable directory (${(error as Error).message})`,
    );
  }
}

export async function startServer(config: ServerConfig): Promise<INestApplication> {
  await prepareMediaDirectory(config.mediaDirectory);
  const app = await createApp(config);
  await app.init();
  try {
    await app.listen(config.port);
  } catch (error) {
    await app.close();
    throw new OperatorError(`PORT: must be available (${(error as Error).message})`);
  }
  return app;
}
