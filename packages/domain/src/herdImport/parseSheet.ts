import type { CalendarDate } from '../calendar/index.ts';
import { RuleError } from '../errors/index.ts';
import type { Sex } from '../herd/index.ts';
import {
  type ColumnReader,
  createBirthReader,
  createColumnReader,
  createDateReader,
  type ParseContext,
} from './columnReaders.ts';
import { createRowShapeCheck, listDataRows } from './dataRows.ts';
import { assertDateOrder } from './dateOrder.ts';
import {
  type CategoryTerm,
  type ImportedStatus,
  parseCategoryTerm,
  parseSex,
  parseStatus,
} from './keywordCells.ts';
import { type PaddockName, parsePaddockName } from './paddockNames.ts';
import { catchRowError, type RejectedRow, RowError } from './RowError.ts';
import type { ImportField, ImportSettings } from './settings.ts';
import { formatCell, normalizeCell, type Cell, type Sheet, type SheetRow } from './sheet.ts';
import { extractTable, type Table } from './table.ts';
import {
  parseAgeMonths,
  parseEid,
  parseName,
  parseNotes,
  parseSisbov,
  parseTag,
} from './valueCells.ts';
import { createWeightsReader, type ImportedWeight } from './weightColumns.ts';

const MAX_QUOTED_ROW_LENGTH = 60;

/** What a row says, before it is compared with the herd. A blank cell is undefined. */
export interface ParsedRow {
  outcome: 'parsed';
  lineNumber: number;
  /** The EID, when the row has no tag. */
  tag: string;
  eid?: string;
  name?: string;
  sex?: Sex;
  category?: { term: CategoryTerm; text: string; isAlias: boolean };
  breedName?: string;
  birthDate?: CalendarDate;
  isBirthDateEstimated?: boolean;
  ageMonths?: number;
  lotName?: string;
  paddock?: PaddockName;
  weights: ImportedWeight[];
  entryDate?: CalendarDate;
  origin?: string;
  damTag?: string;
  sisbov?: string;
  notes?: string;
  status?: ImportedStatus;
  exitDate?: CalendarDate;
}

function parseCategory(cell: Cell, { categoryAliases }: ImportSettings): ParsedRow['category'] {
  const alias = categoryAliases?.find(({ text }) => normalizeCell(text) === normalizeCell(cell));
  return {
    term: alias?.term ?? parseCategoryTerm(cell),
    text: formatCell(cell),
    isAlias: alias !== undefined,
  };
}

function createRowParser(context: ParseContext): (row: SheetRow) => ParsedRow {
  const { columnFields } = context.settings;
  const paddockHeader = context.table.headers[columnFields.indexOf('paddock')];

  function createReader<Value>(
    field: ImportField,
    parseCell: (cell: Cell) => Value,
  ): ColumnReader<Value> {
    return createColumnReader(context.table, columnFields.indexOf(field), parseCell);
  }

  const readers = {
    tag: createReader('tag', parseTag),
    eid: createReader('eid', parseEid),
    name: createReader('name', parseName),
    sex: createReader('sex', parseSex),
    category: createReader('category', (cell) => parseCategory(cell, context.settings)),
    breedName: createReader('breed', parseName),
    birth: createBirthReader(context, columnFields.indexOf('birthDate')),
    ageMonths: createReader('ageMonths', parseAgeMonths),
    lotName: createReader('lot', parseName),
    paddock: createReader('paddock', (cell) => parsePaddockName(cell, paddockHeader)),
    weights: createWeightsReader(context),
    entryDate: createDateReader(context, columnFields.indexOf('entryDate')),
    origin: createReader('origin', parseName),
    damTag: createReader('damTag', parseTag),
    sisbov: createReader('sisbov', parseSisbov),
    notes: createReader('notes', parseNotes),
    status: createReader('status', parseStatus),
    exitDate: createDateReader(context, columnFields.indexOf('exitDate')),
  };

  return (row) => {
    const tag = readers.tag(row) ?? readers.eid(row);
    if (tag === undefined) {
      throw new RowError('tag_missing');
    }
    return {
      outcome: 'parsed',
      lineNumber: row.lineNumber,
      tag,
      eid: readers.eid(row),
      name: readers.name(row),
      sex: readers.sex(row),
      category: readers.category(row),
      breedName: readers.breedName(row),
      ...readers.birth(row),
      ageMonths: readers.birth(row) ? undefined : readers.ageMonths(row),
      lotName: readers.lotName(row),
      paddock: readers.paddock(row),
      weights: readers.weights(row),
      entryDate: readers.entryDate(row),
      origin: readers.origin(row),
      damTag: readers.damTag(row),
      sisbov: readers.sisbov(row),
      notes: readers.notes(row),
      status: readers.status(row),
      exitDate: readers.exitDate(row),
    };
  };
}

function assertRequiredColumns(table: Table, { kind, columnFields }: ImportSettings): void {
  const firstRow = table.headerRow ?? table.rows[0];
  const firstRowText = firstRow?.cells.map(formatCell).join(' | ') ?? '';
  const parameters = {
    lineNumber: firstRow?.lineNumber ?? 1,
    value: firstRowText.slice(0, MAX_QUOTED_ROW_LENGTH),
  };
  if (!columnFields.includes('tag') && !columnFields.includes('eid')) {
    throw new RuleError('import_tag_column_missing', parameters);
  }
  if (kind === 'weighings' && !columnFields.includes('weightKg')) {
    throw new RuleError('import_weight_column_missing', parameters);
  }
}

/** Throws a `RuleError` when the sheet as a whole cannot be read with `settings`. */
export function parseSheet(
  sheet: Sheet,
  settings: ImportSettings,
  today: CalendarDate,
): (ParsedRow | RejectedRow)[] {
  const table = extractTable(sheet, settings.headerLineNumber);
  const rows = listDataRows(sheet, table, settings);
  assertRequiredColumns(table, settings);
  if (rows.length === 0) {
    throw new RuleError('import_no_rows', { lineNumber: settings.headerLineNumber ?? 1 });
  }
  assertDateOrder(table, settings);
  const assertRowShape = createRowShapeCheck(sheet, table);
  const parseRow = createRowParser({ table, settings, today });
  const tagIndex = settings.columnFields.indexOf('tag');
  return rows.map((row) =>
    catchRowError({ lineNumber: row.lineNumber, tag: formatCell(row.cells[tagIndex]) }, () => {
      assertRowShape(row);
      return parseRow(row);
    }),
  );
}
