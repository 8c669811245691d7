import type { Feature } from '@/registry/feature';

export const reportsFeature: Feature = {};
