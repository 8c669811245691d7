import { z } from 'zod';

import { canEdit } from '../access/index.ts';
import { calendarDateSchema } from '../calendar/index.ts';
import { defineTable, HERD_POLICY, type RowOf, type WriteRequest } from '../tables/index.ts';
import { idSchema, nameSchema, notesSchema } from '../text/index.ts';
import { CATEGORIES, SEXES } from './category.ts';
import { eidSchema, sisbovSchema, tagSchema } from './identification.ts';

export const ANIMAL_STATUSES = ['active', 'sold', 'dead', 'deleted'] as const;
export type AnimalStatus = (typeof ANIMAL_STATUSES)[number];

function isRegistrationOrEidAttachment({ kind, payload }: WriteRequest): boolean {
  if (kind === 'update') {
    return Object.keys(payload).every((field) => field === 'eid') && payload.eid !== null;
  }
  return kind === 'create' && payload.mergedIntoId === null;
}

export const animalTable = defineTable({
  name: 'animals',
  fields: z.strictObject({
    tag: tagSchema,
    eid: eidSchema.nullable().default(null),
    name: nameSchema.nullable().default(null),
    sex: z.enum(SEXES, 'required'),
    category: z.enum(CATEGORIES, 'required'),
    birthDate: calendarDateSchema.nullable().default(null),
    isBirthDateEstimated: z.boolean().default(false),
    /** Null means that the animal has no defined breed. */
    breedId: idSchema.nullable().default(null),
    origin: nameSchema.nullable().default(null),
    damId: idSchema.nullable().default(null),
    sisbov: sisbovSchema.nullable().default(null),
    notes: notesSchema.default(''),
    /** Set on a duplicate. It always points to a lesser id, so merges form no cycle. */
    mergedIntoId: idSchema.nullable().default(null),
  }),
  references: { breedId: ['breeds'], damId: ['animals'], mergedIntoId: ['animals'] },
  canRead: HERD_POLICY.canRead,
  canWrite: (permissions, request) =>
    canEdit(permissions, 'herd') ||
    (canEdit(permissions, 'field') && isRegistrationOrEidAttachment(request)),
});
export type Animal = RowOf<typeof animalTable>;
