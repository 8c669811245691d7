import { z } from 'zod';

import { defineTable, FINANCE_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema } from '../text/index.ts';
import { signedCentsSchema } from './money.ts';

export const ACCOUNT_TYPES = ['bank', 'cash'] as const;

export const financialAccountTable = defineTable({
  name: 'financialAccounts',
  fields: z.strictObject({
    name: nameSchema,
    type: z.enum(ACCOUNT_TYPES, 'required'),
    openingBalanceCents: signedCentsSchema.default(0),
    isArchived: z.boolean().default(false),
  }),
  createInitialRows: (createId) => [
    {
      id: createId(),
      fields: { name: 'Caixa da fazenda', type: 'cash', openingBalanceCents: 0, isArchived: false },
    },
  ],
  ...FINANCE_POLICY,
});
export type FinancialAccount = RowOf<typeof financialAccountTable>;
