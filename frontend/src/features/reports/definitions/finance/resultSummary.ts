import type { FlowTotals } from '@aboio/domain/finance';
import { calculateRatio } from '@aboio/domain/reports';

import { formatPercent, t } from '@/i18n';

import { FORMATS, type Report } from '../../model';
import { LABELS } from '../labels';

export function calculateResultCents({ incomeCents, expenseCents }: FlowTotals): number {
  return incomeCents - expenseCents;
}

export function calculateMargin(totals: FlowTotals): number | null {
  return calculateRatio(calculateResultCents(totals), totals.incomeCents);
}

export function summarizeResult(totals: FlowTotals): Pick<Report, 'hero' | 'kpis'> {
  const margin = calculateMargin(totals);
  return {
    hero: {
      label: LABELS.periodResult,
      value: calculateResultCents(totals),
      format: FORMATS.cents,
      caption:
        margin === null
          ? undefined
          : t('reports.finance.margin', { margin: formatPercent(margin * 100, 0) }),
    },
    kpis: [
      { label: LABELS.income, value: totals.incomeCents, format: FORMATS.cents },
      { label: LABELS.expenses, value: totals.expenseCents, format: FORMATS.cents },
    ],
  };
}
