import type { Category, Sex } from '@aboio/domain/herd';
import type { SpeechToken } from '@aboio/domain/voice';

import type { MARKER_PHRASES } from '../lexicon/markers.ts';
import type { CONDITION_PHRASES, SUBJECT_PHRASES } from '../lexicon/readings.ts';

export type Subject = (typeof SUBJECT_PHRASES)[number][0];
export type Condition = (typeof CONDITION_PHRASES)[number][0];

/**
 * What the adjacent words say about a number: "brinco 12", "o 12", "412 quilos", "deu 412",
 * "nota 2", "8 meses", or nothing.
 */
export type NumberRole =
  'tag' | 'likelyTag' | 'weight' | 'likelyWeight' | 'score' | 'quantity' | 'bare';

export interface NumberSegment {
  kind: 'number';
  role: NumberRole;
  /** The parts as spoken: "doze trinta e quatro" has 12 and 34. */
  groups: string[];
  /** The groups joined, with any decimals after a comma. */
  value: string;
  kgPerUnit?: number;
}

export interface NameSegment {
  kind: 'lot' | 'paddock' | 'breed';
  value: string;
}

/** One or more tokens with one meaning. A `word` is a token that the lexicon does not have. */
export type Segment =
  | NumberSegment
  | NameSegment
  | { kind: 'category'; value: Category; sex: Sex }
  | { kind: 'sex'; value: Sex }
  | { kind: 'subject'; value: Subject }
  | { kind: 'condition'; value: Condition }
  | { kind: (typeof MARKER_PHRASES)[number][0] | 'word'; value: string };

export type SegmentKind = Segment['kind'];

/** A position in a phrase: the segments before it and the tokens from it on. */
export interface Cursor {
  previous: Segment[];
  tokens: SpeechToken[];
}

export interface SegmentMatch {
  segments: Segment[];
  tokenCount: number;
}

export function isKind(segment: Segment | undefined, ...kinds: SegmentKind[]): boolean {
  return segment !== undefined && kinds.includes(segment.kind);
}

export function hasKind(segments: Segment[], ...kinds: SegmentKind[]): boolean {
  return segments.some(({ kind }) => kinds.includes(kind));
}

export function listNumbers(segments: Segment[], ...roles: NumberRole[]): NumberSegment[] {
  return segments
    .filter((segment) => segment.kind === 'number')
    .filter(({ role }) => roles.includes(role));
}

/** Returns the segment that introduces `segment`, such as "para" in "para o pasto 4". */
export function findIntroducer(segments: Segment[], segment: Segment): Segment | undefined {
  return segments
    .slice(0, segments.indexOf(segment))
    .findLast((candidate) => !isKind(candidate, 'article', 'filler'));
}
