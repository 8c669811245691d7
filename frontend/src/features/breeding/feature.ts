import type { Feature } from '@/registry/feature';

export const breedingFeature: Feature = {};
