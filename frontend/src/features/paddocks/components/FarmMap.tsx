import { type Coordinates, findPaddockAt } from '@aboio/domain/geography';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, IconButton, ListRow, RowGroup, useToast } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { useAppNavigation } from '@/navigation/routes';
import { usePlatformComponents, usePlatformServices } from '@/platform/PlatformContext';

import type { SourcedMapPoint } from '../hooks/useMapPoints';
import { createMapLayers, type MappedPaddock } from '../mapLayers';
import { requireFreshFix } from '../services/location';
import { MapControls } from './map/MapControls';
import { MapLegend } from './map/MapLegend';
import { createPointMarker, createPositionMarker } from './map/MarkerLayer';
import { VectorMap } from './map/VectorMap';
import { PaddockRow } from './PaddockRow';

interface FarmMapProps {
  paddocks: readonly MappedPaddock[];
  points: readonly SourcedMapPoint[];
  initialPaddockId?: string;
  hasImagery: boolean;
}

export function FarmMap({
  paddocks,
  points,
  initialPaddockId,
  hasImagery,
}: FarmMapProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { locationProvider } = usePlatformServices();
  const { SatelliteMap } = usePlatformComponents();
  const isTall = useIsTallScreen();
  const [selectedId, setSelectedId] = useState(initialPaddockId);
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [showsPoints, setShowsPoints] = useState(true);

  // A point recorded far from the farm must not shrink the paddocks to a dot.
  const layers = useMemo(
    () => createMapLayers(paddocks, paddocks.length === 0 ? points : []),
    [paddocks, points],
  );
  const shapes = layers.shapes.map((shape) => ({ ...shape, isSelected: shape.id === selectedId }));
  const markers = (showsPoints ? points : []).map((point) => ({
    ...createPointMarker(point),
    onPress: () => setSelectedId(point.id),
  }));
  const selectedPaddock = paddocks.find(({ id }) => id === selectedId);
  const selectedPoint = points.find(({ id }) => id === selectedId);
  const MapView = hasImagery ? SatelliteMap : VectorMap;

  async function locateUser(): Promise<void> {
    const fix = await requireFreshFix(locationProvider);
    const paddock = findPaddockAt(paddocks, fix);
    setPosition(fix);
    setSelectedId(paddock?.id);
    if (!paddock) {
      showToast({ tone: 'info', message: t('paddocks.map.outside') });
    }
  }

  return (
    <>
      <View className="flex-1">
        <MapView
          {...layers}
          shapes={shapes}
          markers={position ? [createPositionMarker(position), ...markers] : markers}
          onPress={(coordinates) => setSelectedId(findPaddockAt(paddocks, coordinates)?.id)}
        />
        <MapControls side="left">
          <IconButton icon="locate" label={t('paddocks.map.locate')} onPress={locateUser} />
          {points.length > 0 && (
            <IconButton
              icon={showsPoints ? 'map-marker-off-outline' : 'map-marker-outline'}
              label={t(showsPoints ? 'paddocks.map.hidePoints' : 'paddocks.map.showPoints')}
              onPress={() => setShowsPoints(!showsPoints)}
            />
          )}
        </MapControls>
        <View className="absolute inset-x-4 bottom-8">
          <RowGroup>
            {selectedPaddock && <PaddockRow paddock={selectedPaddock} isCompact={!isTall} />}
            {selectedPoint && (
              <ListRow
                icon={selectedPoint.icon}
                iconTone={selectedPoint.tone}
                title={selectedPoint.title}
                subtitle={selectedPoint.subtitle}
                onPress={() => selectedPoint.source.openPoint(navigation, selectedPoint.id)}
              />
            )}
          </RowGroup>
        </View>
      </View>
      <ActionBar>
        <MapLegend paddocks={paddocks} />
      </ActionBar>
    </>
  );
}
