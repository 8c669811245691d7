import { sessionResponseSchema } from '@aboio/domain/auth';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInFarmOwner,
} from '@dev/server/__tests__/apiClient.ts';

const server = setUpTestServer({ trustedProxyCount: 1 });
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

function postLogin({ email, password }, forwardedFor = '192.0.2.1') {
  return createApiClient(server, { 'X-Forwarded-For': forwardedFor }).post('/auth/login', {
    email,
    password,
  });
}

function failLogins(email, attemptCount) {
  return Promise.all(range(attemptCount).map(() => postLogin({ email, password: 'wrong' })));
}

describe('POST /auth/login', () => {
  it('returns a session for valid credentials', async () => {
    const { body } = await postLogin(account);

    expect(sessionResponseSchema.parse(body).subscription.active).toBe(true);
    expect(body.user).toEqual({ id: account.id, email: account.email, name: account.name });
  });

  it('ignores case and outer spaces in the e-mail', async () => {
    const response = await postLogin({ ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  it('accepts a password whose accents are encoded differently', async () => {
    const { email, password } = await server.createAccount({ password: 'ração-do-gado' });

    const response = await postLogin({ email, password: password.normalize('NFD') });

    expect(response.status).toBe(200);
  });

  it.each(['wrong', 'a\0b', '\ud800'])('refuses the wrong password %j', async (password) => {
    const response = await postLogin({ ...account, password });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('answers an unknown e-mail as it does a wrong password', async () => {
    const { status, body } = await postLogin({ ...account, password: 'wrong' });

    expect(await postLogin({ ...account, email: 'unknown@aboio.test' })).toMatchObject({
      status,
      body,
    });
  });

  it.each([null, '2020-01-01T00:00:00.000Z'])(
    'issues tokens when the subscription expiry is %s',
    async (expiresAt) => {
      const { body } = await postLogin(await server.createAccount({ expiresAt }));

      expect(body).toMatchObject({
        accessToken: expect.any(String),
        subscription: { active: false, expiresAt },
      });
    },
  );

  it("reports the owner's subscription as an invited member's coverage", async () => {
    const { farm } = await signInFarmOwner(server);
    const worker = await server.createAccount({ expiresAt: null });
    await server.addMember(farm.id, worker.id, 'field');

    const { body } = await postLogin(worker);

    expect(body.farms).toMatchObject([{ id: farm.id, role: 'field', coverage: { active: true } }]);
  });
});

describe('login throttling', () => {
  it('refuses the right password after ten failures', async () => {
    await failLogins(account.email, 10);

    expect(await postLogin(account)).toMatchObject({
      status: 429,
      body: { code: 'too_many_requests' },
    });
  });

  it('checks only ten of many simultaneous attempts, for an unknown e-mail too', async () => {
    const responses = await failLogins('absent@aboio.test', 15);

    expect(responses.filter((response) => response.status === 401)).toHaveLength(10);
  });

  it('allows another account from the same address', async () => {
    await failLogins(account.email, 10);

    expect((await postLogin(await server.createAccount())).status).toBe(200);
  });

  it('allows the same account from another address', async () => {
    await failLogins(account.email, 10);

    expect((await postLogin(account, '192.0.2.2')).status).toBe(200);
  });

  it("ignores an address that the client puts before the proxy's", async () => {
    await failLogins(account.email, 10);

    expect((await postLogin(account, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  });

  it('restarts the count after a success', async () => {
    await failLogins(account.email, 9);
    await postLogin(account);
    await failLogins(account.email, 9);

    expect((await postLogin(account)).status).toBe(200);
  });

  it('allows the account once the window has passed', async () => {
    await failLogins(account.email, 10);
    await server.pool.query('UPDATE attempts SET expires_at = now()');

    expect((await postLogin(account)).status).toBe(200);
  });

  it('refuses an address after 300 requests in a minute', async () => {
    await Promise.all(range(300).map(() => postLogin({}, '192.0.2.3')));

    expect(await postLogin(account, '192.0.2.3')).toMatchObject({
      status: 429,
      body: { code: 'too_many_requests' },
    });
  });
});
