import { type DynamicModule, Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import type { Logger } from 'pino';

import { AuthModule } from './auth/auth.module.ts';
import type { ServerConfig } from './config/config.ts';
import { DatabaseModule } from './database/database.module.ts';
import { FarmsModule } from './farms/farms.module.ts';
import { HealthModule } from './health/health.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { VoiceModule } from './voice/voice.module.ts';

@Module({ imports: [AuthModule, FarmsModule, HealthModule, SyncModule, VoiceModule] })
export class AppModule {
  static forRoot(config: ServerConfig, logger: Logger): DynamicModule {
    return {
      module: AppModule,
      imports: [
        DatabaseModule.forRoot(config.databaseUrl, logger),
        JwtModule.register({ global: true, secret: config.jwtSecret }),
      ],
    };
  }
}
