import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CardList,
  EmptyView,
  FloatingAction,
  ListSkeleton,
  NoResultsView,
  QueryErrorView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatDate, formatRelativeDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useSyncNow, useToday } from '@/store';

import { ReadingFilterChips } from '../components/ReadingFilterChips';
import { ReadingRow } from '../components/ReadingRow';
import type { ReadingFilter } from '../repositories/readingRepository';
import { useListReadingsInfiniteQuery } from '../store/readingsApi';

interface ReadingListProps {
  filter: ReadingFilter;
  onClearFilter: () => void;
}

function ReadingList({ filter, onClearFilter }: ReadingListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const query = useListReadingsInfiniteQuery({ farmId: useActiveFarmId(), filter });
  const { items: readings, pagingProps } = usePagedItems(query, query.currentData);

  if (query.error) {
    return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  }
  if (!readings) {
    return <ListSkeleton />;
  }
  if (readings.length === 0 && Object.values(filter).some(Boolean)) {
    return <NoResultsView message={t('readings.list.noResultsMessage')} onClear={onClearFilter} />;
  }
  if (readings.length === 0) {
    return (
      <EmptyView
        icon="clipboard-outline"
        title={t('readings.list.emptyTitle')}
        message={t('readings.list.emptyMessage')}
      />
    );
  }
  return (
    <CardList
      items={readings}
      getKey={(reading) => reading.id}
      getSection={({ date }) => ({
        title: formatDate(date),
        detail: formatRelativeDate(date, today),
      })}
      renderItem={(reading) => <ReadingRow reading={reading} />}
      {...pagingProps}
      onRefresh={syncNow}
      hasFloatingAction
    />
  );
}

export function ReadingListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();
  const [filter, setFilter] = useState(useRouteParams('ReadingList'));
  return (
    <Screen>
      <ScreenHeader title={t('readings.title')} />
      <View className="border-b border-surface-border bg-surface-card px-4 py-3">
        <ReadingFilterChips filter={filter} onChange={setFilter} />
      </View>
      <ReadingList filter={filter} onClearFilter={() => setFilter({})} />
      {canRecord && (
        <FloatingAction
          icon="add"
          label={t('readings.newReading')}
          onPress={() => navigation.navigate('ReadingForm', { type: filter.type ?? undefined })}
        />
      )}
    </Screen>
  );
}
