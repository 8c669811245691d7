import type { Feature } from '@/registry/feature';

import { HERD_DESCRIBERS } from './describers';
import { HerdScreen } from './screens/HerdScreen';

export const herdFeature: Feature = {
  tabs: [{ name: 'Herd', component: HerdScreen }],
  tableDescribers: HERD_DESCRIBERS,
};
