import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { useListUnpricedBatchesQuery } from '../store/tradesApi';

export function UnpricedNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: batches = [] } = useListUnpricedBatchesQuery({ farmId: useActiveFarmId() });
  if (batches.length === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('TradeList')}
      className="min-h-touch flex-row items-center gap-3 rounded-control border border-warning-border bg-warning-tint px-3.5 py-2"
    >
      <Icon name="pricetag-outline" size={20} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {t('trades.list.unpricedNotice', { count: batches.length })}
      </Text>
      <Icon name="chevron-forward" size={20} color="warning" />
    </Touchable>
  );
}
