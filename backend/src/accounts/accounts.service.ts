import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';
import { v5 as createNameBasedId } from 'uuid';

import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { createAccountDeletedError } from './accountErrors.ts';
import { type Account, AccountsRepository } from './accounts.repository.ts';
import { ResetCodesRepository } from './resetCodes.repository.ts';
import { SessionsRepository } from './sessions.repository.ts';

interface PasswordChange {
  userId: string;
  passwordHash: string;
  keptSessionId?: string;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly resetCodes: ResetCodesRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  /** `userId` comes from a session, whose account may have been deleted during the request. */
  async getAuthenticatedAccount(userId: string): Promise<Account> {
    const account = await this.accounts.findById(this.database, userId);
    if (!account) {
      throw createAccountDeletedError();
    }
    return account;
  }

  async createAccount(executor: SqlExecutor, fields: Omit<Account, 'id'>): Promise<Account> {
    const account = { id: await this.deriveAccountId(executor, fields.email), ...fields };
    const isInserted = await this.accounts.insertAccount(executor, account);
    if (!isInserted) {
      throw new ApiError(409, {
        code: 'email_taken',
        message: `An account with email ${account.email} already exists`,
      });
    }
    return account;
  }

  /** Also voids the account's reset code, and ends its sessions other than `keptSessionId`. */
  async replacePassword(
    transaction: SqlExecutor,
    { userId, passwordHash, keptSessionId }: PasswordChange,
  ): Promise<void> {
    await this.resetCodes.deleteCode(transaction, userId);
    await this.accounts.updatePasswordHash(transaction, userId, passwordHash);
    await this.sessions.deleteSessions(transaction, userId, keptSessionId);
  }

  /**
   * An account that is created again after a restore gets its former id, so its phones open the
   * database that holds its records.
   */
  private async deriveAccountId(executor: SqlExecutor, email: string): Promise<string> {
    let accountId = createNameBasedId(email, await this.accounts.getIdNamespace(executor));
    while (await this.accounts.isIdTaken(executor, accountId)) {
      accountId = createNameBasedId(email, accountId);
    }
    return accountId;
  }
}
