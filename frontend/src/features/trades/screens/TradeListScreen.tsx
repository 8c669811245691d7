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
import { formatMonthTitle } from '@/i18n';
import { useActiveFarmId, useSyncNow } from '@/store';

import { AddTradeAction } from '../components/AddTradeAction';
import { TradeRow } from '../components/TradeRow';
import { UnpricedRow } from '../components/UnpricedRow';
import { useListTradesQuery, useListUnpricedBatchesQuery } from '../store/tradesApi';

function TradeList(): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const syncNow = useSyncNow();
  const batchesQuery = useListUnpricedBatchesQuery({ farmId });
  const tradesQuery = useListTradesQuery({ farmId });
  const { currentData: batches } = batchesQuery;
  const { currentData: trades } = tradesQuery;

  const error = batchesQuery.error ?? tradesQuery.error;
  if (error) {
    return (
      <QueryErrorView
        error={error}
        onRetry={() => Promise.all([batchesQuery.refetch(), tradesQuery.refetch()])}
      />
    );
  }
  if (!batches || !trades) {
    return <ListSkeleton />;
  }
  return (
    <CardList
      items={[...batches, ...trades]}
      getKey={(item) => ('id' in item ? item.id : item.movementIds.join())}
      getSection={(item) =>
        'id' in item
          ? { title: formatMonthTitle(item.date) }
          : { title: t('trades.list.unpriced'), color: 'warning' }
      }
      renderItem={(item) =>
        'id' in item ? <TradeRow trade={item} /> : <UnpricedRow batch={item} allBatches={batches} />
      }
      empty={
        <EmptyView
          icon="pricetag-outline"
          title={t('trades.list.emptyTitle')}
          message={t('trades.list.emptyMessage')}
        />
      }
      onRefresh={syncNow}
      hasFloatingAction
    />
  );
}

export function TradeListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('trades.title')} />
      <TradeList />
      <AddTradeAction />
    </Screen>
  );
}
