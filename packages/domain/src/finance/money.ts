import { sum } from 'es-toolkit';
import { z } from 'zod';

/** R$ 999.999.999,99 */
export const MAX_AMOUNT_CENTS = 99_999_999_999;

export const signedCentsSchema = z
  .number('amount_invalid')
  .min(-MAX_AMOUNT_CENTS, 'amount_too_large')
  .max(MAX_AMOUNT_CENTS, 'amount_too_large')
  .int('amount_invalid');
export const positiveCentsSchema = signedCentsSchema.positive('amount_not_positive');
export const nonNegativeCentsSchema = signedCentsSchema.nonnegative('amount_negative');

/** The parts add up to `totalCents`. The first ones take the remainder, one cent each. */
export function splitCentsEvenly(totalCents: number, partCount: number): number[] {
  const baseCents = Math.floor(totalCents / partCount);
  const remainderCents = totalCents - baseCents * partCount;
  return Array.from({ length: partCount }, (_value, index) =>
    index < remainderCents ? baseCents + 1 : baseCents,
  );
}

/** Rounds the cumulative share, so the shares add up to `totalCents` for any `weights`. */
export function allocateCents(totalCents: number, weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  if (totalWeight <= 0) {
    throw new RangeError(`weights must have a positive sum, received ${totalWeight}`);
  }
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const shareCents = Math.round(totalCents * (cumulativeWeight / totalWeight)) - allocatedCents;
    allocatedCents += shareCents;
    return shareCents;
  });
}
