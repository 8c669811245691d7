import { calendarDateSchema, countDaysBetween } from '@aboio/domain/calendar';
import { roundToDecimals } from '@aboio/domain/numbers';

import type { OutputColumn, OutputSheet, OutputValue } from './outputSheet';

const DATE_SERIAL_EPOCH = '1899-12-30';
const MAX_DECIMAL_COUNT = 6;

export interface OutputCell {
  /** What an XLSX cell stores. An empty cell has only its format. */
  value: string | number | null;
  numberFormat: string;
  /** What a Brazilian CSV field holds: a decimal comma and no thousands separator. */
  text: string;
}

function buildTextCell(text: string): OutputCell {
  return { value: text, numberFormat: '@', text };
}

function buildEmptyCell({ type }: OutputColumn): OutputCell {
  return { value: null, numberFormat: type === 'text' ? '@' : 'General', text: '' };
}

function formatCsvNumber(value: number, decimalCount?: number): string {
  const rounded = roundToDecimals(value, decimalCount ?? MAX_DECIMAL_COUNT);
  const text = decimalCount === undefined ? String(rounded) : rounded.toFixed(decimalCount);
  return text.replace('.', ',');
}

function buildDecimalFormat(decimalCount: number): string {
  return decimalCount === 0 ? '#,##0' : `#,##0.${'0'.repeat(decimalCount)}`;
}

function buildNumberCell(value: number, { type, decimalCount }: OutputColumn): OutputCell {
  switch (type) {
    case 'currency':
      return {
        value: value / 100,
        numberFormat: '"R$" #,##0.00;-"R$" #,##0.00',
        text: formatCsvNumber(value / 100, 2),
      };
    case 'percent':
      return {
        value,
        numberFormat: `${buildDecimalFormat(decimalCount ?? 1)}%`,
        text: `${formatCsvNumber(value * 100, decimalCount ?? 1)}%`,
      };
    case 'number':
      return {
        value,
        numberFormat: decimalCount === undefined ? 'General' : buildDecimalFormat(decimalCount),
        text: formatCsvNumber(value, decimalCount),
      };
    case 'text':
    case 'date':
      return buildTextCell(String(value));
  }
}

function buildCell(value: OutputValue, column: OutputColumn): OutputCell {
  if (value === null || value === '') {
    return buildEmptyCell(column);
  }
  if (typeof value === 'number') {
    return Number.isFinite(value) ? buildNumberCell(value, column) : buildEmptyCell(column);
  }
  if (column.type === 'date' && calendarDateSchema.safeParse(value).success) {
    // An integer serial has no time zone, whereas a `Date` lands a day early west of Greenwich.
    return {
      value: countDaysBetween(DATE_SERIAL_EPOCH, value),
      numberFormat: 'dd/mm/yyyy',
      text: value.split('-').reverse().join('/'),
    };
  }
  return buildTextCell(value);
}

/** Returns the title lines, the header row and the data rows, in that order. */
export function buildCellRows(sheet: OutputSheet): OutputCell[][] {
  const { titleLines = [], columns, rows } = sheet;
  return [
    ...titleLines.map((line) => [buildTextCell(line)]),
    columns.map((column) => buildTextCell(column.header)),
    ...rows.map((row) => columns.map((column, index) => buildCell(row[index] ?? null, column))),
  ];
}
