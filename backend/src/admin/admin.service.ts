import { Injectable } from '@nestjs/common';

import { FarmsService } from '../farms/farms.service.ts';
import { EpochService } from '../sync/epoch.service.ts';
import { AdminAccountsService } from './adminAccounts.service.ts';
import type { AdminCommand } from './adminCommand.ts';
import { readPassword } from './readPassword.ts';

@Injectable()
export class AdminService {
  constructor(
    private readonly accounts: AdminAccountsService,
    private readonly epochs: EpochService,
    private readonly farms: FarmsService,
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
      case 'create-farm': {
        const { email, id, name, city, state, 'area-ha': areaHa } = request;
        const owner = await this.accounts.getAccount(email);
        await this.farms.createFarm(owner.id, { id, name, city, state, areaHa });
        return `Created farm ${id} for ${email}`;
      }
      case 'start-epoch':
        return `Started epoch ${await this.epochs.startEpoch()}`;
    }
  }
}
