import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui';
import { usePlatformServices } from '@/platform/PlatformContext';

import { useDeviceConnection, useDeviceManager } from './useDevices';

/** May return a promise, whose failure is shown in a toast. */
export type EidHandler = (eid: string) => unknown;

/**
 * Calls `onEid` once for each EID that is read while the calling screen is focused or its sheet is
 * open. Of several callers, only the one enabled last gets the read.
 */
export function useEidScan(onEid: EidHandler, isEnabled = true): void {
  const manager = useDeviceManager();
  const { haptics } = usePlatformServices();
  const { showError } = useToast();
  const isListening = useIsFocused() && isEnabled;
  useDeviceConnection();

  const handleEid = useEffectEvent(async (eid: string) => {
    haptics.vibrate('selection');
    try {
      await onEid(eid);
    } catch (error) {
      showError(error);
    }
  });

  useEffect(() => {
    if (isListening) {
      return manager.eids.addConsumer((eid) => void handleEid(eid));
    }
  }, [manager, isListening]);
}
