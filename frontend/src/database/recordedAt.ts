import type { Instant } from '@aboio/domain/calendar';

import type { Clock } from './context';

/** Returns now, or just after `latest` when that came from a clock that is ahead of this one. */
export function getNextRecordedAt(clock: Clock, latest: Instant | null): Instant {
  const earliestMs = latest === null ? 0 : Date.parse(latest) + 1;
  return new Date(Math.max(clock.now().getTime(), earliestMs)).toISOString();
}
