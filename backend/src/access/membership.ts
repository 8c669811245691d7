import { canEdit, canView, getSubscriptionAccess } from '@aboio/domain/access';
import type { Instant } from '@aboio/domain/calendar';
import { ApiError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';

import type { FarmRequirements } from './accessRule.ts';

/** A revoked membership may outlive its farm. */
export type Membership =
  { status: 'active'; farm: MemberFarm } | { status: 'revoked'; revokedAt: Instant };

export interface MemberKey {
  farmId: string;
  userId: string;
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

export function authorizeMembership(
  farmId: string,
  membership: Membership | undefined,
  { view, edit, ignoresSubscription }: FarmRequirements,
): MemberFarm {
  const farm = requireActiveMembership(farmId, membership);
  if (!ignoresSubscription) {
    assertFarmUnlocked(farm, new Date());
  }
  if (view && !canView(farm.permissions, ...view)) {
    throw createForbiddenError(`The call requires view permission on ${view.join(' or ')}`);
  }
  if (edit && !canEdit(farm.permissions, ...edit)) {
    throw createForbiddenError(`The call requires edit permission on ${edit.join(' or ')}`);
  }
  return farm;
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
      revokedAt: membership.revokedAt,
    });
  }
  return membership.farm;
}

export function assertFarmWritable(farm: MemberFarm): void {
  if (!farm.coverage.active) {
    throw new ApiError(402, {
      code: 'subscription_read_only',
      message: `The subscription that covers farm ${farm.id} has expired`,
    });
  }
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
