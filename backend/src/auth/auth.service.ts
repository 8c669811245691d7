import { createHash, randomBytes } from 'node:crypto';

import type { LoginRequest, SessionResponse } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { AccessTokensService } from '../access/accessTokens.service.ts';
import type { Account } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { SessionsRepository } from '../accounts/sessions.repository.ts';
import { DatabaseService } from '../database/database.service.ts';
import { FarmsService } from '../farms/farms.service.ts';
import { CredentialsService } from './credentials.service.ts';

const REFRESH_TOKEN_BYTE_COUNT = 32;

function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
}

function hashToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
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
    const account = await this.credentials.verifyCredentials(request, clientAddress);
    const refreshToken = generateRefreshToken();
    await this.sessions.deleteExpiredSessions(this.database, account.id);
    await this.sessions.insertSession(this.database, account.id, hashToken(refreshToken));
    return this.describeSession(account, refreshToken);
  }

  async refreshSession(refreshToken: string): Promise<SessionResponse> {
    const nextToken = generateRefreshToken();
    const userId = await this.sessions.rotateToken(
      this.database,
      hashToken(refreshToken),
      hashToken(nextToken),
    );
    if (userId === undefined) {
      throw new ApiError(401, {
        code: 'refresh_token_invalid',
        message: 'refreshToken is unknown, replaced or expired',
      });
    }
    return this.describeSession(await this.accounts.getAuthenticatedAccount(userId), nextToken);
  }

  async endSession(refreshToken: string): Promise<void> {
    await this.sessions.deleteSession(this.database, hashToken(refreshToken));
  }

  private async describeSession(
    { id, email, name }: Account,
    refreshToken: string,
  ): Promise<SessionResponse> {
    return {
      accessToken: this.accessTokens.issueToken(id),
      refreshToken,
      user: { id, email, name },
      ...(await this.farms.listFarms(id)),
    };
  }
}
