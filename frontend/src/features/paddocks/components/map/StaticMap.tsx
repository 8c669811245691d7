import type { ReactNode } from 'react';

import type { MapMarker } from '@/platform/satelliteMap';

import type { MapLayers } from '../../mapLayers';
import { LabelLayer } from './LabelLayer';
import { MapFrame } from './MapFrame';
import { MarkerLayer } from './MarkerLayer';
import { ShapeLayer } from './ShapeLayer';

interface StaticMapProps extends MapLayers {
  markers?: readonly MapMarker[];
  padding?: number;
}

/** Fills its parent and ignores gestures, so it can sit in a scrolling screen. */
export function StaticMap({
  bounds,
  shapes,
  labels,
  markers = [],
  padding = 2,
}: StaticMapProps): ReactNode {
  return (
    <MapFrame bounds={bounds} padding={padding}>
      {(viewport) => (
        <>
          <ShapeLayer shapes={shapes} fittedViewport={viewport} />
          <LabelLayer labels={labels} markers={markers} viewport={viewport} />
          <MarkerLayer markers={markers} viewport={viewport} />
        </>
      )}
    </MapFrame>
  );
}
