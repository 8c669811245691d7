import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { FIX_TIMEOUT_MS, getFreshFix } from '../location';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Emits one of `fixes` each second. */
function createProvider(fixes, access = 'granted') {
  const provider = {
    isWatching: false,
    requestAccess: async () => access,
    async watchFixes(listener) {
      provider.isWatching = true;
      fixes.forEach(({ ageMs = 0, ...fix }, index) => {
        const defaults = { latitude: -20, longitude: -54, accuracyM: 5 };
        setTimeout(
          () => listener({ ...defaults, ...fix, timestampMs: Date.now() - ageMs }),
          index * 1000,
        );
      });
      return () => (provider.isWatching = false);
    },
  };
  return provider;
}

async function waitForFix(provider) {
  const result = getFreshFix(provider);
  await vi.advanceTimersByTimeAsync(4 * FIX_TIMEOUT_MS);
  return result;
}

it('times out when only a 10-minute-old fix is available', async () => {
  expect(await waitForFix(createProvider([{ ageMs: TEN_MINUTES_MS }]))).toEqual({
    status: 'timeout',
  });
});

it('skips a 10-minute-old fix and returns the new one', async () => {
  const result = await waitForFix(
    createProvider([{ ageMs: TEN_MINUTES_MS, latitude: -10 }, { latitude: -21 }]),
  );

  expect(result.fix.latitude).toBe(-21);
});

it('returns the most accurate fix when none reaches the target accuracy', async () => {
  const result = await waitForFix(
    createProvider([{ accuracyM: 90 }, { accuracyM: 40 }, { accuracyM: 70 }]),
  );

  expect(result.fix.accuracyM).toBe(40);
});

it('reports a fix within 100 m before the timeout', async () => {
  const accuraciesM = [];
  const provider = createProvider([{ accuracyM: 300 }, { accuracyM: 60 }]);

  getFreshFix(provider, (fix) => accuraciesM.push(fix.accuracyM));
  await vi.advanceTimersByTimeAsync(2000);

  expect(accuraciesM).toEqual([60]);
});

it.each([
  [100, 'located'],
  [101, 'inaccurate'],
])('reports an accuracy of %i m as %s', async (accuracyM, expectedStatus) => {
  expect((await waitForFix(createProvider([{ accuracyM }]))).status).toBe(expectedStatus);
});

it.each(['denied', 'disabled'])('reports that access is %s', async (access) => {
  expect(await waitForFix(createProvider([{}], access))).toEqual({ status: access });
});

it('does not count the time that the permission prompt is open', async () => {
  const provider = createProvider([{}]);
  provider.requestAccess = () =>
    new Promise((resolve) => setTimeout(resolve, 2 * FIX_TIMEOUT_MS, 'granted'));

  expect((await waitForFix(provider)).status).toBe('located');
});

it.each([
  ['a fix', [{}]],
  ['a timeout', []],
])('stops the receiver after %s', async (_outcome, fixes) => {
  const provider = createProvider(fixes);

  await waitForFix(provider);

  expect(provider.isWatching).toBe(false);
});
