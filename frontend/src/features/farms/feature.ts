import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { FarmPickerScreen } from './screens/FarmPickerScreen';
import { NewFarmScreen } from './screens/NewFarmScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    FarmPicker: undefined;
    NewFarm: undefined;
  }
}

export const farmsFeature: Feature = {
  screens: [
    { name: 'FarmPicker', component: FarmPickerScreen, scope: 'account' },
    { name: 'NewFarm', component: NewFarmScreen, scope: 'account' },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('farms.switch'),
      description: t('farms.switchDescription'),
      icon: 'swap-horizontal',
      routeName: 'FarmPicker',
    },
  ],
};
