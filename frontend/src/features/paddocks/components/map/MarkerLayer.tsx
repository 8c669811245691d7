import { type Coordinates, projectCoordinates, type Viewport } from '@aboio/domain/geography';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { joinDetails, t } from '@/i18n';
import type { MapMarker } from '@/platform/satelliteMap';
import { colors, sizes } from '@/theme';

import type { MapPoint } from '../../contributions';

export function createPointMarker(point: MapPoint): MapMarker {
  const { id, latitude, longitude, title, subtitle, icon, tone } = point;
  const element = (
    <View
      className="h-5 w-5 items-center justify-center rounded-full border border-white"
      style={{ backgroundColor: colors[tone].solid }}
    >
      <Icon name={icon} size={12} color="inverse" />
    </View>
  );
  return { id, latitude, longitude, accessibilityLabel: joinDetails(title, subtitle), element };
}

/** Marks where the user is. */
export function createPositionMarker({ latitude, longitude }: Coordinates): MapMarker {
  const element = (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-info-solid/20">
      <View className="h-4 w-4 rounded-full border-2 border-white bg-info-solid" />
    </View>
  );
  const accessibilityLabel = t('paddocks.map.position');
  return { id: 'position', latitude, longitude, accessibilityLabel, element };
}

interface MarkerLayerProps {
  markers: readonly MapMarker[];
  viewport: Viewport;
}

export function MarkerLayer({ markers, viewport }: MarkerLayerProps): ReactNode {
  return markers.map(({ id, accessibilityLabel, element, onPress, ...coordinates }) => {
    const { x, y } = projectCoordinates(viewport, coordinates);
    const boxProps = {
      className: 'absolute h-touch w-touch items-center justify-center',
      style: { left: x - sizes.touch / 2, top: y - sizes.touch / 2 },
      children: element,
    };
    return onPress ? (
      <Touchable key={id} aria-label={accessibilityLabel} onPress={onPress} {...boxProps} />
    ) : (
      <View key={id} {...boxProps} />
    );
  });
}
