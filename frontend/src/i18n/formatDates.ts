import {
  type CalendarDate,
  countDaysBetween,
  getDateInTimeZone,
  type Instant,
} from '@aboio/domain/calendar';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { memoize, upperFirst } from 'es-toolkit';

import { UNKNOWN_VALUE } from './formatNumbers';
import { t } from './instance';

const MONTH_NAMES = t('common.monthNames', { returnObjects: true });

const getTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('pt-BR', { timeZone, hour: '2-digit', minute: '2-digit' }),
);

/** `08/01/2027` */
export function formatDate(date: CalendarDate | null | undefined): string {
  return date ? date.split('-').reverse().join('/') : UNKNOWN_VALUE;
}

/** `08/01` */
export function formatDayMonth(date: CalendarDate | null | undefined): string {
  return formatDate(date).slice(0, 5);
}

/** `janeiro`. Like the other month formatters, it also accepts `YYYY-MM`. */
export function formatMonth(date: CalendarDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? UNKNOWN_VALUE;
}

/** `Janeiro de 2027` */
export function formatMonthTitle(date: CalendarDate): string {
  return t('common.time.monthTitle', {
    month: upperFirst(formatMonth(date)),
    year: date.slice(0, 4),
  });
}

/** `jan` */
export function formatShortMonth(date: CalendarDate): string {
  return formatMonth(date).slice(0, 3);
}

/** `jan/27` */
export function formatMonthYear(date: CalendarDate): string {
  return `${formatShortMonth(date)}/${date.slice(2, 4)}`;
}

/** `14:05` */
export function formatTime(instant: Instant, timeZone: string): string {
  return getTimeFormat(timeZone).format(new Date(instant));
}

/** `08/01/2027 às 14:05` */
export function formatDateTime(instant: Instant | null | undefined, timeZone: string): string {
  if (!instant) {
    return UNKNOWN_VALUE;
  }
  return t('common.time.dateTime', {
    date: formatDate(getDateInTimeZone(new Date(instant), timeZone)),
    time: formatTime(instant, timeZone),
  });
}

/** `hoje`, `ontem`, `há 30 dias`, `amanhã` or `em 5 dias` */
export function formatRelativeDate(
  date: CalendarDate | null | undefined,
  today: CalendarDate,
): string {
  if (!date) {
    return UNKNOWN_VALUE;
  }
  const dayCount = countDaysBetween(today, date);
  return dayCount > 0
    ? t('common.time.futureDate', { count: dayCount })
    : t('common.time.pastDate', { count: Math.abs(dayCount) });
}

/** `agora`, `há 5 minutos`, `há 2 horas` or `há 3 dias` */
export function formatRelativeTime(instant: Instant | null | undefined, now: Date): string {
  if (!instant) {
    return UNKNOWN_VALUE;
  }
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(instant));
  const minuteCount = Math.floor(elapsedMs / millisecondsInMinute);
  if (minuteCount < minutesInHour) {
    return t('common.time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < minutesInDay) {
    return t('common.time.hoursAgo', { count: Math.floor(minuteCount / minutesInHour) });
  }
  return t('common.time.daysAgo', { count: Math.floor(minuteCount / minutesInDay) });
}
