import { z } from 'zod';

import { defineTable, type Fields, FINANCE_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';
import { TRADE_KINDS, type TradeKind } from './trade.ts';

interface DefaultCostCentre {
  name: string;
  tradeKind?: TradeKind;
  children?: DefaultCostCentre[];
}

const DEFAULT_COST_CENTRES: DefaultCostCentre[] = [
  {
    name: 'Administração',
    children: [{ name: 'Energia e internet' }, { name: 'Impostos e taxas' }],
  },
  { name: 'Compra de gado', tradeKind: 'purchase' },
  {
    name: 'Custeio do rebanho',
    children: [{ name: 'Nutrição' }, { name: 'Reprodução' }, { name: 'Sanidade' }],
  },
  {
    name: 'Estrutura',
    children: [{ name: 'Combustível' }, { name: 'Manutenção' }, { name: 'Pastagens' }],
  },
  { name: 'Mão de obra' },
  {
    name: 'Receitas',
    children: [
      { name: 'Venda de gado', tradeKind: 'sale' },
      { name: 'Venda de leite' },
      { name: 'Outras receitas' },
    ],
  },
];

function buildInitialRows(
  centres: DefaultCostCentre[],
  parentId: string | null,
  createId: () => string,
): { id: string; fields: Fields }[] {
  return centres.flatMap(({ name, tradeKind = null, children = [] }) => {
    const id = createId();
    return [
      { id, fields: { name, parentId, tradeKind, isArchived: false } },
      ...buildInitialRows(children, id, createId),
    ];
  });
}

export const costCentreTable = defineTable({
  name: 'costCentres',
  fields: z.strictObject({
    name: nameSchema,
    parentId: idSchema.nullable().default(null),
    /** Marks the centre that the entries of a purchase or sale go to, whatever its name. */
    tradeKind: z.enum(TRADE_KINDS).nullable().default(null),
    isArchived: z.boolean().default(false),
  }),
  references: { parentId: ['costCentres'] },
  createInitialRows: (createId) => buildInitialRows(DEFAULT_COST_CENTRES, null, createId),
  ...FINANCE_POLICY,
});
export type CostCentre = RowOf<typeof costCentreTable>;
