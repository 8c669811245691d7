import type { DeviceProtocol, DeviceType } from '@aboio/domain/devices';
import { type ReactNode, useState } from 'react';

import {
  Button,
  CardList,
  IconTile,
  ListRow,
  Notice,
  PermissionDeniedView,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  StateView,
  useGuardedPress,
  useToast,
} from '@/components/ui';
import { t } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import type { BluetoothState, DiscoveredDevice } from '@/platform/deviceGateway';
import { usePlatformServices } from '@/platform/PlatformContext';

import { DEVICE_ICONS } from '../components/deviceIcons';
import { ProtocolSheet } from '../components/ProtocolSheet';
import { useDeviceManager } from '../hooks/useDevices';
import { useDeviceScan } from '../hooks/useDeviceScan';

const MIN_STRONG_RSSI_DBM = -75;

function getDeviceName({ name, bleId }: DiscoveredDevice): string {
  return name ?? t('devices.scan.unnamed', { suffix: bleId.slice(-5) });
}

function DeviceRow({
  device,
  onPress,
}: {
  device: DiscoveredDevice;
  onPress: () => unknown;
}): ReactNode {
  const { handlePress } = useGuardedPress(onPress);
  const isStrong = device.rssiDbm !== null && device.rssiDbm >= MIN_STRONG_RSSI_DBM;
  return (
    <ListRow
      icon="bluetooth"
      iconTone={isStrong ? 'success' : 'neutral'}
      title={getDeviceName(device)}
      subtitle={t(isStrong ? 'devices.scan.strongSignal' : 'devices.scan.weakSignal')}
      onPress={handlePress}
    />
  );
}

interface UnavailableViewProps {
  state: Exclude<BluetoothState, 'on'>;
  onRetry: () => void;
}

function UnavailableView({ state, onRetry }: UnavailableViewProps): ReactNode {
  const { deviceGateway } = usePlatformServices();
  const texts = {
    title: t(`devices.bluetooth.${state}.title`),
    message: t(`devices.bluetooth.${state}.message`),
  };
  return (
    <ScrollBody>
      {state === 'denied' ? (
        <PermissionDeniedView icon="bluetooth-off" {...texts}>
          <Button variant="outline" label={t('common.actions.retry')} onPress={onRetry} />
        </PermissionDeniedView>
      ) : (
        <StateView picture={<IconTile icon="bluetooth-off" tone="warning" size={72} />} {...texts}>
          {state === 'off' && (
            <Button
              icon="bluetooth"
              label={t('devices.bluetooth.turnOn')}
              onPress={deviceGateway.openBluetoothSettings}
            />
          )}
        </StateView>
      )}
    </ScrollBody>
  );
}

function NearbyDevices({
  type,
  onSelect,
}: {
  type: DeviceType;
  onSelect: (device: DiscoveredDevice) => unknown;
}): ReactNode {
  const navigation = useAppNavigation();
  const { phase, devices, restartScan } = useDeviceScan();
  if (phase === 'off' || phase === 'denied' || phase === 'unsupported') {
    return <UnavailableView state={phase} onRetry={restartScan} />;
  }
  const isScanning = phase === 'scanning';
  return (
    <CardList
      items={devices}
      getKey={(device) => device.bleId}
      renderItem={(device) => <DeviceRow device={device} onPress={() => onSelect(device)} />}
      isLoadingMore={isScanning}
      header={
        <>
          <Notice icon={DEVICE_ICONS[type]} message={t(`devices.scan.hint.${type}`)} />
          <SectionLabel
            title={
              isScanning
                ? t('devices.scan.scanning')
                : t('devices.scan.found', { count: devices.length })
            }
          />
        </>
      }
      footer={
        !isScanning && (
          <>
            <Notice
              tone={phase === 'failed' ? 'error' : 'neutral'}
              title={t(phase === 'failed' ? 'devices.scan.failed' : 'devices.scan.missingTitle')}
              message={t('devices.scan.missingMessage')}
            />
            <Button icon="refresh" label={t('devices.scan.again')} onPress={restartScan} />
            {type === 'rfid' && (
              <Button
                variant="outline"
                icon="keyboard-outline"
                label={t('devices.keyboard.label')}
                onPress={() => navigation.popTo('Devices')}
              />
            )}
          </>
        )
      }
    />
  );
}

export function DevicePairingScreen(): ReactNode {
  const { type } = useRouteParams('DevicePairing');
  const navigation = useAppNavigation();
  const manager = useDeviceManager();
  const { showError } = useToast();
  const [selectedScale, setSelectedScale] = useState<DiscoveredDevice | null>(null);

  async function pairDevice(device: DiscoveredDevice, protocol: DeviceProtocol): Promise<void> {
    await manager.pairDevice({ bleId: device.bleId, name: getDeviceName(device), protocol });
    navigation.popTo('Devices');
  }

  return (
    <Screen>
      <ScreenHeader title={t(`devices.pills.${type}.unpaired`)} />
      <NearbyDevices
        type={type}
        onSelect={type === 'scale' ? setSelectedScale : (device) => pairDevice(device, 'eid_text')}
      />
      {selectedScale && (
        <ProtocolSheet
          isOpen
          onSelect={(protocol) => pairDevice(selectedScale, protocol).catch(showError)}
          onClose={() => setSelectedScale(null)}
        />
      )}
    </Screen>
  );
}
