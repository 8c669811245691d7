import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer, signInFarmOwner, signInMember } from '@dev/server/__tests__/apiClient.ts';
import { postInvite, postSignUp } from '@dev/server/__tests__/invites.ts';

const ACCOUNT_DELETED = { status: 410, body: { code: 'account_deleted' } };

const server = setUpTestServer();
let owner;
let member;
let farmId;

beforeEach(async () => {
  owner = await signInFarmOwner(server);
  farmId = owner.farm.id;
  member = await signInMember(server, farmId, 'field');
});

function deleteAccount({ api, account }, password = account.password) {
  return api.post('/auth/delete-account', { password });
}

function pullFarm({ api }) {
  return api.get(`/sync/pull?farmId=${farmId}`);
}

/** Searches every column of every table. */
async function listTablesContaining(text) {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM (SELECT tablename FROM pg_tables WHERE schemaname = 'public' OFFSET 0) AS tables
     WHERE strpos(table_to_xml(tablename::text::regclass, false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.tablename);
}

it('deletes nothing when the password is wrong', async () => {
  const response = await deleteAccount(owner, 'errada');

  expect(response).toMatchObject({ status: 400, body: { code: 'password_incorrect' } });
  expect((await pullFarm(owner)).status).toBe(200);
});

describe("deleting an owner's account", () => {
  it('leaves only the revoked memberships of the farm', async () => {
    await postInvite(owner.api, farmId);

    await deleteAccount(owner);

    expect(await listTablesContaining(farmId)).toEqual(['memberships']);
  });

  it("tells the members' phones to wipe the farm", async () => {
    await deleteAccount(owner);

    expect(await pullFarm(member)).toMatchObject({
      status: 403,
      body: { code: 'membership_revoked', farmId },
    });
  });

  it("removes the farm's media directory and no other", async () => {
    const otherFarmId = (await signInFarmOwner(server)).farm.id;
    await server.addMember(otherFarmId, owner.account.id, 'tech');
    for (const id of [farmId, otherFarmId]) {
      await mkdir(join(server.mediaDirectory, id));
      await writeFile(join(server.mediaDirectory, id, 'photo.jpg'), '');
    }

    await deleteAccount(owner);

    expect(await readdir(server.mediaDirectory)).toEqual([otherFarmId]);
  });
});

describe("deleting a member's account", () => {
  beforeEach(async () => {
    await deleteAccount(member);
  });

  it('leaves the e-mail in no table', async () => {
    expect(await listTablesContaining(member.account.email)).toEqual([]);
  });

  it("replaces the member's name on the farm's records", async () => {
    const { body } = await pullFarm(owner);

    expect(body.rows.authors.map((author) => author.name)).toEqual([
      'Proprietário',
      'Conta excluída',
    ]);
  });

  it('reports the deletion to a phone with an access token', async () => {
    expect(await pullFarm(member)).toMatchObject(ACCOUNT_DELETED);
  });

  it('reports the deletion to a phone whose session has expired', async () => {
    await server.pool.query('UPDATE sessions SET expires_at = now()');

    expect(await member.api.post('/auth/refresh', member.session)).toMatchObject(ACCOUNT_DELETED);
  });

  it('refuses its credentials', async () => {
    expect((await member.api.post('/auth/login', member.account)).status).toBe(401);
  });

  it('frees the e-mail for a new account', async () => {
    const { body } = await postInvite(owner.api, farmId, { email: member.account.email });

    expect((await postSignUp(server, body.code)).status).toBe(201);
  });
});
