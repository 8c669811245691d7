import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WarningLink } from '@/features/finance/components/WarningLink';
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
    <WarningLink
      icon="pricetag-outline"
      label={t('trades.list.unpricedNotice', { count: batches.length })}
      onPress={() => navigation.navigate('TradeList')}
    />
  );
}
