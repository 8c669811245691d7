import { getReadingSeverity } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  ListSkeleton,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useActiveFarmId, useSyncNow } from '@/store';

import { ProblemRow } from '../components/ProblemRow';
import { useListOpenProblemsQuery } from '../store/readingsApi';

function ProblemList(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const {
    currentData: problems,
    error,
    refetch,
  } = useListOpenProblemsQuery({ farmId: useActiveFarmId() });

  if (error) {
    return <QueryErrorView error={error} onRetry={refetch} />;
  }
  if (!problems) {
    return <ListSkeleton />;
  }
  if (problems.length === 0) {
    return (
      <EmptyView
        icon="checkmark-done"
        title={t('field.attention.emptyTitle')}
        message={t('field.attention.emptyMessage')}
      />
    );
  }
  return (
    <CardList
      items={problems}
      getKey={(problem) => problem.latestReading.id}
      getSection={({ latestReading }) =>
        getReadingSeverity(latestReading) === 'urgent'
          ? { title: t('field.attention.urgent'), color: 'error' }
          : { title: t('field.attention.others') }
      }
      renderItem={(problem) => <ProblemRow problem={problem} />}
      onRefresh={syncNow}
    />
  );
}

export function OpenProblemsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('field.attention.title')} />
      <ProblemList />
    </Screen>
  );
}
