import type { DeviceProtocol } from './device.ts';

/** UUIDs are lowercase and 128 bits long. */
export interface BleProfile {
  serviceUuid: string;
  notifyUuid: string;
  writeUuid: string | null;
}

/** A Tru-Test indicator sends a weight only in reply to this command. */
export const SCP_POLL_COMMAND = '{RW}';
export const SCP_POLL_INTERVAL_MS = 500;

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function createShortProfile(service: string, notify: string, write: string | null): BleProfile {
  return {
    serviceUuid: expandUuid(service),
    notifyUuid: expandUuid(notify),
    writeUuid: write === null ? null : expandUuid(write),
  };
}

export const NORDIC_UART_PROFILE: BleProfile = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
};
const MICROCHIP_PROFILE: BleProfile = {
  serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
};
const HM10_PROFILE = createShortProfile('ffe0', 'ffe1', 'ffe1');
const GENERIC_SERIAL_PROFILE = createShortProfile('fff0', 'fff1', 'fff2');
const AGRIDENT_PROFILE = createShortProfile('180f', '2a19', '2a19');
const WEIGHT_SCALE_PROFILE = createShortProfile('181d', '2a9d', null);

const SERIAL_PROFILES = [
  NORDIC_UART_PROFILE,
  HM10_PROFILE,
  MICROCHIP_PROFILE,
  GENERIC_SERIAL_PROFILE,
];

/** Returns the profiles that can carry `protocol`, in order of preference. */
export function listBleProfiles(protocol: DeviceProtocol): BleProfile[] {
  if (protocol === 'sig_2a9d' || protocol === 's3_2a9d') {
    return [WEIGHT_SCALE_PROFILE];
  }
  // Agrident reuses the Battery Service, which on any other reader only reports the battery.
  return protocol === 'eid_text' ? [...SERIAL_PROFILES, AGRIDENT_PROFILE] : SERIAL_PROFILES;
}
