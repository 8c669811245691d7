import { canEditHerd } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { HerdImportScreen } from './screens/HerdImportScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    HerdImport: undefined;
  }
}

export const herdImportFeature: Feature = {
  screens: [
    {
      name: 'HerdImport',
      component: HerdImportScreen,
      isAllowed: canEditHerd,
    },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('herdImport.title'),
      description: t('herdImport.description'),
      icon: 'document-text-outline',
      routeName: 'HerdImport',
    },
  ],
};
