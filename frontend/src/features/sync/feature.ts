import type { ComponentType } from 'react';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { SyncStatusScreen } from './screens/SyncStatusScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SyncStatus: undefined;
  }
}

declare module '@/registry/feature' {
  interface Contributions {
    /** Lists on the sync screen what a feature's `SyncTask.countPending` counts. */
    syncStatusSections: ComponentType;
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
