import { z } from 'zod';

import { instantSchema } from '../calendar/index.ts';

export const DEVICE_TYPES = ['rfid', 'scale'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const DEVICE_PROTOCOLS = [
  'eid_text',
  'scp',
  'km3',
  'toledo_p03',
  'st_gs',
  's3_2a9d',
  'sig_2a9d',
] as const;
export type DeviceProtocol = (typeof DEVICE_PROTOCOLS)[number];

export const pairedDeviceSchema = z.object({
  id: z.string(),
  type: z.enum(DEVICE_TYPES),
  name: z.string(),
  bleId: z.string(),
  protocol: z.enum(DEVICE_PROTOCOLS),
  lastSeen: instantSchema.nullable(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

export interface ScaleReading {
  kg: number;
  stable: boolean;
}

export function getDeviceType(protocol: DeviceProtocol): DeviceType {
  return protocol === 'eid_text' ? 'rfid' : 'scale';
}
