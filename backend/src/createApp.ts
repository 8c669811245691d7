import 'reflect-metadata';

import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import type { DestinationStream } from 'pino';

import { AppModule } from './app.module.ts';
import type { ServerConfig } from './config/config.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { ApiErrorFilter } from './http/apiError.filter.ts';
import { forbidCaching } from './http/caching.ts';
import { registerJsonParser } from './http/jsonBody.ts';
import { registerOpenApiDocument } from './http/openApi.ts';
import { checkProtocolVersion } from './http/protocolVersion.ts';
import { createValidationError } from './http/requestValidation.ts';
import { createLogger, createRequestLogger } from './logging/logger.ts';
import type { Mailer } from './mail/mailer.ts';
import { createSmtpMailer } from './mail/smtpMailer.ts';
import { EpochService } from './sync/epoch.service.ts';

/** Longer than the idle timeout of common proxies, which would otherwise reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** What an entry point can inject. Production uses the defaults. */
interface AppOptions {
  /** Allows every browser origin. Phones send no origin and do not need it. */
  allowsCrossOrigin?: boolean;
  logDestination?: DestinationStream;
  /** Used when `config` names no SMTP server. */
  mailer?: Mailer;
}

/** Migrates the database and builds the server. The caller starts it with `listen`. */
export async function createApp(
  config: ServerConfig,
  options: AppOptions = {},
): Promise<NestExpressApplication> {
  const logger = createLogger(config.logLevel, options.logDestination);
  const appliedMigrations = await migrateDatabase(config.databaseUrl);
  logger.info({ appliedMigrations, port: config.port }, 'server starting');

  const mailer = config.smtp ? createSmtpMailer(config.smtp) : options.mailer;
  const rootModule = AppModule.forRoot(config, logger, mailer);
  const app = await NestFactory.create<NestExpressApplication>(rootModule, {
    abortOnError: false,
    bodyParser: false,
    logger: ['fatal', 'error', 'warn'],
  });
  await app.get(EpochService).startEpochIfRestored();
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), forbidCaching, compression());
  if (options.allowsCrossOrigin) {
    app.enableCors();
  }
  app.use(checkProtocolVersion);
  registerJsonParser(app);
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }));
  app.useGlobalFilters(new ApiErrorFilter());
  registerOpenApiDocument(app);
  return app;
}
