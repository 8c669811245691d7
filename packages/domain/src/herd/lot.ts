import { z } from 'zod';

import { defineTable, HERD_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema, normalizeText } from '../text/index.ts';

export const LOT_PURPOSES = ['cria', 'recria', 'engorda', 'leite', 'outro'] as const;
export type LotPurpose = (typeof LOT_PURPOSES)[number];

/** `Dente de leite` is an age. */
const PURPOSE_PATTERNS: [LotPurpose, RegExp][] = [
  ['cria', /\b(cria|matriz(es)?)\b/],
  ['recria', /\b(recria|desmama(d[ao]s)?|sobreano)\b/],
  ['engorda', /\b(engorda|(semi)?confinamento|terminacao)\b/],
  ['leite', /\b((?<!dente de )leite|leiteir[ao]s?|lactacao|ordenha)\b/],
];

/** Returns undefined when the words of `name` tell no purpose, or several. */
export function findLotPurposeInName(name: string): LotPurpose | undefined {
  const words = normalizeText(name).replace(/[^a-z]+/g, ' ');
  const matches = PURPOSE_PATTERNS.filter(([, pattern]) => pattern.test(words));
  return matches.length === 1 ? matches[0]?.[0] : undefined;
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
