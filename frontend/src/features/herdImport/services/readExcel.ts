import { RuleError } from '@aboio/domain/errors';
import {
  type Cell,
  cleanCellText,
  convertDateSerial,
  MAX_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from '@aboio/domain/herdImport';
import { memoize } from 'es-toolkit';
import { type CellObject, type ParsingOptions, type Range, read, SSF, type WorkSheet } from 'xlsx';

import { assertCellCountWithinLimit } from './cellLimit';
import { inflateWorkbook } from './inflateWorkbook';

/** Raw values only: formatted text has `9.82E+14` for an EID and month/day dates. */
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** A larger workbook is probed first, so that an oversized sheet is never parsed whole. */
const MIN_PROBED_LENGTH = 8 * 1024 * 1024;
const PROBED_ROW_COUNT = MAX_SHEET_ROW_COUNT + 1000;

/** 31 December 9999. */
const MAX_DATE_SERIAL = 2_958_465;

const numberFormats = SSF as { is_date: (format: string) => boolean };

type CellConverter = (cell: CellObject | undefined) => Cell;

function createCellConverter(dateSystem: 1900 | 1904): CellConverter {
  const isDateFormat = memoize(numberFormats.is_date);
  const convertDate = memoize((serial: number) => ({
    date: convertDateSerial(serial, dateSystem),
  }));

  function convertNumber(value: number, format: string): Cell {
    if (isDateFormat(format) && value >= 0 && value <= MAX_DATE_SERIAL) {
      // Zero is what a date formula gives when it finds nothing.
      return value === 0 ? '' : convertDate(value);
    }
    // The format `000` is how a sheet shows the number 7 as the tag 007.
    const isZeroPadded = Number.isInteger(value) && /^00+$/.test(format);
    return isZeroPadded ? String(value).padStart(format.length, '0') : value;
  }

  return (cell) => {
    if (cell?.t === 'e') {
      return '#ERRO!';
    }
    if (typeof cell?.v === 'number') {
      return convertNumber(cell.v, String(cell.z ?? ''));
    }
    return cleanCellText(String(cell?.v ?? ''));
  };
}

/** A cell merged over several rows, such as a lot beside its animals, belongs to each of them. */
function fillMergedCells(rows: SheetRow[], merges: Range[]): void {
  const indexesByLineNumber = new Map(rows.map((row, index) => [row.lineNumber, index]));
  for (const { s: start, e: end } of merges) {
    const startIndex = indexesByLineNumber.get(start.r + 1) ?? rows.length;
    const [firstRow, ...laterRows] = rows.slice(startIndex, startIndex + end.r - start.r + 1);
    const cell = firstRow?.cells[start.c];
    for (const row of laterRows) {
      if (cell !== undefined && row.lineNumber <= end.r + 1) {
        row.cells[start.c] = cell;
      }
    }
  }
}

/** Visits only the rows that exist, whatever range the sheet declares. */
function listRows(worksheet: WorkSheet, convertCell: CellConverter): SheetRow[] {
  const storedRows = (worksheet['!data'] ?? []) as (CellObject[] | undefined)[];
  const rows: SheetRow[] = [];
  for (const [rowIndex, storedCells = []] of Object.entries(storedRows)) {
    const cells = Array.from(storedCells.slice(0, MAX_COLUMN_COUNT), convertCell);
    if (cells.some((cell) => cell !== '')) {
      rows.push({ lineNumber: Number(rowIndex) + 1, cells });
    }
    if (rows.length === MAX_SHEET_ROW_COUNT) {
      break;
    }
  }
  fillMergedCells(rows, worksheet['!merges'] ?? []);
  return rows;
}

function parseSheets(source: Uint8Array | string, options: ParsingOptions = {}): Sheet[] {
  const type = typeof source === 'string' ? 'string' : 'array';
  const workbook = read(source, { ...PARSING_OPTIONS, ...options, type });
  const convertCell = createCellConverter(workbook.Workbook?.WBProps?.date1904 ? 1904 : 1900);
  return workbook.SheetNames.map((name) => ({
    name,
    rows: listRows(workbook.Sheets[name] ?? {}, convertCell),
  }));
}

function parseSheetsWithinLimit(source: Uint8Array | string): Sheet[] {
  if (source.length < MIN_PROBED_LENGTH) {
    return parseSheets(source);
  }
  const probedSheets = parseSheets(source, { sheetRows: PROBED_ROW_COUNT });
  const shortSheetNames = probedSheets
    .filter((sheet) => sheet.rows.length < MAX_SHEET_ROW_COUNT)
    .map((sheet) => sheet.name);
  if (shortSheetNames.length === 0) {
    return probedSheets;
  }
  return parseSheets(source, { sheets: shortSheetNames }).map((sheet, index) =>
    shortSheetNames.includes(sheet.name) ? sheet : (probedSheets[index] ?? sheet),
  );
}

/** SheetJS throws plain errors, which differ only by their message. */
function convertReadError(error: unknown): RuleError {
  if (error instanceof RuleError) {
    return error;
  }
  const cause = String(error);
  if (/password|encrypt/i.test(cause)) {
    return new RuleError('import_file_protected', { cause });
  }
  const isOtherFormat = /unsupported|not a spreadsheet|(could not|cannot) find workbook/i.test(
    cause,
  );
  return new RuleError(isOtherFormat ? 'import_file_unsupported' : 'import_file_corrupt', {
    cause,
  });
}

/** Reads XLS, and the HTML or XML text that some systems save as `.xls`. */
export function readExcel(source: Uint8Array | string): Sheet[] {
  if (typeof source === 'string') {
    assertCellCountWithinLimit([source]);
  }
  try {
    return parseSheetsWithinLimit(source);
  } catch (error) {
    throw convertReadError(error);
  }
}

/** Reads XLSX and ODS. */
export function readZippedExcel(bytes: Uint8Array): Sheet[] {
  try {
    return parseSheetsWithinLimit(inflateWorkbook(bytes));
  } catch (error) {
    throw convertReadError(error);
  }
}
