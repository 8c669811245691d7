import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, Text, Touchable, useGuardedPress } from '@/components/ui';
import type { PhotoSource } from '@/platform/camera';
import { colors } from '@/theme';

interface AddPhotoTileProps {
  source: PhotoSource;
  isBusy: boolean;
  onPress: (source: PhotoSource) => Promise<void>;
}

export function AddPhotoTile({ source, isBusy, onPress }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { handlePress } = useGuardedPress(() => onPress(source));
  return (
    <Touchable
      disabled={isBusy}
      onPress={handlePress}
      className="h-24 w-24 items-center justify-center gap-1 rounded-control border border-dashed border-brand-primary bg-surface-card"
    >
      {isBusy ? (
        <ActivityIndicator color={colors.brand.primary} />
      ) : (
        <Icon
          name={source === 'camera' ? 'camera-outline' : 'images-outline'}
          size={26}
          color="brand"
        />
      )}
      <Text variant="caption" weight="semibold" color="brand">
        {t(`photos.sources.${source}`)}
      </Text>
    </Touchable>
  );
}
