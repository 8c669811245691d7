import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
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
  const action =
    status === 'denied'
      ? { label: t('common.actions.openSettings'), onPress: systemLinks.openSettings }
      : { label: t('readings.form.retryGps'), onPress: onRetry };
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t('readings.form.noGpsTitle')}
      message={t(`readings.gpsFailures.${status}`)}
      action={action}
    />
  );
}
