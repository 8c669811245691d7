import { sumFlowTotals } from '@aboio/domain/finance';
import { orderBy } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  type ReportDefinition,
} from '../../model';
import { FINANCE_REPORT_TABLES, listActivityTotals } from '../../repositories/ledgerRepository';
import { groupByName } from '../groupByName';
import { LABELS } from '../labels';
import { calculateMargin, calculateResultCents, summarizeResult } from './resultSummary';

const TEXTS = t('reports.finance.activityResult', { returnObjects: true });

export const activityResultReport: ReportDefinition = {
  id: 'activityResult',
  group: 'finance',
  icon: 'briefcase-outline',
  texts: TEXTS,
  filterNames: ['period', 'costCentreId'],
  includesFuture: true,
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const { period, costCentreId } = filters;
    const totals = await listActivityTotals(scope, filters);
    const rows = groupByName(totals, (total) => total.activity).map(({ name, items }) => ({
      name,
      activities: items.map((item) => item.activity),
      ...sumFlowTotals(items),
    }));

    return {
      ...summarizeResult(sumFlowTotals(rows)),
      notice: TEXTS.notice,
      chart: buildRanking(rows, {
        title: TEXTS.chart,
        format: FORMATS.cents,
        getLabel: (row) => row.name,
        getValue: calculateResultCents,
      }),
      table: buildTable(orderBy(rows, [calculateResultCents], ['desc']), {
        title: TEXTS.table,
        getLink: ({ activities }) => ({
          name: 'ReportSources',
          params: { period, costCentreId, lotId: null, activities },
        }),
        columns: [
          defineColumn('title', TEXTS.activity, (row) => row.name),
          defineColumn('detail', LABELS.income, (row) => row.incomeCents, FORMATS.cents),
          defineColumn('detail', LABELS.expenses, (row) => row.expenseCents, FORMATS.cents),
          defineColumn('value', LABELS.result, calculateResultCents, FORMATS.cents),
          defineColumn('subtitle', LABELS.margin, calculateMargin, FORMATS.percent),
        ],
      }),
    };
  },
};
