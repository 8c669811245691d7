import { randomBytes } from 'node:crypto';

import type { LoginRequest, SessionResponse } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { AccessTokensService } from '../access/accessTokens.service.ts';
import { createAccountDeletedError, createCredentialsError } from '../accounts/accountErrors.ts';
import type { Account } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { hashSecret } from '../accounts/secrets.ts';
import { SessionsRepository } from '../accounts/sessions.repository.ts';
import { DatabaseService } from '../database/database.service.ts';
import { FarmsService } from '../farms/farms.service.ts';
import { CredentialsService } from './credentials.service.ts';

const REFRESH_TOKEN_BYTE_COUNT = 32;

function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
}

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly credentials: CredentialsService,
    private readonly accessTokens: AccessTokensService,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsRepository,
    private readonly farms: FarmsService,
  ) {}

  /** Issues tokens whatever the subscription, so that records already made can still upload. */
  async startSession(request: LoginRequest, clientAddress: string): Promise<SessionResponse> {
    return this.issueSession(await this.credentials.verifyCredentials(request, clientAddress));
  }

  /** The caller has verified, or has just set, the password of `account`. */
  async issueSession(account: Account): Promise<SessionResponse> {
    const refreshToken = generateRefreshToken();
    await this.sessions.deleteExpiredSessions(this.database, account.id);
    const sessionId = await this.sessions.insertSession(
      this.database,
      account,
      hashSecret(refreshToken),
    );
    if (sessionId === undefined) {
      throw createCredentialsError();
    }
    return this.describeSession(account, sessionId, refreshToken);
  }

  async refreshSession(refreshToken: string): Promise<SessionResponse> {
    const nextToken = generateRefreshToken();
    const session = await this.sessions.rotateToken(
      this.database,
      hashSecret(refreshToken),
      hashSecret(nextToken),
    );
    if (!session) {
      throw new ApiError(401, {
        code: 'refresh_token_invalid',
        message: 'refreshToken is unknown, replaced or expired',
      });
    }
    if (session.isAccountDeleted) {
      throw createAccountDeletedError();
    }
    const account = await this.accounts.getAuthenticatedAccount(session.userId);
    return this.describeSession(account, session.id, nextToken);
  }

  async endSession(refreshToken: string): Promise<void> {
    await this.sessions.deleteSession(this.database, hashSecret(refreshToken));
  }

  private async describeSession(
    { id, email, name }: Account,
    sessionId: string,
    refreshToken: string,
  ): Promise<SessionResponse> {
    return {
      accessToken: this.accessTokens.issueToken(sessionId),
      refreshToken,
      user: { id, email, name },
      ...(await this.farms.listFarms(id)),
    };
  }
}
