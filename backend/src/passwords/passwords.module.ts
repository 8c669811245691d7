import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { AttemptsModule } from '../attempts/attempts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { PasswordResetService } from './passwordReset.service.ts';
import { PasswordsController } from './passwords.controller.ts';
import { PasswordsService } from './passwords.service.ts';

@Module({
  imports: [AccountsModule, AttemptsModule, AuthModule],
  controllers: [PasswordsController],
  providers: [PasswordsService, PasswordResetService],
})
export class PasswordsModule {}
