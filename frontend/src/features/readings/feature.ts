import type { Feature } from '@/registry/feature';

export const readingsFeature: Feature = {};
