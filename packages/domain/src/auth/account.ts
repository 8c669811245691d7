import { z } from 'zod';

import { emailSchema, newPasswordSchema, passwordSchema } from './session.ts';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;

export const changePasswordRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const resetPasswordRequestSchema = resetCodeRequestSchema.extend({
  code: z
    .string('required')
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, 'reset_code_malformed'),
  newPassword: newPasswordSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const passwordConfirmationSchema = z.object({ password: passwordSchema });
export type PasswordConfirmation = z.infer<typeof passwordConfirmationSchema>;
