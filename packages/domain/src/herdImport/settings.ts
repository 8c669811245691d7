import type { CalendarDate } from '../calendar/index.ts';
import type { LotPurpose } from '../herd/index.ts';
import type { DateOrder } from './dateCells.ts';
import type { CategoryTerm } from './keywordCells.ts';

export const IMPORT_KINDS = ['animals', 'weighings'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FIELDS = [
  'tag',
  'eid',
  'name',
  'sex',
  'category',
  'breed',
  'birthDate',
  'ageMonths',
  'lot',
  'paddock',
  'weightKg',
  'weighingDate',
  'entryWeightKg',
  'entryDate',
  'origin',
  'damTag',
  'sisbov',
  'notes',
  'status',
  'exitDate',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const FIELDS_BY_KIND: Record<ImportKind, readonly ImportField[]> = {
  animals: IMPORT_FIELDS,
  weighings: ['tag', 'eid', 'weightKg', 'weighingDate'],
};

/** A sheet may hold several weighings side by side. */
export const REPEATABLE_FIELDS: readonly ImportField[] = ['weightKg', 'weighingDate'];

export interface ImportSettings {
  kind: ImportKind;
  /** Null when the sheet has no header row. */
  headerLineNumber: number | null;
  /** The field of each column, or null for an ignored one. */
  columnFields: (ImportField | null)[];
  dateOrder: DateOrder;
  /** The date of weights that have none. */
  defaultWeighingDate?: CalendarDate;
  /** What the user said that unknown categories mean. `text` matches ignoring case and accents. */
  categoryAliases?: { text: string; term: CategoryTerm }[];
  /** The purpose of new lots whose name tells none. */
  defaultLotPurpose?: LotPurpose;
  /** This and the following defaults apply to new animals only. */
  defaultCategory?: CategoryTerm;
  defaultBreedName?: string;
  defaultLotName?: string;
  defaultPaddockName?: string;
}

/** Returns the index of the tag column, or else of the EID column, or -1. */
export function getIdentifierIndex(columnFields: ImportSettings['columnFields']): number {
  return columnFields.indexOf(columnFields.includes('tag') ? 'tag' : 'eid');
}

/** Takes `field` away from any other column, unless it is repeatable. */
export function assignColumnField(
  settings: ImportSettings,
  columnIndex: number,
  field: ImportField | null,
): ImportSettings {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  const columnFields = settings.columnFields.map((currentField) =>
    isExclusive && currentField === field ? null : currentField,
  );
  columnFields[columnIndex] = field;
  return { ...settings, columnFields };
}

/** Replaces an earlier alias of `text`, at the same index. */
export function setCategoryAlias(
  settings: ImportSettings,
  text: string,
  term: CategoryTerm,
): ImportSettings {
  const categoryAliases = [...(settings.categoryAliases ?? [])];
  const index = categoryAliases.findIndex((alias) => alias.text === text);
  categoryAliases[index < 0 ? categoryAliases.length : index] = { text, term };
  return { ...settings, categoryAliases };
}
