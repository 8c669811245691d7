import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useSyncExternalStore } from 'react';

import { useToast } from '@/components/ui';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { DeviceManager, DeviceSnapshot } from '../services/DeviceManager';

export const DeviceManagerContext = createContext<DeviceManager | null>(null);

export function useDeviceManager(): DeviceManager {
  return useRequiredContext(DeviceManagerContext, 'DeviceManagerContext');
}

export function useDevices(): DeviceSnapshot {
  const manager = useDeviceManager();
  return useSyncExternalStore(manager.subscribe, manager.getSnapshot);
}

/** Connects the paired devices each time the calling screen gains focus or its sheet opens. */
export function useDeviceConnection(): void {
  const manager = useDeviceManager();
  const { showError } = useToast();
  useFocusEffect(
    useCallback(() => {
      manager.connectDevices().catch(showError);
    }, [manager, showError]),
  );
}
