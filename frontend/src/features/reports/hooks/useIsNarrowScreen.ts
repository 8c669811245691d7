import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from '@/components/ui';

const MIN_WIDE_SCREEN_WIDTH = 340;

/** True when large text leaves a line less room than the smallest phone has by default. */
export function useIsNarrowScreen(): boolean {
  const fontScale = useFontScale();
  return useSafeAreaFrame().width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
