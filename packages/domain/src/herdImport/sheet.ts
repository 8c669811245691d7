import type { CalendarDate } from '../calendar/index.ts';
import { normalizeText } from '../text/index.ts';

export const MAX_IMPORT_ROW_COUNT = 5000;

/** Readers stop here. The margin over `MAX_IMPORT_ROW_COUNT` is for titles and subtotals. */
export const MAX_SHEET_ROW_COUNT = 6000;

/** Columns past this count are not read. */
export const MAX_COLUMN_COUNT = 256;

/** An empty cell is an empty string. Only a workbook has number and date cells. */
export type Cell = string | number | { date: CalendarDate };

export interface SheetRow {
  /** The row number that a spreadsheet program shows. */
  lineNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Blank rows are left out. */
  rows: SheetRow[];
  /** Set for a CSV file. */
  delimiter?: string;
}

const INVISIBLE_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu;

/** `="007"` and `'007` are how exporters make a spreadsheet program keep a value as text. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(?=[\d=+@-])/;

export function cleanCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(TEXT_MARKER_PATTERN, '$1');
}

/** Returns the cell on one line, as it reads in Brazil. */
export function formatCell(cell: Cell = ''): string {
  if (typeof cell === 'object') {
    return cell.date.split('-').reverse().join('/');
  }
  return typeof cell === 'number' ? String(cell).replace('.', ',') : cell.replace(/\s+/g, ' ');
}

/** Returns the cell in lowercase, with no accents and no full-width forms. */
export function normalizeCell(cell: Cell = ''): string {
  return normalizeText(formatCell(cell).normalize('NFKC'));
}

/** Returns the words of the cell with no punctuation: `Nº do Brinco:` is `no do brinco`. */
export function createKeyword(cell: Cell = ''): string {
  return normalizeCell(cell)
    .replace(/[^a-z0-9@]+/g, ' ')
    .trim();
}
