import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';

import { systemClock } from '@/database/context';
import { usePlatformServices } from '@/platform/PlatformContext';

import { DeviceManagerContext } from './hooks/useDevices';
import { DeviceManager } from './services/DeviceManager';

export function DeviceProvider({ children }: PropsWithChildren): ReactNode {
  const { deviceGateway, preferences } = usePlatformServices();
  const [manager] = useState(() => new DeviceManager(deviceGateway, preferences, systemClock));
  // A layout effect runs before the effects of the screens below, which connect the devices.
  useLayoutEffect(() => manager.start(), [manager]);
  return <DeviceManagerContext value={manager}>{children}</DeviceManagerContext>;
}
