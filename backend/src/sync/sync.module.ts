import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module.ts';
import { AppliedOperationsRepository } from './appliedOperations.repository.ts';
import { CountersRepository } from './counters.repository.ts';
import { EpochService } from './epoch.service.ts';
import { ServerRowsService } from './serverRows.service.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';
import { SyncedRowsRepository } from './syncedRows.repository.ts';

@Module({
  imports: [AccessModule],
  controllers: [SyncController],
  providers: [
    SyncService,
    EpochService,
    ServerRowsService,
    CountersRepository,
    SyncedRowsRepository,
    AppliedOperationsRepository,
  ],
  exports: [CountersRepository, SyncedRowsRepository, ServerRowsService],
})
export class SyncModule {}
