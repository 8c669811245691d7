import type { CellObject, ColInfo } from 'xlsx';

import { buildCellRows, type OutputCell } from './outputCell';
import type { OutputSheet } from './outputSheet';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MAX_SHEET_NAME_LENGTH = 31;
const MAX_COLUMN_WIDTH = 60;
/** Room for what `OutputCell.text` lacks: "R$", thousands separators and the filter button. */
const COLUMN_PADDING = 6;

function buildCellObject(cell: OutputCell): CellObject {
  if (cell.value === null) {
    return { t: 'z', z: cell.numberFormat };
  }
  return { t: typeof cell.value === 'number' ? 'n' : 's', v: cell.value, z: cell.numberFormat };
}

function measureColumn(rows: OutputCell[][], columnIndex: number): ColInfo {
  const maxLength = rows.reduce((max, row) => Math.max(max, row[columnIndex]?.text.length ?? 0), 0);
  return { wch: Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH) };
}

/** Excel refuses a sheet name that is long, repeated in any letter case, or has `\/?*[]:`. */
function buildSheetName(name: string, usedNames: string[]): string {
  const baseName = name.replace(/[\\/?*[\]:']/g, '-');
  const usedKeys = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  let sheetName = baseName.slice(0, MAX_SHEET_NAME_LENGTH);
  for (let copyNumber = 2; usedKeys.has(sheetName.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    sheetName = baseName.slice(0, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
  }
  return sheetName;
}

/** Writes typed cells and no formulas, so users' text is never evaluated. */
export async function writeXlsx(sheets: OutputSheet[]): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    const rows = buildCellRows(sheet);
    const headerIndex = sheet.titleLines?.length ?? 0;
    const tableRows = rows.slice(headerIndex);
    const lastCell = { r: rows.length - 1, c: sheet.columns.length - 1 };
    const worksheet = {
      '!data': rows.map((row) => row.map(buildCellObject)),
      '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
      '!cols': sheet.columns.map((_column, index) => measureColumn(tableRows, index)),
      '!autofilter': { ref: utils.encode_range({ r: headerIndex, c: 0 }, lastCell) },
    };
    utils.book_append_sheet(workbook, worksheet, buildSheetName(sheet.name, workbook.SheetNames));
  }
  // With no `Buffer`, as in Hermes, this type gives a Uint8Array. `array` converts through a string.
  const options = { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as Uint8Array);
}
