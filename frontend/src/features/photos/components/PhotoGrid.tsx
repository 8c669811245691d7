import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n';
import { colors } from '@/theme';

import { type PhotoImage, usePhotoImage } from '../hooks/usePhotoImage';
import type { PhotoSummary } from '../repositories/photoRepository';
import { PhotoViewer } from './PhotoViewer';

function ThumbnailContent({ image }: { image: PhotoImage }): ReactNode {
  const { t } = useTranslation();
  if (image.status === 'loading') {
    return <ActivityIndicator color={colors.brand.primary} />;
  }
  if (image.status === 'loaded') {
    return (
      <Image source={{ uri: image.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <>
      <Icon name={image.status === 'notUploaded' ? 'time-outline' : 'cloud-offline-outline'} />
      <Text variant="caption" color="secondary" className="text-center">
        {t(`photos.${image.status}.label`)}
      </Text>
    </>
  );
}

interface ThumbnailProps {
  photo: PhotoSummary;
  position: number;
  onPress: () => void;
}

function Thumbnail({ photo, position, onPress }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const image = usePhotoImage(photo);
  const isMissing = image.status === 'notUploaded' || image.status === 'notDownloaded';

  return (
    <Touchable
      aria-label={joinDetails(
        t('photos.open', { position }),
        isMissing && t(`photos.${image.status}.label`),
      )}
      onPress={onPress}
      className="h-24 w-24 items-center justify-center gap-1 overflow-hidden rounded-control bg-surface-track"
    >
      <ThumbnailContent image={image} />
    </Touchable>
  );
}

interface PhotoGridProps extends PropsWithChildren {
  photos: readonly PhotoSummary[];
  onRemove?: (photoId: string) => void;
}

/** Thumbnails that open the viewer. `children` follow the last one. */
export function PhotoGrid({ photos, onRemove, children }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Thumbnail photo={photo} position={index + 1} onPress={() => setOpenIndex(index)} />
          {onRemove && (
            <Touchable
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => onRemove(photo.id)}
              className="absolute right-0 top-0 h-touch w-touch items-end p-1"
            >
              <View className="h-7 w-7 items-center justify-center rounded-full bg-surface-dark">
                <Icon name="close" size={18} color="inverse" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
