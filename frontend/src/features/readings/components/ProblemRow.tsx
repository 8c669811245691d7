import { countDaysBetween } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store';

import { formatOutcome, formatTarget, getReadingTone, READING_ICONS } from '../labels';
import type { OpenProblem } from '../repositories/problemRepository';

export function ProblemRow({ problem }: { problem: OpenProblem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const today = useToday();
  const { latestReading: reading, reportCount, firstDate } = problem;
  const emptyDayCount =
    reading.type === 'trough' && reportCount > 1 ? countDaysBetween(firstDate, today) : 0;

  const texts =
    emptyDayCount > 0
      ? {
          title: t('field.attention.emptyTrough', { count: emptyDayCount }),
          subtitle: formatTarget(reading),
        }
      : {
          title: formatOutcome(reading),
          subtitle: joinDetails(
            formatTarget(reading),
            formatRelativeTime(reading.takenAt, now),
            reportCount > 1 && t('field.attention.reportCount', { count: reportCount }),
          ),
        };
  return (
    <ListRow
      {...texts}
      icon={READING_ICONS[reading.type]}
      iconTone={getReadingTone(reading)}
      onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}
    />
  );
}
