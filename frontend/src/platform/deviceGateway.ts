import type { PairedDevice, ScaleReading } from '@aboio/domain/devices';

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

/** `incompatible` means that the device has no BLE profile that carries its protocol. */
export type ConnectionStatus =
  'connecting' | 'connected' | 'reconnecting' | 'disconnected' | 'incompatible';

/** On Android a scan also needs the location permission. */
export type AccessPurpose = 'connect' | 'scan';

export type DeviceAddress = Pick<PairedDevice, 'bleId' | 'protocol'>;

export interface DiscoveredDevice {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface StatusChange {
  bleId: string;
  status: ConnectionStatus;
}

export interface ReceivedChunk {
  bleId: string;
  bytes: Uint8Array;
}

/** Returns a function that removes `listener`. */
type Subscribe<Event> = (listener: (event: Event) => void) => () => void;

export interface DeviceGateway {
  /** Asks for the Bluetooth permission if it has not been granted. */
  requestAccess: (purpose: AccessPurpose) => Promise<BluetoothState>;
  /** Opens the system screen where Bluetooth is turned on. */
  openBluetoothSettings: () => Promise<void>;
  /** Reports nearby devices, possibly more than once. Resolves when `signal` aborts or time is up. */
  scan: (onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal) => Promise<void>;
  /** Reports progress to `onStatus`. Does nothing while the device is connected or connecting. */
  connect: (address: DeviceAddress) => void;
  disconnect: (bleId: string) => Promise<void>;
  onBluetoothState: Subscribe<BluetoothState>;
  onStatus: Subscribe<StatusChange>;
  onEid: Subscribe<string>;
  onWeight: Subscribe<ScaleReading>;
  /** Reports the raw bytes of each notification. */
  onChunk: Subscribe<ReceivedChunk>;
}
