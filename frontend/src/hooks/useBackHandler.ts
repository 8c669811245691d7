import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack` on Android back, before the handlers of components that mounted earlier.
 * `onBack` returns true to consume the event.
 */
export function useBackHandler(onBack: () => boolean): void {
  const handleBackPress = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
