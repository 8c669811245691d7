import { ApiError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';
import { canManageMember, type Grant, type Member, type Team } from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import { createForbiddenError, type MemberKey } from '../access/membership.ts';
import { MembershipsRepository } from '../access/memberships.repository.ts';
import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { FarmLockService } from '../farms/farmLock.service.ts';
import { InvitesRepository } from './invites.repository.ts';
import { MembersRepository } from './members.repository.ts';
import { assertCanGrant, GRANT_REQUIREMENTS, REVOKE_REQUIREMENTS } from './teamRules.ts';

@Injectable()
export class MembersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly farmLock: FarmLockService,
    private readonly invites: InvitesRepository,
    private readonly members: MembersRepository,
    private readonly memberships: MembershipsRepository,
  ) {}

  getTeam(farmId: string): Promise<Team> {
    return this.database.runInSnapshot(async (snapshot) => ({
      members: await this.members.listMembers(snapshot, farmId),
      invites: await this.invites.listInvites(snapshot, farmId),
    }));
  }

  updateMember(actor: MemberKey, memberId: string, grant: Grant): Promise<void> {
    return this.farmLock.runAsMember(actor, GRANT_REQUIREMENTS, async (transaction, farm) => {
      const { userId } = await this.getManagedMember(transaction, farm, actor.userId, memberId);
      assertCanGrant(farm, grant.permissions);
      await this.memberships.upsertMembership(transaction, { farmId: farm.id, userId, ...grant });
    });
  }

  removeMember(actor: MemberKey, memberId: string): Promise<void> {
    return this.farmLock.runAsMember(actor, REVOKE_REQUIREMENTS, async (transaction, farm) => {
      const member = await this.getManagedMember(transaction, farm, actor.userId, memberId);
      await this.members.revokeMember(transaction, farm.id, member.userId);
      await this.invites.deleteInvitesOfMember(transaction, farm.id, member);
    });
  }

  private async getManagedMember(
    transaction: SqlExecutor,
    farm: MemberFarm,
    actorId: string,
    memberId: string,
  ): Promise<Member> {
    const members = await this.members.listMembers(transaction, farm.id);
    const member = members.find(({ userId }) => userId === memberId);
    if (!member) {
      throw new ApiError(404, {
        code: 'member_not_found',
        message: `memberId ${memberId} is not a member of farm ${farm.id}`,
      });
    }
    if (!canManageMember({ userId: actorId, permissions: farm.permissions }, member)) {
      throw createForbiddenError(
        'memberId must not be the owner, the caller, or a member who holds more than the caller',
      );
    }
    return member;
  }
}
