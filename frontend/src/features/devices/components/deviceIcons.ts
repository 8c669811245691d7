import type { DeviceType } from '@aboio/domain/devices';

import type { IconName } from '@/components/ui';

export const DEVICE_ICONS: Record<DeviceType, IconName> = {
  rfid: 'contactless-payment',
  scale: 'scale',
};
