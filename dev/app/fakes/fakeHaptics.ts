import type { Haptics } from '@/platform/haptics';

export const fakeHaptics: Haptics = {};
