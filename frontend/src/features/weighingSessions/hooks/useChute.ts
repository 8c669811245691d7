import { useFocusEffect } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useDeviceManager } from '@/features/devices/hooks/useDevices';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useAppDispatch } from '@/store';

import type { SessionDetail } from '../repositories/sessionRepository';
import type { ChuteController } from '../services/ChuteController';
import type { ChuteSnapshot } from '../services/chuteSnapshot';
import { createChuteController } from '../store/createChuteController';

const EID_TIMEOUT_MS = 120_000;

/** While the screen is focused, keeps it awake and feeds the reader and scale to the controller. */
export function useChute(session: SessionDetail): [ChuteController, ChuteSnapshot] {
  const dispatch = useAppDispatch();
  const farmId = useActiveFarmId();
  const { deviceGateway, keepAwake, lifecycle } = usePlatformServices();
  const { eids, onScaleStatus } = useDeviceManager();
  const [controller] = useState(() => dispatch(createChuteController(farmId, session.id)));

  useEffect(() => {
    void controller.setAutoSave(session.isAutoSaveEnabled);
  }, [controller, session.isAutoSaveEnabled]);

  useFocusEffect(
    useCallback(() => {
      const interruptPairing = (): void => void controller.dispatchEvent({ type: 'interrupted' });
      const scheduleEidExpiry = debounce(
        () => void controller.dispatchEvent({ type: 'eidExpired' }),
        EID_TIMEOUT_MS,
      );
      const cleanups = [
        eids.subscribe((eid) => {
          void controller.readEid(eid);
          scheduleEidExpiry();
        }),
        deviceGateway.onWeight(
          (reading) => void controller.dispatchEvent({ type: 'weightRead', reading }),
        ),
        onScaleStatus(interruptPairing),
        lifecycle.subscribe(interruptPairing),
        keepAwake.acquireLock(),
      ];
      return () => {
        cleanups.forEach((cleanUp) => cleanUp());
        scheduleEidExpiry.cancel();
        interruptPairing();
      };
    }, [controller, deviceGateway, eids, keepAwake, lifecycle, onScaleStatus]),
  );

  return [controller, useSyncExternalStore(controller.subscribe, controller.getSnapshot)];
}
