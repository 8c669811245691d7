import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, IconButton, Text, useAnnouncement } from '@/components/ui';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { colors } from '@/theme';

import { usePhotoImage } from '../hooks/usePhotoImage';
import type { PhotoSummary } from '../repositories/photoRepository';
import { ZoomableImage } from './ZoomableImage';

interface PhotoPageProps {
  photo: PhotoSummary;
  onSwipe: (indexOffset: number) => void;
}

function PhotoPage({ photo, onSwipe }: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const image = usePhotoImage(photo);
  if (image.status === 'loaded') {
    return <ZoomableImage uri={image.uri} label={t('photos.photo')} onSwipe={onSwipe} />;
  }
  if (image.status === 'loading') {
    return <ActivityIndicator size="large" color={colors.text.inverse} />;
  }
  return (
    <View className="items-center gap-4 px-8">
      <Icon name="image-outline" size={48} color="inverse" />
      <Text color="inverse" className="text-center">
        {t(`photos.${image.status}.message`)}
      </Text>
      {image.status === 'notDownloaded' && (
        <Button label={t('common.actions.retry')} onPress={image.retry} />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  photos: readonly PhotoSummary[];
  index: number;
  onChangeIndex: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  index,
  onChangeIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  const lastIndex = photos.length - 1;
  const positionText = t('photos.position', { position: index + 1, photoCount: photos.length });
  useAnnouncement(positionText);

  function moveIndex(indexOffset: number): void {
    onChangeIndex(clamp(index + indexOffset, 0, lastIndex));
  }

  if (!photo) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('photos.title')}
        onAccessibilityEscape={onClose}
        className="flex-1 bg-surface-dark"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="p-1">
          <IconButton
            icon="close"
            color="inverse"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </View>
        <View className="flex-1 justify-center overflow-hidden">
          <PhotoPage key={photo.id} photo={photo} onSwipe={moveIndex} />
        </View>
        <View className="flex-row items-center justify-center gap-6 p-3">
          <IconButton
            icon="chevron-back"
            color="inverse"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => moveIndex(-1)}
          />
          <Text variant="bodyStrong" color="inverse" isTabular>
            {positionText}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="inverse"
            label={t('photos.next')}
            isDisabled={index === lastIndex}
            onPress={() => moveIndex(1)}
          />
        </View>
      </View>
    </Overlay>
  );
}
