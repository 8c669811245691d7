import { type DynamicModule, Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { DatabaseModule } from '../database/database.module.ts';
import { createLogger } from '../logging/logger.ts';
import { CountersRepository } from '../sync/counters.repository.ts';
import { AdminService } from './admin.service.ts';
import { AdminAccountsService } from './adminAccounts.service.ts';

@Module({
  imports: [AccountsModule],
  providers: [AdminService, AdminAccountsService, CountersRepository],
})
export class AdminModule {
  static forRoot(databaseUrl: string): DynamicModule {
    return {
      module: AdminModule,
      imports: [DatabaseModule.forRoot(databaseUrl, createLogger('warn'))],
    };
  }
}
