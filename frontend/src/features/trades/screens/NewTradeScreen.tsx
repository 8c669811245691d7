import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen, useToast } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { TradeForm } from '../components/TradeForm';
import { usePriceMovementsMutation, useSummarizeTradedMovementsQuery } from '../store/tradesApi';
import type { TradeValues } from '../tradeValues';

/** Prices a purchase or sale that was saved with no price. */
export function NewTradeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { movementIds } = useRouteParams('NewTrade');
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const query = useSummarizeTradedMovementsQuery({ farmId, movementIds });
  const [priceMovements] = usePriceMovementsMutation();

  async function saveTrade(price: TradeValues): Promise<void> {
    const tradeId = await priceMovements({ farmId, movementIds, price }).unwrap();
    navigation.replace('TradeDetail', { tradeId });
    showToast({ message: t('trades.form.saved') });
  }

  return (
    <QueryScreen title={t('trades.labels.price')} query={query}>
      {(subject) => <TradeForm subject={subject} onSave={saveTrade} />}
    </QueryScreen>
  );
}
