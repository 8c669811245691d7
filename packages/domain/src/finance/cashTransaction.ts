import { z } from 'zod';

import { calendarDateSchema } from '../calendar/index.ts';
import { defineTable, FINANCE_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import {
  CLASSIFICATION_REFERENCES,
  classificationSchema,
  descriptionSchema,
} from './classification.ts';
import { nonNegativeCentsSchema, positiveCentsSchema, signedCentsSchema } from './money.ts';

export const cashTransactionTable = defineTable({
  name: 'cashTransactions',
  fields: z.strictObject({
    accountId: idSchema,
    /** Negative when the money leaves the account. Includes the interest and the discount. */
    amountCents: signedCentsSchema.refine((cents) => cents !== 0, 'amount_not_positive'),
    date: calendarDateSchema,
    description: descriptionSchema,
    ...classificationSchema.shape,
    /** Set on a settlement, which is classified by its entry. Deleting the row reverses it. */
    entryId: idSchema.nullable().default(null),
    interestCents: nonNegativeCentsSchema.default(0),
    discountCents: nonNegativeCentsSchema.default(0),
    /** Shared by the debit and the credit of a transfer between accounts. */
    transferId: idSchema.nullable().default(null),
  }),
  references: {
    ...CLASSIFICATION_REFERENCES,
    accountId: ['financialAccounts'],
    entryId: ['entries'],
  },
  immutableFields: ['entryId', 'interestCents', 'discountCents', 'transferId'],
  ...FINANCE_POLICY,
});
export type CashTransaction = RowOf<typeof cashTransactionTable>;

export const transferSchema = z
  .object({
    fromAccountId: idSchema,
    toAccountId: idSchema,
    amountCents: positiveCentsSchema,
    date: calendarDateSchema,
    description: descriptionSchema,
  })
  .refine(({ fromAccountId, toAccountId }) => fromAccountId !== toAccountId, {
    path: ['toAccountId'],
    message: 'transfer_same_account',
  });
export type TransferInput = z.infer<typeof transferSchema>;

export interface SettlementAmounts {
  /** The part of the entry's amount that the settlement covers. */
  principalCents: number;
  interestCents: number;
  discountCents: number;
}

/** Returns the unsigned amount that enters or leaves the account. */
export function calculateSettlementCents({
  principalCents,
  interestCents,
  discountCents,
}: SettlementAmounts): number {
  return principalCents + interestCents - discountCents;
}
