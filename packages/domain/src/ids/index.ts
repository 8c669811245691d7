import { v4, v7, version as getUuidVersion } from 'uuid';

const UUID_BYTE_COUNT = 16;
const NAME_BASED_UUID_VERSION = 5;

const state = { msecs: -Infinity, seq: 0, random: new Uint8Array(UUID_BYTE_COUNT) };

/**
 * Returns a version 7 UUID that is greater than every earlier one. Drawing random bytes crosses to
 * native code, so the ids of one millisecond share theirs and differ by their counter.
 */
export function createId(): string {
  const nowMs = Date.now();
  if (nowMs > state.msecs) {
    v4({}, state.random);
    state.msecs = nowMs;
    // The counter has 32 bits and starts in their lower half, so it cannot overflow.
    state.seq = new DataView(state.random.buffer).getUint32(0) >>> 1;
  }
  state.seq += 1;
  return v7(state);
}

/** Two phones can derive the same id for rows with different values. */
export function isDerivedId(id: string): boolean {
  return getUuidVersion(id) === NAME_BASED_UUID_VERSION;
}
