import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ListRow,
  RowGroup,
  SectionErrorNotice,
  SectionHeader,
  ShortcutTile,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { formatOutcome, READING_ICONS, READING_TYPE_OPTIONS } from '../labels';
import { useListReadingDraftsQuery } from '../store/draftsApi';
import { TroughRoundLink } from './TroughRoundLink';

function DraftRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const {
    currentData: drafts,
    error,
    refetch,
  } = useListReadingDraftsQuery({ farmId: useActiveFarmId() });
  if (error) {
    return <SectionErrorNotice onRetry={refetch} />;
  }
  return (
    <RowGroup>
      {drafts?.map(({ readingId, values, takenAt }) => (
        <ListRow
          key={readingId}
          icon="create-outline"
          iconTone="info"
          title={t('readings.unsavedReading')}
          subtitle={joinDetails(formatOutcome(values), formatRelativeTime(takenAt, now))}
          onPress={() => navigation.navigate('ReadingForm', { readingId })}
        />
      ))}
    </RowGroup>
  );
}

export function NewReadingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();

  function openReadingList(): void {
    navigation.navigate('ReadingList', {});
  }

  if (!canRecord) {
    return (
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          title={t('readings.list.history')}
          onPress={openReadingList}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('readings.newReading')}
        linkLabel={t('readings.list.history')}
        onPressLink={openReadingList}
      />
      <View className="flex-row gap-2">
        {READING_TYPE_OPTIONS.map(({ value: type, label }) => (
          <ShortcutTile
            key={type}
            label={label}
            icon={READING_ICONS[type]}
            onPress={() => navigation.navigate('ReadingForm', { type })}
          />
        ))}
      </View>
      <DraftRows />
      <TroughRoundLink />
    </>
  );
}
