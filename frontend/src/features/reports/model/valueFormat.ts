import {
  formatCents,
  formatCompactNumber,
  formatDate,
  formatFixed,
  t,
  UNKNOWN_VALUE,
} from '@/i18n';
import type { OutputColumn, OutputValue } from '@/spreadsheets';

/**
 * Dates are `YYYY-MM-DD`, money is cents and a percentage is a fraction. Null is unknown, and is
 * shown as a dash.
 */
export type ReportValue = OutputValue;

/** A cell that does not apply to its row. A phone hides it, and an export leaves it blank. */
export const NOT_APPLICABLE = '';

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
  if (value === null) {
    return UNKNOWN_VALUE;
  }
  if (typeof value === 'string') {
    return type === 'date' && value !== NOT_APPLICABLE ? formatDate(value) : value;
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
  if (unit === undefined) {
    return text;
  }
  return unit.startsWith('/') ? text + unit : `${text}\u00a0${unit}`;
}

/** A chart's axis has room for no unit, and shows money in reais. */
export function formatAxisValue(value: number, { type }: ValueFormat): string {
  if (type === 'percent') {
    return `${formatCompactNumber(value * 100)}%`;
  }
  return formatCompactNumber(type === 'currency' ? value / 100 : value);
}

/** `Peso médio (kg)`, for a column whose cells have no unit. */
export function formatHeader(header: string, { unit }: ValueFormat): string {
  return unit === undefined || unit.startsWith('/') || unit === FORMATS.head.unit
    ? header
    : `${header} (${unit})`;
}

export function isNegative(value: ReportValue): boolean {
  return typeof value === 'number' && value < 0;
}
