import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canPrintOnEarTag,
  CardList,
  EarTag,
  EmptyView,
  ListRow,
  ListSkeleton,
  QueryErrorView,
} from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { formatWithdrawalEnds } from '../labels';
import { useListWithdrawalsQuery } from '../store/healthApi';

export function WithdrawalList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    currentData: withdrawals,
    error,
    refetch,
  } = useListWithdrawalsQuery({ farmId: useActiveFarmId(), date: useToday() });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!withdrawals) return <ListSkeleton />;
  const section = { title: t('health.withdrawal.count', { count: withdrawals.length }) };
  return (
    <CardList
      items={withdrawals}
      getKey={({ animalId }) => animalId}
      getSection={() => section}
      renderItem={({ animalId, tag, productNames, ...endDates }) => (
        <ListRow
          leading={<EarTag tag={tag} />}
          title={joinDetails(!canPrintOnEarTag(tag) && tag, productNames)}
          subtitle={formatWithdrawalEnds(endDates)}
          subtitleColor="warning"
          trailing={null}
          onPress={() => navigation.navigate('AnimalDetail', { animalId })}
        />
      )}
      empty={
        <EmptyView
          icon="shield-checkmark-outline"
          title={t('health.withdrawal.emptyTitle')}
          message={t('health.withdrawal.emptyMessage')}
        />
      }
    />
  );
}
