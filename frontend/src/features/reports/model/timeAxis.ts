import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import type { Period } from '@aboio/domain/finance';
import { countPeriodDays, listMonthKeys } from '@aboio/domain/reports';
import { range, upperFirst } from 'es-toolkit';

import { formatDate, formatDayMonth, formatMonth, formatMonthYear, t } from '@/i18n';

const MAX_DAILY_BUCKET_COUNT = 31;

export interface TimeBucket {
  /** The prefix that the bucket's dates share: `YYYY-MM-DD` or `YYYY-MM`. */
  key: string;
  axisLabel: string;
  title: string;
}

interface TimeAxis {
  buckets: TimeBucket[];
  keyLength: number;
  getKey: (date: CalendarDate) => string;
}

function createDayBucket(key: CalendarDate): TimeBucket {
  return { key, axisLabel: formatDayMonth(key), title: formatDate(key) };
}

function createMonthBucket(key: string): TimeBucket {
  const title = t('reports.monthTitle', {
    month: upperFirst(formatMonth(key)),
    year: key.slice(0, 4),
  });
  return { key, axisLabel: formatMonthYear(key), title };
}

/** Splits a period of up to a month into days, and a longer one into months. */
export function createTimeAxis(period: Period): TimeAxis {
  const dayCount = countPeriodDays(period);
  const isDaily = dayCount <= MAX_DAILY_BUCKET_COUNT;
  const keyLength = (isDaily ? 'YYYY-MM-DD' : 'YYYY-MM').length;
  const buckets = isDaily
    ? range(dayCount).map((index) => createDayBucket(addCalendarDays(period.startDate, index)))
    : listMonthKeys(period).map(createMonthBucket);
  return { buckets, keyLength, getKey: (date) => date.slice(0, keyLength) };
}
