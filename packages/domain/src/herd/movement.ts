import { z } from 'zod';

import { canEdit } from '../access/index.ts';
import { calendarDateSchema, instantSchema } from '../calendar/index.ts';
import { defineTable, HERD_POLICY, type RowOf, type WriteRequest } from '../tables/index.ts';
import { idSchema, notesSchema } from '../text/index.ts';

export const MAX_ANIMALS_PER_MOVEMENT = 2000;

export const MOVEMENT_REASONS = [
  'registration',
  'transfer',
  'purchase',
  'sale',
  'death',
  'birth',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export const DEATH_CAUSES = [
  'disease',
  'poisoning',
  'snakebite',
  'predator',
  'accident',
  'lightning',
  'calving',
  'malnutrition',
  'unknown',
  'other',
] as const;
export type DeathCause = (typeof DEATH_CAUSES)[number];

function isFieldMovement({ kind, storedRow, payload }: WriteRequest): boolean {
  const { reason } = storedRow ?? payload;
  if (reason === 'registration') {
    return kind === 'create';
  }
  return reason === 'transfer' || reason === 'birth' || reason === 'death';
}

export const movementTable = defineTable({
  name: 'movements',
  fields: z.strictObject({
    animalIds: z.array(idSchema).min(1, 'required').max(MAX_ANIMALS_PER_MOVEMENT),
    reason: z.enum(MOVEMENT_REASONS, 'required'),
    date: calendarDateSchema,
    /** Orders the movements of one date. It is later than every one that its author had seen. */
    recordedAt: instantSchema,
    /** A null destination leaves the lot or paddock unchanged. */
    toLotId: idSchema.nullable().default(null),
    toPaddockId: idSchema.nullable().default(null),
    deathCause: z.enum(DEATH_CAUSES).nullable().default(null),
    notes: notesSchema.default(''),
  }),
  references: { animalIds: ['animals'], toLotId: ['lots'], toPaddockId: ['paddocks'] },
  immutableFields: ['animalIds', 'reason'],
  canRead: HERD_POLICY.canRead,
  canWrite: (permissions, request) =>
    canEdit(permissions, 'herd') || (canEdit(permissions, 'field') && isFieldMovement(request)),
});
export type Movement = RowOf<typeof movementTable>;
