import type { ChangePasswordRequest } from '@aboio/domain/auth';
import { Injectable } from '@nestjs/common';

import { AccountsService } from '../accounts/accounts.service.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { CredentialsService } from '../auth/credentials.service.ts';
import { DatabaseService } from '../database/database.service.ts';

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsService,
    private readonly credentials: CredentialsService,
  ) {}

  async confirmPassword(userId: string, password: string): Promise<void> {
    const account = await this.accounts.getAuthenticatedAccount(userId);
    await this.credentials.confirmPassword(account, password);
  }

  async changePassword(
    userId: string,
    keptSessionId: string,
    request: ChangePasswordRequest,
  ): Promise<void> {
    await this.confirmPassword(userId, request.currentPassword);
    const passwordHash = await hashPassword(request.newPassword);
    await this.database.runInTransaction((transaction) =>
      this.accounts.replacePassword(transaction, { userId, passwordHash, keptSessionId }),
    );
  }
}
