import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { ApiError } from '@aboio/domain/errors';
import type {
  CreateFarmRequest,
  Farm,
  FarmListResponse,
  MemberFarm,
  UpdateFarmRequest,
} from '@aboio/domain/farms';
import { Injectable } from '@nestjs/common';

import { assertFarmWritable, createForbiddenError, type MemberKey } from '../access/membership.ts';
import { MembershipsRepository } from '../access/memberships.repository.ts';
import type { Account } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { describeSubscription } from '../accounts/subscription.ts';
import { DatabaseService } from '../database/database.service.ts';
import { ServerRowsService } from '../sync/serverRows.service.ts';
import { FarmLockService } from './farmLock.service.ts';
import { FarmsRepository } from './farms.repository.ts';
import { buildFarm, listInitialWrites } from './newFarm.ts';

@Injectable()
export class FarmsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accounts: AccountsService,
    private readonly farmLock: FarmLockService,
    private readonly farms: FarmsRepository,
    private readonly memberships: MembershipsRepository,
    private readonly serverRows: ServerRowsService,
  ) {}

  async listFarms(userId: string): Promise<FarmListResponse> {
    const account = await this.accounts.getAuthenticatedAccount(userId);
    return {
      farms: await this.memberships.listActiveFarms(this.database, userId),
      subscription: describeSubscription(account.subscriptionExpiresAt),
    };
  }

  /** Returns the stored farm, unchanged, when the user has already created `request.id`. */
  async createFarm(userId: string, request: CreateFarmRequest): Promise<MemberFarm> {
    const owner = await this.accounts.getAuthenticatedAccount(userId);
    if (!describeSubscription(owner.subscriptionExpiresAt).active) {
      throw new ApiError(402, {
        code: 'subscription_required',
        message: "Creating a farm requires the user's own active subscription",
      });
    }
    const farm = buildFarm(request, userId, new Date());
    await this.insertFarmIfAbsent(farm, owner);

    const membership = await this.memberships.findMembership(this.database, farm.id, userId);
    if (membership?.status !== 'active' || membership.farm.ownerId !== userId) {
      throw new ApiError(409, {
        code: 'farm_id_taken',
        message: `id ${farm.id} belongs to another user's farm`,
      });
    }
    return membership.farm;
  }

  updateFarm(actor: MemberKey, request: UpdateFarmRequest): Promise<MemberFarm> {
    return this.farmLock.runAsMember(actor, {}, async (transaction, farm) => {
      if (farm.ownerId !== actor.userId) {
        throw createForbiddenError(`Only the owner may edit farm ${farm.id}`);
      }
      assertFarmWritable(farm);
      const updatedFarm = { ...farm, ...request };
      await this.farms.updateFarm(transaction, updatedFarm);
      return updatedFarm;
    });
  }

  private insertFarmIfAbsent(farm: Farm, owner: Account): Promise<void> {
    const member = { farmId: farm.id, userId: owner.id };
    return this.database.runInTransaction(async (transaction) => {
      const isInserted = await this.farms.insertFarm(transaction, farm);
      if (!isInserted) {
        return;
      }
      await this.memberships.upsertMembership(transaction, {
        ...member,
        role: 'owner',
        permissions: DEFAULT_PERMISSIONS.owner,
      });
      await this.serverRows.writeRows(transaction, member, listInitialWrites(farm.id, owner));
    });
  }
}
