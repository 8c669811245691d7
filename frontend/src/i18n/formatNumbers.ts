import { roundToDecimals } from '@aboio/domain/numbers';
import { memoize } from 'es-toolkit';

import { t } from './instance';

export const UNKNOWN_VALUE = '—';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

type OptionalNumber = number | null | undefined;

const getFixedFormat = memoize(
  (decimalCount: number) =>
    new Intl.NumberFormat('pt-BR', {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

const getTrimmedFormat = memoize(
  (decimalCount: number) => new Intl.NumberFormat('pt-BR', { maximumFractionDigits: decimalCount }),
);

function isKnown(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

/** Rounds before formatting, because the rounding mode of `Intl` differs between platforms. */
function formatRounded(
  value: OptionalNumber,
  decimalCount: number,
  format: Intl.NumberFormat,
): string {
  if (!isKnown(value)) {
    return UNKNOWN_VALUE;
  }
  return format.format(roundToDecimals(value, decimalCount)).replace('-', MINUS_SIGN);
}

function appendUnit(text: string, unit: string): string {
  return text === UNKNOWN_VALUE ? text : `${text}${NO_BREAK_SPACE}${unit}`;
}

function prependCurrency(text: string): string {
  return text.replace(/\d/, (firstDigit) => `R$${NO_BREAK_SPACE}${firstDigit}`);
}

/** Always prints `decimalCount` decimals: `1.234,50`. */
export function formatFixed(value: OptionalNumber, decimalCount: number): string {
  return formatRounded(value, decimalCount, getFixedFormat(decimalCount));
}

/** Drops trailing zeros: `412,5` and `412`. */
export function formatNumber(value: OptionalNumber, maxDecimalCount = 1): string {
  return formatRounded(value, maxDecimalCount, getTrimmedFormat(maxDecimalCount));
}

export function formatCount(count: OptionalNumber): string {
  return formatFixed(count, 0);
}

export function formatKg(weightKg: OptionalNumber): string {
  return appendUnit(formatNumber(weightKg), t('common.units.kg'));
}

export function formatAdg(gainKgPerDay: OptionalNumber): string {
  return appendUnit(formatFixed(gainKgPerDay, 3), t('common.units.kgPerDay'));
}

export function formatArrobas(arrobas: OptionalNumber, maxDecimalCount = 1): string {
  return appendUnit(formatNumber(arrobas, maxDecimalCount), t('common.units.arroba'));
}

export function formatHectares(areaHa: OptionalNumber): string {
  return appendUnit(formatNumber(areaHa, 2), t('common.units.hectare'));
}

/** `percent` is on the 0 to 100 scale. */
export function formatPercent(percent: OptionalNumber, maxDecimalCount = 1): string {
  return isKnown(percent) ? `${formatNumber(percent, maxDecimalCount)}%` : UNKNOWN_VALUE;
}

export function formatCents(amountCents: OptionalNumber): string {
  return isKnown(amountCents) ? prependCurrency(formatFixed(amountCents / 100, 2)) : UNKNOWN_VALUE;
}

/** Adds a plus sign to a positive value: `formatSigned(30, formatKg)` is `+30 kg`. */
export function formatSigned(
  value: OptionalNumber,
  format: (value: OptionalNumber) => string,
): string {
  return isKnown(value) && value > 0 ? `+${format(value)}` : format(value);
}

/** Each `minimum` is the least value that the next smaller scale would round to 1.000. */
const COMPACT_SCALES = [
  { minimum: 999_950_000, divisor: 1e9, unit: t('common.units.billion') },
  { minimum: 999_950, divisor: 1e6, unit: t('common.units.million') },
  { minimum: 1000, divisor: 1e3, unit: t('common.units.thousand') },
];

/** Hermes on iOS has no compact notation. */
function findCompactScale(value: number): { divisor: number; unit: string } | undefined {
  return COMPACT_SCALES.find((scale) => Math.abs(value) >= scale.minimum);
}

/** `12,5 mil`, for chart axes. */
export function formatCompactNumber(value: number): string {
  const scale = findCompactScale(value);
  return scale
    ? appendUnit(formatNumber(value / scale.divisor, 2), scale.unit)
    : formatNumber(value, 2);
}

/** Separates the country or manufacturer code: `076 000123456789`. */
export function formatEid(eid: string | null | undefined): string {
  return eid ? `${eid.slice(0, 3)}${NO_BREAK_SPACE}${eid.slice(3)}` : UNKNOWN_VALUE;
}

/** Joins the parts that are present: `26 meses · Pasto 4`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
