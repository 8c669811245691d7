import { DEVICE_TYPES, type DeviceType } from '@aboio/domain/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderPill, MAX_COMPACT_FONT_SCALE, useFontScale } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useDeviceConnection, useDevices } from '../hooks/useDevices';

function DevicePill({ type }: { type: DeviceType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { devices, statuses, hasKeyboardReader } = useDevices();
  const hasLargeText = useFontScale() > MAX_COMPACT_FONT_SCALE;
  const openDevices = (): void => navigation.navigate('Devices');

  // A second row of pills would push the weight off a small screen.
  if (hasLargeText && statuses[type] === 'connected') {
    return (
      <HeaderPill icon="checkmark" label={t(`devices.pills.${type}.short`)} onPress={openDevices} />
    );
  }
  if (devices.some((device) => device.type === type)) {
    const status = statuses[type];
    return (
      <HeaderPill
        icon={status === 'disconnected' ? 'bluetooth-off' : 'bluetooth'}
        label={t(`devices.pills.${type}.${status}`)}
        isHighlighted={status !== 'connected' && status !== 'connecting'}
        onPress={openDevices}
      />
    );
  }
  if (type === 'rfid' && hasKeyboardReader) {
    return (
      <HeaderPill
        icon="keyboard-outline"
        label={t('devices.pills.keyboard')}
        onPress={openDevices}
      />
    );
  }
  return (
    <HeaderPill
      icon="add"
      label={t(`devices.pills.${type}.unpaired`)}
      onPress={() => navigation.navigate('DevicePairing', { type })}
    />
  );
}

/** Connects the reader and the scale, and shows their status on the green header. */
export function DevicePills(): ReactNode {
  useDeviceConnection();
  return (
    <View className="flex-row flex-wrap gap-2">
      {DEVICE_TYPES.map((type) => (
        <DevicePill key={type} type={type} />
      ))}
    </View>
  );
}
