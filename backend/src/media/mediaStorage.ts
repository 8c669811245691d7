import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Stores each file at `<mediaDirectory>/<remoteKey>`. */
export class MediaStorage {
  constructor(private readonly mediaDirectory: string) {}

  async findFile(remoteKey: string): Promise<Buffer | null> {
    try {
      return await readFile(join(this.mediaDirectory, remoteKey));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  /** Renames a flushed temporary file, so that a crash never leaves part of an image. */
  async saveFile(remoteKey: string, content: Buffer): Promise<void> {
    const filePath = join(this.mediaDirectory, remoteKey);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}
