import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { FarmDetailScreen } from './screens/FarmDetailScreen';
import { FarmPickerScreen } from './screens/FarmPickerScreen';
import { FarmSettingsScreen } from './screens/FarmSettingsScreen';
import { NewFarmScreen } from './screens/NewFarmScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    FarmPicker: undefined;
    NewFarm: undefined;
    FarmDetail: undefined;
    FarmSettings: undefined;
  }
}

export const farmsFeature: Feature = {
  screens: [
    { name: 'FarmPicker', component: FarmPickerScreen, scope: 'account' },
    { name: 'NewFarm', component: NewFarmScreen, scope: 'account' },
    { name: 'FarmDetail', component: FarmDetailScreen },
    { name: 'FarmSettings', component: FarmSettingsScreen },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('farms.settings.title'),
      description: t('farms.settings.description'),
      icon: 'barn',
      routeName: 'FarmDetail',
    },
    {
      section: 'farm',
      label: t('farms.switch'),
      description: t('farms.switchDescription'),
      icon: 'swap-horizontal',
      routeName: 'FarmPicker',
    },
  ],
};
