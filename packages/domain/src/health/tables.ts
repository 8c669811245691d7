import { z } from 'zod';

import { calendarDateSchema } from '../calendar/index.ts';
import { defineTable, FIELD_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, nameSchema, notesSchema } from '../text/index.ts';

export const MAX_ANIMALS_PER_TREATMENT = 2000;
const MAX_WITHDRAWAL_DAYS = 365;
const MAX_DOSE = 10_000;

export const PRODUCT_KINDS = [
  'vaccine',
  'brucellosisVaccine',
  'dewormer',
  'ectoparasiticide',
  'antibiotic',
  'other',
] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export const DOSE_UNITS = ['ml', 'g', 'dose', 'tube'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

const withdrawalDaysSchema = z
  .int('withdrawal_out_of_range')
  .min(0, 'withdrawal_out_of_range')
  .max(MAX_WITHDRAWAL_DAYS, 'withdrawal_out_of_range');

/** A treatment copies these from its product, so editing the product changes no history. */
const labelFields = {
  doseUnit: z.enum(DOSE_UNITS, 'required'),
  meatWithdrawalDays: withdrawalDaysSchema,
  milkWithdrawalDays: withdrawalDaysSchema,
};

export const healthProductTable = defineTable({
  name: 'healthProducts',
  fields: z.strictObject({
    name: nameSchema,
    kind: z.enum(PRODUCT_KINDS, 'required'),
    ...labelFields,
  }),
  ...FIELD_POLICY,
});
export type HealthProduct = RowOf<typeof healthProductTable>;

export const treatmentTable = defineTable({
  name: 'treatments',
  fields: z.strictObject({
    productId: idSchema,
    date: calendarDateSchema,
    /** Per animal, in `doseUnit`. */
    dose: z
      .number('number_invalid')
      .positive('dose_out_of_range')
      .max(MAX_DOSE, 'dose_out_of_range')
      .nullable()
      .default(null),
    ...labelFields,
    nextDoseDate: calendarDateSchema.nullable().default(null),
    notes: notesSchema.default(''),
    /** When set, every animal weighed in this session is treated, on the date of its weighing. */
    sessionId: idSchema.nullable().default(null),
    animalIds: z.array(idSchema).max(MAX_ANIMALS_PER_TREATMENT),
  }),
  references: {
    productId: ['healthProducts'],
    sessionId: ['weighingSessions'],
    animalIds: ['animals'],
  },
  immutableFields: ['productId', 'sessionId', 'animalIds'],
  ...FIELD_POLICY,
});
export type Treatment = RowOf<typeof treatmentTable>;

export const HEALTH_TABLES = [healthProductTable, treatmentTable];
