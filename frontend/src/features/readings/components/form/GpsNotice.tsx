import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { usePlatformServices } from '@/platform/PlatformContext';

import type { FixState } from '../../hooks/useReadingFix';

export function GpsNotice({
  fixState,
  onRetry,
}: {
  fixState: FixState;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const { status } = fixState;
  if (status === 'located' || status === 'locating' || status === 'skipped') {
    return null;
  }
  return (
    <View className="flex-row items-center rounded-control border border-warning-border bg-warning-tint py-2 pl-3">
      <Icon name="map-marker-off-outline" color="warning" />
      <View aria-live="polite" className="ml-2.5 flex-1">
        <Text variant="label" color="warning">
          {t('readings.form.noGpsTitle')}
        </Text>
        <Text variant="helper" color="warning">
          {t(`readings.gpsFailures.${status}`)}
        </Text>
      </View>
      {status === 'denied' && (
        <IconButton
          icon="settings-outline"
          color="warning"
          label={t('common.actions.openSettings')}
          onPress={systemLinks.openSettings}
        />
      )}
      <IconButton
        icon="refresh"
        color="warning"
        label={t('readings.form.retryGps')}
        onPress={onRetry}
      />
    </View>
  );
}
