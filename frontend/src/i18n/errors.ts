import { ApiError, RuleError, type RuleErrorParameters } from '@aboio/domain/errors';
import { z } from 'zod';

import { i18n } from './instance';

const appErrorSchema = z.object({
  code: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  message: z.string(),
});

/** The serializable form of an error, as Redux holds it. `message` is for programmers. */
export type AppError = z.infer<typeof appErrorSchema>;

export function convertToAppError(error: unknown): AppError {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof RuleError) {
    return { code: error.code, parameters: error.parameters, message };
  }
  if (error instanceof ApiError) {
    return { code: error.body.code, parameters: {}, message };
  }
  if (error instanceof z.ZodError) {
    return { code: error.issues[0]?.message ?? 'unexpected', parameters: {}, message };
  }
  if (message.includes('database or disk is full')) {
    return { code: 'storage_full', parameters: {}, message };
  }
  return appErrorSchema.safeParse(error).data ?? { code: 'unexpected', parameters: {}, message };
}

export function getErrorCode(error: unknown): string {
  return convertToAppError(error).code;
}

/** The user sees only a generic text for such an error, so its cause goes to the log. */
export function logUnexpectedError(error: unknown): void {
  if (error instanceof Error && getErrorCode(error) === 'unexpected') {
    console.error(error);
  }
}

/** Returns the text of `errors.<code>`, or that of `fallbackCode` when `code` has none. */
export function translateErrorCode(
  code: string,
  parameters: RuleErrorParameters = {},
  fallbackCode = 'unexpected',
): string {
  return i18n.t([`errors.${code}`, `errors.${fallbackCode}`], { ...parameters, defaultValue: '' });
}

/** Returns the user's text for any thrown value or for the `error` of a query or mutation. */
export function translateError(error: unknown): string {
  const { code, parameters } = convertToAppError(error);
  return translateErrorCode(code, parameters);
}
