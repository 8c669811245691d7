import type { LoginRequest } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { type Account, AccountsRepository } from '../accounts/accounts.repository.ts';
import { hashPassword, verifyPassword } from '../accounts/passwords.ts';
import { DatabaseService } from '../database/database.service.ts';
import {
  LOGIN_WINDOW_MINUTES,
  LoginAttemptsRepository,
  MAX_LOGIN_ATTEMPT_COUNT,
} from './loginAttempts.repository.ts';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly loginAttempts: LoginAttemptsRepository,
  ) {}

  /**
   * Attempts count per e-mail and address together, so one person's mistakes lock out neither the
   * crew that shares the address nor the account's owner elsewhere.
   */
  async verifyCredentials(request: LoginRequest, clientAddress: string): Promise<Account> {
    const source = { email: request.email, clientAddress };
    const isAllowed = await this.loginAttempts.consumeAttempt(this.database, source);
    if (!isAllowed) {
      throw new ApiError(429, {
        code: 'too_many_requests',
        message: `Sign-in is limited to ${MAX_LOGIN_ATTEMPT_COUNT} failures in ${LOGIN_WINDOW_MINUTES} minutes`,
      });
    }
    const account = await this.findMatchingAccount(request);
    if (!account) {
      throw new ApiError(401, {
        code: 'invalid_credentials',
        message: 'email and password do not match an account',
      });
    }
    await this.loginAttempts.clearAttempts(this.database, source);
    return account;
  }

  private async findMatchingAccount({
    email,
    password,
  }: LoginRequest): Promise<Account | undefined> {
    const account = await this.accounts.findByEmail(this.database, email);
    if (!account) {
      // Hashing takes as long as verifying, so the response time does not reveal which e-mails exist.
      await hashPassword(password);
      return undefined;
    }
    return (await verifyPassword(account.passwordHash, password)) ? account : undefined;
  }
}
