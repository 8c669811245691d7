import type { Feature } from '@/registry/feature';

export const weighingSessionsFeature: Feature = {};
