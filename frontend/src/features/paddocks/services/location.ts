import { RuleError } from '@aboio/domain/errors';

import type { LocationFix, LocationProvider } from '@/platform/locationProvider';

export const MAX_ACCURACY_M = 100;
export const FIX_TIMEOUT_MS = 15_000;
/** Accurate enough to tell neighboring paddocks apart and to mark a fence corner. */
export const TARGET_ACCURACY_M = 25;
const MAX_FIX_AGE_MS = 15_000;

export type LocationFailure = 'denied' | 'disabled' | 'timeout' | 'inaccurate';
export type FixResult = { status: 'located'; fix: LocationFix } | { status: LocationFailure };

function isFreshFix(fix: LocationFix): boolean {
  return Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
}

interface LocationListener {
  onGranted?: () => void;
  onFix: (fix: LocationFix) => void;
  onUnavailable: (reason: 'denied' | 'disabled') => void;
}

/** Asks for access, then reports each fix that is not stale. Returns a function that stops. */
export function watchFreshFixes(
  provider: LocationProvider,
  { onGranted, onFix, onUnavailable }: LocationListener,
): () => void {
  async function startWatching(): Promise<(() => void) | void> {
    const access = await provider.requestAccess();
    if (access !== 'granted') {
      return onUnavailable(access);
    }
    onGranted?.();
    return provider.watchFixes((fix) => {
      if (isFreshFix(fix)) {
        onFix(fix);
      }
    });
  }

  // Android rejects the watch when the user declines to enable high-accuracy location.
  const subscription = startWatching().catch(() => onUnavailable('disabled'));
  return () => void subscription.then((stopWatching) => stopWatching?.());
}

/**
 * Resolves with the first fresh fix within `TARGET_ACCURACY_M`. After `FIX_TIMEOUT_MS`, resolves
 * with the best one within `MAX_ACCURACY_M`, or with the reason that there is none. Never rejects.
 * Until then, `onProvisionalFix` gets each fix that it would resolve with at the timeout.
 */
export function getFreshFix(
  provider: LocationProvider,
  onProvisionalFix?: (fix: LocationFix) => void,
): Promise<FixResult> {
  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = watchFreshFixes(provider, {
      onGranted() {
        timeout = setTimeout(() => resolveWith(evaluateFix(bestFix)), FIX_TIMEOUT_MS);
      },
      onFix(fix) {
        if (fix.accuracyM <= TARGET_ACCURACY_M) {
          resolveWith({ status: 'located', fix });
        } else if (bestFix === null || fix.accuracyM <= bestFix.accuracyM) {
          bestFix = fix;
          if (fix.accuracyM <= MAX_ACCURACY_M) {
            onProvisionalFix?.(fix);
          }
        }
      },
      onUnavailable: (status) => resolveWith({ status }),
    });

    function resolveWith(result: FixResult): void {
      clearTimeout(timeout);
      stopWatching();
      resolve(result);
    }
  });
}

/** Like `getFreshFix`, but rejects with a `location_<status>` error when there is no fix. */
export async function requireFreshFix(
  provider: LocationProvider,
  maxAccuracyM = MAX_ACCURACY_M,
): Promise<LocationFix> {
  const result = await getFreshFix(provider);
  if (result.status !== 'located') {
    throw new RuleError(`location_${result.status}`);
  }
  if (result.fix.accuracyM > maxAccuracyM) {
    throw new RuleError('location_inaccurate', { accuracyM: result.fix.accuracyM, maxAccuracyM });
  }
  return result.fix;
}

function evaluateFix(fix: LocationFix | null): FixResult {
  if (fix === null) {
    return { status: 'timeout' };
  }
  return fix.accuracyM <= MAX_ACCURACY_M ? { status: 'located', fix } : { status: 'inaccurate' };
}
