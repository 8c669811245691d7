import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useFinishMovementPricing } from '@/features/movements/hooks/useFinishMovementPricing';
import { useSummarizeMovementDraftQuery } from '@/features/movements/store/movementsApi';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { TradeForm } from '../components/TradeForm';
import { useRecordPricedMovementMutation } from '../store/tradesApi';
import type { TradeValues } from '../tradeValues';

/** Prices a purchase or sale that is not saved yet. */
export function MovementPricingScreen(): ReactNode {
  const { t } = useTranslation();
  const { draft } = useRouteParams('MovementPricing');
  const farmId = useActiveFarmId();
  const query = useSummarizeMovementDraftQuery({ farmId, ...draft });
  const [recordPricedMovement] = useRecordPricedMovementMutation();
  const finishPricing = useFinishMovementPricing();
  const kind = draft.reason === 'sale' ? 'sale' : 'purchase';

  async function saveMovement(price: TradeValues): Promise<void> {
    finishPricing(await recordPricedMovement({ farmId, draft, price }).unwrap());
  }

  return (
    <QueryScreen title={t(`trades.priceTitles.${kind}`)} query={query}>
      {(summary) => (
        <TradeForm
          subject={{ ...summary, kind, date: draft.date, counterparty: draft.newAnimals?.origin }}
          onSave={saveMovement}
        />
      )}
    </QueryScreen>
  );
}
