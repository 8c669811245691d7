import type { Category, LotPurpose, Sex } from '@aboio/domain/herd';

// A full-cycle beef ranch. Every `day` counts back from today.

export const HISTORY_DAY_COUNT = 545;
export const PLANNED_HEAD_COUNT = 1200;

export const LOT_PLANS = {
  'Cria 1': { purpose: 'cria', weighingIntervalDays: 75, gainKgPerDay: 0.72 },
  'Cria 2': { purpose: 'cria', weighingIntervalDays: 75, gainKgPerDay: 0.68 },
  Novilhas: { purpose: 'recria', weighingIntervalDays: 42, gainKgPerDay: 0.42 },
  'Recria 1': { purpose: 'recria', weighingIntervalDays: 35, gainKgPerDay: 0.52 },
  'Recria 2': { purpose: 'recria', weighingIntervalDays: 30, gainKgPerDay: 0.58 },
  'Engorda 1': { purpose: 'engorda', weighingIntervalDays: 30, gainKgPerDay: 0.95 },
  'Engorda 2': { purpose: 'engorda', weighingIntervalDays: 28, gainKgPerDay: 0.86 },
} satisfies Record<
  string,
  { purpose: LotPurpose; weighingIntervalDays: number; gainKgPerDay: number }
>;

export type LotName = keyof typeof LOT_PLANS;

export interface CohortPlan {
  headCount: number;
  entryReason: 'registration' | 'purchase' | 'birth';
  /** Births spread over the 90 days that follow. */
  entryDay: number;
  entryLot: LotName;
  entryWeightKg: number;
  entryAgeMonths: [min: number, max: number];
  sex: Sex;
  /** The category today, or at the sale. */
  category: Category;
  breedNames: string[];
  origin?: string;
  isAdult?: boolean;
  transfer?: { day: number; lot: LotName };
  saleDay?: number;
}

const COWS = {
  entryReason: 'registration',
  entryDay: HISTORY_DAY_COUNT,
  entryWeightKg: 445,
  entryAgeMonths: [38, 110],
  sex: 'F',
  category: 'vaca',
  breedNames: ['Nelore'],
  isAdult: true,
} satisfies Partial<CohortPlan>;
const BULLS = {
  ...COWS,
  entryWeightKg: 790,
  sex: 'M',
  category: 'touro',
} satisfies Partial<CohortPlan>;
const CALVES = {
  entryReason: 'birth',
  entryWeightKg: 32,
  entryAgeMonths: [0, 0],
  category: 'bezerro',
  breedNames: ['Nelore', 'Nelore', 'Cruzado'],
} satisfies Partial<CohortPlan>;
const STEERS = {
  entryReason: 'purchase',
  entryLot: 'Recria 2',
  entryAgeMonths: [15, 19],
  sex: 'M',
  category: 'boi',
  breedNames: ['Nelore', 'Nelore', 'Nelore', 'Angus', 'Guzerá'],
} satisfies Partial<CohortPlan>;

export const COHORT_PLANS: CohortPlan[] = [
  {
    ...STEERS,
    headCount: 188,
    entryDay: 320,
    entryWeightKg: 255,
    origin: 'Leilão regional',
    transfer: { day: 128, lot: 'Engorda 1' },
  },
  {
    ...STEERS,
    headCount: 92,
    entryDay: 205,
    entryWeightKg: 275,
    entryAgeMonths: [19, 22],
    origin: 'Fazenda Santa Rita',
    transfer: { day: 52, lot: 'Engorda 2' },
  },
  {
    ...STEERS,
    headCount: 118,
    entryDay: 84,
    entryWeightKg: 240,
    category: 'garrote',
    origin: 'Fazenda Três Barras',
  },
  {
    ...STEERS,
    headCount: 110,
    entryReason: 'registration',
    entryDay: HISTORY_DAY_COUNT,
    entryLot: 'Engorda 1',
    entryWeightKg: 330,
    entryAgeMonths: [22, 26],
    saleDay: 312,
  },
  {
    ...STEERS,
    headCount: 130,
    entryDay: 470,
    entryWeightKg: 250,
    origin: 'Fazenda Santa Rita',
    transfer: { day: 262, lot: 'Engorda 2' },
    saleDay: 66,
  },
  {
    ...STEERS,
    headCount: 60,
    entryDay: 400,
    entryWeightKg: 270,
    origin: 'Leilão regional',
    transfer: { day: 160, lot: 'Engorda 1' },
    saleDay: 12,
  },
  { ...COWS, headCount: 170, entryLot: 'Cria 1' },
  { ...COWS, headCount: 150, entryLot: 'Cria 2' },
  { ...BULLS, headCount: 6, entryLot: 'Cria 1' },
  { ...BULLS, headCount: 5, entryLot: 'Cria 2' },
  {
    ...CALVES,
    headCount: 124,
    entryDay: 520,
    entryLot: 'Cria 1',
    sex: 'M',
    category: 'garrote',
    transfer: { day: 235, lot: 'Recria 1' },
  },
  {
    ...CALVES,
    headCount: 116,
    entryDay: 520,
    entryLot: 'Cria 2',
    sex: 'F',
    category: 'novilha',
    transfer: { day: 235, lot: 'Novilhas' },
  },
  { ...CALVES, headCount: 68, entryDay: 150, entryLot: 'Cria 1', sex: 'M' },
  { ...CALVES, headCount: 64, entryDay: 150, entryLot: 'Cria 1', sex: 'F' },
  { ...CALVES, headCount: 58, entryDay: 150, entryLot: 'Cria 2', sex: 'M' },
  { ...CALVES, headCount: 60, entryDay: 150, entryLot: 'Cria 2', sex: 'F' },
];
