import { beforeEach, describe, expect, it, vi } from 'vitest';

import { setUpTestServer, signInFarmOwner, signInMember } from '@dev/server/__tests__/apiClient.ts';
import { buildGrant, postInvite, TEAM_MANAGER_PERMISSIONS } from '@dev/server/__tests__/invites.ts';
import { revokeMember, setSubscription } from '@dev/server/testAccounts.ts';

const server = setUpTestServer();
let owner;
let manager;
let farmId;

beforeEach(async () => {
  owner = await signInFarmOwner(server);
  farmId = owner.farm.id;
  manager = await signInMember(server, farmId, 'manager', TEAM_MANAGER_PERMISSIONS);
});

function getMemberPath({ account }) {
  return `/farms/${farmId}/members/${account.id}`;
}

async function getTeam() {
  return (await owner.api.get(`/farms/${farmId}/members`)).body;
}

function pullFarm({ api }) {
  return api.get(`/sync/pull?farmId=${farmId}`);
}

it('reports when each member last synced', async () => {
  await pullFarm(manager);

  expect((await getTeam()).members).toMatchObject([
    { role: 'owner', lastSyncedAt: null },
    { role: 'manager', lastSyncedAt: expect.any(String) },
  ]);
});

it("delivers a change of permissions with the member's next pull", async () => {
  await owner.api.put(getMemberPath(manager), buildGrant('finance'));

  expect((await pullFarm(manager)).body.farm).toMatchObject(buildGrant('finance'));
});

it('refuses to grant a permission that the caller lacks', async () => {
  const worker = await signInMember(server, farmId, 'field');

  const response = await manager.api.put(getMemberPath(worker), buildGrant('finance'));

  expect(response.status).toBe(403);
  expect((await pullFarm(worker)).body.farm.permissions.finance).toBe('none');
});

describe.each([
  ['the owner', () => owner],
  ['themselves', () => manager],
  ['a member who holds more', () => signInMember(server, farmId, 'finance')],
])('a manager who targets %s', (_title, getTarget) => {
  it.each(['put', 'delete'])('is refused a %s', async (method) => {
    const path = getMemberPath(await getTarget());
    const teamBefore = await getTeam();

    const response = await manager.api[method](path, buildGrant('field'));

    expect(response.status).toBe(403);
    expect(await getTeam()).toEqual(teamBefore);
  });
});

describe('removal', () => {
  it("answers the member's next pull with the revocation", async () => {
    await owner.api.delete(getMemberPath(manager));

    expect(await pullFarm(manager)).toMatchObject({
      status: 403,
      body: { code: 'membership_revoked', farmId },
    });
  });

  it('does not apply to the owner', async () => {
    expect((await owner.api.delete(getMemberPath(owner))).status).toBe(403);
  });

  it('cancels the invites that the member sent', async () => {
    await postInvite(manager.api, farmId);

    await owner.api.delete(getMemberPath(manager));

    expect((await getTeam()).invites).toEqual([]);
  });

  it('is not undone by a later change of permissions', async () => {
    await owner.api.delete(getMemberPath(manager));

    await owner.api.put(getMemberPath(manager), buildGrant('field'));

    expect((await pullFarm(manager)).status).toBe(403);
  });

  it('works on a locked farm', async () => {
    await setSubscription(server.pool, owner.account.id, null);

    expect((await owner.api.delete(getMemberPath(manager))).status).toBe(204);
  });

  it("stops a call of the member that is waiting for the farm's lock", async () => {
    const lockHolder = await server.pool.connect();
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM farms WHERE id = $1 FOR NO KEY UPDATE', [farmId]);
    const response = postInvite(manager.api, farmId);
    await vi.waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    }, 20_000);

    await revokeMember(lockHolder, farmId, manager.account.id);
    await lockHolder.query('COMMIT');
    lockHolder.release();

    expect((await response).body.code).toBe('membership_revoked');
  });
});
