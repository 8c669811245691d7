import { canEdit } from '@aboio/domain/access';
import type { User } from '@aboio/domain/auth';
import { ApiError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';
import { canGrant } from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import { MembershipsRepository } from '../access/memberships.repository.ts';
import { hashSecret } from '../accounts/secrets.ts';
import type { SqlExecutor } from '../database/database.service.ts';
import { CountersRepository } from '../sync/counters.repository.ts';
import { createAuthorWrite } from '../sync/rowWrite.ts';
import { ServerRowsService } from '../sync/serverRows.service.ts';
import { InvitesRepository, type StoredInvite } from './invites.repository.ts';
import { createAlreadyMemberError } from './teamRules.ts';

interface RedeemableInvite {
  invite: StoredInvite;
  /** The farm as the new member will see it. */
  farm: MemberFarm;
}

function createInvalidInviteError(): ApiError {
  return new ApiError(404, {
    code: 'invite_invalid',
    message: 'code is unknown, used, cancelled or expired, or its inviter may no longer grant it',
  });
}

@Injectable()
export class InviteRedemptionService {
  constructor(
    private readonly counters: CountersRepository,
    private readonly invites: InvitesRepository,
    private readonly memberships: MembershipsRepository,
    private readonly serverRows: ServerRowsService,
  ) {}

  /** Judges the invite by what its inviter holds now, not by what they held when they sent it. */
  async getRedeemableInvite(executor: SqlExecutor, code: string): Promise<RedeemableInvite> {
    const invite = await this.invites.findUnexpiredInvite(executor, hashSecret(code));
    if (!invite) {
      throw createInvalidInviteError();
    }
    const inviter = await this.memberships.findMembership(
      executor,
      invite.farmId,
      invite.inviterId,
    );
    if (
      inviter?.status !== 'active' ||
      !canEdit(inviter.farm.permissions, 'members') ||
      !canGrant(inviter.farm.permissions, invite.permissions)
    ) {
      throw createInvalidInviteError();
    }
    if (!inviter.farm.coverage.active) {
      throw new ApiError(402, {
        code: 'invite_farm_uncovered',
        message: "The subscription that covers the invite's farm has expired",
      });
    }
    return {
      invite,
      farm: { ...inviter.farm, role: invite.role, permissions: invite.permissions },
    };
  }

  /** An active member's code is refused and stays unused, so it can never demote the owner. */
  async redeemInvite(transaction: SqlExecutor, code: string, user: User): Promise<MemberFarm> {
    const { farmId } = (await this.getRedeemableInvite(transaction, code)).invite;
    await this.counters.lockCounter(transaction, farmId);
    // Another request may have used the code, or changed the inviter, during the wait for the lock.
    const { invite, farm } = await this.getRedeemableInvite(transaction, code);

    const membership = await this.memberships.findMembership(transaction, farmId, user.id);
    if (membership?.status === 'active') {
      throw createAlreadyMemberError(user.email);
    }
    const member = { farmId, userId: user.id, role: farm.role, permissions: farm.permissions };
    await this.memberships.upsertMembership(transaction, member);
    await this.serverRows.writeRows(transaction, member, [createAuthorWrite(user)]);
    await this.invites.deleteInvite(transaction, farmId, invite.id);
    return farm;
  }
}
