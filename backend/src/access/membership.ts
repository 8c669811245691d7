import { getSubscriptionAccess } from '@aboio/domain/access';
import { ApiError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';

export interface Membership {
  status: 'active' | 'revoked';
  farm: MemberFarm;
}

/** A phone wipes the farm on `membership_revoked`, so only a stored revocation may produce it. */
export function requireActiveMembership(
  farmId: string,
  membership: Membership | undefined,
): MemberFarm {
  if (!membership) {
    throw new ApiError(404, {
      code: 'farm_not_found',
      message: `farmId ${farmId} is not one of the user's farms`,
    });
  }
  if (membership.status === 'revoked') {
    throw new ApiError(403, {
      code: 'membership_revoked',
      message: `The user's membership of farm ${farmId} was revoked`,
      farmId,
    });
  }
  return membership.farm;
}

export function assertFarmUnlocked(farm: MemberFarm, now: Date): void {
  if (getSubscriptionAccess(farm.coverage, now).level === 'locked') {
    throw new ApiError(402, {
      code: 'subscription_locked',
      message: `The owner of farm ${farm.id} has no subscription that covers it`,
      farmId: farm.id,
    });
  }
}
