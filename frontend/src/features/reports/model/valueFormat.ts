import { formatCents, formatDate, formatFixed, t, UNKNOWN_VALUE } from '@/i18n';
import type { OutputColumn, OutputValue } from '@/spreadsheets';

/** Null is unknown. Dates are `YYYY-MM-DD`, money is cents and a percentage is a fraction. */
export type ReportValue = OutputValue;

export interface ValueFormat extends Omit<OutputColumn, 'header'> {
  unit?: string;
}

export function defineNumberFormat(decimalCount: number, unit?: string): ValueFormat {
  return { type: 'number', decimalCount, unit };
}

export const FORMATS = {
  text: { type: 'text' },
  date: { type: 'date' },
  cents: { type: 'currency' },
  percent: { type: 'percent', decimalCount: 1 },
  count: defineNumberFormat(0),
  decimal: defineNumberFormat(1),
  head: defineNumberFormat(0, t('common.units.head')),
  days: defineNumberFormat(0, t('reports.units.days')),
  kg: defineNumberFormat(1, t('common.units.kg')),
  adg: defineNumberFormat(3, t('common.units.kgPerDay')),
  arrobas: defineNumberFormat(1, t('common.units.arroba')),
  hectares: defineNumberFormat(1, t('common.units.hectare')),
} satisfies Record<string, ValueFormat>;

/** Formats `value` without its unit. */
export function formatBareValue(value: ReportValue, format: ValueFormat): string {
  const { type, decimalCount = 0 } = format;
  if (value === null || value === '') {
    return UNKNOWN_VALUE;
  }
  if (typeof value === 'string') {
    return type === 'date' ? formatDate(value) : value;
  }
  if (type === 'percent') {
    return `${formatFixed(value * 100, decimalCount)}%`;
  }
  return type === 'currency' ? formatCents(value) : formatFixed(value, decimalCount);
}

/** Only a number has a unit. */
export function getValueUnit(value: ReportValue, { unit }: ValueFormat): string | undefined {
  if (typeof value !== 'number') {
    return undefined;
  }
  return value === 1 && unit === FORMATS.days.unit ? t('reports.units.day') : unit;
}

export function formatValue(value: ReportValue, format: ValueFormat): string {
  const unit = getValueUnit(value, format);
  const text = formatBareValue(value, format);
  return unit ? `${text}\u00a0${unit}` : text;
}
