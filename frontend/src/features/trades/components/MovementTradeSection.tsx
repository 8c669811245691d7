import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionErrorNotice, SectionLabel } from '@/components/ui';
import type { MovementDetailSectionProps } from '@/features/movements/contributions';
import { useActiveFarmId, useCanView } from '@/store';

import { useFindMovementTradeQuery, useListUnpricedBatchesQuery } from '../store/tradesApi';
import { TradeRow } from './TradeRow';
import { UnpricedRow } from './UnpricedRow';

function MovementPrice({ movementId }: { movementId: string }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const tradeQuery = useFindMovementTradeQuery({ farmId, movementId });
  const batchesQuery = useListUnpricedBatchesQuery({ farmId });
  const { currentData: trade } = tradeQuery;
  const { currentData: batches = [] } = batchesQuery;
  const batch = batches.find(({ movementIds }) => movementIds.includes(movementId));

  if (tradeQuery.error ?? batchesQuery.error) {
    return (
      <SectionErrorNotice
        onRetry={() => Promise.all([tradeQuery.refetch(), batchesQuery.refetch()])}
      />
    );
  }
  if (!trade && !batch) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('trades.labels.price')} />
      <RowGroup>
        {trade && <TradeRow trade={trade} />}
        {batch && <UnpricedRow batch={batch} allBatches={batches} />}
      </RowGroup>
    </>
  );
}

export function MovementTradeSection({ movement }: MovementDetailSectionProps): ReactNode {
  const canView = useCanView('finance');
  const isTrade = movement.reason === 'purchase' || movement.reason === 'sale';
  return canView && isTrade ? <MovementPrice movementId={movement.id} /> : null;
}
