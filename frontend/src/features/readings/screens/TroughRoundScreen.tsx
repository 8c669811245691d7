import { TROUGH_SCORES } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  ListRow,
  ListSkeleton,
  Notice,
  QueryErrorView,
  Screen,
  ScreenHeader,
  StatusPill,
} from '@/components/ui';
import { formatRelativeDate, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useSyncNow, useToday } from '@/store';

import { formatRoundProgress, READING_ICONS } from '../labels';
import type { LotTrough, TroughRound } from '../repositories/troughRoundRepository';
import { useGetTroughRoundQuery } from '../store/readingsApi';

function TroughRow({ trough }: { trough: LotTrough }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { lotId, lotName, paddockId, paddockName, readingId, score, date } = trough;

  if (date === today && readingId !== null && score !== null) {
    return (
      <ListRow
        icon="checkmark"
        title={lotName}
        subtitle={paddockName ?? undefined}
        trailing={
          <StatusPill
            tone={score === TROUGH_SCORES.empty ? 'warning' : 'success'}
            label={joinDetails(String(score), t(`readings.scores.${score}`))}
          />
        }
        onPress={() => navigation.navigate('ReadingDetail', { readingId })}
      />
    );
  }

  const target = paddockId === null ? { lotId } : { lotId, paddockId };
  return (
    <ListRow
      icon={READING_ICONS.trough}
      iconTone="neutral"
      title={lotName}
      subtitle={joinDetails(
        paddockName,
        date &&
          score !== null &&
          t('readings.round.lastScore', { score, date: formatRelativeDate(date, today) }),
      )}
      onPress={() => navigation.navigate('ReadingForm', { type: 'trough', target })}
    />
  );
}

function TroughList({ pending, completed }: TroughRound): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const isFinished = pending.length === 0 && completed.length > 0;

  return (
    <CardList
      items={[...pending, ...completed]}
      getKey={({ lotId }) => lotId}
      getSection={({ date }) => ({
        title: t(date === today ? 'readings.round.completed' : 'readings.round.pending'),
      })}
      renderItem={(trough) => <TroughRow trough={trough} />}
      header={isFinished && <Notice tone="success" message={t('readings.round.finished')} />}
      empty={
        <EmptyView
          icon={READING_ICONS.trough}
          title={t('readings.round.emptyTitle')}
          message={t('readings.round.emptyMessage')}
        />
      }
      onRefresh={syncNow}
    />
  );
}

export function TroughRoundScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    currentData: round,
    error,
    refetch,
  } = useGetTroughRoundQuery({ farmId: useActiveFarmId(), today: useToday() });

  function renderBody(): ReactNode {
    if (error) return <QueryErrorView error={error} onRetry={refetch} />;
    return round ? <TroughList {...round} /> : <ListSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('readings.round.title')}
        subtitle={round && formatRoundProgress(round)}
      />
      {renderBody()}
    </Screen>
  );
}
