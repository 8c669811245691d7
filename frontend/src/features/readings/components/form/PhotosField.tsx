import { MAX_PHOTOS_PER_READING } from '@aboio/domain/readings';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, Notice, useConfirm } from '@/components/ui';
import { AddPhotoTile } from '@/features/photos/components/AddPhotoTile';
import { PhotoGrid } from '@/features/photos/components/PhotoGrid';
import { useListPhotosQuery } from '@/features/photos/store/photosApi';
import { getErrorCode, translateError } from '@/i18n';
import type { PhotoSource } from '@/platform/camera';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId } from '@/store';

import type { ReadingValues } from '../../readingDraft';

interface PhotosFieldProps {
  control: Control<ReadingValues>;
  readingId: string;
  isCapturing: boolean;
  captureError: unknown;
  onAdd: (source: PhotoSource) => Promise<void>;
}

export function PhotosField({
  control,
  readingId,
  isCapturing,
  captureError,
  onAdd,
}: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const confirm = useConfirm();
  const { field } = useController({ control, name: 'photoIds' });
  const { currentData: savedPhotos } = useListPhotosQuery({ farmId: useActiveFarmId(), readingId });
  const photos = field.value.map(
    (id) =>
      savedPhotos?.find((photo) => photo.id === id) ?? { id, remoteKey: null, uploadState: null },
  );
  const settingsAction = {
    label: t('common.actions.openSettings'),
    onPress: systemLinks.openSettings,
  };

  async function confirmAndRemove(photoId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('photos.removeAction'),
      isDestructive: true,
    });
    if (isConfirmed) {
      field.onChange(without(field.value, photoId));
    }
  }

  return (
    <>
      {Boolean(captureError) && (
        <Notice
          tone="warning"
          message={translateError(captureError)}
          action={getErrorCode(captureError) === 'camera_denied' ? settingsAction : undefined}
        />
      )}
      <Field
        label={t('readings.form.photos', {
          photoCount: photos.length,
          maxCount: MAX_PHOTOS_PER_READING,
        })}
      >
        <PhotoGrid photos={photos} onRemove={(photoId) => void confirmAndRemove(photoId)}>
          {photos.length < MAX_PHOTOS_PER_READING && (
            <>
              <AddPhotoTile source="camera" isBusy={isCapturing} onPress={onAdd} />
              <AddPhotoTile source="library" isBusy={isCapturing} onPress={onAdd} />
            </>
          )}
        </PhotoGrid>
      </Field>
    </>
  );
}
