import { Module } from '@nestjs/common';

import { AccountsRepository } from './accounts.repository.ts';
import { AccountsService } from './accounts.service.ts';
import { SessionsRepository } from './sessions.repository.ts';

@Module({
  providers: [AccountsService, AccountsRepository, SessionsRepository],
  exports: [AccountsService, AccountsRepository, SessionsRepository],
})
export class AccountsModule {}
