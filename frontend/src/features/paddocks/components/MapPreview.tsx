import { findPaddockAt } from '@aboio/domain/geography';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useActiveFarmId } from '@/store';

import type { MapPoint } from '../contributions';
import { createMapLayers } from '../mapLayers';
import { useListPaddockSummariesQuery } from '../store/paddocksApi';
import { createPointMarker } from './map/MarkerLayer';
import { StaticMap } from './map/StaticMap';

/** Frames `points` and the paddocks that hold them. Renders nothing on a farm with no polygon. */
export function MapPreview({ points }: { points: readonly MapPoint[] }): ReactNode {
  const { currentData: paddocks } = useListPaddockSummariesQuery({ farmId: useActiveFarmId() });
  const layers = useMemo(() => createMapLayers(paddocks ?? []), [paddocks]);
  if (!paddocks || layers.shapes.length === 0) {
    return null;
  }

  const framedPaddocks = points.flatMap((point) => findPaddockAt(paddocks, point) ?? paddocks);
  const { bounds } = createMapLayers(framedPaddocks, points);
  return (
    <View className="h-44 overflow-hidden rounded-control bg-surface-page">
      <StaticMap {...layers} bounds={bounds} markers={points.map(createPointMarker)} padding={20} />
    </View>
  );
}
