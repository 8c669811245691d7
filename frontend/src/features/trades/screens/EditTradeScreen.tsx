import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields, QueryScreen, useToast } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { TradeForm } from '../components/TradeForm';
import type { TradeDetails } from '../repositories/tradeRepository';
import {
  useGetTradeDetailsQuery,
  useSummarizeTradedMovementsQuery,
  useUpdateTradeMutation,
} from '../store/tradesApi';
import { type TradeValues, tradeValuesSchema } from '../tradeValues';

function EditTradeForm({ trade, movementIds, entries, hasSettlement }: TradeDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const query = useSummarizeTradedMovementsQuery({ farmId, movementIds });
  const seenVersion = useSeenVersion();
  const [updateTrade] = useUpdateTradeMutation();
  const [storedValues] = useState(() =>
    tradeValuesSchema.parse({ ...trade, accountId: entries[0]?.accountId ?? null }),
  );

  async function saveTrade(values: TradeValues): Promise<void> {
    const fields = pickChangedFields(values, storedValues);
    const tradeId = await updateTrade({ farmId, seenVersion, tradeId: trade.id, fields }).unwrap();
    navigation.popTo('TradeDetail', { tradeId });
    showToast({ message: t('trades.form.saved') });
  }

  return (
    <QueryScreen title={t('trades.detail.edit')} query={query}>
      {(subject) => (
        <TradeForm
          subject={subject}
          storedValues={storedValues}
          hasSettlement={hasSettlement}
          onSave={saveTrade}
        />
      )}
    </QueryScreen>
  );
}

export function EditTradeScreen(): ReactNode {
  const { t } = useTranslation();
  const { tradeId } = useRouteParams('EditTrade');
  const query = useGetTradeDetailsQuery({ farmId: useActiveFarmId(), tradeId });
  return (
    <QueryScreen title={t('trades.detail.edit')} query={query}>
      {(details) => <EditTradeForm {...details} />}
    </QueryScreen>
  );
}
