import type { VoiceCommand } from '@aboio/domain/voice';
import { dropWhile } from 'es-toolkit';

import { classifyIntent } from './intent/classifyIntent.ts';
import type { FarmNames } from './segments/FarmNames.ts';
import { hasKind, isKind, type Segment } from './segments/segment.ts';
import { applySelfCorrections } from './segments/selfCorrection.ts';
import { extractMove } from './slots/move.ts';
import { extractReading } from './slots/reading.ts';
import { extractRegistration } from './slots/register.ts';
import { extractWeighing } from './slots/weigh.ts';

/** Interprets `phrase`, the segments of `text`, with no regard to a pending action. */
export function interpretCommand(
  phrase: Segment[],
  text: string,
  names: FarmNames,
): VoiceCommand | undefined {
  const segments = removeOpeningRefusal(applySelfCorrections(phrase, names));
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
    isPlan || isForecast || hasKind(segments, 'question', 'doubt', 'negation', 'past', 'otherTask')
  );
}

/** "Não, pesar o 13" is a command, whereas "não pesar o 13" is not. */
function removeOpeningRefusal(segments: Segment[]): Segment[] {
  return isKind(segments[1], 'pause', 'correction')
    ? dropWhile(segments, (segment) => segment.kind === 'no')
    : segments;
}
