import type { Feature } from '@/registry/feature';

export const tradesFeature: Feature = {};
