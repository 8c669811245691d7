import { ApiError } from '@aboio/domain/errors';
import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from '../testServer.ts';

export const FARM_FIELDS = { name: 'Fazenda Teste', city: 'Cuiabá', state: 'MT', areaHa: 850.5 };

/** Runs a server for the enclosing suite. The result is filled in before the first test. */
export function setUpTestServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}

/** Each call resolves to `{ status, headers, body }`, whatever the status. */
export function createApiClient(server, defaultHeaders = {}) {
  async function send(path, { headers, ...init } = {}) {
    const response = await fetch(server.url + path, {
      ...init,
      headers: { 'Content-Type': 'application/json', ...defaultHeaders, ...headers },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  return {
    send,
    get: (path) => send(path),
    post: (path, body) => send(path, { method: 'POST', body: JSON.stringify(body) }),
    put: (path, body) => send(path, { method: 'PUT', body: JSON.stringify(body) }),
    patch: (path, body) => send(path, { method: 'PATCH', body: JSON.stringify(body) }),
    delete: (path) => send(path, { method: 'DELETE' }),
  };
}

export async function signInNewUser(server, accountOptions = {}) {
  const account = await server.createAccount(accountOptions);
  const { body: session } = await createApiClient(server).post('/auth/login', account);
  const api = createApiClient(server, { Authorization: `Bearer ${session.accessToken}` });
  return { account, session, api };
}

export async function signInFarmOwner(server) {
  const owner = await signInNewUser(server);
  const { body: farm } = await owner.api.post('/farms', FARM_FIELDS);
  return { ...owner, farm };
}

export async function signInMember(server, farmId, role, permissions?) {
  const member = await signInNewUser(server, { name: role, expiresAt: null });
  await server.addMember(farmId, member.account.id, role, permissions);
  return member;
}

export function createHttpTransport(api) {
  function unwrapResponse({ status, body }) {
    if (status >= 400) {
      throw new ApiError(status, body);
    }
    return body;
  }
  return {
    push: async (request) => unwrapResponse(await api.post('/sync/push', request)),
    pull: async (request) => {
      const parameters = Object.entries(request).filter(([, value]) => value !== undefined);
      return unwrapResponse(await api.get(`/sync/pull?${new URLSearchParams(parameters)}`));
    },
  };
}
