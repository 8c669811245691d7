import type { KeepAwake } from '@/platform/keepAwake';

export const fakeKeepAwake: KeepAwake = {};
