import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { getFreshFix, type LocationFailure } from '@/features/paddocks/services/location';
import { usePlatformServices } from '@/platform/PlatformContext';

import type { ReadingDraft, ReadingFix } from '../readingDraft';

/** After this, the user may have left the location where the draft was started. */
const MAX_DRAFT_AGE_MS = 5 * millisecondsInMinute;

export type FixState =
  { status: 'located'; fix: ReadingFix } | { status: 'locating' | 'skipped' | LocationFailure };

function getInitialState({ fix, isNew, takenAt }: ReadingDraft): FixState {
  if (fix) {
    return { status: 'located', fix };
  }
  const isRecent = Date.now() - Date.parse(takenAt) <= MAX_DRAFT_AGE_MS;
  return { status: isNew && isRecent ? 'locating' : 'skipped' };
}

/** Gets the position of a new reading in the background. */
export function useReadingFix(initialDraft: ReadingDraft): {
  fixState: FixState;
  retryFix: () => void;
  /** The fix is retried when the user returns. */
  openSettings: () => Promise<void>;
} {
  const { lifecycle, locationProvider, systemLinks } = usePlatformServices();
  const [fixState, setFixState] = useState(() => getInitialState(initialDraft));
  const [isInSettings, setIsInSettings] = useState(false);
  const isLocating = fixState.status === 'locating';
  // After a denial, a retry on each return from Android's camera would repeat the permission prompt.
  const retriesOnForeground = isInSettings || fixState.status === 'disabled';

  useEffect(() => {
    if (isLocating) {
      // The form may be saved before the receiver reaches its target accuracy.
      const setProvisionalFix = (fix: ReadingFix): void => setFixState({ status: 'located', fix });
      void getFreshFix(locationProvider, setProvisionalFix).then(setFixState);
    }
  }, [isLocating, locationProvider]);

  useEffect(() => {
    if (retriesOnForeground) {
      return lifecycle.subscribe((state) => {
        if (state === 'foreground') {
          setIsInSettings(false);
          setFixState({ status: 'locating' });
        }
      });
    }
  }, [retriesOnForeground, lifecycle]);

  function openSettings(): Promise<void> {
    setIsInSettings(true);
    return systemLinks.openSettings();
  }

  return { fixState, retryFix: () => setFixState({ status: 'locating' }), openSettings };
}
