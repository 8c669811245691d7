import type { PairedDevice } from '@aboio/domain/devices';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionSheet,
  Button,
  Card,
  IconButton,
  IconTile,
  StatusPill,
  Text,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime } from '@/i18n';
import type { ConnectionStatus } from '@/platform/deviceGateway';
import type { Tone } from '@/theme';

import { useDeviceManager, useDevices } from '../hooks/useDevices';
import { DEVICE_ICONS } from './deviceIcons';
import { ProtocolSheet } from './ProtocolSheet';
import { EidTestReading, WeightTestReading } from './TestReading';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  connecting: 'info',
  reconnecting: 'warning',
  disconnected: 'neutral',
  incompatible: 'error',
};

function DeviceMenu({ device }: { device: PairedDevice }): ReactNode {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'protocol' | null>(null);
  const { name, bleId } = device;

  async function forgetDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.forgetTitle', { name }),
      message: t('devices.forgetMessage'),
      confirmLabel: t('devices.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await manager.forgetDevice(device);
    }
  }

  const protocolAction = {
    icon: 'swap-horizontal',
    label: t('devices.changeModel'),
    onPress: () => setOpenSheet('protocol'),
  } as const;
  const forgetAction = {
    icon: 'trash-outline',
    label: t('devices.forgetDevice'),
    isDestructive: true,
    onPress: forgetDevice,
  } as const;

  return (
    <View className="-mr-3">
      <IconButton
        icon="ellipsis-vertical"
        color="secondary"
        label={t('devices.options', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={name}
        actions={device.type === 'scale' ? [protocolAction, forgetAction] : [forgetAction]}
        onClose={() => setOpenSheet(null)}
      />
      <ProtocolSheet
        isOpen={openSheet === 'protocol'}
        value={device.protocol}
        onSelect={(protocol) => manager.pairDevice({ name, bleId, protocol }).catch(showError)}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

export function PairedDeviceCard({ device }: { device: PairedDevice }): ReactNode {
  const { t } = useTranslation();
  const manager = useDeviceManager();
  const { statuses, bluetoothState } = useDevices();
  const now = useNow();
  const status = statuses[device.type];
  const isConnected = status === 'connected';
  const TestReading = device.type === 'rfid' ? EidTestReading : WeightTestReading;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={DEVICE_ICONS[device.type]} tone={isConnected ? 'success' : 'neutral'} />
        <View className="flex-1">
          <Text variant="bodyStrong">{device.name}</Text>
          <Text variant="helper" color="secondary">
            {t(`devices.protocols.${device.protocol}.name`)}
          </Text>
        </View>
        <DeviceMenu device={device} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill
          icon="bluetooth"
          tone={STATUS_TONES[status]}
          label={t(`devices.pills.${device.type}.${status}`)}
        />
        {!isConnected && device.lastSeen !== null && (
          <Text variant="caption" color="secondary">
            {t('devices.lastSeen', { time: formatRelativeTime(device.lastSeen, now) })}
          </Text>
        )}
      </View>
      {isConnected && <TestReading />}
      {status === 'incompatible' && (
        <Text variant="helper" color="secondary">
          {t(`devices.incompatibleHint.${device.type}`)}
        </Text>
      )}
      {status === 'disconnected' && bluetoothState === 'on' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('devices.reconnect')}
          onPress={() => manager.connectDevices()}
        />
      )}
    </Card>
  );
}
