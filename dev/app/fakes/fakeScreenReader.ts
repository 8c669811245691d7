import { noop } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

/** Adds the methods of `AccessibilityInfo` that react-native-web lacks. */
export function installScreenReader(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = noop;
  AccessibilityInfo.sendAccessibilityEvent = noop;
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
}
