import { z } from 'zod';

import { defineTable, HERD_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema } from '../text/index.ts';

export const LOT_PURPOSES = ['cria', 'recria', 'engorda', 'leite', 'outro'] as const;
export type LotPurpose = (typeof LOT_PURPOSES)[number];

export const lotTable = defineTable({
  name: 'lots',
  fields: z.strictObject({
    name: nameSchema,
    purpose: z.enum(LOT_PURPOSES, 'required'),
    active: z.boolean().default(true),
  }),
  ...HERD_POLICY,
});
export type Lot = RowOf<typeof lotTable>;
