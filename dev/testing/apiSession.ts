import { type LoginRequest, type SessionResponse, sessionResponseSchema } from '@aboio/domain/auth';
import { type CreateFarmRequest, type MemberFarm, memberFarmSchema } from '@aboio/domain/farms';

import { AuthenticatedClient } from '@/api/AuthenticatedClient';
import { type ApiClient, HttpClient } from '@/api/HttpClient';
import { createSyncTransport } from '@/api/syncTransport';
import { TokenStore } from '@/api/TokenStore';
import { systemClock } from '@/database/context';

import { InMemorySecureStorage } from './InMemorySecureStorage.ts';
import { openPhone, type TestPhone } from './testFarm.ts';

export interface ApiSession extends SessionResponse {
  client: ApiClient;
  createFarm: (request: CreateFarmRequest) => Promise<MemberFarm>;
  /** Opens a phone that has not synced yet. */
  openPhone: (farm: MemberFarm, filePath?: string) => Promise<TestPhone>;
}

/** Signs in to a running server through the app's own HTTP client. */
export async function signInToApi(
  apiUrl: string,
  { email, password }: LoginRequest,
): Promise<ApiSession> {
  const httpClient = new HttpClient(apiUrl);
  const session = await httpClient.request(
    { method: 'POST', url: '/auth/login', data: { email, password } },
    sessionResponseSchema,
  );
  const userId = session.user.id;
  const tokenStore = new TokenStore(new InMemorySecureStorage(), userId);
  await tokenStore.saveTokens(session);
  const client = new AuthenticatedClient(httpClient, tokenStore);
  const transport = createSyncTransport(client);
  return {
    ...session,
    client,
    createFarm: (data) => client.request({ method: 'POST', url: '/farms', data }, memberFarmSchema),
    openPhone: (farm, filePath) =>
      openPhone({ farm, userId, transport, clock: systemClock, filePath }),
  };
}
