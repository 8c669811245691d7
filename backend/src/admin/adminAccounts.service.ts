import { Injectable } from '@nestjs/common';

import { type Account, AccountsRepository } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { ResetCodesRepository } from '../accounts/resetCodes.repository.ts';
import { DatabaseService } from '../database/database.service.ts';
import { OperatorError } from '../process/operatorError.ts';

interface NewAccount extends Pick<Account, 'email' | 'name' | 'subscriptionExpiresAt'> {
  password: string;
}

/** Anyone who may invite can make an account under any address, and must not get its subscription. */
function assertEmailVerified({ email, name, isEmailVerified }: Account): void {
  if (!isEmailVerified) {
    throw new OperatorError(
      `An account with email ${email} and name ${JSON.stringify(name)} already exists. It was made with an invite code, so the address is unverified. If the subscriber confirms that the account is theirs, run verify-email and then set-subscription. Otherwise run change-email to free the address.`,
    );
  }
}

@Injectable()
export class AdminAccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountsService: AccountsService,
    private readonly accounts: AccountsRepository,
    private readonly resetCodes: ResetCodesRepository,
  ) {}

  async createAccount({ password, ...fields }: NewAccount): Promise<void> {
    const existingAccount = await this.accounts.findByEmail(this.database, fields.email);
    if (existingAccount) {
      assertEmailVerified(existingAccount);
    }
    await this.accountsService.createAccount(this.database, {
      ...fields,
      passwordHash: await hashPassword(password),
      isEmailVerified: true,
    });
  }

  async setSubscription(email: string, expiresAt: Date | null): Promise<void> {
    const account = await this.getAccount(email);
    assertEmailVerified(account);
    await this.accounts.updateSubscription(this.database, account.id, expiresAt);
  }

  async resetPassword(email: string, password: string): Promise<void> {
    const account = await this.getAccount(email);
    const passwordHash = await hashPassword(password);
    await this.database.runInTransaction((transaction) =>
      this.accountsService.replacePassword(transaction, { userId: account.id, passwordHash }),
    );
  }

  async verifyEmail(email: string): Promise<void> {
    const account = await this.getAccount(email);
    await this.accounts.updateEmail(this.database, { ...account, isEmailVerified: true });
  }

  async changeEmail(email: string, newEmail: string): Promise<void> {
    const account = await this.getAccount(email);
    if (await this.accounts.findByEmail(this.database, newEmail)) {
      throw new OperatorError(`An account with email ${newEmail} already exists`);
    }
    await this.database.runInTransaction(async (transaction) => {
      await this.resetCodes.deleteCode(transaction, account.id);
      await this.accounts.updateEmail(transaction, { ...account, email: newEmail });
    });
  }

  async getAccount(email: string): Promise<Account> {
    const account = await this.accounts.findByEmail(this.database, email);
    if (!account) {
      throw new OperatorError(`No account has email ${email}`);
    }
    return account;
  }
}
