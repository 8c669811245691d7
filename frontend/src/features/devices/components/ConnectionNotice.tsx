import { DEVICE_TYPES, type DeviceType } from '@aboio/domain/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { usePlatformServices } from '@/platform/PlatformContext';

import { useDeviceManager, useDevices } from '../hooks/useDevices';

/** Asks to turn on or allow Bluetooth when a paired device needs it. */
export function BluetoothNotice(): ReactNode {
  const { t } = useTranslation();
  const { deviceGateway, systemLinks } = usePlatformServices();
  const manager = useDeviceManager();
  const { bluetoothState, devices } = useDevices();
  if (bluetoothState === null || bluetoothState === 'on' || devices.length === 0) {
    return null;
  }

  async function requestPermission(): Promise<void> {
    await manager.connectDevices();
    if (manager.getSnapshot().bluetoothState === 'denied') {
      await systemLinks.openSettings();
    }
  }

  const actions = {
    off: { label: t('devices.bluetooth.turnOn'), onPress: deviceGateway.openBluetoothSettings },
    denied: { label: t('devices.bluetooth.allow'), onPress: requestPermission },
    unsupported: undefined,
  };
  return (
    <Notice
      tone="warning"
      icon="bluetooth-off"
      title={t(`devices.bluetooth.${bluetoothState}.title`)}
      message={t('devices.manualEntryHint')}
      action={actions[bluetoothState]}
    />
  );
}

/** Says why a paired device of one of `types` is not connected, and offers the remedy. */
export function ConnectionNotice({
  types = DEVICE_TYPES,
}: {
  types?: readonly DeviceType[];
}): ReactNode {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const { bluetoothState, devices, statuses } = useDevices();
  const [device, otherDevice] = devices.filter(
    ({ type }) => types.includes(type) && statuses[type] === 'disconnected',
  );

  if (!device) {
    return null;
  }
  if (bluetoothState !== 'on') {
    return <BluetoothNotice />;
  }
  return (
    <Notice
      tone="warning"
      icon="bluetooth-off"
      message={t(`devices.unreachable.${otherDevice ? 'both' : device.type}`)}
      action={{ label: t('devices.reconnect'), onPress: () => manager.connectDevices() }}
    />
  );
}
