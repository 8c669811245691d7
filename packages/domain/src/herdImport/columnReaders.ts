import { memoize } from 'es-toolkit';

import type { CalendarDate } from '../calendar/index.ts';
import { parseDate, parsePartialDate } from './dateCells.ts';
import { RowError } from './RowError.ts';
import type { ImportSettings } from './settings.ts';
import { type Cell, formatCell, type SheetRow } from './sheet.ts';
import { getColumnName, type Table } from './table.ts';
import { isPlaceholder } from './valueCells.ts';

const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|[A-ZÚ/0¡¿]+[!?]|#+)$/;

export interface ParseContext {
  table: Table;
  settings: ImportSettings;
  today: CalendarDate;
}

/** Returns undefined for a blank cell or a placeholder, and throws a `RowError` for a bad one. */
export type ColumnReader<Value> = (row: SheetRow) => Value | undefined;

/** A `columnIndex` of -1 gives a reader of a column that is always blank. */
export function createColumnReader<Value>(
  table: Table,
  columnIndex: number,
  parseCell: (cell: Cell) => Value,
): ColumnReader<Value> {
  function readCell(cell: Cell): Value | undefined {
    try {
      if (typeof cell === 'string' && FORMULA_ERROR_PATTERN.test(cell)) {
        throw new RowError('formula_error');
      }
      return isPlaceholder(cell) ? undefined : parseCell(cell);
    } catch (error) {
      const parameters = { column: getColumnName(table, columnIndex), value: formatCell(cell) };
      throw error instanceof RowError ? new RowError(error.code, parameters) : error;
    }
  }

  // Most columns repeat a few values over thousands of rows.
  const readCachedCell = memoize(readCell);
  return (row) => readCachedCell(row.cells[columnIndex] ?? '');
}

function validateDate(date: CalendarDate | null, today: CalendarDate): CalendarDate {
  if (date === null) {
    throw new RowError('date_invalid');
  }
  if (date > today) {
    throw new RowError('date_in_future');
  }
  return date;
}

export function createDateReader(
  { table, settings, today }: ParseContext,
  columnIndex: number,
): ColumnReader<CalendarDate> {
  return createColumnReader(table, columnIndex, (cell) =>
    validateDate(parseDate(cell, settings.dateOrder), today),
  );
}

/** A birth given as a month or a year is an estimate. */
export function createBirthReader(
  { table, settings, today }: ParseContext,
  columnIndex: number,
): ColumnReader<{ birthDate: CalendarDate; isBirthDateEstimated: boolean }> {
  return createColumnReader(table, columnIndex, (cell) => {
    const exactDate = parseDate(cell, settings.dateOrder);
    const birthDate = validateDate(exactDate ?? parsePartialDate(cell, today), today);
    return { birthDate, isBirthDateEstimated: exactDate === null };
  });
}
