import type { ScanOptions, State } from 'react-native-ble-plx';

export type AdapterState = `${State}`;

export interface BleSubscription {
  remove: () => void;
}

export type BleListener<Value> = (error: Error | null, value: Value | null) => void;

export interface BleAdvertisement {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
}

/** Values are base64. */
export interface BleCharacteristic {
  uuid: string;
  isWritableWithResponse: boolean;
  monitor: (listener: BleListener<{ value: string | null }>) => BleSubscription;
  writeWithResponse: (value: string) => Promise<unknown>;
  writeWithoutResponse: (value: string) => Promise<unknown>;
}

/** The part of the `BleManager` of react-native-ble-plx that the gateway calls. */
export interface BleClient {
  onStateChange: (
    listener: (state: AdapterState) => void,
    emitCurrentState: boolean,
  ) => BleSubscription;
  startDeviceScan: (
    serviceUuids: null,
    options: ScanOptions,
    listener: BleListener<BleAdvertisement>,
  ) => Promise<void>;
  stopDeviceScan: () => Promise<void>;
  connectToDevice: (bleId: string, options: { timeout: number }) => Promise<unknown>;
  cancelDeviceConnection: (bleId: string) => Promise<unknown>;
  onDeviceDisconnected: (bleId: string, listener: () => void) => BleSubscription;
  discoverAllServicesAndCharacteristicsForDevice: (bleId: string) => Promise<unknown>;
  servicesForDevice: (bleId: string) => Promise<{ uuid: string }[]>;
  characteristicsForDevice: (bleId: string, serviceUuid: string) => Promise<BleCharacteristic[]>;
}
