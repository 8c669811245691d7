import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import type { Logger } from 'pino';

import type { DatabaseService } from '../database/database.service.ts';
import type { MediaService } from './media.service.ts';
import { getRemoteKey, type MediaStorage } from './mediaStorage.ts';
import type { PhotosRepository } from './photos.repository.ts';

export const CLEANUP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Deletes the files of deleted photos, at startup and then daily. A file with no row stays, because
 * after a database restore a phone sends the row again. That phone may lack the file, so this service
 * also links such a row to it.
 */
export class MediaCleanupService implements OnApplicationBootstrap, OnModuleDestroy {
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly database: DatabaseService,
    private readonly photos: PhotosRepository,
    private readonly media: MediaService,
    private readonly storage: MediaStorage,
    private readonly logger: Logger,
  ) {}

  onApplicationBootstrap(): void {
    this.startCleanup();
    this.timer = setInterval(() => this.startCleanup(), CLEANUP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private startCleanup(): void {
    this.reconcileFiles().catch((error: unknown) =>
      this.logger.error({ err: error }, 'media cleanup failed'),
    );
  }

  private async reconcileFiles(): Promise<void> {
    for (const farmId of await this.storage.listIds()) {
      const storedIds = await this.storage.listIds(farmId);
      for (const photoId of await this.photos.listDeletedIds(this.database, farmId, storedIds)) {
        await this.storage.deleteFile(getRemoteKey({ farmId, photoId }));
      }
      for (const photo of await this.photos.listUnlinkedPhotos(this.database, farmId, storedIds)) {
        await this.media.saveRemoteKey(photo.createdBy, { farmId, photoId: photo.id });
      }
    }
  }
}
