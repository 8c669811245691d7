import { convertToCoordinates, fitViewport, getBounds } from '@aboio/domain/geography';
import type { Polygon } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui';
import { colors, type Tone } from '@/theme';

import { ShapeLayer } from './map/ShapeLayer';

const SIZE = { width: 44, height: 44 };
const PADDING = 9;

interface PolygonThumbnailProps {
  polygon: Polygon | null;
  tone: Tone;
}

/** The outline of a paddock in place of a row's icon. */
export function PolygonThumbnail({ polygon, tone }: PolygonThumbnailProps): ReactNode {
  if (!polygon) {
    return <IconTile icon="fence" tone={tone} />;
  }
  return (
    <View className="rounded-control" style={{ backgroundColor: colors[tone].tint }}>
      <ShapeLayer
        shapes={[{ id: 'outline', polygon, fillColor: colors[tone].border, isSelected: true }]}
        fittedViewport={fitViewport(getBounds(polygon.map(convertToCoordinates)), SIZE, PADDING)}
      />
    </View>
  );
}
