import type { Haptics } from '@/platform/haptics';

export const fakeHaptics: Haptics = {
  vibrate: (kind) => console.debug(`Vibration: ${kind}`),
};
