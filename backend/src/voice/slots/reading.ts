import type { ReadingAction } from '@aboio/domain/voice';
import { uniq } from 'es-toolkit';

import { convertToTag } from '../segments/numberValues.ts';
import { findIntroducer, hasKind, isKind, listNumbers, type Segment } from '../segments/segment.ts';
import { listAnimalNumbers } from './animalNumbers.ts';
import { findName, hasConflictingValues } from './names.ts';
import { extractOutcome, listConditions, type ReadingSubject } from './readingOutcome.ts';

export function extractReading(phrase: Segment[], text: string): ReadingAction | undefined {
  const segments = resolveLameHomophone(phrase);
  const [subject, ...otherSubjects] = listSubjects(segments);
  // Only a fence can be in two locations: it divides them.
  const hasTwoLocations = hasConflictingValues(segments, 'lot', 'paddock');
  if (!subject || otherSubjects.length > 0 || (hasTwoLocations && subject !== 'fence'))
    return undefined;

  const tags =
    subject === 'animal'
      ? listNumbers(listAnimalNumbers(segments), 'tag', 'likelyTag', 'bare')
      : [];
  if (tags.length > 1 || listNumbers(segments, 'weight').length > 0) return undefined;

  const locations = hasTwoLocations ? [] : segments;
  const reading: ReadingAction = {
    action: 'reading',
    ...extractOutcome(subject, segments),
    tag: convertToTag(tags[0]),
    lotName: findName(locations, 'lot'),
    paddockName: findName(locations, 'paddock'),
  };
  if (!isObservation(reading, subject, segments)) return undefined;
  return { ...reading, notes: hasUncodedDetail(reading, segments) ? text : undefined };
}

/** Returns what the phrase reports on. In "a cerca do açude" that is only the fence. */
export function listSubjects(segments: Segment[]): ReadingSubject[] {
  const conditions = listConditions(segments);
  const mentions = segments.filter((segment) => segment.kind === 'subject');
  const facilities = mentions.filter(({ value }) => value !== 'feed');
  const heads = facilities.filter(
    (facility) => !isKind(findIntroducer(segments, facility), 'from', 'of', 'in', 'with'),
  );
  const subjects = uniq(
    (heads.length > 0 ? heads : facilities.slice(0, 1)).map(({ value }) => value),
  );

  const namesAnimal =
    hasKind(segments, 'category', 'animal', 'herd', 'lot') ||
    listAnimalNumbers(segments).length > 0;

  if (
    namesAnimal &&
    heads.length === 0 &&
    extractOutcome('animal', segments).status &&
    !conditions.includes('ok')
  )
    return ['animal'];
  if (conditions.includes('noWater') && conditions.length === 1) return ['water'];
  // "Ração estragada no cocho" is about the feed, not about a broken trough.
  if (mentions[0]?.value === 'feed' && heads.length === 0) return ['feed'];
  if (subjects.length > 0) return subjects;
  if (conditions.includes('noFeed') || hasKind(segments, 'scoreCue')) {
    return listNumbers(segments, 'tag', 'likelyTag').length > 0 ? [] : ['trough'];
  }
  if (namesAnimal) return ['animal'];
  return conditions.includes('broken') &&
    isKind(
      segments.find((segment) => !isKind(segment, 'article')),
      'paddock',
    )
    ? ['structure']
    : [];
}

function isObservation(
  reading: ReadingAction,
  subject: ReadingSubject,
  segments: Segment[],
): boolean {
  const hasDestination = segments.some(
    (segment) => segment.kind === 'paddock' && isKind(findIntroducer(segments, segment), 'to'),
  );
  if (hasDestination) return false;
  if ((reading.score ?? reading.status) === undefined) {
    const isUncodedProblem =
      subject === 'animal'
        ? reading.tag !== undefined &&
          segments.some(({ value }) => value === 'broken' || value === 'other')
        : hasKind(segments, 'condition');
    return isUncodedProblem || hasKind(segments, 'readVerb', 'scoreCue');
  }
  // "Acabou o sal" with no trough or location is about the storeroom.
  return (
    subject !== 'feed' ||
    hasKind(segments, 'lot', 'paddock') ||
    segments.some(({ value }) => value === 'trough')
  );
}

/** Returns true when the phrase says more than its score or status, and so belongs in the notes. */
function hasUncodedDetail({ score, status }: ReadingAction, segments: Segment[]): boolean {
  if ((score ?? status) === undefined) return hasKind(segments, 'condition', 'word');
  const conditionIndex = segments.findIndex(({ kind }) => kind === 'condition');
  const hasUnknownLocation = segments.some(
    (segment) => segment.kind === 'word' && isKind(findIntroducer(segments, segment), 'from', 'in'),
  );
  return (
    status === 'damaged' ||
    hasUnknownLocation ||
    uniq(listConditions(segments)).length > 1 ||
    hasKind(segments.slice(conditionIndex), 'word')
  );
}

/** "Coxo" sounds like "cocho", and means lame when it is said of an animal. */
function resolveLameHomophone(segments: Segment[]): Segment[] {
  if (hasKind(segments, 'condition', 'scoreCue')) return segments;
  return segments.map((segment) => {
    const isLame =
      segment.value === 'trough' &&
      isKind(findIntroducer(segments, segment), 'number', 'category', 'animal');
    return isLame ? { kind: 'condition', value: 'lame' } : segment;
  });
}
