import { orderBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { BluetoothState, DiscoveredDevice } from '@/platform/deviceGateway';
import { usePlatformServices } from '@/platform/PlatformContext';

type ScanPhase = 'scanning' | 'finished' | 'failed' | Exclude<BluetoothState, 'on'>;

interface DeviceScan {
  phase: ScanPhase;
  /** Named devices first, each group in order of discovery. */
  devices: DiscoveredDevice[];
  restartScan: () => void;
}

/** A repeated advertisement changes the list only when it brings the missing name. */
function addDevice(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
  const known = devices.find(({ bleId }) => bleId === device.bleId);
  if (known && (known.name !== null || device.name === null)) {
    return devices;
  }
  const others = devices.filter((other) => other !== known);
  return orderBy([...others, device], [({ name }) => name === null], ['asc']);
}

export function useDeviceScan(): DeviceScan {
  const { deviceGateway } = usePlatformServices();
  const [phase, setPhase] = useState<ScanPhase>('scanning');
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);

  useEffect(
    () => deviceGateway.onBluetoothState((state) => setPhase(state === 'on' ? 'scanning' : state)),
    [deviceGateway],
  );

  useEffect(() => {
    if (phase !== 'scanning') {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;

    async function runScan(): Promise<ScanPhase> {
      try {
        const state = await deviceGateway.requestAccess('scan');
        if (state !== 'on') {
          return state;
        }
        await deviceGateway.scan(
          (device) => setDevices((known) => addDevice(known, device)),
          signal,
        );
        return 'finished';
      } catch (error) {
        console.warn(error);
        return 'failed';
      }
    }

    void runScan().then((finalPhase) => {
      if (!signal.aborted) {
        setPhase(finalPhase);
      }
    });
    return () => abortController.abort();
  }, [deviceGateway, phase]);

  return { phase, devices, restartScan: () => setPhase('scanning') };
}
