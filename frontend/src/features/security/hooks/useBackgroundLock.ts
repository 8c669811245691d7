import { useEffect, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformContext';
import { useAppDispatch } from '@/store';
import { setLockState } from '@/store/sessionSlice';

import { isLockDue } from '../lockTimeout';

/** Locks the app when it returns from the background after the timeout. */
export function useBackgroundLock(isEnabled: boolean): { isInBackground: boolean } {
  const dispatch = useAppDispatch();
  const { lifecycle } = usePlatformServices();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let backgroundStartMs: number | null = null;
    return lifecycle.subscribe((state) => {
      if (isEnabled && backgroundStartMs !== null && isLockDue(Date.now() - backgroundStartMs)) {
        dispatch(setLockState('locked'));
      }
      backgroundStartMs = state === 'background' ? Date.now() : null;
      setIsInBackground(state === 'background');
    });
  }, [dispatch, isEnabled, lifecycle]);

  return { isInBackground };
}
