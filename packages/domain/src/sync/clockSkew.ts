import type { Instant } from '../calendar/index.ts';

/** Moves a future `timestamp` back by the phone's measured skew, and never past `serverTime`. */
export function correctClockSkew(
  timestamp: Instant,
  deviceTime: Instant,
  serverTime: Instant,
): Instant {
  if (timestamp <= serverTime) {
    return timestamp;
  }
  const ageMs = Math.max(Date.parse(deviceTime) - Date.parse(timestamp), 0);
  return new Date(Math.max(Date.parse(serverTime) - ageMs, 0)).toISOString();
}
