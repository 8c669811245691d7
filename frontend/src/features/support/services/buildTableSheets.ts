import type { Fields } from '@aboio/domain/tables';
import { range } from 'es-toolkit';
import { z } from 'zod';

import type { FarmScope } from '@/database/context';
import { t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';
import type { OutputSheet, OutputValue } from '@/spreadsheets';

import { forEachPage } from '../repositories/exportRepository';
import {
  createExportColumn,
  type ExportColumn,
  type ExportContext,
  unwrapSchema,
} from './exportCells';

const MAX_CELL_LENGTH = 32_767;

interface SheetOptions extends ExportContext {
  maxRowCount: number;
  onSheet: (sheet: OutputSheet) => Promise<void>;
  onRecordsRead: (recordCount: number) => void;
}

function listColumns(describer: TableDescriber, context: ExportContext): ExportColumn[] {
  return [
    ...Object.keys(describer.fields).map((field) => createExportColumn(describer, field, context)),
    {
      header: t('support.export.columns.author'),
      type: 'text',
      getValue: (row) => context.rowLabels.get(String(row.createdBy)) ?? null,
    },
  ];
}

/** A record of several animals becomes one row for each, which a spreadsheet can filter. */
function expandRecord(record: Fields, listField: string | undefined): Fields[] {
  const rowIds = listField && record[listField];
  if (!listField || !Array.isArray(rowIds) || rowIds.length === 0) {
    return [record];
  }
  return rowIds.map((rowId: unknown) => ({ ...record, [listField]: rowId }));
}

/** A text that is too long for an Excel cell, such as a detailed polygon, continues below it. */
function splitLongCells(row: OutputValue[]): OutputValue[][] {
  const maxLength = Math.max(...row.map((value) => (typeof value === 'string' ? value.length : 0)));
  if (maxLength <= MAX_CELL_LENGTH) {
    return [row];
  }
  return range(0, maxLength, MAX_CELL_LENGTH).map((offset) =>
    row.map((value) => {
      if (typeof value === 'string') {
        return value.slice(offset, offset + MAX_CELL_LENGTH);
      }
      return offset === 0 ? value : null;
    }),
  );
}

/** Passes the table to `onSheet` in numbered parts of at most `maxRowCount` rows. */
export async function buildTableSheets(
  scope: FarmScope,
  describer: TableDescriber,
  options: SheetOptions,
): Promise<void> {
  const { table, label } = describer;
  const columns = listColumns(describer, options);
  const listField = Object.keys(table.references ?? {}).find(
    (field) => unwrapSchema(table.fields.shape[field]) instanceof z.ZodArray,
  );
  const rows: OutputValue[][] = [];
  let partNumber = 0;

  function emitSheet(): Promise<void> {
    partNumber += 1;
    const name =
      partNumber === 1 ? label : t('support.export.partName', { name: label, partNumber });
    return options.onSheet({ name, columns, rows: rows.splice(0, options.maxRowCount) });
  }

  await forEachPage(scope, table, {}, async (records) => {
    for (const record of records) {
      for (const row of expandRecord(record, listField)) {
        rows.push(...splitLongCells(columns.map((column) => column.getValue(row))));
      }
      while (rows.length > options.maxRowCount) {
        await emitSheet();
      }
    }
    options.onRecordsRead(records.length);
  });
  await emitSheet();
}
