import type { KeepAwake } from '../keepAwake';

export const nativeKeepAwake: KeepAwake = {};
