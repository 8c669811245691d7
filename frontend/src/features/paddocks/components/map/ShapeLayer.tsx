import {
  convertToCoordinates,
  projectCoordinates,
  unprojectPixel,
  type Viewport,
} from '@aboio/domain/geography';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import Svg, { G, Polygon } from 'react-native-svg';

import type { MapShape } from '@/platform/satelliteMap';
import { colors } from '@/theme';

const FENCE_WIDTH = 1.5;

interface ShapeLayerProps {
  shapes: readonly MapShape[];
  fittedViewport: Viewport;
  viewport?: Viewport;
}

/** Projects `shapes` once, in `fittedViewport`. A pan or zoom then changes only one transform. */
export function ShapeLayer({
  shapes,
  fittedViewport,
  viewport = fittedViewport,
}: ShapeLayerProps): ReactNode {
  const polygons = useMemo(
    () =>
      sortBy(shapes, [({ isSelected = false }) => Number(isSelected)]).map((shape) => (
        <Polygon
          key={shape.id}
          points={shape.polygon
            .map((vertex) => projectCoordinates(fittedViewport, convertToCoordinates(vertex)))
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill={shape.fillColor}
          stroke={shape.isSelected ? colors.brand.deep : colors.surface.card}
        />
      )),
    [shapes, fittedViewport],
  );
  const scale = viewport.pixelsPerDegreeLatitude / fittedViewport.pixelsPerDegreeLatitude;
  const { x, y } = projectCoordinates(viewport, unprojectPixel(fittedViewport, { x: 0, y: 0 }));

  return (
    <Svg width={viewport.width} height={viewport.height} aria-hidden>
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        strokeWidth={FENCE_WIDTH / scale}
        strokeLinejoin="round"
      >
        {polygons}
      </G>
    </Svg>
  );
}
