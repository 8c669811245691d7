import type { Feature } from '@/registry/feature';

export const financeFeature: Feature = {};
