import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useAppDispatch } from '@/store';

import type { VoiceLoop, VoiceSnapshot } from '../services/VoiceLoop';
import { createVoiceLoop } from '../store/createVoiceLoop';

/** Runs the loop, with the screen awake, while the screen is focused and the app is in front. */
export function useVoiceLoop(): [VoiceLoop, VoiceSnapshot] {
  const dispatch = useAppDispatch();
  const farmId = useActiveFarmId();
  const { haptics, keepAwake, lifecycle, network } = usePlatformServices();
  const [loop] = useState(() => dispatch(createVoiceLoop(farmId)));
  const snapshot = useSyncExternalStore(loop.subscribe, loop.getSnapshot);

  useFocusEffect(
    useCallback(() => {
      const cleanups = [
        keepAwake.acquireLock(),
        network.subscribe((isConnected) => loop.setConnected(isConnected)),
        lifecycle.subscribe((state) =>
          state === 'background' ? loop.pause('background') : loop.resume('background'),
        ),
        () => loop.pause('blur'),
      ];
      void loop.start();
      return () => cleanups.forEach((cleanUp) => cleanUp());
    }, [keepAwake, lifecycle, loop, network]),
  );

  // The user is not looking at the screen, and must notice that nothing is being heard.
  useEffect(() => {
    if (snapshot.errorCode !== null) {
      haptics.vibrate('error');
    }
  }, [haptics, snapshot.errorCode]);

  return [loop, snapshot];
}
