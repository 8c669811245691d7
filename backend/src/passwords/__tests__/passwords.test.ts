import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';

const NEW_PASSWORD = 'senha-nova';
const INVALID_CODE = { status: 400, body: { code: 'reset_code_invalid' } };

const server = setUpTestServer({ trustedProxyCount: 1 });
const publicApi = createApiClient(server);
let user;

beforeEach(async () => {
  user = await signInNewUser(server);
});

function createClientAt(addressIndex) {
  return createApiClient(server, { 'X-Forwarded-For': `192.0.2.${addressIndex}` });
}

function postLogin(password, api = publicApi) {
  return api.post('/auth/login', { email: user.account.email, password });
}

function changePassword(currentPassword = user.account.password) {
  return user.api.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
}

async function requestCode() {
  await publicApi.post('/auth/send-reset-code', user.account);
  return /\d{8}/.exec(server.mails.at(-1).text)[0];
}

function resetPassword(code, api = publicApi) {
  return api.post('/auth/reset-password', {
    email: user.account.email,
    code,
    newPassword: NEW_PASSWORD,
  });
}

describe('changing the password', () => {
  it('replaces the password', async () => {
    await changePassword();

    expect((await postLogin(user.account.password)).status).toBe(401);
    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });

  it('stops both tokens of another session', async () => {
    const { body: session } = await postLogin(user.account.password);
    const api = createApiClient(server, { Authorization: `Bearer ${session.accessToken}` });

    await changePassword();

    expect((await api.get('/farms')).status).toBe(401);
    expect((await api.post('/auth/refresh', session)).status).toBe(401);
  });

  it("keeps the caller's session", async () => {
    await changePassword();

    expect((await user.api.get('/farms')).status).toBe(200);
  });

  it('answers a wrong current password with 400', async () => {
    expect(await changePassword('errada')).toMatchObject({
      status: 400,
      body: { code: 'password_incorrect' },
    });
  });

  it('refuses the right password after ten wrong ones', async () => {
    await Promise.all(range(10).map(() => changePassword('errada')));

    expect((await changePassword()).status).toBe(429);
  });
});

describe('resetting the password', () => {
  it('replaces the password', async () => {
    await resetPassword(await requestCode());

    expect((await postLogin(user.account.password)).status).toBe(401);
    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });

  it('stops both tokens of every session', async () => {
    await resetPassword(await requestCode());

    expect((await user.api.get('/farms')).status).toBe(401);
    expect((await user.api.post('/auth/refresh', user.session)).status).toBe(401);
  });

  it.each(['/auth/send-reset-code', '/auth/reset-password'])(
    'answers %s the same for an unknown e-mail',
    async (path) => {
      const request = { code: '00000000', newPassword: NEW_PASSWORD };

      const { status, body } = await publicApi.post(path, {
        ...request,
        email: user.account.email,
      });

      expect(await publicApi.post(path, { ...request, email: 'absent@aboio.test' })).toMatchObject({
        status,
        body,
      });
    },
  );

  it.each([
    ['used', (code) => resetPassword(code)],
    ['expired', () => server.pool.query('UPDATE reset_codes SET expires_at = now()')],
    ['replaced', () => requestCode()],
    ['older than a password change', () => changePassword()],
  ])('refuses a code that is %s', async (_title, invalidateCode) => {
    const code = await requestCode();

    await invalidateCode(code);

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('refuses even a new code after ten wrong ones from ten addresses', async () => {
    await Promise.all(range(10).map((index) => resetPassword('00000000', createClientAt(index))));

    expect((await resetPassword(await requestCode())).status).toBe(429);
  });

  it('mails one account at most five codes an hour', async () => {
    await Promise.all(
      range(8).map((index) => createClientAt(index).post('/auth/send-reset-code', user.account)),
    );

    expect(server.mails.filter((mail) => mail.to === user.account.email)).toHaveLength(5);
  });
});

describe('an account with sixty failed sign-ins from many addresses', () => {
  beforeEach(async () => {
    await Promise.all(range(60).map((index) => postLogin('errada', createClientAt(index))));
  });

  it('refuses the right password', async () => {
    expect((await postLogin(user.account.password)).status).toBe(429);
  });

  it('signs in after a password reset', async () => {
    await resetPassword(await requestCode());

    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });
});
