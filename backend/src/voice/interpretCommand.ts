import type { VoiceCommand } from '@aboio/domain/voice';
import { dropWhile } from 'es-toolkit';

import { classifyIntent } from './intent/classifyIntent.ts';
import type { FarmNames } from './segments/FarmNames.ts';
import { hasKind, isKind, listNumbers, type Segment } from './segments/segment.ts';
import { applySelfCorrections } from './segments/selfCorrection.ts';
import { joinYesterdayToBirthVerb } from './slots/birth.ts';
import { extractMove } from './slots/move.ts';
import { extractReading } from './slots/reading.ts';
import { extractRegistration } from './slots/register.ts';
import { extractWeighing } from './slots/weigh.ts';

/** Adverbs of progress, "tem", and verbs in the plural or the first person past. */
const COUNT_CUE_PATTERN = /^(ja|ainda|mais|tem|pesei|cadastrei|\w+(amos|aram))$/;

/** Interprets `phrase`, the segments of `text`, with no regard to a pending action. */
export function interpretCommand(
  phrase: Segment[],
  text: string,
  names: FarmNames,
): VoiceCommand | undefined {
  const corrected = applySelfCorrections(removePurposeClause(phrase), names);
  const segments = joinYesterdayToBirthVerb(removeOpeningRefusal(corrected));
  if (isNonCommand(segments) || hasKind(segments, 'no')) return undefined;

  switch (classifyIntent(segments)) {
    case 'weigh':
      return extractWeighing(segments);
    case 'register':
      return extractRegistration(segments);
    case 'reading':
      return extractReading(segments, text);
    case 'move':
      return extractMove(segments, names);
    case 'unknown':
      return undefined;
  }
}

/** One word makes a question, a guess or a plan of a phrase that otherwise reads as a command. */
export function isNonCommand(segments: Segment[]): boolean {
  // A plan may follow an observation: "cerca caída, arrumar amanhã".
  const isPlan = isKind(
    segments.find((segment) => isKind(segment, 'future', 'condition')),
    'future',
  );
  const isForecast =
    isKind(
      segments.find((segment) => isKind(segment, 'intention', 'condition')),
      'intention',
    ) &&
    hasKind(segments, 'condition') &&
    !hasKind(segments, 'recordVerb');
  return (
    isPlan ||
    isForecast ||
    isHeadCount(segments) ||
    hasKind(segments, 'question', 'doubt', 'negation', 'past', 'otherTask')
  );
}

/** In "ainda tem 30" and "já pesamos 120" the only number counts animals, and is not a tag. */
function isHeadCount(segments: Segment[]): boolean {
  const [number, ...otherNumbers] = listNumbers(
    segments,
    'bare',
    'tag',
    'likelyTag',
    'weight',
    'likelyWeight',
  );
  if (number?.role !== 'bare' || number.groups.length > 1 || otherNumbers.length > 0) return false;
  const preceding = segments.slice(0, segments.indexOf(number));
  return (
    !hasKind(segments, 'subject') && preceding.some(({ value }) => COUNT_CUE_PATTERN.test(value))
  );
}

/** Removes "pra beber água", which gives a reason and reports nothing about water. */
function removePurposeClause(segments: Segment[]): Segment[] {
  const startIndex = segments.findIndex((segment, index) => {
    const next = segments[index + 1];
    return (
      segment.kind === 'to' &&
      isKind(next, 'word', 'otherTask') &&
      /[aei]r$/.test(next?.value ?? '')
    );
  });
  if (startIndex < 0) return segments;
  const rest = dropWhile(
    segments.slice(startIndex),
    (segment) => !isKind(segment, 'pause', 'question', 'future'),
  );
  return [...segments.slice(0, startIndex), ...rest];
}

/** "Não, pesar o 13" is a command, whereas "não pesar o 13" is not. */
function removeOpeningRefusal(segments: Segment[]): Segment[] {
  return isKind(segments[1], 'pause', 'correction')
    ? dropWhile(segments, (segment) => segment.kind === 'no')
    : segments;
}
