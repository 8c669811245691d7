import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, IconButton, IconTile, Text, useAnnouncement } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { useDevices } from '../hooks/useDevices';
import { type EidHandler, useEidScan } from '../hooks/useEidScan';
import { ConnectionNotice } from './ConnectionNotice';
import { DEVICE_ICONS } from './deviceIcons';
import { KeyboardReaderInput } from './KeyboardReaderInput';

interface EidScanButtonProps {
  onEid: EidHandler;
  /** Keeps the sheet open for more EIDs. By default it closes after one. */
  isContinuous?: boolean;
  /** Shown in the sheet, such as the count of animals read so far. */
  statusText?: string;
}

function ScanPrompt({
  onEid,
  isContinuous,
  statusText,
  onClose,
}: EidScanButtonProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { devices, statuses, hasKeyboardReader } = useDevices();
  const isReady = hasKeyboardReader || statuses.rfid === 'connected';
  const hasReader = hasKeyboardReader || devices.some(({ type }) => type === 'rfid');
  const waitingTitle = hasReader
    ? t(`devices.pills.rfid.${statuses.rfid}`)
    : t('devices.read.noReader');

  useAnnouncement(isReady ? statusText : waitingTitle);
  useEidScan((eid) => {
    if (!isContinuous) {
      onClose();
    }
    return onEid(eid);
  });

  function openDevices(): void {
    onClose();
    navigation.navigate('Devices');
  }

  return (
    <>
      <KeyboardReaderInput />
      <View className="items-center gap-1 py-4">
        <IconTile icon={DEVICE_ICONS.rfid} size={88} tone={isReady ? 'success' : 'neutral'} />
        <Text variant="heading" className="mt-3 text-center">
          {isReady ? t('devices.read.ready') : waitingTitle}
        </Text>
        <Text color="secondary" className="text-center">
          {isReady ? (statusText ?? t('devices.read.readyHint')) : t('devices.manualEntryHint')}
        </Text>
      </View>
      <ConnectionNotice types={['rfid']} />
      {!hasReader && (
        <Button icon="bluetooth" label={t('devices.pills.rfid.unpaired')} onPress={openDevices} />
      )}
      {hasReader && isContinuous && <Button label={t('devices.read.finish')} onPress={onClose} />}
    </>
  );
}

/** An icon button, for the `trailing` slot of a field, that opens a sheet and waits for an EID. */
export function EidScanButton(props: EidScanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={DEVICE_ICONS.rfid}
        label={t('devices.read.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t('devices.read.title')} onClose={closeSheet}>
        <ScanPrompt {...props} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}
