import { type DynamicModule, Module } from '@nestjs/common';
import type { Logger } from 'pino';

import { MailService } from './mail.service.ts';
import type { Mailer } from './mailer.ts';

@Module({})
export class MailModule {
  static forRoot(mailer: Mailer | undefined, logger: Logger): DynamicModule {
    return {
      module: MailModule,
      global: true,
      providers: [{ provide: MailService, useFactory: () => new MailService(mailer, logger) }],
      exports: [MailService],
    };
  }
}
