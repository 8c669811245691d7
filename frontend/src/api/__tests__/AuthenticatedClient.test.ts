import { farmListResponseSchema } from '@aboio/domain/farms';
import { startTestServer } from '@dev/server/testServer';
import { signInToApi } from '@dev/testing/apiSession';
import { InMemorySecureStorage } from '@dev/testing/InMemorySecureStorage';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { AuthenticatedClient } from '../AuthenticatedClient';
import { SessionExpiredError } from '../errors';
import { HttpClient } from '../HttpClient';
import { TokenStore } from '../TokenStore';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createClient(tokenOverrides) {
  const session = await signInToApi(server.url, await server.createAccount());
  const tokenStore = new TokenStore(new InMemorySecureStorage(), session.user.id);
  await tokenStore.saveTokens({ ...session, ...tokenOverrides });
  const refreshedSessions = [];
  const client = new AuthenticatedClient(
    new HttpClient(server.url),
    tokenStore,
    async (refreshed) => refreshedSessions.push(refreshed),
  );
  return {
    refreshedSessions,
    listFarms: () => client.request({ url: '/farms' }, farmListResponseSchema),
  };
}

describe('AuthenticatedClient', () => {
  it('repeats a call after replacing a refused access token', async () => {
    const { listFarms } = await createClient({ accessToken: 'expired' });

    expect((await listFarms()).farms).toEqual([]);
  });

  it('refreshes once for concurrent calls', async () => {
    const { listFarms, refreshedSessions } = await createClient({ accessToken: 'expired' });

    await Promise.all([listFarms(), listFarms(), listFarms()]);

    expect(refreshedSessions).toHaveLength(1);
  });

  it('asks for sign-in when the refresh token is refused too', async () => {
    const { listFarms } = await createClient({ accessToken: 'expired', refreshToken: 'expired' });

    await expect(listFarms()).rejects.toThrow(SessionExpiredError);
  });
});
