import { z } from 'zod';

import { addCalendarMonths, type CalendarDate } from '../calendar/index.ts';
import { splitCentsEvenly } from './money.ts';

export const MAX_SERIES_LENGTH = 120;

/** `installments` divides the amount among the entries. `monthly` repeats it. */
export const SERIES_KINDS = ['installments', 'monthly'] as const;
type SeriesKind = (typeof SERIES_KINDS)[number];

export const seriesLengthSchema = z
  .int('series_length_out_of_range')
  .min(1, 'series_length_out_of_range')
  .max(MAX_SERIES_LENGTH, 'series_length_out_of_range');

interface ScheduledAmount {
  amountCents: number;
  dueDate: CalendarDate;
}

export interface SeriesTerms extends ScheduledAmount {
  seriesKind: SeriesKind;
  seriesLength: number;
}

/** Each date counts from the first one, so 31/01 is followed by 28/02 and then 31/03. */
export function scheduleSeries({
  amountCents,
  dueDate,
  seriesKind,
  seriesLength,
}: SeriesTerms): ScheduledAmount[] {
  if (!seriesLengthSchema.safeParse(seriesLength).success) {
    throw new RangeError(
      `seriesLength must be between 1 and ${MAX_SERIES_LENGTH}, received ${seriesLength}`,
    );
  }
  return splitCentsEvenly(amountCents, seriesLength).map((installmentCents, index) => ({
    amountCents: seriesKind === 'installments' ? installmentCents : amountCents,
    dueDate: addCalendarMonths(dueDate, index),
  }));
}
