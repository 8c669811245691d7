import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { z } from 'zod';

import type { AnimalFilter } from './repositories/animalListRepository';

const MAX_BOUND = 9999;

const boundSchema = z
  .number('number_invalid')
  .min(0, 'number_invalid')
  .max(MAX_BOUND, 'number_invalid')
  .nullable();

/** Both bounds are inclusive. A null one leaves that side open. */
export const numberRangeSchema = z
  .object({ min: boundSchema, max: boundSchema })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'range_reversed',
  });

export type NumberRange = z.infer<typeof numberRangeSchema>;

export const OPEN_RANGE: NumberRange = { min: null, max: null };

/** Returns the birth dates of the animals whose completed months are within the range. */
export function convertToBirthDateRange(
  { min, max }: NumberRange,
  today: CalendarDate,
): Pick<AnimalFilter, 'minBirthDate' | 'maxBirthDate'> {
  return {
    minBirthDate:
      max === null ? null : addCalendarDays(addCalendarMonths(today, -Math.floor(max) - 1), 1),
    maxBirthDate: min === null ? null : addCalendarMonths(today, -Math.ceil(min)),
  };
}
