import { parseDecimal, roundToDecimals } from '@aboio/domain/numbers';

import { formatFixed } from '@/i18n';

/** `parse` returns NaN for text that is no number, which every zod number schema rejects. */
export interface NumberCodec {
  parse: (text: string) => number;
  format: (value: number) => string;
}

export const decimalCodec: NumberCodec = {
  parse: (text) => parseDecimal(text) ?? NaN,
  // No grouping: deleting the last digit of "1.250" would turn it into 1.25.
  format: (value) => String(value).replace('.', ','),
};

export const centsCodec: NumberCodec = {
  parse: (text) => {
    const amountCents = roundToDecimals(decimalCodec.parse(text) * 100, 4);
    return Number.isInteger(amountCents) ? amountCents : NaN;
  },
  format: (amountCents) => formatFixed(amountCents / 100, 2).replace('−', '-'),
};
