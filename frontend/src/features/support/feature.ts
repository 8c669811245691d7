import type { Feature } from '@/registry/feature';

export const supportFeature: Feature = {};
