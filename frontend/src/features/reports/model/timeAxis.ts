import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { getMonthPeriod, type Period } from '@aboio/domain/finance';
import { countPeriodDays, listMonthKeys } from '@aboio/domain/reports';
import { range } from 'es-toolkit';

import { formatDate, formatDayMonth, formatMonthTitle, formatMonthYear } from '@/i18n';

const DEFAULT_MAX_DAY_COUNT = 31;

export interface TimeBucket {
  /** The prefix that the bucket's dates share: `YYYY-MM-DD` or `YYYY-MM`. */
  key: string;
  axisLabel: string;
  title: string;
  /** The bucket's dates that are inside the axis. */
  period: Period;
}

interface TimeAxis {
  buckets: TimeBucket[];
  keyLength: number;
  getKey: (date: CalendarDate) => string;
}

function createDayBucket(key: CalendarDate): TimeBucket {
  return {
    key,
    axisLabel: formatDayMonth(key),
    title: formatDate(key),
    period: { startDate: key, endDate: key },
  };
}

function createMonthBucket(key: string, axisPeriod: Period): TimeBucket {
  const { startDate, endDate } = getMonthPeriod(`${key}-01`);
  return {
    key,
    axisLabel: formatMonthYear(key),
    title: formatMonthTitle(startDate),
    period: {
      startDate: startDate > axisPeriod.startDate ? startDate : axisPeriod.startDate,
      endDate: endDate < axisPeriod.endDate ? endDate : axisPeriod.endDate,
    },
  };
}

/** Splits a period of up to `maxDayCount` days into days, and a longer one into months. */
export function createTimeAxis(period: Period, maxDayCount = DEFAULT_MAX_DAY_COUNT): TimeAxis {
  const dayCount = countPeriodDays(period);
  const isDaily = dayCount <= maxDayCount;
  const keyLength = (isDaily ? 'YYYY-MM-DD' : 'YYYY-MM').length;
  const buckets = isDaily
    ? range(dayCount).map((index) => createDayBucket(addCalendarDays(period.startDate, index)))
    : listMonthKeys(period).map((key) => createMonthBucket(key, period));
  return { buckets, keyLength, getKey: (date) => date.slice(0, keyLength) };
}
