import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';

/** While the caller's screen is focused, Android back calls `onBack` and does not navigate. */
export function useAndroidBack(onBack: () => void): void {
  const navigation = useAppNavigation();
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
      return () => listener.remove();
    }
  }, []);
}
