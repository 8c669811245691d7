import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  ListRow,
  ListSkeleton,
  Notice,
  QueryErrorView,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatDayMonth, formatMonthTitle, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { formatEntryTitle } from '../../labels';
import type { LedgerItem, LedgerTarget } from '../../repositories/ledgerRepository';
import { useListLedgerItemsInfiniteQuery } from '../../store/resultsApi';
import { SignedAmount } from '../Amount';

export function LedgerList({ target }: { target: LedgerTarget }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListLedgerItemsInfiniteQuery({ farmId: useActiveFarmId(), target });
  const { items, pagingProps } = usePagedItems(query, query.data);

  function openItem({ id, source }: LedgerItem): void {
    if (source === 'entry') {
      navigation.navigate('EntryDetail', { entryId: id });
    } else {
      navigation.navigate('CashTransactionDetail', { transactionId: id });
    }
  }

  if (query.error) {
    return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  }
  if (!items) {
    return <ListSkeleton />;
  }
  return (
    <CardList
      items={items}
      getKey={(item) => item.id}
      getSection={(item) => ({ title: formatMonthTitle(item.date) })}
      renderItem={(item) => (
        <ListRow
          title={formatEntryTitle(item)}
          subtitle={joinDetails(formatDayMonth(item.date), item.counterparty)}
          trailing={<SignedAmount amountCents={item.amountCents} />}
          onPress={() => openItem(item)}
        />
      )}
      footer={
        'linkId' in target && <Notice message={t(`finance.linked.notes.${target.linkType}`)} />
      }
      empty={
        <EmptyView
          icon="wallet-outline"
          title={t('finance.linked.emptyTitle')}
          message={t(
            'linkId' in target ? 'finance.linked.noOwnItems' : 'finance.costCentres.noItems',
          )}
        />
      }
      {...pagingProps}
    />
  );
}
