import { getReadingSeverity } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, StatusPill, Text } from '@/components/ui';
import { formatDayMonth, formatTime, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { formatOutcome, formatTarget, getReadingTone, READING_ICONS } from '../labels';
import type { ReadingSummary } from '../repositories/readingRepository';

export function ReadingPills({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const isProblem = getReadingSeverity(reading) !== 'normal';
  const hasGps = reading.lat !== null;
  if (!isProblem && hasGps) {
    return null;
  }
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {isProblem && (
        <StatusPill
          tone={reading.resolvedAt ? 'success' : getReadingTone(reading)}
          label={t(reading.resolvedAt ? 'readings.resolved' : 'readings.open')}
        />
      )}
      {!hasGps && (
        <StatusPill tone="neutral" icon="map-marker-off-outline" label={t('readings.noGps')} />
      )}
    </View>
  );
}

interface ReadingRowProps {
  reading: ReadingSummary;
  /** Shows the date in place of the time, in a list that has no date sections. */
  showsDate?: boolean;
}

export function ReadingRow({ reading, showsDate }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useActiveFarm();
  return (
    <ListRow
      icon={READING_ICONS[reading.type]}
      iconTone={getReadingTone(reading)}
      title={formatOutcome(reading)}
      subtitle={joinDetails(
        formatTarget(reading),
        reading.photoCount > 0 && t('readings.photoCount', { count: reading.photoCount }),
      )}
      trailing={
        <Text variant="helper" color="secondary" isTabular>
          {showsDate ? formatDayMonth(reading.date) : formatTime(reading.takenAt, timeZone)}
        </Text>
      }
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}
    >
      <ReadingPills reading={reading} />
    </ListRow>
  );
}
