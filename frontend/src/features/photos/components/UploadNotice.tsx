import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import type { PhotoSummary } from '../repositories/photoRepository';
import { useRetryPhotoUploadsMutation } from '../store/photosApi';

export function UploadNotice({ photos }: { photos: readonly PhotoSummary[] }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [retryUploads] = useRetryPhotoUploadsMutation();
  const failedCount = photos.filter((photo) => photo.uploadState === 'failed').length;
  const pendingCount = photos.filter((photo) => photo.uploadState === 'pending').length;

  if (failedCount > 0) {
    return (
      <Notice
        tone="warning"
        message={t('photos.failed', { count: failedCount + pendingCount })}
        action={{
          label: t('common.actions.retry'),
          onPress: () => retryUploads({ farmId }).unwrap(),
        }}
      />
    );
  }
  return (
    pendingCount > 0 && (
      <Notice icon="cloud-upload-outline" message={t('photos.pending', { count: pendingCount })} />
    )
  );
}
