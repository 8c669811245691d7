import { type DynamicModule, Module } from '@nestjs/common';
import type { Logger } from 'pino';

import { AccessModule } from '../access/access.module.ts';
import { DatabaseService } from '../database/database.service.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';
import { MediaCleanupService } from './mediaCleanup.service.ts';
import { MediaStorage } from './mediaStorage.ts';
import { PhotosRepository } from './photos.repository.ts';

@Module({
  imports: [AccessModule, SyncModule],
  controllers: [MediaController],
  providers: [MediaService, PhotosRepository],
})
export class MediaModule {
  static forRoot(mediaDirectory: string, logger: Logger): DynamicModule {
    const storage = new MediaStorage(mediaDirectory);
    return {
      module: MediaModule,
      providers: [
        { provide: MediaStorage, useValue: storage },
        {
          provide: MediaCleanupService,
          inject: [DatabaseService, PhotosRepository, MediaService],
          useFactory: (database: DatabaseService, photos: PhotosRepository, media: MediaService) =>
            new MediaCleanupService(database, photos, media, storage, logger),
        },
      ],
    };
  }
}
