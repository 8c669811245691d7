import { expect, it } from 'vitest';

import { parseServerConfig } from '../config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/aboio',
  JWT_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

it('defaults the optional variables', () => {
  expect(parseServerConfig(ENVIRONMENT)).toMatchObject({
    port: 3000,
    trustedProxyCount: 0,
    logLevel: 'info',
  });
});

it('reads the optional variables', () => {
  const config = parseServerConfig({
    ...ENVIRONMENT,
    PORT: '8080',
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: 'warn',
  });

  expect(config).toMatchObject({ port: 8080, trustedProxyCount: 1, logLevel: 'warn' });
});

it.each([
  [{ SMTP_URL: 'smtps://key:secret@aboio.test', MAIL_FROM: 'de@aboio.test' }, 'de@aboio.test'],
  [{ SMTP_URL: 'smtps://conta%40aboio.test:secret@smtp.aboio.test' }, 'conta@aboio.test'],
  [{ SMTP_URL: 'smtp://smtp.aboio.test:25' }, 'aboio@smtp.aboio.test'],
  [{ SMTP_URL: '' }, undefined],
])('derives the sender from %j', (variables, expectedAddress) => {
  const { smtp } = parseServerConfig({ ...ENVIRONMENT, ...variables });

  expect(smtp?.senderAddress).toBe(expectedAddress);
});

it('names every missing variable', () => {
  expect(() => parseServerConfig({})).toThrow(
    'DATABASE_URL: is required; JWT_SECRET: is required; MEDIA_DIRECTORY: is required',
  );
});

it.each([
  ['JWT_SECRET', 'short', 'must have at least 32 characters'],
  ['JWT_SECRET', '', 'is required'],
  ['DATABASE_URL', 'localhost', 'must have the form postgres://user:password@host:5432/database'],
  ['SMTP_URL', 'smtp.aboio.test', 'must have the form smtps://user:password@host:465'],
  ['PORT', 'http', 'must be an integer from 1 to 65535'],
  ['PORT', '70000', 'must be an integer from 1 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be a non-negative integer'],
])('refuses %s=%s without repeating the value', (name, value, reason) => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    expect.objectContaining({ message: `${name}: ${reason}` }),
  );
});
