import { Module } from '@nestjs/common';

import { AccountsRepository } from './accounts.repository.ts';
import { AccountsService } from './accounts.service.ts';
import { ResetCodesRepository } from './resetCodes.repository.ts';
import { SessionsRepository } from './sessions.repository.ts';

const PROVIDERS = [AccountsService, AccountsRepository, ResetCodesRepository, SessionsRepository];

@Module({ providers: PROVIDERS, exports: PROVIDERS })
export class AccountsModule {}
