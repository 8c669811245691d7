import { RESET_CODE_LENGTH, type ResetPasswordRequest } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import { Injectable } from '@nestjs/common';

import { AccountsRepository } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { hashPassword, verifyPassword } from '../accounts/passwords.ts';
import { type ResetCode, ResetCodesRepository } from '../accounts/resetCodes.repository.ts';
import { generateCode } from '../accounts/secrets.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import { DatabaseService } from '../database/database.service.ts';
import { MailService } from '../mail/mail.service.ts';
import { composeResetMail } from '../mail/templates.ts';

const DIGITS = '0123456789';

function createInvalidCodeError(): ApiError {
  return new ApiError(400, {
    code: 'reset_code_invalid',
    message: 'code is wrong, used, replaced or expired',
  });
}

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountsService: AccountsService,
    private readonly accounts: AccountsRepository,
    private readonly attempts: AttemptsService,
    private readonly mail: MailService,
    private readonly resetCodes: ResetCodesRepository,
  ) {}

  /** Answers the same, and as fast, whether or not an account has `email`. */
  async sendResetCode(email: string, clientAddress: string): Promise<void> {
    if (!this.mail.isAvailable) {
      throw new ApiError(409, {
        code: 'mail_unavailable',
        message: 'The server has no SMTP_URL, so only the operator can reset a password',
      });
    }
    await this.attempts.consumeAttempt([
      { limitName: 'resetMailByAddress', clientAddress },
      { limitName: 'resetMailByEmail', email },
    ]);
    const code = generateCode(DIGITS, RESET_CODE_LENGTH);
    const isStored = await this.resetCodes.upsertCode(
      this.database,
      email,
      await hashPassword(code),
    );
    if (isStored) {
      void this.mail.sendMail(composeResetMail(email, code));
    }
  }

  async resetPassword(
    { email, code, newPassword }: ResetPasswordRequest,
    clientAddress: string,
  ): Promise<void> {
    const resetCode = await this.attempts.limitFailures(
      [
        { limitName: 'resetCodeByAddress', clientAddress },
        { limitName: 'resetCodeByEmail', email },
      ],
      () => this.verifyCode(email, code),
    );
    const { userId } = resetCode;
    const passwordHash = await hashPassword(newPassword);
    await this.database.runInTransaction(async (transaction) => {
      if (!(await this.resetCodes.consumeCode(transaction, resetCode))) {
        throw createInvalidCodeError();
      }
      await this.accountsService.replacePassword(transaction, { userId, passwordHash });
      await this.accounts.updateEmail(transaction, { id: userId, email, isEmailVerified: true });
    });
    await this.attempts.clearLoginFailures(email);
  }

  private async verifyCode(email: string, code: string): Promise<ResetCode> {
    const resetCode = await this.resetCodes.findUnexpiredCode(this.database, email);
    const isMatch = await verifyPassword(resetCode?.codeHash, code);
    if (!resetCode || !isMatch) {
      throw createInvalidCodeError();
    }
    return resetCode;
  }
}
