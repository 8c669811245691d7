import type { ScaleReading } from '@aboio/domain/devices';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { usePlatformServices } from '@/platform/PlatformContext';

import { useDevices } from './useDevices';

/** The scale's latest reading, or null when it has sent none since it connected. */
export function useScaleReading(): ScaleReading | null {
  const { deviceGateway } = usePlatformServices();
  const isConnected = useDevices().statuses.scale === 'connected';
  const [reading, setReading] = useState<ScaleReading | null>(null);

  useEffect(() => {
    if (!isConnected) {
      return;
    }
    const unsubscribe = deviceGateway.onWeight((next) =>
      setReading((previous) => (isEqual(previous, next) ? previous : next)),
    );
    return () => {
      unsubscribe();
      setReading(null);
    };
  }, [deviceGateway, isConnected]);

  return reading;
}
