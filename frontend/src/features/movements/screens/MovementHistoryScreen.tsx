import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ChipRow,
  EmptyView,
  FilterChip,
  ListSkeleton,
  NoResultsView,
  QueryErrorView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components/ui';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatMonthTitle } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useSyncNow } from '@/store';

import { MovementRow } from '../components/MovementRow';
import { NewMovementAction } from '../components/NewMovementAction';
import { DRAFT_REASONS, type DraftReason } from '../movementDraft';
import { useListMovementsInfiniteQuery } from '../store/movementsApi';

export function MovementHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const canRecord = useCanRecordFieldWork();
  const [reason, setReason] = useState<DraftReason | null>(null);
  const [lotId, setLotId] = useState(useRouteParams('MovementHistory')?.lotId ?? null);
  const lotOptions = useNameOptions('lots', lotId);
  const query = useListMovementsInfiniteQuery({ farmId: useActiveFarmId(), reason, lotId });
  const { items: movements, pagingProps } = usePagedItems(query, query.currentData);

  function clearFilters(): void {
    setReason(null);
    setLotId(null);
  }

  const filters = (
    <ChipRow>
      <FilterChip
        label={t('herd.labels.reason')}
        options={DRAFT_REASONS.map((value) => ({
          value,
          label: t(`herd.movementReasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      <FilterChip
        label={t('herd.labels.lot')}
        options={lotOptions}
        value={lotId}
        onChange={setLotId}
      />
    </ChipRow>
  );

  function renderBody(): ReactNode {
    if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
    if (movements?.length === 0 && reason === null && lotId === null) {
      return (
        <ScrollBody onRefresh={syncNow}>
          <EmptyView
            icon="swap-horizontal"
            title={t('movements.history.emptyTitle')}
            message={t('movements.history.emptyMessage')}
          />
        </ScrollBody>
      );
    }
    const noResults = (
      <NoResultsView message={t('movements.history.noResults')} onClear={clearFilters} />
    );
    return (
      <CardList
        items={movements ?? []}
        getKey={(movement) => movement.id}
        renderItem={(movement) => <MovementRow movement={movement} />}
        getSection={({ date }) => ({ title: formatMonthTitle(date) })}
        header={filters}
        empty={movements ? noResults : <ListSkeleton isPadded={false} />}
        {...pagingProps}
        onRefresh={syncNow}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('movements.history.title')} />
      {renderBody()}
      {canRecord && <NewMovementAction />}
    </Screen>
  );
}
