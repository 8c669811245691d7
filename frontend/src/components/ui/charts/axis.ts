import { roundToDecimals } from '@aboio/domain/numbers';
import { range } from 'es-toolkit';

const TARGET_SECTION_COUNT = 4;

export interface Axis {
  minimum: number;
  maximum: number;
  ticks: number[];
}

/** Returns an axis that spans `values` in steps of 1, 2 or 5 times a power of ten. */
export function createAxis(values: readonly number[]): Axis {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = Math.max(lowest, ...values);
  const span = highest - lowest || Math.abs(highest) || 1;
  const roughStep = Math.max(span / TARGET_SECTION_COUNT, values.every(Number.isInteger) ? 1 : 0);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(lowest / step);
  const lastIndex = Math.max(Math.ceil(highest / step), firstIndex + 1);
  return {
    minimum: firstIndex * step,
    maximum: lastIndex * step,
    ticks: range(firstIndex, lastIndex + 1).map((index) => roundToDecimals(index * step, 6)),
  };
}

/** Returns the distance of `value` from the bottom of a plot that is `height` points high. */
export function scaleValue(value: number, axis: Axis, height: number): number {
  return ((value - axis.minimum) / (axis.maximum - axis.minimum)) * height;
}
