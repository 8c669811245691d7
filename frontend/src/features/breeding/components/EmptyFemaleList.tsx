import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  ListSkeleton,
  NoResultsView,
  QueryErrorView,
  type QueryResult,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork } from '@/store';

interface EmptyFemaleListProps {
  query: QueryResult;
  hasFilter: boolean;
  onClearFilter: () => void;
}

/** Says why a list of females has no row. */
export function EmptyFemaleList({
  query,
  hasFilter,
  onClearFilter,
}: EmptyFemaleListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRegister = useCanRecordFieldWork();

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (!query.currentData) return <ListSkeleton isPadded={false} />;
  if (hasFilter) {
    return <NoResultsView message={t('breeding.list.noResults')} onClear={onClearFilter} />;
  }
  return (
    <EmptyView
      icon="cow"
      title={t('breeding.list.emptyTitle')}
      message={t('breeding.list.emptyMessage')}
    >
      {canRegister && (
        <Button
          icon="add"
          label={t('breeding.list.register')}
          onPress={() => navigation.navigate('AnimalForm', {})}
        />
      )}
    </EmptyView>
  );
}
