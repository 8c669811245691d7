import { tokenizeSpeech } from '@aboio/domain/voice';

import type { FarmNames } from './FarmNames.ts';
import { createNumber, isPlausibleWeight, splitTagAndWeight } from './numberValues.ts';
import {
  hasKind,
  isKind,
  type NameSegment,
  type NumberRole,
  type NumberSegment,
  type Segment,
  type SegmentKind,
} from './segment.ts';

const VALUE_KINDS: SegmentKind[] = [
  'number',
  'lot',
  'paddock',
  'breed',
  'category',
  'sex',
  'subject',
  'condition',
];

const SLOTS_BY_ROLE: Record<NumberRole, string> = {
  tag: 'tag',
  likelyTag: 'tag',
  bare: 'tag',
  weight: 'weight',
  likelyWeight: 'weight',
  score: 'score',
  quantity: 'quantity',
};

/** Rewrites "deu 412, não, 421" as "deu 421". A marker that corrects no value stays in the result. */
export function applySelfCorrections(segments: Segment[], names: FarmNames): Segment[] {
  for (const [index, segment] of segments.entries()) {
    const corrected =
      isKind(segment, 'no', 'correction') &&
      applyCorrection(segments.slice(0, index), segments.slice(index), names);
    if (corrected) return applySelfCorrections(corrected, names);
  }
  return segments;
}

/** Resolves a name shortened to its number, as in "do pasto 3 pro 4". */
export function renumberName(
  name: Segment,
  number: Segment,
  names: FarmNames,
): NameSegment | undefined {
  if ((name.kind !== 'lot' && name.kind !== 'paddock') || !/\d$/.test(name.value)) return undefined;
  return names.createSegment(name.kind, tokenizeSpeech(name.value.replace(/\d+$/, number.value)));
}

function applyCorrection(
  before: Segment[],
  after: Segment[],
  names: FarmNames,
): Segment[] | undefined {
  const valueIndex = after.findIndex((segment) => isKind(segment, ...VALUE_KINDS));
  const value = after[valueIndex];
  if (!value || !isCorrectionMarker(after.slice(0, valueIndex), value)) return undefined;

  for (const [index, original] of [...before.entries()].reverse()) {
    const replacement = createReplacement(original, value, names);
    if (replacement) {
      const rest = after.slice(valueIndex + 1);
      // In "boi 12, não, vaca 13" the number is corrected with its noun.
      const corrected = before.with(index, replacement);
      const continues = value.kind === 'category' && isKind(rest[0], 'number');
      return (continues && applyCorrection(corrected, rest, names)) || [...corrected, ...rest];
    }
  }
  return undefined;
}

/** "Não, vazando" corrects, whereas "não tá vazando" and "não deu 400" negate. */
function isCorrectionMarker(marker: Segment[], value: Segment): boolean {
  if (
    hasKind(
      marker,
      'word',
      'intention',
      'moveVerb',
      'doubt',
      'question',
      'future',
      'past',
      'otherTask',
      'negation',
    )
  )
    return false;
  if (hasKind(marker, 'correction', 'pause')) return true;
  return !isKind(value, 'condition', 'subject') && !hasKind(marker, 'weightCue');
}

function createReplacement(
  original: Segment,
  value: Segment,
  names: FarmNames,
): Segment | undefined {
  if (value.kind !== 'number') {
    return original.kind === value.kind ? value : undefined;
  }
  if (original.kind !== 'number') {
    return value.role === 'bare' ? renumberName(original, value, names) : undefined;
  }
  const isSameSlot =
    value.role === 'bare' ||
    original.role === 'bare' ||
    SLOTS_BY_ROLE[value.role] === SLOTS_BY_ROLE[original.role];
  return isSameSlot ? replaceNumber(original, value) : undefined;
}

/** "15 arrobas, não, 16" keeps the unit. */
function replaceNumber(original: NumberSegment, value: NumberSegment): NumberSegment {
  // In "55 400, não, 410" only the weight is corrected.
  const [tag, weight] = isPlausibleWeight(original) ? [] : splitTagAndWeight(original);
  if (tag && weight && isPlausibleWeight(value)) {
    return createNumber(original.role, [...tag.groups, ...value.groups], value.kgPerUnit);
  }
  if (value.kgPerUnit) return value;
  const withUnit = createNumber(original.role, value.groups, original.kgPerUnit);
  return isPlausibleWeight(withUnit) ? withUnit : createNumber(original.role, value.groups);
}
