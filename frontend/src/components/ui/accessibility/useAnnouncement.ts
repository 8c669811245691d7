import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver drops an announcement that arrives while it reads a new screen. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has screen readers speak `message` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
