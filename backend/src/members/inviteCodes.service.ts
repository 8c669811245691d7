import type { SessionResponse, User } from '@aboio/domain/auth';
import type { MemberFarm } from '@aboio/domain/farms';
import type {
  InvitePreview,
  InviteSignInRequest,
  InviteSignUpRequest,
} from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import { AccountsService } from '../accounts/accounts.service.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import { AuthService } from '../auth/auth.service.ts';
import { CredentialsService } from '../auth/credentials.service.ts';
import { DatabaseService } from '../database/database.service.ts';
import { InviteRedemptionService } from './inviteRedemption.service.ts';

/** The ways to use an invite code. Each one limits wrong guesses. */
@Injectable()
export class InviteCodesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsService,
    private readonly attempts: AttemptsService,
    private readonly auth: AuthService,
    private readonly credentials: CredentialsService,
    private readonly redemption: InviteRedemptionService,
  ) {}

  async previewInvite(code: string, clientAddress: string): Promise<InvitePreview> {
    const { invite, farm } = await this.attempts.limitFailures(
      [{ limitName: 'inviteCodeByAddress', clientAddress }],
      () => this.redemption.getRedeemableInvite(this.database, code),
    );
    const { email, role, inviterName } = invite;
    return { email, role, inviterName, farmName: farm.name };
  }

  /** Only ever inserts an account, so a code cannot change an existing account's password. */
  async joinWithNewAccount(
    { code, name, password }: InviteSignUpRequest,
    clientAddress: string,
  ): Promise<SessionResponse> {
    const { email } = await this.previewInvite(code, clientAddress);
    const passwordHash = await hashPassword(password);
    const account = await this.database.runInTransaction(async (transaction) => {
      const newAccount = await this.accounts.createAccount(transaction, {
        email,
        name,
        passwordHash,
        subscriptionExpiresAt: null,
        isEmailVerified: false,
      });
      await this.redemption.redeemInvite(transaction, code, newAccount);
      return newAccount;
    });
    return this.auth.issueSession(account);
  }

  async joinWithCredentials(
    request: InviteSignInRequest,
    clientAddress: string,
  ): Promise<SessionResponse> {
    const account = await this.credentials.verifyCredentials(request, clientAddress);
    await this.joinFarm(account, request.code, clientAddress);
    return this.auth.issueSession(account);
  }

  async acceptInvite(userId: string, code: string, clientAddress: string): Promise<MemberFarm> {
    return this.joinFarm(await this.accounts.getAuthenticatedAccount(userId), code, clientAddress);
  }

  private joinFarm(user: User, code: string, clientAddress: string): Promise<MemberFarm> {
    return this.attempts.limitFailures(
      [
        { limitName: 'inviteCodeByEmail', email: user.email },
        { limitName: 'inviteCodeByAddress', clientAddress },
      ],
      () =>
        this.database.runInTransaction((transaction) =>
          this.redemption.redeemInvite(transaction, code, user),
        ),
    );
  }
}
