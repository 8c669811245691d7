import type { VoiceAction } from '@aboio/domain/voice';
import { once, uniq } from 'es-toolkit';

import { FarmNames } from '../segments/FarmNames.ts';
import { convertToWeightKg, splitTagAndWeight } from '../segments/numberValues.ts';
import { isKind, type Segment } from '../segments/segment.ts';
import { segmentPhrase } from '../segments/segmentPhrase.ts';
import { MOVE_PHRASES } from './corpus/move.ts';
import { READING_PHRASES } from './corpus/reading.ts';
import { REGISTER_PHRASES } from './corpus/register.ts';
import { UNKNOWN_PHRASES } from './corpus/unknown.ts';
import { WEIGH_PHRASES } from './corpus/weigh.ts';
import { LogisticClassifier } from './LogisticClassifier.ts';

type Intent = VoiceAction['action'];

const MIN_PROBABILITY = 0.55;

/** Each text has one phrase per line. */
const CORPUS: [Intent, string][] = [
  ['weigh', WEIGH_PHRASES],
  ['register', REGISTER_PHRASES],
  ['reading', READING_PHRASES],
  ['move', MOVE_PHRASES],
  ['unknown', UNKNOWN_PHRASES],
];

/** Trains on the first call, and returns the same classifier afterwards. */
export const loadClassifier = once(() => {
  const names = new FarmNames({});
  return new LogisticClassifier(
    CORPUS.map(([label, phrases]) => ({
      label,
      examples: phrases
        .trim()
        .split('\n')
        .map((phrase) => extractFeatures(segmentPhrase(phrase, names))),
    })),
  );
});

export function classifyIntent(segments: Segment[]): Intent {
  const predictions = loadClassifier().predictLabels(extractFeatures(segments));
  return predictions.find(({ probability }) => probability >= MIN_PROBABILITY)?.label ?? 'unknown';
}

/** Returns segment classes, their bigrams and pairs, and the words other than names and numbers. */
function extractFeatures(phrase: Segment[]): string[] {
  const segments = phrase.filter(
    (segment) => !isKind(segment, 'filler', 'article', 'pause', 'correction'),
  );
  const classes = segments.map(getSegmentClass);
  const bigrams = [...classes, 'end'].map(
    (name, index) => `${classes[index - 1] ?? 'start'} ${name}`,
  );
  // A tag with a weight is a weighing, whatever unknown words come between them.
  const knownClasses = uniq(classes.filter((name) => name !== 'word')).sort();
  const pairs = knownClasses.flatMap((name, index) =>
    knownClasses.slice(index + 1).map((otherName) => `${name}+${otherName}`),
  );
  const words = segments
    .filter((segment) => !isKind(segment, 'number', 'lot', 'paddock', 'breed', 'category'))
    .map(({ value }) => `=${value}`);
  return uniq(['bias', ...classes, ...bigrams, ...pairs, ...words]);
}

function getSegmentClass(segment: Segment): string {
  if (segment.kind !== 'number') return segment.kind;
  if (convertToWeightKg(segment) === undefined && splitTagAndWeight(segment).length > 1)
    return 'tagAndWeight';
  return segment.role === 'likelyTag' ? 'tag' : segment.role;
}
