import type { Feature } from '@/registry/feature';

export const photosFeature: Feature = {};
