import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 740;

/** False on a small phone, where illustrations shrink to keep the actions in view. */
export function useIsTallScreen(): boolean {
  return useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
}
