import { unprojectPixel, type Viewport } from '@aboio/domain/geography';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui';
import type { SatelliteMapProps } from '@/platform/satelliteMap';

import { useMapCamera } from '../../hooks/useMapCamera';
import { LabelLayer } from './LabelLayer';
import { MapControls } from './MapControls';
import { MapFrame } from './MapFrame';
import { MarkerLayer } from './MarkerLayer';
import { ShapeLayer } from './ShapeLayer';

const ZOOM_STEP = 2;

/** The map without imagery, which needs no connection and no map key. */
export function VectorMap(props: SatelliteMapProps): ReactNode {
  return (
    <MapFrame bounds={props.bounds} padding={16}>
      {(viewport) => <MovableMap {...props} fittedViewport={viewport} />}
    </MapFrame>
  );
}

function MovableMap({
  fittedViewport,
  bounds,
  shapes,
  labels,
  markers,
  onPress,
}: SatelliteMapProps & { fittedViewport: Viewport }): ReactNode {
  const { t } = useTranslation();
  const { viewport, panBy, zoomBy, resetCamera } = useMapCamera(fittedViewport, bounds);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((pixel) => onPress?.(unprojectPixel(viewport, pixel)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false} testID="vector-map">
          <ShapeLayer shapes={shapes} fittedViewport={fittedViewport} viewport={viewport} />
          <LabelLayer labels={labels} markers={markers} viewport={viewport} />
        </View>
      </GestureDetector>
      <MarkerLayer markers={markers} viewport={viewport} />
      <MapControls side="right">
        <IconButton
          icon="remove"
          label={t('paddocks.map.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton icon="add" label={t('paddocks.map.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon="scan-outline" label={t('paddocks.map.fit')} onPress={resetCamera} />
      </MapControls>
    </>
  );
}
