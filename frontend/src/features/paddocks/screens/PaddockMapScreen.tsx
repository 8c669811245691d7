import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  Button,
  EmptyView,
  HeaderAction,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useAppSelector, useCanEdit } from '@/store';

import { FarmMap } from '../components/FarmMap';
import { useMapPoints } from '../hooks/useMapPoints';
import { isMappedPaddock } from '../mapLayers';
import { useListPaddockSummariesQuery } from '../store/paddocksApi';

function EmptyMap(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('herd');
  return (
    <ScrollBody>
      <EmptyView
        icon="map-outline"
        title={t('paddocks.map.emptyTitle')}
        message={t('paddocks.map.emptyMessage')}
      >
        {canEdit && (
          <Button
            icon="map-outline"
            label={t('paddocks.import.action')}
            onPress={() => navigation.navigate('PaddockImport')}
          />
        )}
      </EmptyView>
    </ScrollBody>
  );
}

export function PaddockMapScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useRouteParams('PaddockMap');
  const { config } = usePlatformServices();
  const isOnline = useAppSelector(({ syncStatus }) => syncStatus.isOnline);
  const [prefersImagery, setPrefersImagery] = useState(true);
  const points = useMapPoints();
  const query = useListPaddockSummariesQuery({ farmId: useActiveFarmId() });
  const paddocks = query.currentData;
  const mappedPaddocks = useMemo(() => paddocks?.filter(isMappedPaddock) ?? [], [paddocks]);

  if (query.error || !paddocks) {
    return <RecordFallbackScreen title={t('paddocks.map.title')} query={query} />;
  }
  const isEmpty = mappedPaddocks.length + points.length === 0;
  const unmappedCount = paddocks.length - mappedPaddocks.length;
  const isImageryAvailable = isOnline && (Platform.OS === 'ios' || config.hasGoogleMapsKey);

  return (
    <Screen>
      <ScreenHeader
        title={t('paddocks.map.title')}
        subtitle={joinDetails(
          t('paddocks.count', { count: paddocks.length }),
          unmappedCount > 0 && t('paddocks.map.unmapped', { count: unmappedCount }),
        )}
        actions={
          isImageryAvailable &&
          !isEmpty && (
            <HeaderAction
              label={t(prefersImagery ? 'paddocks.map.drawing' : 'paddocks.map.satellite')}
              onPress={() => setPrefersImagery(!prefersImagery)}
            />
          )
        }
      />
      {isEmpty ? (
        <EmptyMap />
      ) : (
        <FarmMap
          paddocks={mappedPaddocks}
          points={points}
          initialPaddockId={params?.paddockId}
          hasImagery={isImageryAvailable && prefersImagery}
        />
      )}
    </Screen>
  );
}
