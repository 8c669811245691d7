import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  CardList,
  EmptyView,
  HeaderAction,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { formatTime, joinDetails } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarm } from '@/store';

import { useDeviceManager, useDevices } from '../hooks/useDevices';
import type { FrameLogEntry } from '../services/FrameLog';

function LogRow({ entry }: { entry: FrameLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useActiveFarm();
  const device = useDevices().devices.find(({ bleId }) => bleId === entry.bleId);
  return (
    <View className="gap-0.5 py-3">
      <Text variant="caption" color="muted">
        {joinDetails(formatTime(entry.time, timeZone), device?.name)}
      </Text>
      {'status' in entry ? (
        <Text variant="label" color="brand">
          {t(`devices.log.statuses.${entry.status}`)}
        </Text>
      ) : (
        <>
          <Text variant="label" isTabular>
            {entry.text}
          </Text>
          <Text variant="caption" weight="regular" color="secondary" isTabular>
            {entry.hex.match(/../g)?.join(' ')}
          </Text>
        </>
      )}
    </View>
  );
}

export function DeviceLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = usePlatformServices();
  const { frameLog } = useDeviceManager();
  const { devices } = useDevices();
  const listNewestFirst = (): FrameLogEntry[] => frameLog.listEntries().reverse();
  const [entries, setEntries] = useState(listNewestFirst);

  function shareLog(): Promise<void> {
    return files.shareFile({
      name: t('devices.log.fileName'),
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(frameLog.formatReport(devices)),
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('devices.log.title')}
        actions={
          <HeaderAction
            icon="refresh"
            label={t('devices.log.refresh')}
            onPress={() => setEntries(listNewestFirst())}
          />
        }
      />
      <CardList
        items={entries}
        getKey={(entry) => String(entry.sequence)}
        renderItem={(entry) => <LogRow entry={entry} />}
        empty={
          <EmptyView
            icon="bluetooth"
            title={t('devices.log.emptyTitle')}
            message={t('devices.log.emptyMessage')}
          />
        }
      />
      {entries.length > 0 && (
        <ActionBar>
          <Button icon="share-outline" label={t('devices.log.share')} onPress={shareLog} />
        </ActionBar>
      )}
    </Screen>
  );
}
