import type { Feature } from '@/registry/feature';

export const fieldFeature: Feature = {};
