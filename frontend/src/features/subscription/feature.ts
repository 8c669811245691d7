import type { Feature } from '@/registry/feature';

export const subscriptionFeature: Feature = {};
