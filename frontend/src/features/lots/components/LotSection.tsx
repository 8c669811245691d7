import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyView,
  ListRow,
  ListSkeleton,
  QueryErrorView,
  RowGroup,
  ScrollBody,
} from '@/components/ui';
import { NamedList } from '@/features/paddocks/components/NamedList';
import { UnassignedRow } from '@/features/paddocks/components/UnassignedRow';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit, useSyncNow } from '@/store';

import { useGetLotOverviewQuery } from '../store/lotsApi';
import { LotRow } from './LotRow';

function LotShortcuts({ unassignedCount }: { unassignedCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="swap-horizontal"
        title={t('movements.history.title')}
        subtitle={t('movements.history.description')}
        onPress={() => navigation.navigate('MovementHistory')}
      />
      {unassignedCount > 0 && <UnassignedRow tableName="lots" headCount={unassignedCount} />}
    </RowGroup>
  );
}

export function LotSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('herd');
  const syncNow = useSyncNow();
  const farmId = useActiveFarmId();
  const { currentData: overview, error, refetch } = useGetLotOverviewQuery({ farmId });
  const createAction = { label: t('lots.new'), onPress: () => navigation.navigate('LotForm') };

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!overview) return <ListSkeleton />;
  if (overview.lots.length === 0) {
    return (
      <ScrollBody onRefresh={syncNow}>
        <EmptyView
          icon="layers-outline"
          title={t('lots.empty.title')}
          message={t('lots.empty.message')}
        >
          {canEdit && <Button icon="add" {...createAction} />}
        </EmptyView>
      </ScrollBody>
    );
  }
  return (
    <NamedList
      items={overview.lots}
      renderItem={(lot) => <LotRow lot={lot} />}
      getSection={({ active }) => ({ title: t(active ? 'lots.active' : 'lots.inactive') })}
      searchPlaceholder={t('lots.search')}
      summary={<LotShortcuts unassignedCount={overview.unassignedCount} />}
      createAction={createAction}
    />
  );
}
