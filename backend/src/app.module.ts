import { type DynamicModule, Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import type { Logger } from 'pino';

import { AccountDeletionModule } from './accountDeletion/accountDeletion.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import type { ServerConfig } from './config/config.ts';
import { DatabaseModule } from './database/database.module.ts';
import { FarmsModule } from './farms/farms.module.ts';
import { HealthModule } from './health/health.module.ts';
import { MediaModule } from './media/media.module.ts';
import { MailModule } from './mail/mail.module.ts';
import type { Mailer } from './mail/mailer.ts';
import { MembersModule } from './members/members.module.ts';
import { PasswordsModule } from './passwords/passwords.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { VoiceModule } from './voice/voice.module.ts';

@Module({
  imports: [
    AuthModule,
    FarmsModule,
    HealthModule,
    MembersModule,
    PasswordsModule,
    SyncModule,
    VoiceModule,
  ],
})
export class AppModule {
  static forRoot(config: ServerConfig, logger: Logger, mailer: Mailer | undefined): DynamicModule {
    return {
      module: AppModule,
      imports: [
        AccountDeletionModule.forRoot(config.mediaDirectory, logger),
        MailModule.forRoot(mailer, logger),
        DatabaseModule.forRoot(config.databaseUrl, logger),
        JwtModule.register({ global: true, secret: config.jwtSecret }),
        MediaModule.forRoot(config.mediaDirectory, logger),
      ],
    };
  }
}
