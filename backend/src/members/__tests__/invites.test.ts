import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInFarmOwner,
  signInMember,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';
import {
  buildGrant,
  INVITED_PASSWORD,
  postInvite,
  postSignUp,
  TEAM_MANAGER_PERMISSIONS,
} from '@dev/server/__tests__/invites.ts';
import { setSubscription } from '@dev/server/testAccounts.ts';

const INVALID_INVITE = { status: 404, body: { code: 'invite_invalid' } };
const WRONG_CODE = 'AAAA-AAAA-AAAA';

const server = setUpTestServer({ trustedProxyCount: 1 });
const publicApi = createApiClient(server);
let owner;
let farmId;

beforeEach(async () => {
  owner = await signInFarmOwner(server);
  farmId = owner.farm.id;
  await server.pool.query('DELETE FROM attempts');
});

async function createInvite(overrides = {}) {
  return (await postInvite(owner.api, farmId, overrides)).body;
}

async function getTeam() {
  return (await owner.api.get(`/farms/${farmId}/members`)).body;
}

describe('inviting', () => {
  it('mails the code that it returns', async () => {
    const { email, code } = await createInvite();

    expect(server.mails.at(-1)).toMatchObject({ to: email, text: expect.stringContaining(code) });
  });

  it('stores the code as its SHA-256 hash', async () => {
    const { id, code } = await createInvite();

    const { rows } = await server.pool.query(
      'SELECT id FROM invites WHERE code_hash = sha256($1)',
      [code.replaceAll('-', '')],
    );

    expect(rows).toEqual([{ id }]);
  });

  it('lists a pending invite without its code', async () => {
    const { id, email, expiresAt } = await createInvite();

    expect((await getTeam()).invites).toEqual([{ id, email, expiresAt, ...buildGrant('field') }]);
  });

  it('refuses the e-mail of a member', async () => {
    expect(await createInvite({ email: owner.account.email })).toMatchObject({
      code: 'already_member',
    });
  });

  it('refuses the owner role', async () => {
    expect((await postInvite(owner.api, farmId, buildGrant('owner'))).status).toBe(400);
  });

  it('refuses a permission that the inviter lacks', async () => {
    const manager = await signInMember(server, farmId, 'manager', TEAM_MANAGER_PERMISSIONS);

    const response = await postInvite(manager.api, farmId, buildGrant('finance'));

    expect(response.status).toBe(403);
    expect((await getTeam()).invites).toEqual([]);
  });

  it('refuses to resend an invite with a permission that the sender lacks', async () => {
    const manager = await signInMember(server, farmId, 'manager', TEAM_MANAGER_PERMISSIONS);
    const { id } = await createInvite(buildGrant('finance'));

    expect((await manager.api.post(`/farms/${farmId}/invites/${id}/resend`)).status).toBe(403);
  });

  it('refuses while the farm is read-only', async () => {
    await setSubscription(server.pool, owner.account.id, new Date(Date.now() - 1000));

    expect(await createInvite()).toMatchObject({ code: 'subscription_read_only' });
  });
});

