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
import { usePagedItems } from '@/hooks/usePagedItems';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useSyncNow } from '@/store';

import { useListTreatmentsInfiniteQuery } from '../store/healthApi';
import { DueDoseRows } from './DueDoseRows';
import { TreatmentRow } from './TreatmentRow';

export function TreatmentHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canRecord = useCanRecordFieldWork();
  const query = useListTreatmentsInfiniteQuery({ farmId: useActiveFarmId() });
  const { items: treatments, pagingProps } = usePagedItems(query, query.currentData);

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (!treatments) return <ListSkeleton />;
  return (
    <>
      <CardList
        items={treatments}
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
        {...pagingProps}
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
