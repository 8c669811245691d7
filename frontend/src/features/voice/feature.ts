import type { Feature } from '@/registry/feature';

export const voiceFeature: Feature = {};
