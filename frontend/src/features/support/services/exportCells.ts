import type { Fields } from '@aboio/domain/tables';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { formatDateTime, t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';
import type { OutputColumn, OutputValue } from '@/spreadsheets';

const COORDINATE_DECIMAL_COUNT = 6;
const UNITS_BY_SUFFIX = { Kg: t('common.units.kg'), Ha: t('common.units.hectare'), Percent: '%' };

const pointsSchema = z.array(z.array(z.number()));

export interface ExportContext {
  timeZone: string;
  /** By row id, the text that stands for each row that another row may refer to. */
  rowLabels: Map<string, string>;
}

export interface ExportColumn extends OutputColumn {
  getValue: (row: Fields) => OutputValue;
}

interface CellFormat extends Pick<OutputColumn, 'type'> {
  convert: (value: unknown) => OutputValue;
}

export function unwrapSchema(schema: unknown): unknown {
  const isWrapper = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

function formatPoints(value: unknown): string | undefined {
  return pointsSchema
    .safeParse(value)
    .data?.map((point) => point.map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join())
    .join(' ');
}

/** Numbers, dates and texts keep their stored value, because a describer's format adds words. */
function getCellFormat(
  { table, fields }: TableDescriber,
  field: string,
  context: ExportContext,
): CellFormat {
  const schema = unwrapSchema(table.fields.shape[field]);
  const formatFieldValue = (value: unknown): string =>
    fields[field]?.format?.(value) ?? JSON.stringify(value);

  if (table.references?.[field]) {
    const getLabel = (rowId: unknown): string => context.rowLabels.get(String(rowId)) ?? '';
    return { type: 'text', convert: (value) => [value].flat().map(getLabel).join(', ') };
  }
  if (schema instanceof z.ZodNumber) {
    return { type: field.endsWith('Cents') ? 'currency' : 'number', convert: Number };
  }
  if (schema instanceof z.ZodBoolean) {
    const [yes, no] = [t('common.yes'), t('common.no')];
    return { type: 'text', convert: (value) => (value ? yes : no) };
  }
  if (schema instanceof z.ZodISODate) {
    return { type: 'date', convert: String };
  }
  if (schema instanceof z.ZodISODateTime) {
    const formatMinute = memoize((minute: string) =>
      formatDateTime(`${minute}:00.000Z`, context.timeZone),
    );
    return {
      type: 'text',
      convert: (value) => formatMinute(String(value).slice(0, 'YYYY-MM-DDThh:mm'.length)),
    };
  }
  if (schema instanceof z.ZodUUID) {
    const yes = t('common.yes');
    return { type: 'text', convert: (value) => fields[field]?.format?.(value) ?? yes };
  }
  if (schema instanceof z.ZodString || schema instanceof z.ZodStringFormat) {
    return { type: 'text', convert: String };
  }
  return {
    type: 'text',
    convert: memoize((value: unknown) => formatPoints(value) ?? formatFieldValue(value)),
  };
}

export function createExportColumn(
  describer: TableDescriber,
  field: string,
  context: ExportContext,
): ExportColumn {
  const { type, convert } = getCellFormat(describer, field, context);
  const label = describer.fields[field]?.label ?? '';
  const unit = Object.entries(UNITS_BY_SUFFIX).find(([suffix]) => field.endsWith(suffix))?.[1];
  return {
    header: unit ? `${label} (${unit})` : label,
    type,
    getValue: (row) => (row[field] === null ? null : convert(row[field])),
  };
}
