import { canEditHerd } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { FarmMapCard } from './components/FarmMapCard';
import { PaddockSection } from './components/PaddockSection';
import { FenceSurveyScreen } from './screens/FenceSurveyScreen';
import { PaddockDetailScreen } from './screens/PaddockDetailScreen';
import { PaddockFormScreen } from './screens/PaddockFormScreen';
import { PaddockImportScreen } from './screens/PaddockImportScreen';
import { PaddockMapScreen } from './screens/PaddockMapScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    PaddockDetail: { paddockId: string };
    PaddockForm: { paddockId: string } | undefined;
    PaddockImport: undefined;
    /** Opens with `paddockId` selected. */
    PaddockMap: { paddockId: string } | undefined;
    FenceSurvey: { paddockId: string };
  }
}

export const paddocksFeature: Feature = {
  screens: [
    { name: 'PaddockDetail', component: PaddockDetailScreen },
    { name: 'PaddockMap', component: PaddockMapScreen },
    { name: 'PaddockForm', component: PaddockFormScreen, isAllowed: canEditHerd },
    { name: 'PaddockImport', component: PaddockImportScreen, isAllowed: canEditHerd },
    { name: 'FenceSurvey', component: FenceSurveyScreen, isAllowed: canEditHerd },
  ],
  herdSections: [
    { key: 'paddocks', label: t('paddocks.title'), order: 20, component: PaddockSection },
  ],
  fieldSections: [{ order: 60, component: FarmMapCard }],
};
