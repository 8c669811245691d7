import { UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { useActiveFarmId, useCanView } from '@/store';

import type { LotProfitability } from '../../repositories/lotProfitabilityRepository';
import { useListLotProfitabilityQuery } from '../../store/resultsApi';
import { type FinanceSummary, LinkedFinanceCard } from './LinkedFinanceCard';

function summarizeLot(lot: LotProfitability): FinanceSummary {
  return {
    name: lot.lotName ?? '',
    label: t('finance.linked.lotResult'),
    totalCents: lot.resultCents,
    caption: t('finance.linked.lotCaption'),
    lines: [
      [t('finance.linked.sale'), lot.saleCents],
      [t('finance.linked.otherIncome'), lot.incomeCents - lot.saleCents],
      [t('finance.linked.purchase'), -lot.purchaseCents],
      [t('finance.linked.lotExpenses'), -(lot.payableCents + lot.cashExpenseCents)],
      [t('finance.linked.animalExpenses'), -lot.animalExpenseCents],
    ],
  };
}

export function LotFinanceSection({ lotId }: { lotId: string }): ReactNode {
  const canView = useCanView('finance');
  const query = useListLotProfitabilityQuery(
    { farmId: useActiveFarmId(), lotId, period: UNBOUNDED_PERIOD },
    { skip: !canView },
  );
  if (!canView) {
    return null;
  }
  return (
    <LinkedFinanceCard
      link={{ linkType: 'lot', linkId: lotId }}
      query={query}
      summarize={([lot]) => (lot ? summarizeLot(lot) : null)}
    />
  );
}
