import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { SyncStatusScreen } from './screens/SyncStatusScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SyncStatus: undefined;
  }
}

export const syncFeature: Feature = {
  screens: [{ name: 'SyncStatus', component: SyncStatusScreen }],
  moreItems: [
    {
      section: 'device',
      label: t('sync.title'),
      description: t('sync.description'),
      icon: 'sync-outline',
      routeName: 'SyncStatus',
    },
  ],
};
