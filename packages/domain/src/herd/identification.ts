import { z } from 'zod';

import { createTextSchema } from '../text/index.ts';

export const MAX_TAG_LENGTH = 40;

/** ISO 11784 gives the national id 38 bits. */
const MAX_NATIONAL_ID = 2 ** 38 - 1;

export function isValidEid(text: string): boolean {
  return /^\d{15}$/.test(text) && Number(text.slice(3)) <= MAX_NATIONAL_ID;
}

/** Two tags are the same tag when their keys are equal. */
export function createTagKey(tag: string): string {
  return tag.normalize('NFC').trim().toLowerCase();
}

export const tagSchema = createTextSchema(MAX_TAG_LENGTH).min(1, 'required');
export const eidSchema = z.string().refine(isValidEid, 'eid_invalid');
export const sisbovSchema = z.string().regex(/^\d{15}$/, 'sisbov_invalid');
