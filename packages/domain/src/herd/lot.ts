import { z } from 'zod';

import { defineTable, HERD_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema, normalizeText } from '../text/index.ts';

export const LOT_PURPOSES = ['cria', 'recria', 'engorda', 'leite', 'outro'] as const;
export type LotPurpose = (typeof LOT_PURPOSES)[number];

/** Returns `outro` unless `name` has exactly one purpose as a word. `Dente de leite` is an age. */
export function suggestLotPurpose(name: string): LotPurpose {
  const words = normalizeText(name)
    .replace('dente de leite', '')
    .split(/[^a-z]+/);
  const [purpose, otherPurpose] = LOT_PURPOSES.filter((candidate) => words.includes(candidate));
  return purpose && !otherPurpose ? purpose : 'outro';
}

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
