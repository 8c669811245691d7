import { omitBy } from 'es-toolkit';
import { z } from 'zod';

import type { SmtpConfig } from '../mail/smtpMailer.ts';
import { parseOperatorInput } from '../process/operatorError.ts';

const MIN_JWT_SECRET_LENGTH = 32;
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  mediaDirectory: string;
  port: number;
  /** How many reverse proxies append to `X-Forwarded-For` in front of the server. */
  trustedProxyCount: number;
  logLevel: (typeof LOG_LEVELS)[number];
  /** Absent when the server sends no mail. */
  smtp?: SmtpConfig;
}

const requiredTextSchema = z.string('is required').min(1, { error: 'is required', abort: true });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(
    /^postgres(ql)?:\/\//,
    'must have the form postgres://user:password@host:5432/database',
  ),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  JWT_SECRET: requiredTextSchema.min(
    MIN_JWT_SECRET_LENGTH,
    `must have at least ${MIN_JWT_SECRET_LENGTH} characters`,
  ),
  MEDIA_DIRECTORY: requiredTextSchema,
  PORT: z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a non-negative integer').int().min(0).default(0),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must have the form smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
});

function getDefaultSenderAddress(smtpUrl: string): string {
  const { username, hostname } = new URL(smtpUrl);
  const user = decodeURIComponent(username);
  return user.includes('@') ? user : `aboio@${hostname}`;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseOperatorInput(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseOperatorInput(
    serverEnvironmentSchema,
    omitBy(environment, (value) => value === ''),
  );
  const smtpUrl = variables.SMTP_URL;
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    smtp: smtpUrl
      ? { url: smtpUrl, senderAddress: variables.MAIL_FROM ?? getDefaultSenderAddress(smtpUrl) }
      : undefined,
  };
}
