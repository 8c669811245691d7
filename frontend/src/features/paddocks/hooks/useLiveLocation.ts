import { useEffect, useState } from 'react';

import type { LocationFix } from '@/platform/locationProvider';
import { usePlatformServices } from '@/platform/PlatformContext';

import { watchFreshFixes } from '../services/location';

interface LiveLocation {
  /** The latest fix. Null until the first one arrives. */
  fix: LocationFix | null;
  failure: 'denied' | 'disabled' | null;
  retry: () => void;
}

/** Keeps the screen on, because the system stops foreground location when the screen locks. */
export function useLiveLocation(): LiveLocation {
  const { locationProvider, keepAwake } = usePlatformServices();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [failure, setFailure] = useState<LiveLocation['failure']>(null);

  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
  useEffect(() => {
    if (failure === null) {
      return watchFreshFixes(locationProvider, { onFix: setFix, onUnavailable: setFailure });
    }
  }, [locationProvider, failure]);

  return { fix, failure, retry: () => setFailure(null) };
}
