import { canEditHerd } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { LotSection } from './components/LotSection';
import { LotDetailScreen } from './screens/LotDetailScreen';
import { LotFormScreen } from './screens/LotFormScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    LotDetail: { lotId: string };
    LotForm: { lotId: string } | undefined;
  }
}

export const lotsFeature: Feature = {
  screens: [
    { name: 'LotDetail', component: LotDetailScreen },
    {
      name: 'LotForm',
      component: LotFormScreen,
      isAllowed: canEditHerd,
    },
  ],
  herdSections: [{ key: 'lots', label: t('lots.title'), order: 10, component: LotSection }],
};
