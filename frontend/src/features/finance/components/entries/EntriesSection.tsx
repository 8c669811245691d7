import { sumBy } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ListSkeleton,
  NoResultsView,
  QueryErrorView,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatCents } from '@/i18n';
import { useActiveFarmId, useSyncNow, useToday } from '@/store';

import type { DueDateTotal, EntryFilter } from '../../repositories/entryListRepository';
import {
  useGetEntryOverviewQuery,
  useListDueDateTotalsQuery,
  useListEntriesInfiniteQuery,
} from '../../store/entriesApi';
import { AddRecordAction } from '../AddRecordAction';
import { NoEntriesView, NoOpenEntriesView } from './EmptyEntryList';
import { EntryFilterBar } from './EntryFilterBar';
import { EntryOverviewHeader } from './EntryOverviewHeader';
import { EntryRow } from './EntryRow';
import { createSectionGetter } from './entrySections';
import { EntryWarnings } from './EntryWarnings';

function isFiltered({
  status,
  search,
  dueMonth,
  costCentreId,
  lotId,
  accountId,
}: EntryFilter): boolean {
  return status !== 'open' || [search, dueMonth, costCentreId, lotId, accountId].some(Boolean);
}

function FilteredTotal({ totals }: { totals: DueDateTotal[] }): ReactNode {
  const { t } = useTranslation();
  const text = t('finance.list.total', {
    count: sumBy(totals, (total) => total.entryCount),
    amount: formatCents(sumBy(totals, (total) => total.totalCents)),
  });
  useAnnouncement(text);
  return (
    <Text variant="label" color="secondary">
      {text}
    </Text>
  );
}

export function EntriesSection(): ReactNode {
  const farmId = useActiveFarmId();
  const today = useToday();
  const syncNow = useSyncNow();
  const [selection, setSelection] = useState<Omit<EntryFilter, 'today'>>({
    kind: 'payable',
    status: 'open',
  });
  const filter = { ...selection, today };
  const overviewQuery = useGetEntryOverviewQuery({ farmId, today });
  const totalsQuery = useListDueDateTotalsQuery({ farmId, ...filter });
  const entriesQuery = useListEntriesInfiniteQuery({ farmId, ...filter });
  const { items: entries, pagingProps } = usePagedItems(entriesQuery, entriesQuery.data);
  const { data: overview } = overviewQuery;
  const { data: totals } = totalsQuery;

  const failedQueries = [overviewQuery, totalsQuery, entriesQuery].filter(({ error }) => error);
  if (failedQueries[0]) {
    return (
      <QueryErrorView
        error={failedQueries[0].error}
        onRetry={() => Promise.all(failedQueries.map((query) => query.refetch()))}
      />
    );
  }
  if (!overview || !totals || !entries) {
    return <ListSkeleton />;
  }

  function changeFilter(changes: Partial<EntryFilter>): void {
    setSelection({ ...selection, ...changes });
  }

  function renderEmptyView(): ReactElement {
    if (isFiltered(filter)) {
      return <NoResultsView onClear={() => setSelection({ kind: filter.kind, status: 'open' })} />;
    }
    return (
      <NoOpenEntriesView kind={filter.kind} onShowPaid={() => changeFilter({ status: 'paid' })} />
    );
  }

  const isSearching = filter.search !== undefined;
  // It would cover the search field, or the button that clears the filters.
  const hidesFloatingAction = isSearching || (isFiltered(filter) && entries.length === 0);
  const header = (
    <>
      {overview.hasEntries && (
        <EntryOverviewHeader overview={overview} filter={filter} onChange={changeFilter} />
      )}
      {!isSearching && (
        <EntryWarnings overview={overview} filter={filter} onChange={changeFilter} />
      )}
      {overview.hasEntries && <EntryFilterBar filter={filter} onChange={changeFilter} />}
      {isFiltered(filter) && totals.length > 0 && <FilteredTotal totals={totals} />}
    </>
  );

  return (
    <>
      <CardList
        items={entries}
        getKey={(entry) => entry.id}
        getSection={createSectionGetter(filter, totals)}
        renderItem={(entry) => <EntryRow entry={entry} prefersCounterparty={isSearching} />}
        header={header}
        empty={overview.hasEntries ? renderEmptyView() : <NoEntriesView />}
        onRefresh={syncNow}
        hasFloatingAction
        {...pagingProps}
      />
      {!hidesFloatingAction && (
        <AddRecordAction onAddEntry={(kind) => setSelection({ kind, status: 'open' })} />
      )}
    </>
  );
}
