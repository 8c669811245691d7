import type { ScaleReading } from '@aboio/domain/devices';
import { delay, noop, once } from 'es-toolkit';

import type {
  AccessPurpose,
  BluetoothState,
  DeviceAddress,
  DeviceGateway,
  DiscoveredDevice,
  ReceivedChunk,
  StatusChange,
} from '../deviceGateway';
import { createEventChannel } from '../eventChannel';
import type { AdapterState, BleClient } from './bleClient';
import { BleConnection } from './BleConnection';

const SCAN_DURATION_MS = 20_000;
/** `ScanMode.LowLatency`. Android's default listens a tenth of the time and misses devices. */
const SCAN_OPTIONS = { scanMode: 2 };

/** Null marks a transient state, which another one follows. */
const BLUETOOTH_STATES: Record<AdapterState, BluetoothState | null> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Resetting: null,
  Unknown: null,
};

interface BleDependencies extends Pick<DeviceGateway, 'openBluetoothSettings'> {
  /** Called on first use, because on iOS it shows the permission prompt. */
  createManager: () => BleClient;
  requestPermissions: (purpose: AccessPurpose) => Promise<boolean>;
}

function waitForSettledState(client: BleClient): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = client.onStateChange((adapterState) => {
      const state = BLUETOOTH_STATES[adapterState];
      if (state) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

async function scanDevices(
  client: BleClient,
  onDevice: (device: DiscoveredDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  const failure = new Promise<never>((_resolve, reject) => {
    // There is no service filter, because some scales advertise no service.
    client
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) {
          reject(error);
        } else if (device) {
          onDevice({
            bleId: device.id,
            name: device.localName ?? device.name,
            rssiDbm: device.rssi,
          });
        }
      })
      .catch(reject);
  });
  try {
    // The delay rejects when `signal` aborts, which is a normal end of the scan.
    await Promise.race([failure, delay(SCAN_DURATION_MS, { signal }).catch(noop)]);
  } finally {
    await client.stopDeviceScan();
  }
}

export function createBleGateway(dependencies: BleDependencies): DeviceGateway {
  const bluetoothStates = createEventChannel<BluetoothState>();
  const statuses = createEventChannel<StatusChange>();
  const eids = createEventChannel<string>();
  const weights = createEventChannel<ScaleReading>();
  const chunks = createEventChannel<ReceivedChunk>();
  const links = new Map<string, { connection: BleConnection; completion: Promise<void> }>();

  const getClient = once(() => {
    const client = dependencies.createManager();
    client.onStateChange((adapterState) => {
      const state = BLUETOOTH_STATES[adapterState];
      if (state) {
        bluetoothStates.emit(state);
      }
    }, false);
    return client;
  });

  function connect(address: DeviceAddress): void {
    const { bleId } = address;
    if (links.has(bleId)) {
      return;
    }
    const connection = new BleConnection(getClient(), address, {
      onStatus: (status) => statuses.emit({ bleId, status }),
      onChunk: (bytes) => chunks.emit({ bleId, bytes }),
      onEid: eids.emit,
      onWeight: weights.emit,
    });
    const completion = connection.run().then((status) => {
      links.delete(bleId);
      statuses.emit({ bleId, status });
    });
    links.set(bleId, { connection, completion });
  }

  return {
    async requestAccess(purpose) {
      const isGranted = await dependencies.requestPermissions(purpose);
      return isGranted ? waitForSettledState(getClient()) : 'denied';
    },
    openBluetoothSettings: dependencies.openBluetoothSettings,
    scan: (onDevice, signal) => scanDevices(getClient(), onDevice, signal),
    connect,
    async disconnect(bleId) {
      const link = links.get(bleId);
      link?.connection.close();
      await link?.completion;
    },
    onBluetoothState: bluetoothStates.subscribe,
    onStatus: statuses.subscribe,
    onEid: eids.subscribe,
    onWeight: weights.subscribe,
    onChunk: chunks.subscribe,
  };
}
