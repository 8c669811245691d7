import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';

/** While `isLocked`, Android back and the swipe of iOS do nothing. Code can still navigate. */
export function useBackLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useBackHandler(() => isLocked && navigation.isFocused());

  useEffect(() => {
    if (Platform.OS === 'ios') {
      navigation.setOptions({ gestureEnabled: !isLocked });
    }
  }, [isLocked, navigation]);
}
