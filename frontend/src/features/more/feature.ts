import type { Feature } from '@/registry/feature';

import { MoreScreen } from './screens/MoreScreen';

export const moreFeature: Feature = {
  tabs: [{ name: 'More', component: MoreScreen }],
};
