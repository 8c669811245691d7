import { memoize } from 'es-toolkit';

import type { CalendarDate } from './calendarDate.ts';

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('pt-BR', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    }),
);

/** Reorders the `dd/mm/yyyy` text, because Hermes on iOS has no `formatToParts`. */
export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  return getDateFormat(timeZone).format(instant).split('/').reverse().join('-');
}
