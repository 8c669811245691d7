import type { Feature } from '@/registry/feature';

import { WEIGHING_DESCRIBERS } from './describers';

export const weighingFeature: Feature = {
  tableDescribers: WEIGHING_DESCRIBERS,
};
