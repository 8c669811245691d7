import { createHash } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';

const REFUSAL = { status: 401, body: { code: 'refresh_token_invalid' } };

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await signInNewUser(server);
});

function postRefresh({ refreshToken }) {
  return createApiClient(server).post('/auth/refresh', { refreshToken });
}

function postLogout({ refreshToken }) {
  return createApiClient(server).post('/auth/logout', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('returns a usable access token', async () => {
    const { body } = await postRefresh(user.session);

    const api = createApiClient(server, { Authorization: `Bearer ${body.accessToken}` });
    expect((await api.get('/farms')).status).toBe(200);
  });

  it('accepts a token again while the responses are lost', async () => {
    await postRefresh(user.session);
    await postRefresh(user.session);

    expect((await postRefresh(user.session)).status).toBe(200);
  });

  it('replaces the unused successor of a repeated token', async () => {
    const { body: lostSession } = await postRefresh(user.session);
    await postRefresh(user.session);

    expect(await postRefresh(lostSession)).toMatchObject(REFUSAL);
  });

  it('refuses a token once its successor was used', async () => {
    const { body: nextSession } = await postRefresh(user.session);
    await postRefresh(nextSession);

    expect(await postRefresh(user.session)).toMatchObject(REFUSAL);
  });

  it('refuses an expired token', async () => {
    await server.pool.query('UPDATE sessions SET expires_at = now()');

    expect(await postRefresh(user.session)).toMatchObject(REFUSAL);
  });

  it.each(['unknown', '\0', '\ud800'])('refuses the unknown token %j', async (refreshToken) => {
    expect(await postRefresh({ refreshToken })).toMatchObject(REFUSAL);
  });

  it('stores only the hash of the token', async () => {
    const { rows } = await server.pool.query('SELECT token_hash FROM sessions WHERE user_id = $1', [
      user.account.id,
    ]);

    expect(rows[0].token_hash).toEqual(
      createHash('sha256').update(user.session.refreshToken).digest(),
    );
  });
});

describe('POST /auth/logout', () => {
  it('ends the session', async () => {
    await postLogout(user.session);

    expect(await postRefresh(user.session)).toMatchObject(REFUSAL);
  });

  it('ends a session whose last refresh response was lost', async () => {
    const { body: lostSession } = await postRefresh(user.session);

    await postLogout(user.session);

    expect(await postRefresh(lostSession)).toMatchObject(REFUSAL);
  });

  it("keeps the user's other sessions", async () => {
    const { body: otherSession } = await user.api.post('/auth/login', user.account);

    await postLogout(user.session);

    expect((await postRefresh(otherSession)).status).toBe(200);
  });

  it('succeeds when repeated', async () => {
    await postLogout(user.session);

    expect((await postLogout(user.session)).status).toBe(204);
  });
});
