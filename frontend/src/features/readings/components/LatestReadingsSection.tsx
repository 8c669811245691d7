import { readingTable } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  ListSkeleton,
  RowGroup,
  SectionErrorNotice,
  SectionHeader,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useCanRecordFieldWork } from '@/store';

import { useListLatestReadingsQuery } from '../store/readingsApi';
import { ReadingRow } from './ReadingRow';

const MAX_ROW_COUNT = 3;

export function LatestReadingsSection(target: { lotId?: string; paddockId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: farmId, permissions } = useActiveFarm();
  const canRecord = useCanRecordFieldWork();
  const {
    currentData: readings,
    error,
    refetch,
  } = useListLatestReadingsQuery({ farmId, filter: target, limit: MAX_ROW_COUNT });

  if (!readingTable.canRead(permissions) || (readings?.length === 0 && !canRecord)) {
    return null;
  }
  if (error) {
    return <SectionErrorNotice onRetry={refetch} />;
  }
  if (!readings) {
    return <ListSkeleton rowCount={2} isPadded={false} />;
  }
  return (
    <>
      <SectionHeader
        title={t('readings.title')}
        linkLabel={readings.length > 0 ? t('readings.list.history') : undefined}
        onPressLink={() => navigation.navigate('ReadingList', target)}
      />
      <RowGroup>
        {readings.map((reading) => (
          <ReadingRow key={reading.id} reading={reading} showsDate />
        ))}
        {canRecord && (
          <ListRow
            icon="add"
            title={t('readings.newReading')}
            titleColor="brand"
            onPress={() => navigation.navigate('ReadingForm', { target })}
          />
        )}
      </RowGroup>
    </>
  );
}
