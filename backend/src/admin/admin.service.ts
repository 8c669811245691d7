import { Injectable } from '@nestjs/common';
import { v7 as createId } from 'uuid';

import { DatabaseService } from '../database/database.service.ts';
import { CountersRepository } from '../sync/counters.repository.ts';
import { calculateEpochStartVersion } from '../sync/epoch.ts';
import { AdminAccountsService } from './adminAccounts.service.ts';
import type { AdminCommand } from './adminCommand.ts';
import { readPassword } from './readPassword.ts';

@Injectable()
export class AdminService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AdminAccountsService,
    private readonly counters: CountersRepository,
  ) {}

  /** Returns the line to print. */
  async executeCommand(
    request: Exclude<AdminCommand, { command: 'migrate' }>,
    input: NodeJS.ReadableStream,
  ): Promise<string> {
    switch (request.command) {
      case 'create-account':
        await this.accounts.createAccount({
          email: request.email,
          name: request.name,
          password: await readPassword(input),
          subscriptionExpiresAt: request['expires-on'],
        });
        return `Created account ${request.email}`;
      case 'set-subscription':
        await this.accounts.setSubscription(request.email, request['expires-on']);
        return `Updated the subscription of ${request.email}`;
      case 'reset-password':
        await this.accounts.resetPassword(request.email, await readPassword(input));
        return `Reset the password and ended the sessions of ${request.email}`;
      case 'verify-email':
        await this.accounts.verifyEmail(request.email);
        return `Marked ${request.email} as verified`;
      case 'change-email':
        await this.accounts.changeEmail(request.email, request['new-email']);
        return `Changed ${request.email} to ${request['new-email']}`;
      case 'start-epoch':
        return `Started epoch ${await this.startEpoch()}`;
    }
  }

  private async startEpoch(): Promise<string> {
    const epoch = createId();
    await this.database.runInTransaction((transaction) =>
      this.counters.startEpoch(transaction, epoch, calculateEpochStartVersion(new Date())),
    );
    return epoch;
  }
}
