import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendar/index.ts';

/** Both dates are included. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const UNBOUNDED_PERIOD: Period = { startDate: '0000-01-01', endDate: '9999-12-31' };

export function getMonthPeriod(date: CalendarDate): Period {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addCalendarDays(addCalendarMonths(startDate, 1), -1) };
}

/** The safra, from July to June, that contains `date`. */
export function getCropYearPeriod(date: CalendarDate): Period {
  const startYear = Number(addCalendarMonths(date, -6).slice(0, 4));
  return { startDate: `${startYear}-07-01`, endDate: `${startYear + 1}-06-30` };
}
