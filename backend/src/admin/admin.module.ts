import { type DynamicModule, Module } from '@nestjs/common';

import { MembershipsRepository } from '../access/memberships.repository.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { DatabaseModule } from '../database/database.module.ts';
import { FarmLockService } from '../farms/farmLock.service.ts';
import { FarmsRepository } from '../farms/farms.repository.ts';
import { FarmsService } from '../farms/farms.service.ts';
import { createLogger } from '../logging/logger.ts';
import { CountersRepository } from '../sync/counters.repository.ts';
import { EpochService } from '../sync/epoch.service.ts';
import { ServerRowsService } from '../sync/serverRows.service.ts';
import { SyncedRowsRepository } from '../sync/syncedRows.repository.ts';
import { AdminService } from './admin.service.ts';
import { AdminAccountsService } from './adminAccounts.service.ts';

@Module({
  imports: [AccountsModule],
  // The modules of these providers need the server's whole configuration.
  providers: [
    AdminService,
    AdminAccountsService,
    CountersRepository,
    EpochService,
    FarmLockService,
    FarmsRepository,
    FarmsService,
    MembershipsRepository,
    ServerRowsService,
    SyncedRowsRepository,
  ],
})
export class AdminModule {
  static forRoot(databaseUrl: string): DynamicModule {
    return {
      module: AdminModule,
      imports: [DatabaseModule.forRoot(databaseUrl, createLogger('warn'))],
    };
  }
}
