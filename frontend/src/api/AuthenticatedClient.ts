import { type SessionResponse, sessionResponseSchema } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import { SessionExpiredError } from './errors';
import type { ApiClient, ApiRequest } from './HttpClient';
import type { Tokens, TokenStore } from './TokenStore';

/** Calls the API as one user. After a 401 it refreshes the tokens and repeats the call once. */
export class AuthenticatedClient implements ApiClient {
  private readonly refreshMutex = new Mutex();

  constructor(
    private readonly httpClient: ApiClient,
    private readonly tokenStore: TokenStore,
    private readonly onRefresh?: (session: SessionResponse) => Promise<void>,
  ) {}

  async request<Body>(request: ApiRequest, responseSchema: z.ZodType<Body>): Promise<Body> {
    const { accessToken } = await this.getTokens();
    try {
      return await this.httpClient.request(addAccessToken(request, accessToken), responseSchema);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    const newAccessToken = await this.refreshMutex.runExclusive(() =>
      this.replaceAccessToken(accessToken),
    );
    return this.httpClient.request(addAccessToken(request, newAccessToken), responseSchema);
  }

  private async replaceAccessToken(refusedAccessToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.getTokens();
    if (accessToken !== refusedAccessToken) {
      // A concurrent call has already refreshed.
      return accessToken;
    }
    const session = await this.httpClient
      .request(
        { method: 'POST', url: '/auth/refresh', data: { refreshToken } },
        sessionResponseSchema,
      )
      .catch((error: unknown) => {
        throw isUnauthorized(error) ? new SessionExpiredError() : error;
      });
    await this.tokenStore.saveTokens(session);
    await this.onRefresh?.(session);
    return session.accessToken;
  }

  private async getTokens(): Promise<Tokens> {
    const tokens = await this.tokenStore.getTokens();
    if (!tokens) {
      throw new SessionExpiredError();
    }
    return tokens;
  }
}

function addAccessToken(request: ApiRequest, accessToken: string): ApiRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
