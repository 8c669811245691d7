import type { CalendarDate } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';

import type { AnimalProps } from '@/features/herd/contributions';
import { formatDate, t } from '@/i18n';
import { useActiveFarmId, useCanView, useToday } from '@/store';

import type { AnimalResult } from '../../repositories/animalResultRepository';
import { useListAnimalResultsQuery } from '../../store/resultsApi';
import { type FinanceSummary, LinkedFinanceCard } from './LinkedFinanceCard';

/** An animal with no cost yet has a summary too, since a bill linked to it may be due later. */
function summarizeAnimal(result: AnimalResult, endDate: CalendarDate): FinanceSummary {
  const { animal, saleCents, ownIncomeCents, totalCostCents, resultCents } = result;
  const hasResult = resultCents !== null;
  const isSaleUnpriced = animal.status === 'sold' && !hasResult;
  const costSign = hasResult ? -1 : 1;
  return {
    name: t('herd.tagTitle', { tag: animal.tag }),
    label: t(hasResult ? 'finance.linked.animalResult' : 'finance.linked.accumulatedCost'),
    totalCents: hasResult ? resultCents : totalCostCents,
    caption: isSaleUnpriced
      ? t('finance.linked.unpricedSale')
      : t('finance.linked.animalCaption', { date: formatDate(endDate) }),
    lines: [
      [t('finance.linked.sale'), saleCents],
      [t('finance.linked.purchase'), costSign * result.purchaseCents],
      [t('finance.linked.lotShare'), costSign * result.lotCostCents],
      [t('finance.linked.animalExpenses'), costSign * result.ownCostCents],
      [
        t(hasResult ? 'finance.linked.otherIncome' : 'finance.linked.separateIncome'),
        ownIncomeCents,
      ],
    ],
  };
}

export function AnimalFinanceSection({ animal }: AnimalProps): ReactNode {
  const canView = useCanView('finance');
  const endDate = useToday();
  const query = useListAnimalResultsQuery(
    { farmId: useActiveFarmId(), animalId: animal.id, endDate },
    { skip: !canView },
  );
  if (!canView) {
    return null;
  }
  return (
    <LinkedFinanceCard
      link={{ linkType: 'animal', linkId: animal.id }}
      query={query}
      summarize={({ results: [result] }) => (result ? summarizeAnimal(result, endDate) : null)}
    />
  );
}
