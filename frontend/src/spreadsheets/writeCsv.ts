import Papa from 'papaparse';

import { buildCellRows } from './outputCell';
import type { OutputSheet } from './outputSheet';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A negative number is no formula. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?%?$)(\s*[=+\-@]|[\t\r])/;

/** Writes the CSV that Excel opens in Brazil: semicolons, decimal commas and dd/mm/yyyy. */
export function writeCsv(sheet: OutputSheet): Uint8Array {
  const rows = buildCellRows(sheet).map((row) => row.map((cell) => cell?.text ?? ''));
  const text = Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
