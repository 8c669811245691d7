import { calculateTradeValue } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/ui';
import { Amount } from '@/features/finance/components/Amount';
import { formatCents, formatDayMonth, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import type { TradeItem } from '../repositories/tradeRepository';

export function TradeRow({ trade }: { trade: TradeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const value = calculateTradeValue(trade);
  return (
    <ListRow
      title={t(`trades.titles.${trade.kind}`, { count: trade.headCount })}
      subtitle={joinDetails(formatDayMonth(trade.date), trade.counterparty)}
      trailing={
        <>
          {value && <Amount amountCents={value.netCents} />}
          <Text variant="caption" color="muted">
            {t(`trades.shortUnitPrices.${trade.priceUnit}`, {
              price: formatCents(trade.unitPriceCents),
            })}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('TradeDetail', { tradeId: trade.id })}
    />
  );
}
