import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AccessTokensService } from './accessTokens.service.ts';
import { MembershipsRepository } from './memberships.repository.ts';

@Module({
  imports: [AccountsModule],
  providers: [
    AccessTokensService,
    MembershipsRepository,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessTokensService, MembershipsRepository],
})
export class AccessModule {}
