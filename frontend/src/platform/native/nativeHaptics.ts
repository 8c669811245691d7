import type { Haptics } from '../haptics';

export const nativeHaptics: Haptics = {};
