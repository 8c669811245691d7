import { z } from 'zod';

import { farmListResponseSchema } from '../farms/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));

export const passwordSchema = z
  .string('required')
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'text_too_long');
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** The body of both `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const userSchema = z.object({ id: idSchema, email: z.string(), name: nameSchema });
export type User = z.infer<typeof userSchema>;

export const sessionResponseSchema = farmListResponseSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
