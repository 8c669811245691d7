import { addCalendarDays, type CalendarDate, calendarDateSchema } from '../calendar/index.ts';
import { type Cell, normalizeCell } from './sheet.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

const DATE_SERIAL_EPOCHS = { 1900: '1899-12-30', 1904: '1904-01-01' };

/** Portuguese, Spanish and English. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[vb]/,
  /^mar/,
  /^a[bp]r/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^(ago|aug)/,
  /^se[tp]/,
  /^o[uc]t/,
  /^nov/,
  /^(de[zc]|dic)/,
];

const TIME_PATTERN = /(t|,? )\d{1,2}[:h]\d{2}.*$/;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const COMPACT_ISO_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATOR_PATTERN = / de |[ ,./-]+/;
const MONTH_YEAR_PATTERN = /^([a-z]+\.?( de |[ /-])\d{2}(\d{2})?|\d{1,2}[./-]\d{4})$/;
const YEAR_PATTERN = /^(19|20)\d{2}$/;
const CENTURY_PIVOT_YEAR = 50;

export function convertDateSerial(serial: number, dateSystem: 1900 | 1904 = 1900): CalendarDate {
  return addCalendarDays(DATE_SERIAL_EPOCHS[dateSystem], Math.floor(serial));
}

/** Returns 0 when `text` is not the name of a month. */
function parseMonthName(text: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
}

function joinDateParts(year: string, month: string, day: string): string {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19';
  return [
    year.length === 2 ? century + year : year,
    String(parseMonthName(month) || month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
}

function convertToIsoText(text: string, dateOrder: DateOrder): string | null {
  if (SERIAL_PATTERN.test(text)) {
    return convertDateSerial(Number.parseInt(text, 10));
  }
  const parts = text.replace(COMPACT_ISO_PATTERN, '$1-$2-$3').split(SEPARATOR_PATTERN);
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return joinDateParts(first, second, third);
  }
  const isMonthFirst =
    parseMonthName(first) > 0 || (dateOrder === 'monthFirst' && parseMonthName(second) === 0);
  return isMonthFirst ? joinDateParts(third, first, second) : joinDateParts(third, second, first);
}

/** Returns null when `cell` is no date in `dateOrder`. A time of day is dropped. */
export function parseDate(cell: Cell, dateOrder: DateOrder): CalendarDate | null {
  const isoText =
    typeof cell === 'object'
      ? cell.date
      : convertToIsoText(normalizeCell(cell).replace(TIME_PATTERN, ''), dateOrder);
  return calendarDateSchema.safeParse(isoText).data ?? null;
}

/** Reads `03/2024` and `mar/24` as 1 March, as Excel does, and `2024` as the middle of the year. */
export function parsePartialDate(cell: Cell, today: CalendarDate): CalendarDate | null {
  const text = normalizeCell(cell);
  if (YEAR_PATTERN.test(text)) {
    return today.startsWith(text) ? `${text}-01-01` : `${text}-07-01`;
  }
  return MONTH_YEAR_PATTERN.test(text) ? parseDate(`1/${text}`, 'dayFirst') : null;
}

/** Returns `01/03/2024` for the header `Peso 01/03/2024`. */
export function findDateText(header: string): string | undefined {
  return /\d{1,4}[./-](\d{1,2}|[a-z]{3})[./-]\d{2,4}/i.exec(header)?.[0];
}
