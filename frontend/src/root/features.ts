import { authFeature } from '@/features/auth/feature';
import { farmsFeature } from '@/features/farms/feature';
import { herdFeature } from '@/features/herd/feature';
import { moreFeature } from '@/features/more/feature';
import { syncFeature } from '@/features/sync/feature';
import { weighingFeature } from '@/features/weighing/feature';
import type { Feature } from '@/registry/feature';

/** Contributions appear in this order. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  farmsFeature,
  herdFeature,
  weighingFeature,
  syncFeature,
  moreFeature,
];
