import { type DynamicModule, Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';
import { MediaStorage } from './mediaStorage.ts';
import { PhotosRepository } from './photos.repository.ts';

@Module({
  imports: [AccessModule, SyncModule],
  controllers: [MediaController],
  providers: [MediaService, PhotosRepository],
})
export class MediaModule {
  static forRoot(mediaDirectory: string): DynamicModule {
    return {
      module: MediaModule,
      providers: [{ provide: MediaStorage, useValue: new MediaStorage(mediaDirectory) }],
    };
  }
}
