import { type ReadingStatus, TROUGH_SCORES, type TroughScore } from '@aboio/domain/readings';
import type { ReadingAction } from '@aboio/domain/voice';

import {
  type Condition,
  isKind,
  listNumbers,
  type Segment,
  type Subject,
} from '../segments/segment.ts';

export type ReadingSubject = Subject | 'animal';
type Outcome = Pick<ReadingAction, 'type' | 'score' | 'status'>;
type ByCondition<Value> = Partial<Record<Condition, Value>>;

/** A "cocho limpo" has been licked clean. */
const SCORES: ByCondition<number> = {
  ...TROUGH_SCORES,
  noFeed: TROUGH_SCORES.empty,
  clean: TROUGH_SCORES.empty,
};

const WATER_STATUSES: ByCondition<ReadingStatus> = {
  ok: 'ok',
  clean: 'ok',
  full: 'ok',
  fullOfWater: 'ok',
  dirty: 'dirty',
  low: 'low',
  scraps: 'low',
  dry: 'dry',
  empty: 'dry',
  noWater: 'dry',
  leaking: 'leaking',
};

const ANIMAL_STATUSES: ByCondition<ReadingStatus> = {
  ok: 'ok',
  lame: 'lame',
  injured: 'injured',
  sick: 'sick',
  thin: 'thin',
  parasites: 'parasites',
  missing: 'missing',
};

const BROKEN_STATUSES: Record<Subject, ReadingStatus> = {
  fence: 'fence_broken',
  gate: 'gate_broken',
  trough: 'trough_broken',
  feed: 'damaged',
  water: 'damaged',
  structure: 'damaged',
};

/** Leaves out degree words, as in "meio sujo", "bem magro" and "cheio de barro". */
export function listConditions(segments: Segment[]): Condition[] {
  return segments.flatMap((segment, index) => {
    if (segment.kind !== 'condition') return [];
    const [next, afterNext] = segments.slice(index + 1);
    const modifiesNext =
      isKind(next, 'condition') ||
      (segment.value === 'full' && isKind(next, 'of') && isKind(afterNext, 'condition', 'word'));
    return modifiesNext && ['ok', 'low', 'half', 'full'].includes(segment.value)
      ? []
      : [segment.value];
  });
}

/** Returns the type, with the score or status that the phrase gives to `subject`. */
export function extractOutcome(subject: ReadingSubject, segments: Segment[]): Outcome {
  const conditions = listConditions(segments);
  if (subject === 'animal') {
    return { type: 'animal', status: selectStatus(conditions, ANIMAL_STATUSES) };
  }
  const isBroken = conditions.includes('broken');
  if (subject === 'water') {
    const status = selectStatus(conditions, WATER_STATUSES);
    if (!isBroken || (status && status !== 'ok')) return { type: 'water', status };
  }
  if (subject === 'feed' || (subject === 'trough' && !isBroken)) {
    return { type: 'trough', score: extractScore(segments, conditions) };
  }
  return {
    type: 'infrastructure',
    status: selectStatus(conditions, { ok: 'ok', broken: BROKEN_STATUSES[subject] }),
  };
}

/** A problem outranks "ok": "cheio mas sujo" is dirty. */
function selectStatus(
  conditions: Condition[],
  statusesByCondition: ByCondition<ReadingStatus>,
): ReadingStatus | undefined {
  const statuses = conditions.map((condition) => statusesByCondition[condition]);
  const problem = statuses.find((status) => status !== undefined && status !== 'ok');
  return problem ?? (statuses.includes(undefined) ? undefined : statuses[0]);
}

/** In "cocho 2 vazio" the number identifies the trough, so a word outranks a number with no cue. */
function extractScore(segments: Segment[], conditions: Condition[]): TroughScore | undefined {
  const uncuedNumbers = listNumbers(segments, 'bare', 'likelyWeight').filter(
    (number) => !isKind(segments[segments.indexOf(number) + 1], 'word'),
  );
  const candidates = [
    listNumbers(segments, 'score').map(({ value }) => Number(value)),
    conditions.map((condition) => SCORES[condition]),
    uncuedNumbers.map(({ value }) => Number(value)),
  ];
  const scores = new Set(candidates.find((candidate) => candidate.length > 0));
  scores.delete(undefined);
  return scores.size === 1
    ? Object.values(TROUGH_SCORES).find((score) => scores.has(score))
    : undefined;
}
