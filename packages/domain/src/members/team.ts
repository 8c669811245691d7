import { z } from 'zod';

import { canEdit, permissionsSchema, ROLES } from '../access/index.ts';
import { instantSchema } from '../calendar/index.ts';
import { idSchema } from '../text/index.ts';
import { canGrant } from './grant.ts';
import { inviteSchema } from './invite.ts';

const memberSchema = z.object({
  userId: idSchema,
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  permissions: permissionsSchema,
  lastSyncedAt: instantSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const teamSchema = z.object({
  members: z.array(memberSchema),
  invites: z.array(inviteSchema),
});
export type Team = z.infer<typeof teamSchema>;

/** Nobody changes or removes the owner, themselves, or a member who holds more than they do. */
export function canManageMember(
  actor: Pick<Member, 'userId' | 'permissions'>,
  member: Pick<Member, 'userId' | 'role' | 'permissions'>,
): boolean {
  return (
    canEdit(actor.permissions, 'members') &&
    member.role !== 'owner' &&
    member.userId !== actor.userId &&
    canGrant(actor.permissions, member.permissions)
  );
}
