import { matchHeader } from './headerPatterns.ts';
import { getIdentifierIndex, type ImportSettings } from './settings.ts';
import { findRepeatedColumnIndex, getColumnLetters, getColumnName, type Table } from './table.ts';

/** Returns the header of a column that looks like a status, while none is mapped. */
export function findUnmappedStatusHeader(
  table: Table,
  settings: ImportSettings,
): string | undefined {
  if (settings.kind !== 'animals' || settings.columnFields.includes('status')) {
    return undefined;
  }
  return table.headers.find(
    (header, index) => !settings.columnFields[index] && matchHeader(header)?.field === 'status',
  );
}

/** Finds an unmapped repetition of the tag column, whose animals the import leaves out. */
export function findSecondTable(
  table: Table,
  { columnFields }: ImportSettings,
): { column: string; letters: string } | undefined {
  const index = findRepeatedColumnIndex(table, getIdentifierIndex(columnFields));
  if (index === undefined || columnFields[index]) {
    return undefined;
  }
  return { column: getColumnName(table, index), letters: getColumnLetters(index) };
}
