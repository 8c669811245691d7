import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { FarmLockService } from './farmLock.service.ts';
import { FarmsController } from './farms.controller.ts';
import { FarmsRepository } from './farms.repository.ts';
import { FarmsService } from './farms.service.ts';

@Module({
  imports: [AccessModule, AccountsModule, SyncModule],
  controllers: [FarmsController],
  providers: [FarmsService, FarmLockService, FarmsRepository],
  exports: [FarmsService, FarmLockService],
})
export class FarmsModule {}
