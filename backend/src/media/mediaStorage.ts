import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { PhotoReference } from '@aboio/domain/readings';
import { idSchema } from '@aboio/domain/text';

export function getRemoteKey({ farmId, photoId }: PhotoReference): string {
  return `${farmId}/${photoId}`;
}

function ignoreMissingPath(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
    return null;
  }
  throw error;
}

/** A new entry survives a power loss only after its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Stores each file at `<mediaDirectory>/<remoteKey>`. */
export class MediaStorage {
  constructor(private readonly mediaDirectory: string) {}

  findFile(remoteKey: string): Promise<Buffer | null> {
    return readFile(join(this.mediaDirectory, remoteKey)).catch(ignoreMissingPath);
  }

  /** Returns the names in `<mediaDirectory>/<directory>` that are ids. */
  async listIds(directory = '.'): Promise<string[]> {
    const names = await readdir(join(this.mediaDirectory, directory)).catch(ignoreMissingPath);
    return (names ?? []).filter((name) => idSchema.safeParse(name).success);
  }

  deleteFile(remoteKey: string): Promise<void> {
    return rm(join(this.mediaDirectory, remoteKey), { force: true });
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
    await flushDirectory(dirname(filePath));
    await flushDirectory(this.mediaDirectory);
  }
}
