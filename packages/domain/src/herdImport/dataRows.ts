import { RuleError } from '../errors/index.ts';
import { RowError } from './RowError.ts';
import type { ImportSettings } from './settings.ts';
import {
  createKeyword,
  formatCell,
  MAX_IMPORT_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet.ts';
import { countFilledCells, type Table } from './table.ts';

const TOTAL_PATTERN = /^(sub-? ?|grand )?tota(l|is|les|ls)\b/i;

/** Unlike "Total", these are also names of lots and cows. */
const STATISTIC_PATTERN =
  /^((peso )?m[eé]di[ao]s?|soma|suma?|promedio|average|quantidade|qtde?)\b| total$/i;

const COMMENT_PATTERN = /: |(\S+ ){2}\S/;
/** A heading or a count between groups of rows, such as `LOTE 1`, `Vacas secas` or `40 cabeças`. */
const SECTION_PATTERN =
  /^(\d+ )?(lote|pasto|piquete|curral|retiro|invernada|fazenda|gado|cab|cabecas|animais|machos|femeas|vacas|matrizes|novilh[ao]s|bezerr[ao]s|garrotes|bois|touros)\b/;
const RULED_LINE_PATTERN = /^[-=_*`~ ]*$/;

function isSummaryRow({ cells }: SheetRow, identifier: string): boolean {
  const label = formatCell(cells.find((cell) => cell !== ''));
  return (
    TOTAL_PATTERN.test(label) ||
    TOTAL_PATTERN.test(identifier) ||
    STATISTIC_PATTERN.test(identifier || label)
  );
}

/** Leaves out totals, repeated headers, ruled lines, and rows with values only in ignored columns. */
export function listDataRows(sheet: Sheet, table: Table, settings: ImportSettings): SheetRow[] {
  const { columnFields } = settings;

  function getIdentifier({ cells }: SheetRow): string {
    return formatCell(cells[columnFields.indexOf('tag')] || cells[columnFields.indexOf('eid')]);
  }

  const identifierHeader = table.headerRow && getIdentifier(table.headerRow);
  const rows = table.rows.filter((row) => {
    const identifier = getIdentifier(row);
    const isRepeatedHeader = identifier !== '' && identifier === identifierHeader;
    const hasMappedValue = row.cells.some(
      (cell, index) => columnFields[index] && !RULED_LINE_PATTERN.test(formatCell(cell)),
    );
    return hasMappedValue && !isRepeatedHeader && !isSummaryRow(row, identifier);
  });
  if (rows.length > MAX_IMPORT_ROW_COUNT || sheet.rows.length >= MAX_SHEET_ROW_COUNT) {
    throw new RuleError('import_too_many_rows', { maxRowCount: MAX_IMPORT_ROW_COUNT });
  }
  return rows;
}

/** Returns a function that rejects a row whose cells do not line up with the columns. */
export function createRowShapeCheck(sheet: Sheet, table: Table): (row: SheetRow) => void {
  const headerCellCount = table.headerRow?.cells.length ?? Infinity;
  const hasTrailingDelimiters = table.rows.every((row) => row.cells.length > headerCellCount);

  /** An unquoted `412,5` shifts every later value, even when the one pushed out is empty. */
  function hasShiftedCells(row: SheetRow): boolean {
    const extraCells = row.cells.slice(headerCellCount);
    return sheet.delimiter === ',' && !hasTrailingDelimiters
      ? extraCells.length > 0
      : extraCells.some((cell) => cell !== '');
  }

  return (row) => {
    if (sheet.delimiter !== undefined && hasShiftedCells(row)) {
      throw new RowError('extra_cells', { delimiter: sheet.delimiter });
    }
    if (table.headers.length > 1 && countFilledCells(row) === 1) {
      const value = row.cells.map(formatCell).join('');
      if (COMMENT_PATTERN.test(value) || SECTION_PATTERN.test(createKeyword(value))) {
        throw new RowError('row_is_comment', { value });
      }
    }
  };
}
