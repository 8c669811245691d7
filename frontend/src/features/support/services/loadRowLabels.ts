import { authorTable } from '@aboio/domain/sync';
import type { Fields } from '@aboio/domain/tables';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { formatDate, joinDetails } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';

import { forEachPage } from '../repositories/exportRepository';
import { createExportColumn, type ExportContext } from './exportCells';

/** A text appears as it does on its own sheet, so that a spreadsheet lookup by tag or name works. */
function createLabelPart(
  describer: TableDescriber,
  field: string,
  context: ExportContext,
): (row: Fields) => string | null {
  const column = createExportColumn(describer, field, context);
  return (row) => {
    const value = column.getValue(row);
    if (typeof value === 'number') {
      return describer.fields[field]?.format?.(value) ?? String(value);
    }
    return value && column.type === 'date' ? formatDate(value) : value;
  };
}

/** Includes deleted rows, which keep their names in history. */
export async function loadRowLabels(
  scope: FarmScope,
  describers: readonly TableDescriber[],
  timeZone: string,
): Promise<Map<string, string>> {
  const authors = await listRows(scope, authorTable);
  const rowLabels = new Map(authors.map(({ id, name }) => [id, name]));
  const referencedNames = describers.flatMap(({ table }) =>
    Object.values(table.references ?? {}).flat(),
  );

  for (const describer of describers.filter(({ table }) => referencedNames.includes(table.name))) {
    const labelParts = describer.summaryFields
      .filter((field) => !describer.table.references?.[field])
      .map((field) => createLabelPart(describer, field, { timeZone, rowLabels }));
    await forEachPage(scope, describer.table, { includeDeleted: true }, (rows) => {
      for (const row of rows) {
        rowLabels.set(
          row.id,
          joinDetails(...labelParts.map((formatPart) => formatPart(row))) || describer.label,
        );
      }
    });
  }
  return rowLabels;
}
