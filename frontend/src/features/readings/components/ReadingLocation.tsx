import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { MapPreview } from '@/features/paddocks/components/MapPreview';
import { useListPaddockSummariesQuery } from '@/features/paddocks/store/paddocksApi';
import { formatNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { describeReading } from '../labels';
import type { ReadingSummary } from '../repositories/readingRepository';

export function ReadingLocation({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { animalId, animalTag, lotId, lotName, paddockId, paddockName, lat, lng, accuracyM } =
    reading;
  const { currentData: paddocks } = useListPaddockSummariesQuery({ farmId: useActiveFarmId() });
  const hasMap = paddocks?.some((paddock) => paddock.polygon !== null);
  return (
    <>
      <SectionLabel
        title={t('readings.detail.location')}
        detail={
          accuracyM === null
            ? undefined
            : t('readings.target.located', { value: formatNumber(accuracyM, 0) })
        }
      />
      <RowGroup>
        {hasMap && lat !== null && lng !== null && (
          <View className="py-4">
            <MapPreview points={[{ ...describeReading(reading), latitude: lat, longitude: lng }]} />
          </View>
        )}
        {animalId && animalTag && (
          <ListRow
            icon="pricetag-outline"
            title={t('herd.tagTitle', { tag: animalTag })}
            subtitle={t('readings.labels.animal')}
            onPress={() => navigation.navigate('AnimalDetail', { animalId })}
          />
        )}
        {paddockId && paddockName && (
          <ListRow
            icon="location-outline"
            title={paddockName}
            subtitle={t('readings.labels.paddock')}
            onPress={() => navigation.navigate('PaddockDetail', { paddockId })}
          />
        )}
        {lotId && lotName && (
          <ListRow
            icon="cow"
            title={lotName}
            subtitle={t('readings.labels.lot')}
            onPress={() => navigation.navigate('LotDetail', { lotId })}
          />
        )}
      </RowGroup>
    </>
  );
}
