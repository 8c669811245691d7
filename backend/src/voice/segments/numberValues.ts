import { MAX_TAG_LENGTH } from '@aboio/domain/herd';
import { parseDecimal, roundToDecimals } from '@aboio/domain/numbers';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@aboio/domain/weight';

import type { NumberRole, NumberSegment } from './segment.ts';

/** The groups of "412", "quatro doze" or "quatro um dois", with optional decimals. */
const WEIGHT_GROUPS_PATTERN = /^[1-9](\d{0,4}|\.\d{3}| \d\d|( \d){1,3})([.,]\d+)?$/;

export function createNumber(
  role: NumberRole,
  groups: string[],
  kgPerUnit?: number,
): NumberSegment {
  return { kind: 'number', role, groups, value: groups.join(''), kgPerUnit };
}

export function convertToTag(number: NumberSegment | undefined): string | undefined {
  const isTag = number && number.value.length <= MAX_TAG_LENGTH && !/[.,]/.test(number.value);
  return isTag ? number.value : undefined;
}

export function convertToWeightKg(number: NumberSegment | undefined): number | undefined {
  if (!number || !WEIGHT_GROUPS_PATTERN.test(number.groups.join(' '))) return undefined;
  const unitCount = parseDecimal(number.value);
  return unitCount ? roundToDecimals(unitCount * (number.kgPerUnit ?? 1), 3) : undefined;
}

export function isPlausibleWeight(number: NumberSegment | undefined): boolean {
  const weightKg = convertToWeightKg(number);
  return weightKg !== undefined && weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG;
}

/** Splits a tag and a weight spoken with no word between them, or returns `number` alone. */
export function splitTagAndWeight(number: NumberSegment): NumberSegment[] {
  const { groups, kgPerUnit } = number;
  // "412 1234" could be in either order.
  if (!kgPerUnit && /^\d{3} \d{4}$/.test(groups.join(' '))) return [number];
  const splits = [1, 2, 3]
    .filter((groupCount) => groupCount < groups.length)
    .map((groupCount) => ({
      tag: createNumber('tag', groups.slice(0, -groupCount)),
      weight: createNumber('weight', groups.slice(-groupCount), kgPerUnit),
    }))
    .filter(({ tag, weight }) => /\d[A-Z]?$/.test(tag.value) && isPlausibleWeight(weight));

  // A change of rhythm marks the boundary: "doze trinta e quatro | quatro oitenta".
  const markedSplit = splits.findLast(
    ({ tag, weight }) =>
      weight.value.length >= 3 && (weight.groups.length === 1 || tag.groups.at(-1)?.length !== 1),
  );
  const split = markedSplit ?? (kgPerUnit ? splits[0] : undefined);
  return split ? [split.tag, split.weight] : [number];
}
