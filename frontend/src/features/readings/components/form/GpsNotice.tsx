import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

import type { FixState } from '../../hooks/useReadingFix';

interface GpsNoticeProps {
  fixState: FixState;
  onRetry: () => void;
  onOpenSettings: () => Promise<void>;
}

export function GpsNotice({ fixState, onRetry, onOpenSettings }: GpsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { status } = fixState;
  if (status === 'located' || status === 'locating' || status === 'skipped') {
    return null;
  }
  const action =
    status === 'denied'
      ? { label: t('common.actions.openSettings'), onPress: onOpenSettings }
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