describe('joining', () => {
  it('creates an account with the invited role', async () => {
    const { email, code } = await createInvite();

    const { body } = await postSignUp(server, code);

    expect(body).toMatchObject({
      user: { email },
      farms: [{ id: farmId, ...buildGrant('field') }],
    });
  });

  it("gives the farm's phones the new member's name", async () => {
    await postSignUp(server, (await createInvite()).code);

    const { body } = await owner.api.get(`/sync/pull?farmId=${farmId}`);

    expect(body.rows.authors.map((author) => author.name)).toEqual(['Proprietário', 'Vaqueiro']);
  });

  it('joins a signed-in user whose e-mail differs from the invited one', async () => {
    const { api } = await signInNewUser(server);

    await api.post('/invites/accept', await createInvite());

    expect((await api.get('/farms')).body.farms).toMatchObject([{ id: farmId }]);
  });

  it('joins an existing account that signs in with the code', async () => {
    const account = await server.createAccount({ expiresAt: null });
    const { code } = await createInvite();

    const { body } = await publicApi.post('/invites/sign-in', { ...account, code });

    expect(body.farms).toMatchObject([{ id: farmId }]);
  });

  it('does not join an account because its e-mail matches', async () => {
    const account = await server.createAccount();
    await createInvite({ email: account.email });

    expect((await publicApi.post('/auth/login', account)).body.farms).toEqual([]);
  });

  it.each([
    ['/invites/sign-up', 'email_taken'],
    ['/invites/sign-in', 'invalid_credentials'],
  ])("leaves an existing account's password unchanged by %s", async (path, expectedCode) => {
    const account = await server.createAccount();
    const { code } = await createInvite({ email: account.email });

    const response = await publicApi.post(path, { ...account, code, password: INVITED_PASSWORD });

    expect(response.body.code).toBe(expectedCode);
    expect(await publicApi.post('/auth/login', account)).toMatchObject({
      status: 200,
      body: { farms: [] },
    });
  });

  it('does not demote an owner who uses a code', async () => {
    const response = await owner.api.post('/invites/accept', await createInvite());

    expect(response.body.code).toBe('already_member');
    expect((await getTeam()).members).toMatchObject([{ role: 'owner' }]);
  });

  it('readmits a removed member who has a new code', async () => {
    const member = await signInMember(server, farmId, 'manager');
    await owner.api.delete(`/farms/${farmId}/members/${member.account.id}`);

    await member.api.post('/invites/accept', await createInvite());

    expect((await member.api.get('/farms')).body.farms).toMatchObject([{ role: 'field' }]);
  });

  it('admits one of several users who present a code at once', async () => {
    const invite = await createInvite();
    const users = await Promise.all(range(4).map(() => signInNewUser(server)));

    await Promise.all(users.map(({ api }) => api.post('/invites/accept', invite)));

    expect((await getTeam()).members).toHaveLength(2);
  });

  it('accepts the code of a resent invite that had expired', async () => {
    const { id } = await createInvite();
    await server.pool.query('UPDATE invites SET expires_at = now()');

    const { body } = await owner.api.post(`/farms/${farmId}/invites/${id}/resend`);

    expect((await postSignUp(server, body.code)).status).toBe(201);
  });

  it.each([
    ['used', ({ code }) => postSignUp(server, code)],
    ['expired', () => server.pool.query('UPDATE invites SET expires_at = now()')],
    ['cancelled', ({ id }) => owner.api.delete(`/farms/${farmId}/invites/${id}`)],
    ['replaced', ({ id }) => owner.api.post(`/farms/${farmId}/invites/${id}/resend`)],
  ])('refuses a code that is %s', async (_title, invalidateInvite) => {
    const invite = await createInvite();

    await invalidateInvite(invite);

    expect(await postSignUp(server, invite.code)).toMatchObject(INVALID_INVITE);
  });

  it.each([{ members: 'view' }, { field: 'view' }])(
    'refuses a code whose inviter was lowered to %j',
    async (loweredPermission) => {
      const manager = await signInMember(server, farmId, 'manager', TEAM_MANAGER_PERMISSIONS);
      const { body: invite } = await postInvite(manager.api, farmId);

      await server.addMember(farmId, manager.account.id, 'manager', {
        ...TEAM_MANAGER_PERMISSIONS,
        ...loweredPermission,
      });

      expect(await postSignUp(server, invite.code)).toMatchObject(INVALID_INVITE);
    },
  );
});

describe('wrong codes', () => {
  it('block an address after thirty', async () => {
    await Promise.all(
      range(30).map(() => publicApi.post('/invites/preview', { code: WRONG_CODE })),
    );

    expect((await postSignUp(server, (await createInvite()).code)).status).toBe(429);
  });

  it('block an account after ten, from any addresses', async () => {
    const { api } = await signInNewUser(server);
    for (const index of range(10)) {
      await api.send('/invites/accept', {
        method: 'POST',
        headers: { 'X-Forwarded-For': `192.0.2.${index}` },
        body: JSON.stringify({ code: WRONG_CODE }),
      });
    }

    expect((await api.post('/invites/accept', await createInvite())).status).toBe(429);
  });
});
