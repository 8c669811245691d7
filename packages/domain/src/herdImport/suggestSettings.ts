import { maxBy } from 'es-toolkit';

import { findDateText } from './dateCells.ts';
import { type HeaderMatch, matchHeader } from './headerPatterns.ts';
import {
  FIELDS_BY_KIND,
  getIdentifierIndex,
  type ImportField,
  type ImportKind,
  type ImportSettings,
  REPEATABLE_FIELDS,
} from './settings.ts';
import { createKeyword, formatCell, type Sheet } from './sheet.ts';
import {
  extractTable,
  findHeaderRow,
  findRepeatedColumnIndex,
  scoreHeaderRow,
  type Table,
} from './table.ts';

type ColumnFields = ImportSettings['columnFields'];

/** They take animals out of the herd, so only the user maps them. */
const UNSUGGESTED_FIELDS: ImportField[] = ['status', 'exitDate'];
const REGISTER_FIELDS: ImportField[] = ['name', 'sex', 'category', 'breed', 'birthDate'];
const WEIGHING_SHEET_PATTERN = /\b(pesage[mn]s?|pesajes?|weighings?)\b/;
const COW_HEADER_PATTERN = /\b(vaca|matriz)\b/;
const CALF_HEADER_PATTERN = /^((no?|numero|brinco) )?(d[ao] )?(bezerr[ao]|cria)$/;
const AGE_HEADER_PATTERN = /^(idade|edad|age)$/;
const AGE_UNIT_PATTERN = /\d ?(mes|ano|month|year)/;
/** More than a day's milk or a dose, which are also kept under date headers. */
const MIN_UNLABELED_WEIGHT_KG = 100;
const MIN_NUMBERED_ROW_COUNT = 20;
const MIN_REWEIGHED_ROW_FRACTION = 0.25;

/** Tags can run 1, 2, 3… too, so this also takes an EID column, or a long column named `ID`. */
function isRowNumberColumn(
  { headers, rows }: Table,
  columnIndex: number,
  hasEids: boolean,
): boolean {
  const isLongIdColumn =
    createKeyword(headers[columnIndex]) === 'id' && rows.length >= MIN_NUMBERED_ROW_COUNT;
  return (
    (hasEids || isLongIdColumn) &&
    rows.every((row, index) => formatCell(row.cells[columnIndex]) === String(index + 1))
  );
}

/** A column whose header is only a date is a weighing when its values are large enough. */
function isDatedWeightColumn({ rows }: Table, header: string, columnIndex: number): boolean {
  return (
    findDateText(header) === header &&
    rows.some(
      ({ cells }) => Number.parseFloat(formatCell(cells[columnIndex])) >= MIN_UNLABELED_WEIGHT_KG,
    )
  );
}

/** The header `Idade` does not tell months from years, so every value has to. */
function isAgeColumnWithUnits({ rows }: Table, header: string, columnIndex: number): boolean {
  if (!AGE_HEADER_PATTERN.test(createKeyword(header))) {
    return false;
  }
  const ages = rows
    .map(({ cells }) => createKeyword(cells[columnIndex]))
    .filter((text) => /\d/.test(text));
  return ages.length > 0 && ages.every((age) => AGE_UNIT_PATTERN.test(age));
}

function matchColumn(table: Table, header: string, columnIndex: number): HeaderMatch | null {
  if (isAgeColumnWithUnits(table, header, columnIndex)) {
    return { field: 'ageMonths', rank: 1 };
  }
  return matchHeader(isDatedWeightColumn(table, header, columnIndex) ? `peso ${header}` : header);
}

/** In `Vaca | Bezerro | Nascimento`, only the user knows which animal the row describes. */
function isInCowAndCalfPair({ headers }: Table, columnIndex: number): boolean {
  const patterns = [COW_HEADER_PATTERN, CALF_HEADER_PATTERN];
  return (
    patterns.some((pattern) => pattern.test(createKeyword(headers[columnIndex]))) &&
    patterns.every((pattern) => headers.some((header) => pattern.test(createKeyword(header))))
  );
}

