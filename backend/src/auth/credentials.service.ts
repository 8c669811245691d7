import type { LoginRequest } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { createCredentialsError } from '../accounts/accountErrors.ts';
import { type Account, AccountsRepository } from '../accounts/accounts.repository.ts';
import { verifyPassword } from '../accounts/passwords.ts';
import type { AttemptCounter } from '../attempts/attemptLimits.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import { DatabaseService } from '../database/database.service.ts';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsRepository,
    private readonly attempts: AttemptsService,
  ) {}

  verifyCredentials({ email, password }: LoginRequest, clientAddress: string): Promise<Account> {
    const counters: AttemptCounter[] = [
      { limitName: 'loginByEmailAndAddress', email, clientAddress },
      { limitName: 'loginByEmail', email },
    ];
    return this.attempts.limitFailures(counters, async () => {
      const account = await this.accounts.findByEmail(this.database, email);
      const isMatch = await verifyPassword(account?.passwordHash, password);
      if (!account || !isMatch) {
        throw createCredentialsError();
      }
      return account;
    });
  }

  /** For a signed-in user. A mismatch is a 400, because a phone takes a 401 for an expired token. */
  confirmPassword({ email, passwordHash }: Account, password: string): Promise<void> {
    return this.attempts.limitFailures([{ limitName: 'passwordConfirmation', email }], async () => {
      if (!(await verifyPassword(passwordHash, password))) {
        throw new ApiError(400, {
          code: 'password_incorrect',
          message: "The password is not the account's current one",
        });
      }
    });
  }
}
