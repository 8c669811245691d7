import { type DynamicModule, Module } from '@nestjs/common';
import type { Logger } from 'pino';

import { DatabaseService } from './database.service.ts';

@Module({})
export class DatabaseModule {
  static forRoot(databaseUrl: string, logger: Logger): DynamicModule {
    return {
      module: DatabaseModule,
      global: true,
      providers: [
        { provide: DatabaseService, useFactory: () => new DatabaseService(databaseUrl, logger) },
      ],
      exports: [DatabaseService],
    };
  }
}
