import { ApiError } from '@aboio/domain/errors';
import {
  type CreateInviteRequest,
  formatInviteCode,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type IssuedInvite,
} from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import type { MemberKey } from '../access/membership.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { generateCode, hashSecret } from '../accounts/secrets.ts';
import { AttemptsService } from '../attempts/attempts.service.ts';
import type { SqlExecutor } from '../database/database.service.ts';
import { FarmLockService } from '../farms/farmLock.service.ts';
import { MailService } from '../mail/mail.service.ts';
import { composeInviteMail } from '../mail/templates.ts';
import { InvitesRepository } from './invites.repository.ts';
import { MembersRepository } from './members.repository.ts';
import {
  assertCanGrant,
  createAlreadyMemberError,
  GRANT_REQUIREMENTS,
  REVOKE_REQUIREMENTS,
} from './teamRules.ts';

@Injectable()
export class InvitesService {
  constructor(
    private readonly accounts: AccountsService,
    private readonly attempts: AttemptsService,
    private readonly farmLock: FarmLockService,
    private readonly invites: InvitesRepository,
    private readonly mail: MailService,
    private readonly members: MembersRepository,
  ) {}

  createInvite(actor: MemberKey, request: CreateInviteRequest): Promise<IssuedInvite> {
    return this.issueInvite(actor, () => Promise.resolve(request));
  }

  /** Issues a new code, and makes `actor` the inviter. */
  resendInvite(actor: MemberKey, inviteId: string): Promise<IssuedInvite> {
    return this.issueInvite(actor, (transaction) =>
      this.getInvite(transaction, actor.farmId, inviteId),
    );
  }

  cancelInvite(actor: MemberKey, inviteId: string): Promise<void> {
    return this.farmLock.runAsMember(actor, REVOKE_REQUIREMENTS, async (transaction, farm) => {
      const invite = await this.getInvite(transaction, farm.id, inviteId);
      await this.invites.deleteInvite(transaction, farm.id, invite.id);
    });
  }

  /** Mails the code after the commit, so that a slow SMTP server does not hold the farm's lock. */
  private async issueInvite(
    actor: MemberKey,
    getRequest: (transaction: SqlExecutor) => Promise<CreateInviteRequest>,
  ): Promise<IssuedInvite> {
    const inviter = await this.accounts.getAuthenticatedAccount(actor.userId);
    await this.attempts.consumeAttempt([{ limitName: 'inviteIssue', email: inviter.email }]);
    const rawCode = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
    const origin = { farmId: actor.farmId, inviterId: inviter.id, codeHash: hashSecret(rawCode) };

    const { invite, farmName } = await this.farmLock.runAsMember(
      actor,
      GRANT_REQUIREMENTS,
      async (transaction, farm) => {
        const request = await getRequest(transaction);
        assertCanGrant(farm, request.permissions);
        await this.assertNotMember(transaction, farm.id, request.email);
        return {
          invite: await this.invites.upsertInvite(transaction, { ...request, ...origin }),
          farmName: farm.name,
        };
      },
    );

    const code = formatInviteCode(rawCode);
    const mail = composeInviteMail(invite.email, { code, farmName, inviterName: inviter.name });
    return { ...invite, code, mailDelivery: await this.mail.sendMail(mail) };
  }

  private async assertNotMember(
    transaction: SqlExecutor,
    farmId: string,
    email: string,
  ): Promise<void> {
    const members = await this.members.listMembers(transaction, farmId);
    if (members.some((member) => member.email === email)) {
      throw createAlreadyMemberError(email);
    }
  }

  private async getInvite(
    transaction: SqlExecutor,
    farmId: string,
    inviteId: string,
  ): Promise<Invite> {
    const invites = await this.invites.listInvites(transaction, farmId);
    const invite = invites.find(({ id }) => id === inviteId);
    if (!invite) {
      throw new ApiError(404, {
        code: 'invite_not_found',
        message: `inviteId ${inviteId} is not a pending invite of farm ${farmId}`,
      });
    }
    return invite;
  }
}
