import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';

import { AccessModule } from '../access/access.module.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AttemptsModule } from '../attempts/attempts.module.ts';
import { FarmsModule } from '../farms/farms.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { CredentialsService } from './credentials.service.ts';

/** Per address and endpoint. Crews and mobile carriers put many phones behind one address. */
const MAX_REQUESTS_PER_MINUTE = 300;

@Module({
  imports: [
    ThrottlerModule.forRoot({
      throttlers: [{ ttl: minutes(1), limit: MAX_REQUESTS_PER_MINUTE }],
      errorMessage: `An address is limited to ${MAX_REQUESTS_PER_MINUTE} requests a minute`,
    }),
    AccessModule,
    AccountsModule,
    AttemptsModule,
    FarmsModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, CredentialsService],
  exports: [AuthService, CredentialsService],
})
export class AuthModule {}
