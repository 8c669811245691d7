import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  DetailRow,
  Divider,
  IconTile,
  RowGroup,
  ScrollBody,
  SectionLabel,
  Text,
} from '@/components/ui';
import { PhotoGrid } from '@/features/photos/components/PhotoGrid';
import { UploadNotice } from '@/features/photos/components/UploadNotice';
import { useNow } from '@/hooks/useNow';
import {
  formatCount,
  formatDateTime,
  formatRelativeTime,
  joinDetails,
  UNKNOWN_VALUE,
} from '@/i18n';
import { useActiveFarm, useSyncNow } from '@/store';

import { formatOutcome, formatTarget, getReadingTone, READING_ICONS } from '../labels';
import type { ReadingSummary } from '../repositories/readingRepository';
import type { ReadingDetail } from '../services/readingDetail';
import { ReadingLocation } from './ReadingLocation';
import { ReadingPills, ReadingRow } from './ReadingRow';

const MAX_OTHER_REPORT_COUNT = 5;

function OutcomeCard({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { type, score, takenAt, notes } = reading;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <IconTile icon={READING_ICONS[type]} tone={getReadingTone(reading)} size={64} />
        <View className="flex-1">
          <Text role="heading" variant="metric">
            {formatOutcome(reading)}
          </Text>
          <Text variant="helper" color="secondary">
            {joinDetails(
              formatTarget(reading),
              score !== null && t('readings.detail.score', { score }),
              formatRelativeTime(takenAt, now),
            )}
          </Text>
          <ReadingPills reading={reading} />
        </View>
      </View>
      {notes !== '' && (
        <>
          <Divider />
          <Text selectable>{notes}</Text>
        </>
      )}
    </Card>
  );
}

export function ReadingDetailBody({ reading, photos, otherReports }: ReadingDetail): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useActiveFarm();
  const syncNow = useSyncNow();
  return (
    <ScrollBody onRefresh={syncNow}>
      <OutcomeCard reading={reading} />
      {photos.length > 0 && (
        <>
          <SectionLabel title={t('photos.title')} />
          <PhotoGrid photos={photos} />
          <UploadNotice photos={photos} />
        </>
      )}
      <ReadingLocation reading={reading} />
      <RowGroup>
        <DetailRow
          label={t('readings.labels.takenAt')}
          value={formatDateTime(reading.takenAt, timeZone)}
        />
        <DetailRow
          label={t('readings.labels.author')}
          value={reading.authorName ?? UNKNOWN_VALUE}
        />
        {reading.resolvedAt !== null && (
          <DetailRow
            label={t('readings.labels.resolvedAt')}
            value={formatDateTime(reading.resolvedAt, timeZone)}
          />
        )}
      </RowGroup>
      {otherReports.length > 0 && (
        <>
          <SectionLabel
            title={t('readings.detail.otherReports')}
            detail={formatCount(otherReports.length)}
          />
          <RowGroup>
            {otherReports.slice(0, MAX_OTHER_REPORT_COUNT).map((report) => (
              <ReadingRow key={report.id} reading={report} showsDate />
            ))}
          </RowGroup>
        </>
      )}
    </ScrollBody>
  );
}
