import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const nativeHaptics: Haptics = {
  vibrate(kind) {
    const vibration =
      kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]);
    vibration.catch(console.warn);
  },
};
