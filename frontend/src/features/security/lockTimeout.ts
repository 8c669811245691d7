import { millisecondsInMinute } from 'date-fns/constants';

export const LOCK_TIMEOUT_MINUTES = 5;

/** A negative duration means that the clock was set back, which must not avoid the lock. */
export function isLockDue(backgroundDurationMs: number): boolean {
  return (
    backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_TIMEOUT_MINUTES * millisecondsInMinute
  );
}
