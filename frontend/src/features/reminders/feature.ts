import type { Feature } from '@/registry/feature';

export const remindersFeature: Feature = {};
