import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../calendar/index.ts';
import { roundToDecimals } from '../numbers/index.ts';
import { defineTable, FIELD_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 1500;
export const MAX_UNCONFIRMED_CHANGE_PERCENT = 30;

export const WEIGHING_SOURCES = ['manual', 'scale', 'voice'] as const;
export type WeighingSource = (typeof WEIGHING_SOURCES)[number];

export const weightKgSchema = z
  .number('number_invalid')
  .min(MIN_WEIGHT_KG, 'weight_out_of_range')
  .max(MAX_WEIGHT_KG, 'weight_out_of_range');

export function calculateWeightChangePercent(lastWeightKg: number, weightKg: number): number {
  return roundToDecimals(((weightKg - lastWeightKg) / lastWeightKg) * 100, 6);
}

export function requiresWeightConfirmation(lastWeightKg: number | null, weightKg: number): boolean {
  return (
    lastWeightKg !== null &&
    Math.abs(calculateWeightChangePercent(lastWeightKg, weightKg)) > MAX_UNCONFIRMED_CHANGE_PERCENT
  );
}

export const weighingTable = defineTable({
  name: 'weighings',
  fields: z.strictObject({
    animalId: idSchema,
    weightKg: weightKgSchema,
    /** The farm-local date. */
    date: calendarDateSchema,
    /** Orders the weighings of one date: the last one is the animal's weight on that date. */
    recordedAt: instantSchema,
    source: z.enum(WEIGHING_SOURCES),
    sessionId: idSchema.nullable().default(null),
  }),
  references: { animalId: ['animals'], sessionId: ['weighingSessions'] },
  immutableFields: ['animalId', 'date'],
  ...FIELD_POLICY,
});
export type Weighing = RowOf<typeof weighingTable>;
