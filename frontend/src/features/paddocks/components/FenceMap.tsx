import {
  convertToCoordinates,
  type Coordinates,
  getBounds,
  type Vertex,
} from '@aboio/domain/geography';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { MapMarker } from '@/platform/satelliteMap';
import { colors } from '@/theme';

import { createPositionMarker } from './map/MarkerLayer';
import { StaticMap } from './map/StaticMap';

function createCornerMarker(vertex: Vertex, index: number): MapMarker {
  const label = String(index + 1);
  const element = (
    <View className="h-6 min-w-6 items-center justify-center rounded-full bg-brand-header px-1">
      <Text variant="caption" weight="bold" color="inverse" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
  return { ...convertToCoordinates(vertex), id: label, accessibilityLabel: label, element };
}

interface FenceMapProps {
  vertices: Vertex[];
  position: Coordinates | null;
}

export function FenceMap({ vertices, position }: FenceMapProps): ReactNode {
  const markers = [
    ...(position ? [createPositionMarker(position)] : []),
    ...vertices.map(createCornerMarker),
  ];
  return (
    <StaticMap
      bounds={getBounds(markers)}
      shapes={[{ id: 'fence', polygon: vertices, fillColor: colors.brand.tint, isSelected: true }]}
      labels={[]}
      markers={markers}
      padding={24}
    />
  );
}
