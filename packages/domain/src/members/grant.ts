import { z } from 'zod';

import {
  MODULES,
  PERMISSION_LEVELS,
  type PermissionLevel,
  type Permissions,
  permissionsSchema,
  ROLES,
} from '../access/index.ts';
import { mapValues } from 'es-toolkit';

/** What an invite or a change gives to a member. Nobody becomes an owner this way. */
export const grantSchema = z.object({
  role: z.enum(ROLES).exclude(['owner'], 'required'),
  permissions: permissionsSchema,
});
export type Grant = z.infer<typeof grantSchema>;

/** Nobody grants more than they hold. */
export function listGrantableLevels(heldLevel: PermissionLevel): PermissionLevel[] {
  return PERMISSION_LEVELS.slice(0, PERMISSION_LEVELS.indexOf(heldLevel) + 1);
}

export function canGrant(held: Permissions, requested: Permissions): boolean {
  return MODULES.every((module) => listGrantableLevels(held[module]).includes(requested[module]));
}

/** Lowers each level of `requested` that is above the one in `held`. */
export function clampPermissions(held: Permissions, requested: Permissions): Permissions {
  return mapValues(requested, (level, module) =>
    listGrantableLevels(held[module]).includes(level) ? level : held[module],
  );
}
