import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/**
 * Goes last in scrolling content, so its end can scroll above the keyboard. Neither iOS nor
 * edge-to-edge Android resizes the window for the keyboard.
 */
export function KeyboardSpacer(): ReactNode {
  const height = useKeyboardState((state) => state.height);
  return height > 0 && <View testID="keyboard-spacer" style={{ height }} />;
}
