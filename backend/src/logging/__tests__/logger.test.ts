import { beforeEach, describe, expect, it, vi } from 'vitest';

import { FARM_FIELDS, setUpTestServer, signInNewUser } from '@dev/server/__tests__/apiClient.ts';

let logLines = [];
const server = setUpTestServer({
  logLevel: 'debug',
  logDestination: { write: (line) => logLines.push(line) },
});
let user;

beforeEach(async () => {
  logLines = [];
  user = await signInNewUser(server);
});

/** A request is logged after its response is sent. */
async function readLogAfterStatus(status) {
  await vi.waitUntil(() => logLines.some((line) => JSON.parse(line).res?.status === status));
  return logLines.join('');
}

it('logs the method, path and status of a request', async () => {
  expect(await readLogAfterStatus(200)).toContain(
    '"req":{"method":"POST","path":"/auth/login"},"res":{"status":200}',
  );
});

it.each([
  ['e-mail', () => user.account.email],
  ['password', () => user.account.password],
  ['access token', () => user.session.accessToken],
  ['refresh token', () => user.session.refreshToken],
])('leaves out the %s', async (_title, getSecret) => {
  await user.api.post('/auth/logout', user.session);

  expect(await readLogAfterStatus(204)).not.toContain(getSecret());
});

it('leaves out the query string', async () => {
  await user.api.get('/unknown?code=secret');

  expect(await readLogAfterStatus(404)).not.toContain('secret');
});

it('leaves out a body that fails to parse', async () => {
  await user.api.send('/auth/login', { method: 'POST', body: '{"password":secret}' });

  expect(await readLogAfterStatus(400)).not.toContain('secret');
});

describe('after a database error', () => {
  beforeEach(async () => {
    await server.pool.query('ALTER TABLE farms ADD CHECK (false)');
    await user.api.post('/farms', FARM_FIELDS);
  });

  it('logs the cause', async () => {
    expect(await readLogAfterStatus(500)).toContain('violates check constraint');
  });

  it('leaves out the values of the refused row', async () => {
    expect(await readLogAfterStatus(500)).not.toContain(FARM_FIELDS.name);
  });
});
