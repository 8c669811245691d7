import type { Feature } from '@/registry/feature';

export const securityFeature: Feature = {};
