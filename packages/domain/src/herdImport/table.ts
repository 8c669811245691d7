import { maxBy, range } from 'es-toolkit';

import { matchHeader } from './headerPatterns.ts';
import { createKeyword, formatCell, type Sheet, type SheetRow } from './sheet.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;

const IDENTIFIER_SCORE = 2;
const UNIT_PATTERN = /^(kg|@|arrobas?|lbs?|meses|anos|dias|r|kg dia|dd mm a+)$/;

export interface Table {
  /** One for each column. Empty for a column with no header. */
  headers: string[];
  headerRow: SheetRow | undefined;
  rows: SheetRow[];
}

/** Returns 0 when no cell of `row` names a field. */
export function scoreHeaderRow({ cells }: Pick<SheetRow, 'cells'>): number {
  const fields = new Set(cells.flatMap((cell) => matchHeader(formatCell(cell))?.field ?? []));
  return fields.size + (fields.has('tag') || fields.has('eid') ? IDENTIFIER_SCORE : 0);
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}

/** With no known header, the first of the widest rows is the header, unless it holds a number. */
export function findHeaderRow(sheet: Sheet): SheetRow | undefined {
  const candidates = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestRow = maxBy(candidates, scoreHeaderRow);
  if (bestRow && scoreHeaderRow(bestRow) > 0) {
    return bestRow;
  }
  const widestRow = maxBy(candidates, countFilledCells);
  return widestRow?.cells.some((cell) => /\d/.test(formatCell(cell))) ? undefined : widestRow;
}

function isUnitRow(row: SheetRow): boolean {
  const keywords = row.cells.map(createKeyword).filter((keyword) => keyword !== '');
  return keywords.length > 0 && keywords.every((keyword) => UNIT_PATTERN.test(keyword));
}

/** A row of units below the header becomes part of the header. */
export function extractTable(sheet: Sheet, headerLineNumber: number | null): Table {
  const headerRow = sheet.rows.find((row) => row.lineNumber === headerLineNumber);
  const rows = sheet.rows.filter((row) => row.lineNumber > (headerLineNumber ?? 0));
  const unitRow = rows[0] && isUnitRow(rows[0]) ? rows.shift() : undefined;
  const columnCount = rows.reduce(
    (maxCount, row) => Math.max(maxCount, row.cells.length),
    headerRow?.cells.length ?? 0,
  );
  const headers = range(columnCount).map((index) =>
    `${formatCell(headerRow?.cells[index])} ${formatCell(unitRow?.cells[index])}`.trim(),
  );
  return { headers, headerRow, rows };
}

function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** Returns the header, or the spreadsheet letters of a column that has none. */
export function getColumnName({ headers }: Table, columnIndex: number): string {
  return headers[columnIndex] || getColumnLetters(columnIndex);
}
