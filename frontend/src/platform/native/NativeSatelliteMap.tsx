import {
  type Bounds,
  convertToCoordinates,
  layOutLabels,
  unprojectPixel,
} from '@aboio/domain/geography';
import { type ReactNode, useState } from 'react';
import MapView, { Marker, Polygon, type Region } from 'react-native-maps';

import { Text } from '@/components/ui/content/Text';
import { colors } from '@/theme';

import type { SatelliteMapProps } from '../satelliteMap';

const REGION_MARGIN_FACTOR = 1.15;
const MIN_REGION_SPAN_DEGREES = 0.002;
/** The alpha channel of a fill, which lets the imagery show through. */
const FILL_ALPHA = '80';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const LABEL_STYLE = { textShadowColor: colors.surface.dark, textShadowRadius: 4 };

function convertToRegion({ north, south, east, west }: Bounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: Math.max((north - south) * REGION_MARGIN_FACTOR, MIN_REGION_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * REGION_MARGIN_FACTOR, MIN_REGION_SPAN_DEGREES),
  };
}

export function NativeSatelliteMap({
  bounds,
  shapes,
  labels,
  markers,
  onPress,
}: SatelliteMapProps): ReactNode {
  const [region, setRegion] = useState(() => convertToRegion(bounds));
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = {
    ...size,
    center: region,
    pixelsPerDegreeLatitude: size.height / region.latitudeDelta,
    pixelsPerDegreeLongitude: size.width / region.longitudeDelta,
  };
  const visibleLabels = layOutLabels(labels, viewport, markers).map((label) => ({
    ...label,
    coordinates: unprojectPixel(viewport, label),
  }));

  return (
    <MapView
      style={{ flex: 1 }}
      mapType="satellite"
      initialRegion={convertToRegion(bounds)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onRegionChangeComplete={(newRegion) => setRegion(newRegion)}
      onPress={({ nativeEvent }) => {
        // The press event of a marker bubbles to the map.
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(nativeEvent.coordinate);
        }
      }}
    >
      {shapes.map(({ id, polygon, fillColor, isSelected }) => (
        <Polygon
          key={id}
          coordinates={polygon.map(convertToCoordinates)}
          fillColor={fillColor + FILL_ALPHA}
          strokeColor={colors.surface.card}
          strokeWidth={isSelected ? 4 : 1.5}
          zIndex={isSelected ? 1 : 0}
        />
      ))}
      {visibleLabels.map(({ id, text, coordinates }) => (
        <Marker
          key={id}
          coordinate={coordinates}
          anchor={CENTER_ANCHOR}
          onPress={() => onPress?.(coordinates)}
        >
          <Text
            variant="caption"
            weight="bold"
            color="inverse"
            allowFontScaling={false}
            style={[LABEL_STYLE, { textAlign: 'center' }]}
          >
            {text}
          </Text>
        </Marker>
      ))}
      {markers.map(({ id, latitude, longitude, element, ...markerProps }) => (
        <Marker
          key={id}
          coordinate={{ latitude, longitude }}
          anchor={CENTER_ANCHOR}
          zIndex={1}
          {...markerProps}
        >
          {element}
        </Marker>
      ))}
    </MapView>
  );
}
