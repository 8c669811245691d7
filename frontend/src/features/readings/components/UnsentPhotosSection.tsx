import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionErrorNotice, SectionLabel, Text } from '@/components/ui';
import { formatCount, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { formatOutcome, formatTarget } from '../labels';
import { useGetUnsentPhotosQuery } from '../store/readingsApi';

export function UnsentPhotosSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData, error, refetch } = useGetUnsentPhotosQuery({ farmId: useActiveFarmId() });

  if (error) {
    return <SectionErrorNotice onRetry={refetch} />;
  }
  if (!currentData?.photoCount) {
    return null;
  }
  const { photoCount, unlistedPhotoCount, readings } = currentData;
  return (
    <>
      <SectionLabel title={t('photos.unsent.title')} detail={formatCount(photoCount)} />
      <RowGroup>
        {readings.map((reading) => (
          <ListRow
            key={reading.id}
            icon="image-outline"
            title={formatOutcome(reading)}
            subtitle={joinDetails(
              formatTarget(reading),
              t('readings.photoCount', { count: reading.unsentPhotoCount }),
            )}
            onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}
          />
        ))}
        {unlistedPhotoCount > 0 && (
          <Text variant="helper" color="secondary" className="py-3">
            {t('photos.unsent.unlisted', { count: unlistedPhotoCount })}
          </Text>
        )}
      </RowGroup>
    </>
  );
}
