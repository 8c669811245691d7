import { expect, it } from 'vitest';

import { setUpTestServer, signInFarmOwner, signInMember } from '@dev/server/__tests__/apiClient.ts';
import { TEAM_MANAGER_PERMISSIONS } from '@dev/server/__tests__/invites.ts';
import { setSubscription } from '@dev/server/testAccounts.ts';

const server = setUpTestServer();

it('changes only the fields that the request names', async () => {
  const { api, farm } = await signInFarmOwner(server);

  await api.patch(`/farms/${farm.id}`, { carcassYieldPercent: 54 });

  expect((await api.get('/farms')).body.farms).toEqual([{ ...farm, carcassYieldPercent: 54 }]);
});

it('ignores a new ownerId', async () => {
  const { api, farm } = await signInFarmOwner(server);

  await api.patch(`/farms/${farm.id}`, { ownerId: (await server.createAccount()).id });

  expect((await api.get('/farms')).body.farms).toEqual([farm]);
});

it('refuses a member who is not the owner', async () => {
  const { api, farm } = await signInFarmOwner(server);
  const manager = await signInMember(server, farm.id, 'manager', TEAM_MANAGER_PERMISSIONS);

  const response = await manager.api.patch(`/farms/${farm.id}`, { name: 'Outra' });

  expect(response.status).toBe(403);
  expect((await api.get('/farms')).body.farms).toEqual([farm]);
});

it('refuses while the farm is read-only', async () => {
  const { api, account, farm } = await signInFarmOwner(server);
  await setSubscription(server.pool, account.id, new Date(Date.now() - 1000));

  const response = await api.patch(`/farms/${farm.id}`, { name: 'Outra' });

  expect(response).toMatchObject({ status: 402, body: { code: 'subscription_read_only' } });
});
