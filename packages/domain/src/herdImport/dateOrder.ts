import { uniqBy } from 'es-toolkit';

import { RuleError } from '../errors/index.ts';
import { parseDate } from './dateCells.ts';
import type { ImportField, ImportSettings } from './settings.ts';
import { formatCell } from './sheet.ts';
import { getColumnName, type Table } from './table.ts';

const DATE_FIELDS: ImportField[] = ['birthDate', 'weighingDate', 'entryDate', 'exitDate'];

/** Signs of a file saved in English: Brazilian programs write `03/01/2024`, not `3/1/2024`. */
const ENGLISH_HEADER_PATTERN = /date|dob/i;
const UNPADDED_DATE_PATTERN = /^\d\/|^\d+\/\d\//;

export interface DateLocation {
  column: string;
  lineNumber: number;
  value: string;
}

interface DateReadings extends DateLocation {
  dayFirst: string | null;
  monthFirst: string | null;
}

/** Returns, for each date column, the distinct values whose meaning depends on the order. */
function listDateReadings(table: Table, { columnFields }: ImportSettings): DateReadings[][] {
  const columnIndexes = columnFields.flatMap((field, index) =>
    field && DATE_FIELDS.includes(field) ? index : [],
  );
  return columnIndexes.map((index) =>
    uniqBy(table.rows, (row) => row.cells[index])
      .filter(({ cells }) => typeof cells[index] === 'string')
      .map(({ cells, lineNumber }) => ({
        column: getColumnName(table, index),
        lineNumber,
        value: formatCell(cells[index]),
        dayFirst: parseDate(cells[index] ?? '', 'dayFirst'),
        monthFirst: parseDate(cells[index] ?? '', 'monthFirst'),
      }))
      .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst),
  );
}

/** One `7/25/2018` means that `6/12/2018` is June too, unless more dates prove it to be a typo. */
export function assertDateOrder(table: Table, settings: ImportSettings): void {
  if (settings.dateOrder === 'monthFirst') {
    return;
  }
  for (const readings of listDateReadings(table, settings)) {
    const monthFirstDates = readings.filter(({ dayFirst }) => dayFirst === null);
    const dayFirstDates = readings.filter(({ monthFirst }) => monthFirst === null);
    if (monthFirstDates[0] && monthFirstDates.length >= dayFirstDates.length) {
      const { column, lineNumber, value } = monthFirstDates[0];
      throw new RuleError('import_dates_month_first', { column, lineNumber, value });
    }
  }
}

/** Returns a date read as day/month in a sheet that looks English and has no proof of that order. */
export function findAmbiguousDate(
  table: Table,
  settings: ImportSettings,
): DateLocation | undefined {
  const readings =
    settings.dateOrder === 'dayFirst' ? listDateReadings(table, settings).flat() : [];
  if (readings.some(({ monthFirst }) => monthFirst === null)) {
    return undefined;
  }
  return readings.find(
    ({ column, value }) => ENGLISH_HEADER_PATTERN.test(column) || UNPADDED_DATE_PATTERN.test(value),
  );
}
