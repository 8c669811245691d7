import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../calendar/index.ts';
import { defineTable, FIELD_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, nameSchema, notesSchema } from '../text/index.ts';

/** A younger female is a calf, and cannot be a dam. */
export const MIN_BREEDING_AGE_MONTHS = 12;
/** No check detects a younger pregnancy. */
export const MIN_PREGNANCY_DAYS = 20;
export const MAX_PREGNANCY_DAYS = 300;

export const BREEDING_EVENT_KINDS = [
  'insemination',
  'naturalService',
  'pregnancyCheck',
  'calving',
  'abortion',
  'weaning',
  'dryOff',
] as const;
export type BreedingEventKind = (typeof BREEDING_EVENT_KINDS)[number];

export const breedingEventTable = defineTable({
  name: 'breedingEvents',
  fields: z.strictObject({
    /** Always the female, also for a weaning. */
    animalId: idSchema,
    kind: z.enum(BREEDING_EVENT_KINDS, 'required'),
    date: calendarDateSchema,
    /** Orders the events of one date. */
    recordedAt: instantSchema,
    /** For a service: the bull or the semen. */
    sire: nameSchema.nullable().default(null),
    /** For a pregnancy check: its result. */
    isPregnant: z.boolean().nullable().default(null),
    /** For a positive check: the examiner's estimate of the days since conception. */
    pregnancyDays: z
      .int('pregnancy_days_out_of_range')
      .min(MIN_PREGNANCY_DAYS, 'pregnancy_days_out_of_range')
      .max(MAX_PREGNANCY_DAYS, 'pregnancy_days_out_of_range')
      .nullable()
      .default(null),
    notes: notesSchema.default(''),
  }),
  references: { animalId: ['animals'] },
  immutableFields: ['animalId', 'kind'],
  ...FIELD_POLICY,
});
export type BreedingEvent = RowOf<typeof breedingEventTable>;

export function isService(kind: BreedingEventKind): boolean {
  return kind === 'insemination' || kind === 'naturalService';
}
