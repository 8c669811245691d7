import { type DynamicModule, Module } from '@nestjs/common';
import type { Logger } from 'pino';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { AccountDeletionController } from './accountDeletion.controller.ts';
import { AccountDeletionRepository } from './accountDeletion.repository.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';
import { FarmFilesService } from './farmFiles.service.ts';

@Module({
  imports: [AccountsModule, AuthModule, SyncModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService, AccountDeletionRepository],
})
export class AccountDeletionModule {
  static forRoot(mediaDirectory: string, logger: Logger): DynamicModule {
    return {
      module: AccountDeletionModule,
      providers: [
        {
          provide: FarmFilesService,
          useFactory: () => new FarmFilesService(mediaDirectory, logger),
        },
      ],
    };
  }
}
