import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  EmptyView,
  ListSkeleton,
  QueryErrorView,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit, useSyncNow } from '@/store';

import { useListTreatmentsInfiniteQuery } from '../store/healthApi';
import { DueDoseRows } from './DueDoseRows';
import { TreatmentRow } from './TreatmentRow';

export function TreatmentHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canRecord = useCanEdit('herd', 'field');
  const query = useListTreatmentsInfiniteQuery({ farmId: useActiveFarmId() });

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (!query.currentData) return <ListSkeleton />;
  return (
    <>
      <CardList
        items={query.currentData.pages.flatMap(({ items }) => items)}
        getKey={({ id }) => id}
        getSection={() => ({ title: t('health.history.title') })}
        renderItem={(treatment) => <TreatmentRow treatment={treatment} />}
        header={<DueDoseRows title={t('health.due.title')} />}
        empty={
          <EmptyView
            icon="needle"
            title={t('health.history.emptyTitle')}
            message={t('health.history.emptyMessage')}
          />
        }
        onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
        isLoadingMore={query.isFetchingNextPage}
        onRefresh={syncNow}
      />
      {canRecord && (
        <ActionBar>
          <Button
            icon="needle"
            label={t('health.treat')}
            onPress={() => navigation.navigate('TreatmentForm', {})}
          />
        </ActionBar>
      )}
    </>
  );
}
