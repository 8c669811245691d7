import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { MapPreview } from '@/features/paddocks/components/MapPreview';
import { formatNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { describeReading } from '../labels';
import type { ReadingSummary } from '../repositories/readingRepository';

export function ReadingLocation({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { animalId, animalTag, lotId, lotName, paddockId, paddockName, lat, lng, accuracyM } =
    reading;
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
      {lat !== null && lng !== null && (
        <MapPreview points={[{ ...describeReading(reading), latitude: lat, longitude: lng }]} />
      )}
      <RowGroup>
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
