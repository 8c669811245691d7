import type { Feature } from '@/registry/feature';

export const membersFeature: Feature = {};
