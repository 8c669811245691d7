import { maxBy, range } from 'es-toolkit';

import { findDateText } from './dateCells.ts';
import { matchHeader } from './headerPatterns.ts';
import { createKeyword, formatCell, type Sheet, type SheetRow } from './sheet.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;

const IDENTIFIER_SCORE = 2;
/** It heads a column of tags, but beside a number it is the category of a data row. */
const COW_PATTERN = /^(vaca|matriz)$/i;
const UNIT_PATTERN = /^(kg|@|arrobas?|lbs?|meses|anos|dias|r|kg dia|dd mm a+)$/;
const SUBHEADER_PATTERN = /^(data|peso( kg)?|gmd|dias|ganho)$/;

export interface Table {
  /** One for each column. Empty for a column with no header. */
  headers: string[];
  headerRow: SheetRow | undefined;
  rows: SheetRow[];
}

/** Returns 0 when no cell of `row` names a field. */
export function scoreHeaderRow({ cells }: Pick<SheetRow, 'cells'>): number {
  const texts = cells.map(formatCell);
  const hasNumber = texts.some((text) => /^\d+$/.test(text));
  const headers = texts.filter((text) => !(hasNumber && COW_PATTERN.test(text)));
  const fields = new Set(headers.flatMap((header) => matchHeader(header)?.field ?? []));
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

function hasOnlyKeywords(row: SheetRow | undefined, pattern: RegExp): boolean {
  const keywords = (row?.cells ?? []).map(createKeyword).filter((keyword) => keyword !== '');
  return keywords.length > 0 && keywords.every((keyword) => pattern.test(keyword));
}

/** Below the header, a row of units extends it, and a row such as `Data | Peso` replaces it. */
export function extractTable(sheet: Sheet, headerLineNumber: number | null): Table {
  const headerRow = sheet.rows.find((row) => row.lineNumber === headerLineNumber);
  const rows = sheet.rows.filter((row) => row.lineNumber > (headerLineNumber ?? 0));
  const unitRow = hasOnlyKeywords(rows[0], UNIT_PATTERN) ? rows.shift() : undefined;
  const subheaderRow = hasOnlyKeywords(rows[0], SUBHEADER_PATTERN) ? rows.shift() : undefined;
  const columnCount = rows.reduce(
    (maxCount, row) => Math.max(maxCount, row.cells.length),
    headerRow?.cells.length ?? 0,
  );
  const headers = range(columnCount).map((index) => {
    const header = formatCell(subheaderRow?.cells[index] || headerRow?.cells[index]);
    const date = subheaderRow && findDateText(formatCell(headerRow?.cells[index]));
    return `${header} ${date ?? formatCell(unitRow?.cells[index])}`.trim();
  });
  return { headers, headerRow, rows };
}

/** Finds a later column with the same header and other values, as tables side by side have. */
export function findRepeatedColumnIndex(
  { headers, rows }: Table,
  columnIndex: number,
): number | undefined {
  const keyword = createKeyword(headers[columnIndex]);
  return range(columnIndex + 1, headers.length).find(
    (index) =>
      keyword !== '' &&
      createKeyword(headers[index]) === keyword &&
      rows.some(({ cells }) => cells[index] && cells[index] !== cells[columnIndex]),
  );
}

export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** Returns the header, or the spreadsheet letters of a column that has none. */
export function getColumnName({ headers }: Table, columnIndex: number): string {
  return headers[columnIndex] || getColumnLetters(columnIndex);
}
