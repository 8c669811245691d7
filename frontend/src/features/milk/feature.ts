import type { Feature } from '@/registry/feature';

export const milkFeature: Feature = {};
