import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { emailSchema, loginRequestSchema, newPasswordSchema } from '../auth/index.ts';
import { instantSchema } from '../calendar/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';
import { grantSchema } from './grant.ts';

export const INVITE_LIFETIME_DAYS = 7;
/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;
const CODE_GROUP_LENGTH = 4;
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

export function formatInviteCode(code: string): string {
  return chunk([...code], CODE_GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** Also finds the code in a pasted message, because WhatsApp copies only whole messages. */
export function normalizeInviteCode(text: string): string {
  return (FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

const inviteCodeSchema = z
  .string('required')
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, 'invite_code_malformed');

export const inviteSchema = grantSchema.extend({
  id: idSchema,
  email: z.string(),
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const createInviteRequestSchema = grantSchema.extend({ email: emailSchema });
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;

/** The only response that holds the code: the server stores its hash. */
export const issuedInviteSchema = inviteSchema.extend({
  code: z.string(),
  mailDelivery: z.enum(['sent', 'failed', 'unavailable']),
});
export type IssuedInvite = z.infer<typeof issuedInviteSchema>;

export const inviteCodeRequestSchema = z.object({ code: inviteCodeSchema });
export type InviteCodeRequest = z.infer<typeof inviteCodeRequestSchema>;

export const invitePreviewSchema = inviteSchema
  .pick({ email: true, role: true })
  .extend({ farmName: z.string(), inviterName: z.string() });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteSignUpRequestSchema = inviteCodeRequestSchema.extend({
  name: nameSchema,
  password: newPasswordSchema,
});
export type InviteSignUpRequest = z.infer<typeof inviteSignUpRequestSchema>;

export const inviteSignInRequestSchema = loginRequestSchema.extend({ code: inviteCodeSchema });
export type InviteSignInRequest = z.infer<typeof inviteSignInRequestSchema>;
