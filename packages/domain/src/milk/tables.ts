import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../calendar/index.ts';
import { defineTable, FIELD_POLICY } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';

// A row's id derives from what it measures, so two offline phones create the same row and the
// server keeps one. A deleted id cannot be reused, so a cleared entry has a null `volumeLitres`.

const MAX_MILKING_LITRES = 60;
const MAX_TANK_LITRES = 200_000;

export const MILKING_SHIFTS = ['morning', 'afternoon', 'night'] as const;
export type MilkingShift = (typeof MILKING_SHIFTS)[number];

function createVolumeSchema(maxLitres: number, errorCode: string): z.ZodNullable<z.ZodNumber> {
  return z.number('number_invalid').min(0, errorCode).max(maxLitres, errorCode).nullable();
}

export const milkingTable = defineTable({
  name: 'milkings',
  fields: z.strictObject({
    animalId: idSchema,
    date: calendarDateSchema,
    shift: z.enum(MILKING_SHIFTS, 'required'),
    volumeLitres: createVolumeSchema(MAX_MILKING_LITRES, 'milking_volume_out_of_range'),
  }),
  references: { animalId: ['animals'] },
  immutableFields: ['animalId', 'date', 'shift'],
  ...FIELD_POLICY,
});

export const tankTotalTable = defineTable({
  name: 'tankTotals',
  fields: z.strictObject({
    date: calendarDateSchema,
    volumeLitres: createVolumeSchema(MAX_TANK_LITRES, 'tank_volume_out_of_range'),
  }),
  immutableFields: ['date'],
  ...FIELD_POLICY,
});

export const MILK_TABLES = [milkingTable, tankTotalTable];

export function deriveMilkingId(animalId: string, date: CalendarDate, shift: MilkingShift): string {
  return createNameBasedId(`milking:${date}:${shift}`, animalId);
}

export function deriveTankTotalId(farmId: string, date: CalendarDate): string {
  return createNameBasedId(`tankTotal:${date}`, farmId);
}
