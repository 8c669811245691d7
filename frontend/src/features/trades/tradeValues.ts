import { calendarDateSchema } from '@aboio/domain/calendar';
import {
  positiveCentsSchema,
  seriesLengthSchema,
  type TradePrice,
  tradeTermsSchema,
} from '@aboio/domain/finance';
import { roundToDecimals } from '@aboio/domain/numbers';
import { idSchema, nameSchema } from '@aboio/domain/text';
import { z } from 'zod';

import { optionalCentsSchema } from '@/features/finance/forms/optionalCentsSchema';
import type { DraftSummary } from '@/features/movements/repositories/draftRepository';

const weightSchema = tradeTermsSchema.shape.totalWeightKg.unwrap();
const yieldSchema = tradeTermsSchema.shape.yieldPercent.unwrap();

/** Discards whatever was left in a field that the price unit hides. */
const hiddenNumberSchema = z.custom<number | null>().transform(() => null);

const sharedSchema = z.object({
  unitPriceCents: positiveCentsSchema,
  deductionCents: optionalCentsSchema,
  firstDueDate: calendarDateSchema,
  installmentCount: seriesLengthSchema,
  accountId: idSchema.nullable(),
  counterparty: nameSchema.nullable(),
  gtaNumber: nameSchema.nullable(),
});

export const tradeValuesSchema = z.discriminatedUnion('priceUnit', [
  sharedSchema.extend({
    priceUnit: z.literal('arroba'),
    totalWeightKg: weightSchema,
    yieldPercent: yieldSchema,
  }),
  sharedSchema.extend({
    priceUnit: z.literal('kg'),
    totalWeightKg: weightSchema,
    yieldPercent: hiddenNumberSchema,
  }),
  sharedSchema.extend({
    priceUnit: z.literal('head'),
    totalWeightKg: hiddenNumberSchema,
    yieldPercent: hiddenNumberSchema,
  }),
]);

export type TradeValues = z.output<typeof sharedSchema> & Omit<TradePrice, 'headCount'>;

/** Counts each animal that has no weight at the average of the others. */
export function estimateTotalWeightKg({
  headCount,
  weighedCount,
  totalWeightKg,
}: DraftSummary): number | null {
  return weighedCount === 0 ? null : roundToDecimals((totalWeightKg / weighedCount) * headCount, 1);
}
