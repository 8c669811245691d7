import type { DeviceType } from '@aboio/domain/devices';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { DeviceProvider } from './DeviceProvider';
import { DeviceLogScreen } from './screens/DeviceLogScreen';
import { DevicePairingScreen } from './screens/DevicePairingScreen';
import { DevicesScreen } from './screens/DevicesScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Devices: undefined;
    DevicePairing: { type: DeviceType };
    DeviceLog: undefined;
  }
}

export const devicesFeature: Feature = {
  screens: [
    { name: 'Devices', component: DevicesScreen },
    { name: 'DevicePairing', component: DevicePairingScreen },
    { name: 'DeviceLog', component: DeviceLogScreen },
  ],
  farmProviders: [DeviceProvider],
  moreItems: [
    {
      section: 'device',
      label: t('devices.title'),
      description: t('devices.description'),
      icon: 'bluetooth',
      routeName: 'Devices',
    },
  ],
};
