import type { Instant } from '../calendar/index.ts';

/** A smaller lag may be the time that the request took to upload. */
const MAX_UNCORRECTED_LAG_MS = 5 * 60_000;

/**
 * Converts `timestamp` to the server's clock when it is in the future, or when the phone's clock is
 * behind. The result is never past `serverTime`.
 */
export function correctClockSkew(
  timestamp: Instant,
  deviceTime: Instant,
  serverTime: Instant,
): Instant {
  const lagMs = Date.parse(serverTime) - Date.parse(deviceTime);
  // A timestamp past `deviceTime` was taken before the clock was set back.
  const isFromSlowClock = lagMs > MAX_UNCORRECTED_LAG_MS && timestamp <= deviceTime;
  if (timestamp <= serverTime && !isFromSlowClock) {
    return timestamp;
  }
  const ageMs = Math.max(Date.parse(deviceTime) - Date.parse(timestamp), 0);
  return new Date(Math.max(Date.parse(serverTime) - ageMs, 0)).toISOString();
}
