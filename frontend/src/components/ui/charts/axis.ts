import { roundToDecimals } from '@aboio/domain/numbers';
import { range } from 'es-toolkit';

const TARGET_SECTION_COUNT = 4;
/** Keeps neighboring ticks distinct when their labels have three significant digits. */
const MIN_RELATIVE_SPAN = 0.04;

export interface Axis {
  minimum: number;
  maximum: number;
  ticks: number[];
}

/** Returns an axis that spans `values` in steps of 1, 2 or 5 times a power of ten. */
export function createAxis(values: readonly number[]): Axis {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = Math.max(lowest, ...values);
  const valueSpan = highest - lowest || Math.abs(highest) || 1;
  const span = Math.max(valueSpan, MIN_RELATIVE_SPAN * Math.abs(highest));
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

interface AxisLabelBox {
  /** The label's center. */
  x: number;
  width: number;
}

function isClearOf(left: AxisLabelBox, right: AxisLabelBox | undefined): boolean {
  return right === undefined || right.x - left.x >= (left.width + right.width) / 2;
}

/**
 * Returns every index when no labels overlap. Otherwise it gives each label the widest one's room,
 * which spaces them evenly, and starts from the last, so the most recent one is always shown.
 */
export function selectLabelIndexes(labels: readonly AxisLabelBox[]): number[] {
  if (labels.every((label, index) => isClearOf(label, labels[index + 1]))) {
    return range(labels.length);
  }
  const maxWidth = Math.max(...labels.map((label) => label.width));
  const indexes: number[] = [];
  let previousX = Infinity;
  for (const [index, { x }] of [...labels.entries()].reverse()) {
    if (Math.round(previousX - x) >= maxWidth) {
      indexes.unshift(index);
      previousX = x;
    }
  }
  return indexes;
}
