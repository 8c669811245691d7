import { Readable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import {
  createApiClient,
  setUpTestServer,
  signInFarmOwner,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';
import { INVITED_PASSWORD, postInvite, postSignUp } from '@dev/server/__tests__/invites.ts';

import { parseAdminCommand } from '../adminCommand.ts';
import { runAdminCommand } from '../runAdminCommand.ts';

const server = setUpTestServer();

async function runCommandLine(commandLine, input = '') {
  const command = parseAdminCommand(commandLine.split(' '));
  return runAdminCommand(command, server.databaseUrl, Readable.from([input]));
}

function postLogin(email, password) {
  return createApiClient(server).post('/auth/login', { email, password });
}

describe('create-account', () => {
  function createAccount(email, input) {
    return runCommandLine(
      `create-account --email ${email} --name Gerente --expires-on 2090-03-10`,
      input,
    );
  }

  it('subscribes the account through the given day in Brasília time', async () => {
    await createAccount('Gerente@aboio.test', 'senha-forte');

    const { body } = await postLogin('gerente@aboio.test', 'senha-forte');

    expect(body.subscription).toEqual({ active: true, expiresAt: '2090-03-11T02:59:59.999Z' });
  });

  it.each([
    ['lf', '\n'],
    ['crlf', '\r\n'],
  ])('leaves the %s line ending out of the password', async (name, lineEnding) => {
    await createAccount(`${name}@aboio.test`, `senha-forte${lineEnding}`);

    expect((await postLogin(`${name}@aboio.test`, 'senha-forte')).status).toBe(200);
  });

  it('stores the password as an argon2id hash', async () => {
    await createAccount('hash@aboio.test', 'senha-forte');

    const { rows } = await server.pool.query(
      `SELECT password_hash FROM users WHERE email = 'hash@aboio.test'`,
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it.each(['', 'short\n'])('refuses the password %j', async (input) => {
    await expect(createAccount('short@aboio.test', input)).rejects.toThrow(
      'must have 8 to 200 characters',
    );
  });

  it('refuses an e-mail that has an account', async () => {
    const { email, password } = await server.createAccount();

    await expect(createAccount(email, 'senha-forte')).rejects.toThrow('already exists');
    expect((await postLogin(email, password)).status).toBe(200);
  });
});

describe('set-subscription', () => {
  it.each([
    ['2020-01-31', { active: false, expiresAt: '2020-02-01T02:59:59.999Z' }],
    ['none', { active: false, expiresAt: null }],
  ])('sets the expiry to %s', async (expiresOn, expected) => {
    const { account, api } = await signInNewUser(server);

    await runCommandLine(`set-subscription --email ${account.email} --expires-on ${expiresOn}`);

    expect((await api.get('/farms')).body.subscription).toEqual(expected);
  });
});

describe('an account made with an invite code', () => {
  async function createInvitedAccount() {
    const { api, farm } = await signInFarmOwner(server);
    const { body: invite } = await postInvite(api, farm.id);
    await postSignUp(server, invite.code);
    return invite.email;
  }

  it.each(['set-subscription', 'create-account --name Dono'])(
    'gets no subscription from %s',
    async (command) => {
      const email = await createInvitedAccount();

      const result = runCommandLine(
        `${command} --email ${email} --expires-on 2090-03-10`,
        'senha-forte',
      );

      await expect(result).rejects.toThrow('the address is unverified');
      expect((await postLogin(email, INVITED_PASSWORD)).body.subscription.active).toBe(false);
    },
  );

  it('gets a subscription after verify-email', async () => {
    const email = await createInvitedAccount();

    await runCommandLine(`verify-email --email ${email}`);
    await runCommandLine(`set-subscription --email ${email} --expires-on 2090-03-10`);

    expect((await postLogin(email, INVITED_PASSWORD)).body.subscription.active).toBe(true);
  });

  it('keeps its farm when change-email frees its address for a subscriber', async () => {
    const email = await createInvitedAccount();

    await runCommandLine(`change-email --email ${email} --new-email vaqueiro@aboio.test`);
    await runCommandLine(
      `create-account --email ${email} --name Dono --expires-on 2090-03-10`,
      'senha-forte',
    );

    expect((await postLogin(email, 'senha-forte')).body.farms).toHaveLength(0);
    expect((await postLogin('vaqueiro@aboio.test', INVITED_PASSWORD)).body.farms).toHaveLength(1);
  });
});

describe('reset-password', () => {
  it('replaces the password', async () => {
    const { email, password } = await server.createAccount();

    await runCommandLine(`reset-password --email ${email}`, 'senha-nova');

    expect((await postLogin(email, password)).status).toBe(401);
    expect((await postLogin(email, 'senha-nova')).status).toBe(200);
  });

  it("ends the account's sessions", async () => {
    const { account, api, session } = await signInNewUser(server);

    await runCommandLine(`reset-password --email ${account.email}`, 'senha-nova');

    expect((await api.post('/auth/refresh', session)).status).toBe(401);
  });
});

describe('start-epoch', () => {
  async function restoreAndStartEpoch(farmId) {
    await server.pool.query('UPDATE farms SET last_version = 100 WHERE id = $1', [farmId]);
    await runCommandLine('start-epoch');
    const { rows } = await server.pool.query('SELECT last_version FROM farms WHERE id = $1', [
      farmId,
    ]);
    return Number(rows[0].last_version);
  }

  it('starts past the previous epoch when one backup is restored twice', async () => {
    const { farm } = await signInFarmOwner(server);
    const firstVersion = await restoreAndStartEpoch(farm.id);

    expect(await restoreAndStartEpoch(farm.id)).toBeGreaterThan(firstVersion);
  });
});

it('reports that no migration is pending', async () => {
  expect(await runCommandLine('migrate')).toBe('Applied migrations: none pending');
});

it.each([
  ['drop-everything', 'Usage: npm run admin'],
  ['migrate --force', "Unknown option '--force'"],
  ['reset-password', 'email: required'],
  ['set-subscription --email a@aboio.test', 'expires-on: is required'],
  ['set-subscription --email a@aboio.test --expires-on 2027-02-30', 'must be a date as YYYY-MM-DD'],
  ['set-subscription --email a@aboio.test --expires-on none', 'No account has email a@aboio.test'],
])('explains why it refuses "%s"', async (commandLine, message) => {
  await expect(runCommandLine(commandLine)).rejects.toThrow(message);
});
