import { z } from 'zod';

import { defineTable, HERD_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema } from '../text/index.ts';

export const DEFAULT_GESTATION_DAYS = 283;
const ZEBU_GESTATION_DAYS = 292;

const ZEBU_BREED_NAMES = ['Nelore', 'Brahman', 'Guzerá', 'Gir', 'Tabapuã', 'Sindi', 'Anelorado'];
const OTHER_BREED_NAMES = [
  'Angus',
  'Brangus',
  'Braford',
  'Canchim',
  'Caracu',
  'Charolês',
  'Cruzado',
  'Girolando',
  'Hereford',
  'Holandês',
  'Jersey',
  'Senepol',
  'Simental',
];

export const COMMON_BREEDS = [
  ...ZEBU_BREED_NAMES.map((name) => ({ name, gestationDays: ZEBU_GESTATION_DAYS })),
  ...OTHER_BREED_NAMES.map((name) => ({ name, gestationDays: DEFAULT_GESTATION_DAYS })),
];

export const breedTable = defineTable({
  name: 'breeds',
  fields: z.strictObject({
    name: nameSchema,
    gestationDays: z
      .int('number_invalid')
      .min(260, 'gestation_out_of_range')
      .max(330, 'gestation_out_of_range')
      .default(DEFAULT_GESTATION_DAYS),
  }),
  createInitialRows: (createId) => COMMON_BREEDS.map((fields) => ({ id: createId(), fields })),
  ...HERD_POLICY,
});
export type Breed = RowOf<typeof breedTable>;