function suggestColumnFields(table: Table): ColumnFields {
  const matches = table.headers.map((header, index) => matchColumn(table, header, index));
  const matchedFields = new Set(matches.map((match) => match?.field));

  function isSuggested({ field, rank }: HeaderMatch, columnIndex: number): boolean {
    if (UNSUGGESTED_FIELDS.includes(field) || isInCowAndCalfPair(table, columnIndex)) {
      return false;
    }
    if (field === 'weighingDate' && !matchedFields.has('weightKg')) {
      return false;
    }
    if (field === 'weightKg' && findDateText(table.headers[columnIndex] ?? '')) {
      return true;
    }
    const isVagueTag = field === 'tag' && rank > 0;
    if (isVagueTag && isRowNumberColumn(table, columnIndex, matchedFields.has('eid'))) {
      return false;
    }
    const isOutranked = matches.some((other) => other?.field === field && other.rank < rank);
    const firstIndex = matches.findIndex((other) => other?.field === field && other.rank === rank);
    return !isOutranked && (columnIndex === firstIndex || REPEATABLE_FIELDS.includes(field));
  }

  const fields = matches.map((match, index) =>
    match && isSuggested(match, index) ? match.field : null,
  );
  // The weights of a second table belong to other animals.
  const secondTableIndex = findRepeatedColumnIndex(table, getIdentifierIndex(fields));
  return fields.fill(null, secondTableIndex ?? fields.length);
}

function countDistinctRows({ rows }: Table, columnIndexes: number[]): number {
  const keys = rows.map((row) => columnIndexes.map((index) => formatCell(row.cells[index])).join());
  return new Set(keys).size;
}

/** Counts the rows that repeat an animal with another date. */
function countReweighedRows(table: Table, columnFields: ColumnFields): number {
  const identifierIndexes = [columnFields.indexOf('tag'), columnFields.indexOf('eid')];
  const animalCount = countDistinctRows(table, identifierIndexes);
  if (animalCount === table.rows.length) {
    return 0;
  }
  const dateIndex = columnFields.indexOf('weighingDate');
  return countDistinctRows(table, [...identifierIndexes, dateIndex]) - animalCount;
}

function suggestKind(sheet: Sheet, table: Table, columnFields: ColumnFields): ImportKind {
  if (!columnFields.includes('weightKg')) {
    return 'animals';
  }
  const isHistory =
    !REGISTER_FIELDS.some((field) => columnFields.includes(field)) ||
    WEIGHING_SHEET_PATTERN.test(createKeyword(sheet.name)) ||
    countReweighedRows(table, columnFields) >
      Math.max(1, table.rows.length * MIN_REWEIGHED_ROW_FRACTION);
  return isHistory ? 'weighings' : 'animals';
}

/** Suggests every setting that `choices` leaves open. */
export function suggestSettings(
  sheet: Sheet,
  choices: Partial<Pick<ImportSettings, 'kind' | 'headerLineNumber'>> = {},
): ImportSettings {
  const { headerLineNumber = findHeaderRow(sheet)?.lineNumber ?? null } = choices;
  const table = extractTable(sheet, headerLineNumber);
  const columnFields = suggestColumnFields(table);
  const kind = choices.kind ?? suggestKind(sheet, table, columnFields);
  return {
    kind,
    headerLineNumber,
    columnFields: columnFields.map((field) =>
      field && FIELDS_BY_KIND[kind].includes(field) ? field : null,
    ),
    dateOrder: 'dayFirst',
  };
}

/** Keeps the choices that also apply to `kind`, and suggests columns for the fields that it adds. */
export function changeImportKind(
  sheet: Sheet,
  settings: ImportSettings,
  kind: ImportKind,
): ImportSettings {
  const suggested = suggestSettings(sheet, { kind, headerLineNumber: settings.headerLineNumber });
  const columnFields = suggested.columnFields.map((suggestedField, index) => {
    const field = settings.columnFields[index];
    if (field) {
      return FIELDS_BY_KIND[kind].includes(field) ? field : null;
    }
    return suggestedField && FIELDS_BY_KIND[settings.kind].includes(suggestedField)
      ? null
      : suggestedField;
  });
  return { ...settings, kind, columnFields };
}

/** Returns the sheet whose header names the most fields. */
export function suggestSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  return maxBy(sheets, (sheet) => scoreHeaderRow(findHeaderRow(sheet) ?? { cells: [] }));
}
