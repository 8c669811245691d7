import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Logger } from 'pino';

export class FarmFilesService {
  constructor(
    private readonly mediaDirectory: string,
    private readonly logger: Logger,
  ) {}

  /** The farm is already deleted and the user cannot retry, so a failure goes to the operator. */
  async deleteFarmFiles(farmId: string): Promise<void> {
    const directory = join(this.mediaDirectory, farmId);
    try {
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    } catch (error) {
      this.logger.error({ err: error, directory }, 'media directory of a deleted farm remains');
    }
  }
}
