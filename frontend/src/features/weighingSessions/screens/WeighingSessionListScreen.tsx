import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  FloatingAction,
  ListRow,
  ListSkeleton,
  QueryErrorView,
  Screen,
  ScreenHeader,
  StatusPill,
  Text,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatDayMonth, formatKg, formatMonth, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useSyncNow } from '@/store';

import type { SessionListItem } from '../repositories/sessionRepository';
import { useListWeighingSessionsInfiniteQuery } from '../store/weighingSessionsApi';

function SessionRow({ session }: { session: SessionListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const averageWeight = (
    <>
      <Text variant="bodyStrong" isTabular>
        {formatKg(session.averageWeightKg)}
      </Text>
      <Text variant="caption" color="muted">
        {t('weighingSessions.list.average')}
      </Text>
    </>
  );
  return (
    <ListRow
      icon="scale"
      iconTone={session.endedAt === null ? 'warning' : 'success'}
      title={session.lotName ?? t('weighingSessions.anyLot')}
      subtitle={joinDetails(
        formatDayMonth(session.date),
        t('herd.animalCount', { count: session.headCount }),
      )}
      trailing={
        session.endedAt === null ? (
          <StatusPill tone="warning" label={t('weighingSessions.list.open')} />
        ) : (
          averageWeight
        )
      }
      onPress={() => navigation.navigate('WeighingSummary', { sessionId: session.id })}
    />
  );
}

function SessionList(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const query = useListWeighingSessionsInfiniteQuery({ farmId: useActiveFarmId() });
  const { items: sessions, pagingProps } = usePagedItems(query, query.currentData);

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (!sessions) return <ListSkeleton />;
  return (
    <CardList
      items={sessions}
      getKey={({ id }) => id}
      getSection={({ date }) => ({ title: `${formatMonth(date)} ${date.slice(0, 4)}` })}
      renderItem={(session) => <SessionRow session={session} />}
      {...pagingProps}
      onRefresh={syncNow}
      hasFloatingAction
      empty={
        <EmptyView
          icon="scale"
          title={t('weighingSessions.list.emptyTitle')}
          message={t('weighingSessions.list.emptyMessage')}
        />
      }
    />
  );
}

export function WeighingSessionListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWeigh = useCanRecordFieldWork();
  return (
    <Screen>
      <ScreenHeader title={t('weighingSessions.list.title')} />
      <SessionList />
      {canWeigh && (
        <FloatingAction
          label={t('weighingSessions.setup.title')}
          onPress={() => navigation.navigate('WeighingSetup')}
        />
      )}
    </Screen>
  );
}
