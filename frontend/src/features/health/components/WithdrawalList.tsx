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
  Text,
} from '@/components/ui';
import { formatCategory } from '@/features/herd/labels';
import { usePagedItems } from '@/hooks/usePagedItems';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useToday } from '@/store';

import { formatWithdrawalEnds } from '../labels';
import { useCountWithdrawalsQuery, useListWithdrawalsInfiniteQuery } from '../store/healthApi';

export function WithdrawalList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const args = { farmId: useActiveFarmId(), date: useToday() };
  const query = useListWithdrawalsInfiniteQuery(args);
  const { items: withdrawals, pagingProps } = usePagedItems(query, query.currentData);
  const { currentData: count } = useCountWithdrawalsQuery(args, { skip: !withdrawals });

  if (query.error) return <QueryErrorView error={query.error} onRetry={query.refetch} />;
  if (!withdrawals) return <ListSkeleton />;

  const section = {
    title: count ? t('health.withdrawal.count', { count }) : t('health.withdrawal.title'),
  };
  return (
    <CardList
      items={withdrawals}
      getKey={({ animalId }) => animalId}
      getSection={() => section}
      renderItem={({ animalId, tag, category, sex, lotName, productNames, ...endDates }) => (
        <ListRow
          leading={<EarTag tag={tag} />}
          title={joinDetails(!canPrintOnEarTag(tag) && tag, formatCategory(category, sex), lotName)}
          subtitle={productNames ?? undefined}
          trailing={null}
          onPress={() => navigation.navigate('AnimalDetail', { animalId })}
        >
          <Text variant="label" color="warning">
            {formatWithdrawalEnds(endDates)}
          </Text>
        </ListRow>
      )}
      {...pagingProps}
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
