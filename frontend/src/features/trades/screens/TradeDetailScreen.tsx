import { calculateTradeValue } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  DetailGroup,
  HeaderAction,
  HeroMetric,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  useConfirm,
  useToast,
} from '@/components/ui';
import { EntryRow } from '@/features/finance/components/entries/EntryRow';
import { formatArrobas, formatCents, formatDate, formatKg, formatPercent } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import type { TradeDetails } from '../repositories/tradeRepository';
import { useDeleteTradeMutation, useGetTradeDetailsQuery } from '../store/tradesApi';

type TradeWarning =
  'replaced' | 'movementDeleted' | 'headCountChanged' | 'billedTwice' | 'earlierSettlement';

function findWarning({ trade, entries, isBilledTwice }: TradeDetails): TradeWarning | null {
  if (trade.deletedAt !== null) {
    return 'replaced';
  }
  if (trade.movedHeadCount !== trade.headCount) {
    return trade.movedHeadCount === 0 ? 'movementDeleted' : 'headCountChanged';
  }
  if (isBilledTwice) {
    return 'billedTwice';
  }
  return entries.some(({ tradeId }) => tradeId !== trade.id) ? 'earlierSettlement' : null;
}

function TradeSummary({ details }: { details: TradeDetails }): ReactNode {
  const { t } = useTranslation();
  const { trade } = details;
  const { kind, priceUnit, totalWeightKg, yieldPercent, deductionCents } = trade;
  const value = calculateTradeValue(trade);
  const warning = findWarning(details);
  return (
    <>
      {warning && <Notice tone="warning" message={t(`trades.detail.${warning}`)} />}
      <HeroMetric
        label={t(`trades.totals.${kind}`)}
        value={formatCents(value?.netCents)}
        caption={t('trades.detail.perHead', {
          amount: formatCents(value && value.netCents / trade.headCount),
        })}
      />
      <DetailGroup
        details={[
          [t(`trades.counterparties.${kind}`), trade.counterparty],
          [t(`trades.unitPrices.${priceUnit}`), formatCents(trade.unitPriceCents)],
          [t('trades.labels.totalWeight'), totalWeightKg !== null && formatKg(totalWeightKg)],
          [t('trades.labels.yield'), yieldPercent !== null && formatPercent(yieldPercent, 2)],
          [
            t('trades.labels.carcassArrobas'),
            priceUnit === 'arroba' && formatArrobas(value?.quantity, 2),
          ],
          [t('trades.labels.gross'), deductionCents > 0 && formatCents(value?.grossCents)],
          [t('trades.labels.deductions'), deductionCents > 0 && formatCents(-deductionCents)],
          [t('trades.labels.gta'), trade.gtaNumber],
        ]}
      />
    </>
  );
}

function TradeDetail({ details }: { details: TradeDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [deleteTrade] = useDeleteTradeMutation();
  const { trade, entries, hasSettlement } = details;
  const isEditable = useCanEdit('finance') && trade.deletedAt === null && trade.movedHeadCount > 0;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('trades.detail.removeTitle'),
      message: t('trades.detail.removeMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTrade({ farmId, tradeId: trade.id }).unwrap();
      navigation.goBack();
      showToast({ message: t('trades.detail.removed') });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`trades.titles.${trade.kind}`, { count: trade.headCount })}
        subtitle={formatDate(trade.date)}
        actions={
          isEditable &&
          !hasSettlement && (
            <HeaderAction
              icon="trash-outline"
              label={t('trades.detail.remove')}
              onPress={confirmDeletion}
            />
          )
        }
      />
      <CardList
        items={entries}
        getKey={(entry) => entry.id}
        getSection={() => ({ title: t('trades.labels.entries') })}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={<TradeSummary details={details} />}
      />
      {isEditable && (
        <ActionBar>
          <Button
            variant="outline"
            icon="create-outline"
            label={t('trades.detail.edit')}
            onPress={() => navigation.navigate('EditTrade', { tradeId: trade.id })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function TradeDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { tradeId } = useRouteParams('TradeDetail');
  const query = useGetTradeDetailsQuery({ farmId: useActiveFarmId(), tradeId });
  return (
    <QueryScreen title={t('trades.labels.price')} query={query}>
      {(details) => <TradeDetail details={details} />}
    </QueryScreen>
  );
}
