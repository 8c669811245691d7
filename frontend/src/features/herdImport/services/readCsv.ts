import { RuleError } from '@aboio/domain/errors';
import {
  cleanCellText,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
  scoreHeaderRow,
  type Sheet,
  type SheetRow,
} from '@aboio/domain/herdImport';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 20_000;

/**
 * Titles and decimal commas mislead papaparse's detection, so it applies only when no other delimiter
 * reveals more known headers.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guess = Papa.parse(sample, { skipEmptyLines: 'greedy', delimitersToGuess: DELIMITERS });
  return maxBy([guess.meta.delimiter, ...DELIMITERS], (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...rows.map((cells) => scoreHeaderRow({ cells })));
  });
}

/** papaparse takes a quote as text when a space precedes it, as in `12, "manca, magra"`. */
function trimBeforeQuotedFields(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

/** Every cell stays text, so `007` and `412,5` reach the import rules as they were written. */
export function readCsv(fileText: string): Sheet {
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const rows: SheetRow[] = [];
  let lineNumber = 0;

  Papa.parse<string[]>(trimBeforeQuotedFields(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: fields, errors }, parser) {
      lineNumber += 1;
      if (errors.length > 0) {
        throw new RuleError('import_quotes_unbalanced', { lineNumber });
      }
      if (fields.join('').trim() !== '') {
        rows.push({ lineNumber, cells: fields.slice(0, MAX_COLUMN_COUNT).map(cleanCellText) });
      }
      if (rows.length === MAX_SHEET_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return { name: '', rows, delimiter };
}
