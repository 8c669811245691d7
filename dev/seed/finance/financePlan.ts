import type { EntryKind } from '@aboio/domain/finance';
import type { LotPurpose } from '@aboio/domain/herd';

// Amounts are for the planned herd, and scale with the head count.

interface PlannedItem {
  description: string;
  costCentreName: string;
  amountCents: number;
  counterparty?: string;
  linkType?: 'activity';
  activity?: string;
}

interface RecurringItem extends PlannedItem {
  /** A cash expense has no entry. */
  kind: EntryKind | 'cashExpense';
  dayOfMonth: number;
  /** From 1 to 12. The default is every month. */
  months?: number[];
}

export const RECURRING_ITEMS: RecurringItem[] = [
  {
    kind: 'payable',
    description: 'Folha de pagamento',
    costCentreName: 'Mão de obra',
    amountCents: 1_480_000,
    dayOfMonth: 5,
  },
  {
    kind: 'payable',
    description: 'INSS e FGTS',
    costCentreName: 'Mão de obra',
    amountCents: 295_000,
    dayOfMonth: 20,
  },
  {
    kind: 'payable',
    description: 'Energia elétrica',
    costCentreName: 'Energia e internet',
    amountCents: 168_000,
    dayOfMonth: 18,
  },
  {
    kind: 'payable',
    description: 'Contabilidade',
    costCentreName: 'Administração',
    amountCents: 120_000,
    dayOfMonth: 25,
    counterparty: 'Escritório contábil',
  },
  {
    kind: 'payable',
    description: 'ITR',
    costCentreName: 'Impostos e taxas',
    amountCents: 940_000,
    dayOfMonth: 28,
    months: [9],
  },
  {
    kind: 'payable',
    description: 'Sêmen e protocolos de IATF',
    costCentreName: 'Reprodução',
    amountCents: 1_150_000,
    dayOfMonth: 14,
    months: [11, 12],
    linkType: 'activity',
    activity: 'Cria',
    counterparty: 'Central de genética',
  },
  {
    kind: 'payable',
    description: 'Calcário e adubo',
    costCentreName: 'Pastagens',
    amountCents: 2_650_000,
    dayOfMonth: 22,
    months: [2, 10],
    linkType: 'activity',
    activity: 'Recria',
    counterparty: 'Cooperativa',
  },
  {
    kind: 'payable',
    description: 'Corte e enfardamento',
    costCentreName: 'Pastagens',
    amountCents: 980_000,
    dayOfMonth: 9,
    months: [3, 4],
    linkType: 'activity',
    activity: 'Feno',
  },
  {
    kind: 'receivable',
    description: 'Venda de feno',
    costCentreName: 'Outras receitas',
    amountCents: 1_420_000,
    dayOfMonth: 16,
    months: [6, 7, 8],
    linkType: 'activity',
    activity: 'Feno',
    counterparty: 'Haras vizinho',
  },
  {
    kind: 'receivable',
    description: 'Arrendamento para eucalipto',
    costCentreName: 'Outras receitas',
    amountCents: 3_100_000,
    dayOfMonth: 3,
    linkType: 'activity',
    activity: 'Arrendamento',
    counterparty: 'Florestal do Cerrado',
  },
  {
    kind: 'cashExpense',
    description: 'Diesel do trator',
    costCentreName: 'Combustível',
    amountCents: 185_000,
    dayOfMonth: 4,
  },
  {
    kind: 'cashExpense',
    description: 'Arame e grampos',
    costCentreName: 'Manutenção',
    amountCents: 74_000,
    dayOfMonth: 13,
  },
  {
    kind: 'cashExpense',
    description: 'Diárias de peão',
    costCentreName: 'Mão de obra',
    amountCents: 96_000,
    dayOfMonth: 24,
  },
];

export const UPCOMING_BILLS: (PlannedItem & { daysUntilDue: number })[] = [
  {
    description: 'Conserto da bomba',
    costCentreName: 'Manutenção',
    amountCents: 138_000,
    daysUntilDue: -6,
  },
  {
    description: 'Milho moído',
    costCentreName: 'Nutrição',
    amountCents: 2_860_000,
    daysUntilDue: 0,
    linkType: 'activity',
    activity: 'Engorda',
  },
  { description: 'Vacinas', costCentreName: 'Sanidade', amountCents: 325_000, daysUntilDue: 4 },
  {
    description: 'Reforma da cerca',
    costCentreName: 'Manutenção',
    amountCents: 600_000,
    daysUntilDue: 6,
  },
];

export const NUTRITION_BY_PURPOSE: Record<
  LotPurpose,
  { description: string; monthlyCentsPerHead: number }
> = {
  cria: { description: 'Sal mineral', monthlyCentsPerHead: 1100 },
  recria: { description: 'Proteinado', monthlyCentsPerHead: 2400 },
  engorda: { description: 'Ração de engorda', monthlyCentsPerHead: 9500 },
  leite: { description: 'Ração de lactação', monthlyCentsPerHead: 28_000 },
  outro: { description: 'Sal mineral', monthlyCentsPerHead: 1100 },
};

export const VACCINATION_MONTHS = [5, 11];
export const VACCINATION_CENTS_PER_HEAD = 1250;
export const MONTHLY_WITHDRAWAL_CENTS = 400_000;
