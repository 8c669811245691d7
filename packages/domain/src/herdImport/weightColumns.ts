import { partition } from 'es-toolkit';

import type { CalendarDate } from '../calendar/index.ts';
import { RuleError } from '../errors/index.ts';
import {
  type ColumnReader,
  createColumnReader,
  createDateReader,
  type ParseContext,
} from './columnReaders.ts';
import { findDateText, parseDate } from './dateCells.ts';
import { OTHER_WEIGHT_UNIT_PATTERN } from './headerPatterns.ts';
import { RowError } from './RowError.ts';
import type { ImportField } from './settings.ts';
import { createKeyword, type SheetRow } from './sheet.ts';
import { getColumnName } from './table.ts';
import { parseWeightKg } from './valueCells.ts';

export interface ImportedWeight {
  weightKg: number;
  date: CalendarDate | undefined;
}

function listColumnIndexes({ settings }: ParseContext, field: ImportField): number[] {
  return settings.columnFields.flatMap((columnField, index) =>
    columnField === field ? index : [],
  );
}

function createWeightReader(
  { table }: ParseContext,
  columnIndex: number,
  readDate: ColumnReader<CalendarDate>,
): ColumnReader<ImportedWeight> {
  const column = getColumnName(table, columnIndex);
  if (OTHER_WEIGHT_UNIT_PATTERN.test(createKeyword(column))) {
    throw new RuleError('import_weight_unit_unsupported', { column });
  }
  const readWeightKg = createColumnReader(table, columnIndex, parseWeightKg);
  return (row) => {
    const weightKg = readWeightKg(row);
    return weightKg === undefined ? undefined : { weightKg, date: readDate(row) };
  };
}

function parseHeaderDate({ table, settings, today }: ParseContext, index: number): CalendarDate {
  const column = getColumnName(table, index);
  const date = parseDate(findDateText(column) ?? '', settings.dateOrder);
  if (date === null || date > today) {
    throw new RuleError('import_header_date_invalid', { column });
  }
  return date;
}

/** A weight's date is in its own header, or else the nth weight column has the nth date column. */
function createWeighingReaders(context: ParseContext): ColumnReader<ImportedWeight>[] {
  const dateIndexes = listColumnIndexes(context, 'weighingDate');
  const [datedIndexes, undatedIndexes] = partition(
    listColumnIndexes(context, 'weightKg'),
    (index) => findDateText(getColumnName(context.table, index)) !== undefined,
  );
  const isSingleWeighing = undatedIndexes.length <= 1 && dateIndexes.length <= 1;
  if (!isSingleWeighing && undatedIndexes.length !== dateIndexes.length) {
    const columns = [...undatedIndexes, ...dateIndexes].map((index) =>
      getColumnName(context.table, index),
    );
    throw new RuleError('import_weight_columns_ambiguous', { columns: columns.join(', ') });
  }
  return [
    ...datedIndexes.map((columnIndex) => {
      const date = parseHeaderDate(context, columnIndex);
      return createWeightReader(context, columnIndex, () => date);
    }),
    ...undatedIndexes.map((columnIndex, pairIndex) => {
      const readDate = createDateReader(context, dateIndexes[pairIndex] ?? -1);
      return createWeightReader(context, columnIndex, readDate);
    }),
  ];
}

/** Returns a function that reads every weight of a history row, or the latest of a register row. */
export function createWeightsReader(context: ParseContext): (row: SheetRow) => ImportedWeight[] {
  const { settings, today } = context;
  const weighingReaders = createWeighingReaders(context);
  const readEntryDate = createDateReader(context, settings.columnFields.indexOf('entryDate'));
  const entryReaders = listColumnIndexes(context, 'entryWeightKg').map((columnIndex) =>
    createWeightReader(context, columnIndex, readEntryDate),
  );

  function readWeights(row: SheetRow, readers: ColumnReader<ImportedWeight>[]): ImportedWeight[] {
    return readers
      .flatMap((readWeight) => readWeight(row) ?? [])
      .map(({ weightKg, date = settings.defaultWeighingDate }) => ({ weightKg, date }));
  }

  function readHistoryWeights(row: SheetRow): ImportedWeight[] {
    const weights = readWeights(row, weighingReaders);
    if (weights.length === 0) {
      throw new RowError('weight_missing');
    }
    if (settings.columnFields.includes('weighingDate') && weights.some(({ date }) => !date)) {
      throw new RowError('date_missing');
    }
    return weights;
  }

  function readRegisterWeights(row: SheetRow): ImportedWeight[] {
    const weights = readWeights(row, weighingReaders);
    if (weights.length === 0) {
      return readWeights(row, entryReaders);
    }
    const latestWeight = weights.reduce((latest, weight) =>
      (weight.date ?? today) >= (latest.date ?? today) ? weight : latest,
    );
    return [latestWeight];
  }

  return settings.kind === 'weighings' ? readHistoryWeights : readRegisterWeights;
}
