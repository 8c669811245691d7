import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 740;

/** False on a small phone or with large text, where illustrations shrink to keep the actions in view. */
export function useIsTallScreen(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().height / Math.max(1, fontScale) >= MIN_TALL_SCREEN_HEIGHT;
}
