import { memberFarmSchema } from '@aboio/domain/farms';
import { v7 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';

import {
  FARM_FIELDS,
  setUpTestServer,
  signInFarmOwner,
  signInNewUser,
} from '@dev/server/__tests__/apiClient.ts';
import { revokeMember, setSubscription } from '@dev/server/testAccounts.ts';

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

const server = setUpTestServer();

async function listFarms(api) {
  return (await api.get('/farms')).body.farms;
}

describe('POST /farms', () => {
  it('makes the user the owner of the new farm', async () => {
    const { api, account } = await signInNewUser(server);

    const { body } = await api.post('/farms', FARM_FIELDS);

    expect(memberFarmSchema.parse(body)).toMatchObject({
      ...FARM_FIELDS,
      ownerId: account.id,
      role: 'owner',
    });
  });

  it('takes the time zone from the state', async () => {
    const { api } = await signInNewUser(server);

    const { body } = await api.post('/farms', { ...FARM_FIELDS, state: 'AC' });

    expect(body.timeZone).toBe('America/Rio_Branco');
  });

  it('returns the same farm to simultaneous requests with one id', async () => {
    const { api } = await signInNewUser(server);
    const request = { ...FARM_FIELDS, id: createId() };

    const [first, second] = await Promise.all([
      api.post('/farms', request),
      api.post('/farms', request),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await listFarms(api)).toEqual([first.body]);
  });

  it('writes the initial rows once when the request is repeated', async () => {
    const { api, farm } = await signInFarmOwner(server);

    await api.post('/farms', { ...FARM_FIELDS, id: farm.id });

    const { body } = await api.get(`/sync/pull?farmId=${farm.id}`);
    expect(body.rows.breeds.filter((breed) => breed.name === 'Nelore')).toHaveLength(1);
  });

  it("refuses the id of another user's farm", async () => {
    const { farm } = await signInFarmOwner(server);
    const { api } = await signInNewUser(server);

    const response = await api.post('/farms', { ...FARM_FIELDS, id: farm.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'farm_id_taken' } });
    expect(await listFarms(api)).toEqual([]);
  });

  it.each([null, PAST_INSTANT])(
    'refuses a user whose subscription expiry is %s',
    async (expiresAt) => {
      const { api } = await signInNewUser(server, { expiresAt });

      const response = await api.post('/farms', FARM_FIELDS);

      expect(response).toMatchObject({ status: 402, body: { code: 'subscription_required' } });
    },
  );

  it.each([
    ['id', '12'],
    ['name', ' '],
    ['name', 'a\0b'],
    ['city', '\udc00'],
    ['state', 'XX'],
    ['areaHa', 0],
    ['areaHa', 1e300],
    ['areaHa', '850'],
  ])('names %s when it is %j', async (field, value) => {
    const { api } = await signInNewUser(server);

    const response = await api.post('/farms', { ...FARM_FIELDS, [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'request_invalid', message: expect.stringContaining(`at ${field}`) },
    });
  });
});

describe('GET /farms', () => {
  it("lists only the user's farms", async () => {
    await signInFarmOwner(server);
    const { api, farm } = await signInFarmOwner(server);

    expect(await listFarms(api)).toEqual([farm]);
  });

  it('leaves out a revoked membership', async () => {
    const { farm } = await signInFarmOwner(server);
    const { api, account } = await signInNewUser(server);
    await server.addMember(farm.id, account.id, 'field');

    await revokeMember(server.pool, farm.id, account.id);

    expect(await listFarms(api)).toEqual([]);
  });

  it('lists a locked farm with its coverage', async () => {
    const { api, account } = await signInFarmOwner(server);

    await setSubscription(server.pool, account.id, PAST_INSTANT);

    expect(await listFarms(api)).toMatchObject([
      { coverage: { active: false, expiresAt: PAST_INSTANT } },
    ]);
  });
});
