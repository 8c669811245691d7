import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createApiClient,
  createHttpTransport,
  setUpTestServer,
  signInFarmOwner,
  signInMember,
} from '@dev/server/__tests__/apiClient.ts';
import { buildGrant, postInvite, TEAM_MANAGER_PERMISSIONS } from '@dev/server/__tests__/invites.ts';
import { buildAnimal, buildCreate } from '@dev/server/__tests__/operations.ts';
import { TestDevice } from '@dev/server/__tests__/TestDevice.ts';

import { TABLE_CASES } from './tableCases.ts';

const PUBLIC_ENDPOINTS = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/reset-password',
  'POST /auth/send-reset-code',
  'POST /invites/preview',
  'POST /invites/sign-in',
  'POST /invites/sign-up',
];

/** These name no stored farm. */
const USER_ENDPOINTS = [
  'GET /farms',
  'POST /auth/change-password',
  'POST /auth/confirm-password',
  'POST /auth/delete-account',
  'POST /farms',
  'POST /invites/accept',
  'POST /voice/interpret',
];

/** Each value builds the query string and the body of a call that targets the farm of `ids`. */
const FARM_ENDPOINTS = {
  'PATCH /farms/{farmId}': () => ({ body: { name: 'Outra' } }),
  'GET /farms/{farmId}/members': () => ({}),
  'PUT /farms/{farmId}/members/{memberId}': () => ({ body: buildGrant('finance') }),
  'DELETE /farms/{farmId}/members/{memberId}': () => ({}),
  'POST /farms/{farmId}/invites': () => ({
    body: { email: 'outro@aboio.test', ...buildGrant('field') },
  }),
  'POST /farms/{farmId}/invites/{inviteId}/resend': () => ({}),
  'DELETE /farms/{farmId}/invites/{inviteId}': () => ({}),
  'POST /media': ({ farmId, photoId }) => ({ query: { farmId, photoId } }),
  'GET /media/{farmId}/{photoId}': () => ({}),
  'GET /sync/pull': ({ farmId }) => ({ query: { farmId } }),
  'POST /sync/push': ({ farmId }) => ({
    body: {
      farmId,
      deviceId: createId(),
      deviceTime: new Date().toISOString(),
      operations: [{ ...buildAnimal(), sequence: 1 }],
    },
  }),
};

const server = setUpTestServer();
const callers = { anonymous: createApiClient(server) };
let targetIds;
let otherFarmId;

async function insertPhoto({ api, farm, account }) {
  const reading = buildCreate('readings', TABLE_CASES.readings.buildFields({}));
  const photo = buildCreate('photos', { readingId: reading.rowId });
  await new TestDevice(createHttpTransport(api), farm.id, account.id).push([reading, photo]);
  return photo.rowId;
}

beforeAll(async () => {
  const owner = await signInFarmOwner(server);
  const farmId = owner.farm.id;
  const removedMember = await signInMember(server, farmId, 'manager', TEAM_MANAGER_PERMISSIONS);
  await owner.api.delete(`/farms/${farmId}/members/${removedMember.account.id}`);
  const otherOwner = await signInFarmOwner(server);

  Object.assign(callers, { otherOwner: otherOwner.api, removedMember: removedMember.api });
  otherFarmId = otherOwner.farm.id;
  targetIds = {
    farmId,
    memberId: (await signInMember(server, farmId, 'field')).account.id,
    inviteId: (await postInvite(owner.api, farmId)).body.id,
    photoId: await insertPhoto(owner),
  };
});

function callEndpoint(api, endpoint, ids = targetIds) {
  const [method, pathTemplate] = endpoint.split(' ');
  const path = pathTemplate.replace(/{(\w+)}/g, (_match, name) => ids[name]);
  const { query, body } = FARM_ENDPOINTS[endpoint]?.(ids) ?? {};
  return api.send(`${path}?${new URLSearchParams(query)}`, { method, body: JSON.stringify(body) });
}

function dumpDatabase() {
  const tableNames = [
    'users',
    'farms',
    'memberships',
    'invites',
    'synced_rows',
    'applied_operations',
  ];
  return Promise.all(
    tableNames.map(
      async (name) => (await server.pool.query(`SELECT * FROM ${name} ORDER BY 1, 2`)).rows,
    ),
  );
}

it('has a case for every endpoint', async () => {
  const { paths } = (await callers.anonymous.get('/openapi.json')).body;

  const endpoints = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect([...PUBLIC_ENDPOINTS, ...USER_ENDPOINTS, ...Object.keys(FARM_ENDPOINTS)].sort()).toEqual(
    endpoints.sort(),
  );
});

it.each(USER_ENDPOINTS)('refuses %s with no token', async (endpoint) => {
  expect(await callEndpoint(callers.anonymous, endpoint)).toMatchObject({
    status: 401,
    body: { code: 'access_token_missing' },
  });
});

describe.each(Object.keys(FARM_ENDPOINTS))('%s', (endpoint) => {
  it.each([
    ['anonymous', 401, 'access_token_missing'],
    ['otherOwner', 404, 'farm_not_found'],
    ['removedMember', 403, 'membership_revoked'],
  ])('answers %s with %i and changes nothing', async (callerName, status, code) => {
    const databaseBefore = await dumpDatabase();

    const response = await callEndpoint(callers[callerName], endpoint);

    expect(response).toMatchObject({ status, body: { code } });
    expect(await dumpDatabase()).toEqual(databaseBefore);
  });
});

it.each(Object.keys(FARM_ENDPOINTS).filter((endpoint) => /{farmId}.*{/.test(endpoint)))(
  "does not find another farm's id under the caller's own farm in %s",
  async (endpoint) => {
    const databaseBefore = await dumpDatabase();

    const response = await callEndpoint(callers.otherOwner, endpoint, {
      ...targetIds,
      farmId: otherFarmId,
    });

    expect(response.status).toBe(404);
    expect(await dumpDatabase()).toEqual(databaseBefore);
  },
);
