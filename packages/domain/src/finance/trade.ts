import { z } from 'zod';

import { calendarDateSchema } from '../calendar/index.ts';
import { RuleError } from '../errors/index.ts';
import { farmSchema } from '../farms/index.ts';
import { roundToDecimals } from '../numbers/index.ts';
import { defineTable, FINANCE_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';
import { convertToCarcassArrobas, MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight/index.ts';
import { MAX_AMOUNT_CENTS, nonNegativeCentsSchema, positiveCentsSchema } from './money.ts';
import { seriesLengthSchema } from './series.ts';

export const TRADE_KINDS = ['purchase', 'sale'] as const;
export type TradeKind = (typeof TRADE_KINDS)[number];

export const PRICE_UNITS = ['arroba', 'kg', 'head'] as const;

/** Immutable, since a merge of two edits would match the entries of neither. */
export const tradeTermsSchema = z.object({
  headCount: z.int().positive(),
  priceUnit: z.enum(PRICE_UNITS, 'required'),
  unitPriceCents: positiveCentsSchema,
  /** Live weight. Null when the price is per head. */
  totalWeightKg: z
    .number('number_invalid')
    .positive('trade_weight_out_of_range')
    .nullable()
    .default(null),
  /** Null unless the price is per arroba. */
  yieldPercent: farmSchema.shape.carcassYieldPercent.nullable().default(null),
  deductionCents: nonNegativeCentsSchema.default(0),
  firstDueDate: calendarDateSchema,
  installmentCount: seriesLengthSchema.default(1),
});
type TradeTerms = z.infer<typeof tradeTermsSchema>;

export const tradeTable = defineTable({
  name: 'trades',
  fields: z.strictObject({
    kind: z.enum(TRADE_KINDS),
    ...tradeTermsSchema.shape,
    counterparty: nameSchema.nullable().default(null),
    gtaNumber: nameSchema.nullable().default(null),
  }),
  immutableFields: ['kind', ...Object.keys(tradeTermsSchema.shape)],
  ...FINANCE_POLICY,
});
export type Trade = RowOf<typeof tradeTable>;

/** One row per priced movement. Its id derives from the movement, so no two trades bill it. */
export const tradeMovementTable = defineTable({
  name: 'tradeMovements',
  fields: z.strictObject({ tradeId: idSchema, movementId: idSchema }),
  references: { tradeId: ['trades'], movementId: ['movements'] },
  immutableFields: ['tradeId', 'movementId'],
  ...FINANCE_POLICY,
});

export type TradePrice = Omit<TradeTerms, 'firstDueDate' | 'installmentCount'>;

interface TradeValue {
  /** In the unit of the price: head, live kg or carcass arrobas. */
  quantity: number;
  grossCents: number;
  netCents: number;
}

function calculateQuantity({
  priceUnit,
  headCount,
  totalWeightKg,
  yieldPercent,
}: TradePrice): number | null {
  switch (priceUnit) {
    case 'head':
      return headCount;
    case 'kg':
      return totalWeightKg;
    case 'arroba':
      return totalWeightKg === null || yieldPercent === null
        ? null
        : convertToCarcassArrobas(totalWeightKg, yieldPercent);
  }
}

/** Returns null when `price` lacks the weight or the yield that its unit needs. */
export function calculateTradeValue(price: TradePrice): TradeValue | null {
  const quantity = calculateQuantity(price);
  if (quantity === null) {
    return null;
  }
  const grossCents = roundToDecimals(quantity * price.unitPriceCents, 0);
  return { quantity, grossCents, netCents: grossCents - price.deductionCents };
}

/** Throws a `RuleError` for a price that cannot be billed. */
export function getValidTradeValue(price: TradePrice): TradeValue {
  const { priceUnit, headCount, totalWeightKg, deductionCents } = price;
  const value = calculateTradeValue(price);
  if (value === null) {
    throw new RuleError(totalWeightKg === null ? 'trade_weight_required' : 'trade_yield_required', {
      priceUnit,
    });
  }
  if (
    totalWeightKg !== null &&
    (totalWeightKg < headCount * MIN_WEIGHT_KG || totalWeightKg > headCount * MAX_WEIGHT_KG)
  ) {
    throw new RuleError('trade_weight_out_of_range', { totalWeightKg, headCount });
  }
  if (value.grossCents > MAX_AMOUNT_CENTS) {
    throw new RuleError('trade_total_too_large', { grossCents: value.grossCents });
  }
  if (value.netCents <= 0) {
    throw new RuleError('deduction_too_large', { grossCents: value.grossCents, deductionCents });
  }
  return value;
}
