import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { createMapLayers, isMappedPaddock } from '../mapLayers';
import { useListPaddockSummariesQuery } from '../store/paddocksApi';
import { MapLegend } from './map/MapLegend';
import { StaticMap } from './map/StaticMap';

/** Renders nothing on a farm with no polygon. */
export function FarmMapCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: paddocks } = useListPaddockSummariesQuery({ farmId: useActiveFarmId() });
  const layers = useMemo(() => createMapLayers(paddocks ?? []), [paddocks]);
  if (!paddocks || layers.shapes.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('paddocks.map.title')}
      accessory={<Icon name="expand-outline" size={20} color="brand" />}
      onPress={() => navigation.navigate('PaddockMap')}
    >
      <View aria-hidden className="mb-3 h-44">
        <StaticMap {...layers} />
      </View>
      <MapLegend paddocks={paddocks.filter(isMappedPaddock)} />
    </Card>
  );
}
