import type { User } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';
import { v7 as createId } from 'uuid';

import { DatabaseService } from '../database/database.service.ts';
import { type Account, AccountsRepository } from './accounts.repository.ts';
import { hashPassword } from './passwords.ts';
import { SessionsRepository } from './sessions.repository.ts';

interface NewAccount extends Pick<Account, 'email' | 'name' | 'subscriptionExpiresAt'> {
  password: string;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  /** `userId` comes from a token, which can outlive its account. */
  async getAuthenticatedAccount(userId: string): Promise<Account> {
    const account = await this.accounts.findById(this.database, userId);
    if (!account) {
      throw new ApiError(401, {
        code: 'access_token_invalid',
        message: `User ${userId} no longer exists`,
      });
    }
    return account;
  }

  async createAccount({ email, name, password, subscriptionExpiresAt }: NewAccount): Promise<User> {
    const user = { id: createId(), email, name };
    const account = { ...user, passwordHash: await hashPassword(password), subscriptionExpiresAt };
    const isInserted = await this.accounts.insertAccount(this.database, account);
    if (!isInserted) {
      throw new ApiError(409, {
        code: 'email_taken',
        message: `An account with email ${email} already exists`,
      });
    }
    return user;
  }

  async setSubscription(email: string, expiresAt: Date | null): Promise<void> {
    const account = await this.getAccountByEmail(email);
    await this.accounts.updateSubscription(this.database, account.id, expiresAt);
  }

  /** Also ends every session of the account. */
  async resetPassword(email: string, password: string): Promise<void> {
    const account = await this.getAccountByEmail(email);
    const passwordHash = await hashPassword(password);
    await this.database.runInTransaction(async (transaction) => {
      await this.accounts.updatePasswordHash(transaction, account.id, passwordHash);
      await this.sessions.deleteAllSessions(transaction, account.id);
    });
  }

  private async getAccountByEmail(email: string): Promise<Account> {
    const account = await this.accounts.findByEmail(this.database, email);
    if (!account) {
      throw new ApiError(404, {
        code: 'account_not_found',
        message: `No account has email ${email}`,
      });
    }
    return account;
  }
}
