import type { DeviceType } from '@aboio/domain/devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  useToast,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { BluetoothNotice } from '../components/ConnectionNotice';
import { DEVICE_ICONS } from '../components/deviceIcons';
import { KeyboardReaderInput } from '../components/KeyboardReaderInput';
import { PairedDeviceCard } from '../components/PairedDeviceCard';
import { EidTestReading } from '../components/TestReading';
import { useDeviceConnection, useDeviceManager, useDevices } from '../hooks/useDevices';

function DeviceSection({ type }: { type: DeviceType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useDevices().devices.find((candidate) => candidate.type === type);
  return (
    <>
      <SectionLabel title={t(`devices.types.${type}`)} />
      {device ? (
        <PairedDeviceCard device={device} />
      ) : (
        <RowGroup>
          <ListRow
            icon={DEVICE_ICONS[type]}
            title={t(`devices.pills.${type}.unpaired`)}
            subtitle={t(`devices.pairHint.${type}`)}
            onPress={() => navigation.navigate('DevicePairing', { type })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const manager = useDeviceManager();
  const { hasKeyboardReader } = useDevices();
  const { showError } = useToast();
  useDeviceConnection();

  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} />
      <KeyboardReaderInput />
      <ScrollBody>
        <BluetoothNotice />
        <DeviceSection type="rfid" />
        <DeviceSection type="scale" />
        <SectionLabel title={t('devices.otherOptions')} />
        <RowGroup>
          <View>
            <SwitchRow
              icon="keyboard-outline"
              label={t('devices.keyboard.label')}
              hint={t('devices.keyboard.hint')}
              value={hasKeyboardReader}
              onChange={(isEnabled) => manager.setKeyboardReader(isEnabled).catch(showError)}
            />
            {hasKeyboardReader && (
              <View className="pb-4">
                <EidTestReading />
              </View>
            )}
          </View>
          <ListRow
            icon="document-text-outline"
            title={t('devices.log.title')}
            subtitle={t('devices.log.description')}
            onPress={() => navigation.navigate('DeviceLog')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
