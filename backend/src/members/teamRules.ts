import type { Permissions } from '@aboio/domain/access';
import { ApiError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';
import { canGrant } from '@aboio/domain/members';

import type { FarmRequirements } from '../access/accessRule.ts';
import { assertFarmWritable, createForbiddenError } from '../access/membership.ts';

export const GRANT_REQUIREMENTS: FarmRequirements = { edit: ['members'] };

/** An expired subscription never stops anyone from taking access away. */
export const REVOKE_REQUIREMENTS: FarmRequirements = {
  edit: ['members'],
  ignoresSubscription: true,
};

/** `farm` is the farm as the granting member sees it. */
export function assertCanGrant(farm: MemberFarm, permissions: Permissions): void {
  assertFarmWritable(farm);
  if (!canGrant(farm.permissions, permissions)) {
    throw createForbiddenError("permissions must not exceed the caller's own");
  }
}

export function createAlreadyMemberError(email: string): ApiError {
  return new ApiError(409, {
    code: 'already_member',
    message: `${email} is already a member of the farm`,
  });
}
