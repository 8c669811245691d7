import type { Reading } from './reading.ts';
import { READING_STATUSES_BY_TYPE, type ReadingStatus, TROUGH_SCORES } from './vocabulary.ts';

export type ReadingOutcome = Pick<Reading, 'type' | 'score' | 'status'>;

/** A reading whose severity is not `normal` reports a problem. */
export type ReadingSeverity = 'normal' | 'warning' | 'urgent';

/** Cattle may go thirsty, escape or die before the next round. */
export const URGENT_READING_STATUSES: readonly ReadingStatus[] = [
  'dry',
  'leaking',
  'injured',
  'sick',
  'missing',
  'fence_broken',
  'gate_broken',
];

export function isValidOutcome({ type, score, status }: ReadingOutcome): boolean {
  if (type === 'trough') {
    return score !== null && status === null;
  }
  return score === null && status !== null && READING_STATUSES_BY_TYPE[type].includes(status);
}

export function getReadingSeverity({ score, status }: ReadingOutcome): ReadingSeverity {
  if (status === null) {
    return score === TROUGH_SCORES.empty ? 'warning' : 'normal';
  }
  if (status === 'ok') {
    return 'normal';
  }
  return URGENT_READING_STATUSES.includes(status) ? 'urgent' : 'warning';
}
