import type { MoveAction } from '@aboio/domain/voice';

import type { FarmNames } from '../segments/FarmNames.ts';
import { convertToTag } from '../segments/numberValues.ts';
import {
  findIntroducer,
  hasKind,
  isKind,
  listNumbers,
  type Segment,
  type SegmentKind,
} from '../segments/segment.ts';
import { renumberName } from '../segments/selfCorrection.ts';
import { listAnimalNumbers } from './animalNumbers.ts';
import { findName, hasConflictingValues } from './names.ts';

const WHOLE_HERD_WORDS = new Set(['gado', 'boiada', 'rebanho', 'animais', 'bichos']);

export function extractMove(phrase: Segment[], names: FarmNames): MoveAction | undefined {
  const segments = expandShortDestination(phrase, names);
  const move = extractMoveSlots(segments);
  if (!move || hasKind(segments, 'subject')) return undefined;

  const hasSubject = (move.tag ?? move.lotName) !== undefined;
  const hasDestination = (move.toLotName ?? move.toPaddockName) !== undefined;
  const isOrder =
    hasKind(segments, 'moveVerb') &&
    !hasKind(segments, 'addVerb') &&
    (hasSubject || !hasKind(segments, 'word'));
  return (hasSubject && hasDestination) || isOrder ? move : undefined;
}

/** Returns undefined for several tags, several destinations or a part of a lot. */
export function extractMoveSlots(segments: Segment[]): MoveAction | undefined {
  const [tagNumber, ...otherNumbers] = listAnimalNumbers(segments);
  if (otherNumbers.length > 0 || listNumbers(segments, 'quantity', 'weight').length > 0)
    return undefined;

  if (
    tagNumber &&
    isKind(findIntroducer(segments, tagNumber), 'to', 'in') &&
    tagNumber.role !== 'tag'
  )
    return undefined;

  const destinations = listDestinations(segments, tagNumber !== undefined);
  const sources = segments.filter(
    (segment) => segment.kind === 'lot' && !destinations.includes(segment),
  );
  if (hasConflictingValues(destinations, 'lot', 'paddock') || hasConflictingValues(sources, 'lot'))
    return undefined;

  // With a tag, a lot can only be where the animal comes from.
  if (
    tagNumber &&
    sources.some((lot) => !isKind(findIntroducer(segments, lot), 'from', 'of', 'in', 'number'))
  )
    return undefined;

  const movedLot = tagNumber ? undefined : sources[0];
  if (movedLot && isPartOfLot(segments, movedLot)) return undefined;
  return {
    action: 'move',
    tag: convertToTag(tagNumber),
    lotName: movedLot?.value,
    toLotName: findName(destinations, 'lot'),
    toPaddockName: findName(destinations, 'paddock'),
  };
}

function listDestinations(segments: Segment[], hasTag: boolean): Segment[] {
  const locations = segments.filter((segment) => isKind(segment, 'lot', 'paddock'));
  const isIntroducedBy = (location: Segment, ...kinds: SegmentKind[]): boolean =>
    isKind(findIntroducer(segments, location), ...kinds);
  const explicitIndex = locations.findIndex((location) => isIntroducedBy(location, 'to'));

  return locations.filter((location, index) => {
    // A location before "para" is where the animals are now.
    if (index < explicitIndex || isIntroducedBy(location, 'from', 'of')) return false;
    return hasTag || location.kind === 'paddock' || isIntroducedBy(location, 'to', 'in', 'with');
  });
}

/** "O gado do lote 2" is the whole lot, but "os bezerros do lote 2" and "metade do lote 2" are not. */
function isPartOfLot(segments: Segment[], lot: Segment): boolean {
  const preposition = findIntroducer(segments, lot);
  if (!preposition || !isKind(preposition, 'from', 'of')) return false;
  const owner = findIntroducer(segments, preposition);
  return owner !== undefined && owner.kind !== 'moveVerb' && !WHOLE_HERD_WORDS.has(owner.value);
}

/** Rewrites "do pasto 3 pro 4" as "do pasto 3 pro pasto 4". */
function expandShortDestination(segments: Segment[], names: FarmNames): Segment[] {
  return segments.map((segment) => {
    const preposition = segment.kind === 'number' ? findIntroducer(segments, segment) : undefined;
    const origin = preposition?.kind === 'to' ? findIntroducer(segments, preposition) : undefined;
    if (!origin || !isKind(findIntroducer(segments, origin), 'from')) return segment;
    return renumberName(origin, segment, names) ?? segment;
  });
}
