import type { Feature } from '@/registry/feature';

export const healthFeature: Feature = {};
