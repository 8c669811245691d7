import { sumFlowTotals } from '@aboio/domain/finance';

import {
  listLotProfitability,
  type LotProfitability,
} from '@/features/finance/repositories/lotProfitabilityRepository';
import { formatLotName } from '@/features/herd/labels';
import { formatCents, t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getLotLink,
  type ReportDefinition,
} from '../../model';
import { FINANCE_REPORT_TABLES, summarizeLotSources } from '../../repositories/ledgerRepository';
import { LABELS } from '../labels';
import { animalResultReport } from './animalResult';
import { summarizeResult } from './resultSummary';

const TEXTS = t('reports.finance.lotProfitability', { returnObjects: true });
const TERMS = [
  'receivableCents',
  'payableCents',
  'cashIncomeCents',
  'cashExpenseCents',
  'animalIncomeCents',
  'animalExpenseCents',
  'saleCents',
  'purchaseCents',
] as const;

function getLotName({ lotName }: LotProfitability): string {
  return formatLotName(lotName) || t('herd.named.lots.none');
}

function describeUnlinkedAmounts(incomeCents: number, expenseCents: number): string | null {
  const amounts = { income: formatCents(incomeCents), expense: formatCents(expenseCents) };
  if (incomeCents === 0) {
    return expenseCents === 0
      ? null
      : t('reports.finance.lotProfitability.unlinked.expense', amounts);
  }
  return t(
    `reports.finance.lotProfitability.unlinked.${expenseCents === 0 ? 'income' : 'both'}`,
    amounts,
  );
}

export const lotProfitabilityReport: ReportDefinition = {
  id: 'lotProfitability',
  group: 'finance',
  icon: 'cash-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'costCentreId'],
  includesFuture: true,
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const { period, lotId, costCentreId } = filters;
    const lots = await listLotProfitability(scope, filters);
    const { sourceCount, unlinkedIncomeCents, unlinkedExpenseCents } = await summarizeLotSources(
      scope,
      filters,
    );

    return {
      ...summarizeResult(sumFlowTotals(lots)),
      notice: describeUnlinkedAmounts(unlinkedIncomeCents, unlinkedExpenseCents),
      chart: buildRanking(lots, {
        title: TEXTS.chart,
        format: FORMATS.cents,
        getLabel: getLotName,
        getValue: (lot) => lot.resultCents,
      }),
      links: [
        {
          title: t('reports.finance.lotProfitability.sourceLink', { count: sourceCount }),
          subtitle: TEXTS.sourceHint,
          icon: 'list-outline',
          link: { name: 'ReportSources', params: { period, lotId, costCentreId } },
        },
        {
          title: animalResultReport.texts.title,
          subtitle: TEXTS.animalHint,
          icon: animalResultReport.icon,
          // That report filters by final lot, so `lotId` would hide the animals that moved on.
          link: { name: 'Report', params: { reportId: animalResultReport.id } },
        },
      ],
      table: buildTable(lots, {
        title: LABELS.lots,
        getLink: getLotLink,
        columns: [
          defineColumn('title', LABELS.lot, getLotName),
          ...TERMS.map((term) =>
            defineColumn<LotProfitability>(
              'term',
              TEXTS.terms[term],
              (row) => row[term],
              FORMATS.cents,
            ),
          ),
          defineColumn('value', LABELS.result, (row) => row.resultCents, FORMATS.cents),
        ],
      }),
    };
  },
};
