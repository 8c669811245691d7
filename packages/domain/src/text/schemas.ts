import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

/** PostgreSQL rejects NUL and unpaired surrogates. With the `u` flag a valid pair does not match. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Schema messages are error codes, which the app translates under `errors.<code>`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(maxLength, 'text_too_long')
    .refine(isStorableText, 'text_invalid');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'required');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Lowercase only: ids are compared as text on the phone and as `uuid` on the server. */
export const idSchema = z.uuid('required').lowercase();
