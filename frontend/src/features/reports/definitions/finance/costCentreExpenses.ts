import { calculateRatio } from '@aboio/domain/reports';
import { orderBy, sumBy } from 'es-toolkit';

import {
  type CostCentreSummary,
  getCostCentreSummary,
} from '@/features/finance/repositories/costCentreRepository';
import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  type ReportDefinition,
} from '../../model';
import { FINANCE_REPORT_TABLES } from '../../repositories/ledgerRepository';
import { LABELS } from '../labels';

const TEXTS = t('reports.finance.costCentres', { returnObjects: true });

interface CentreExpense {
  costCentreId: string | null;
  name: string;
  /** Leaves out the centre's descendants, so that the rows add up to the total. */
  expenseCents: number;
}

interface CentreGroup {
  name: string;
  centres: CentreExpense[];
}

/** Groups by top-level centre, or by child of `selectedId`, whose own expenses are a group too. */
function listGroups(
  { centres, unassigned }: CostCentreSummary,
  selectedId: string | null,
): CentreGroup[] {
  function listOwnExpenses(centreIds: string[]): CentreExpense[] {
    return centres
      .filter(({ id }) => centreIds.includes(id))
      .map(({ id, name, expenseCents }) => {
        const children = centres.filter((centre) => centre.parentId === id && centre.depth > 0);
        return { costCentreId: id, name, expenseCents: expenseCents - sumExpenses(children) };
      });
  }

  const ungroupedCentres = selectedId
    ? listOwnExpenses([selectedId])
    : [{ costCentreId: null, name: TEXTS.unassigned, expenseCents: unassigned.expenseCents }];
  return [
    ...centres
      .filter(({ depth, parentId }) =>
        selectedId ? depth > 0 && parentId === selectedId : depth === 0,
      )
      .map(({ name, subtreeIds }) => ({ name, centres: listOwnExpenses(subtreeIds) })),
    ...ungroupedCentres.map((centre) => ({ name: centre.name, centres: [centre] })),
  ];
}

function sumExpenses(items: { expenseCents: number }[]): number {
  return sumBy(items, (item) => item.expenseCents);
}

function rankByExpense<Item extends { expenseCents: number }>(items: Item[]): Item[] {
  return orderBy(
    items.filter((item) => item.expenseCents > 0),
    ['expenseCents'],
    ['desc'],
  );
}

export const costCentreExpensesReport: ReportDefinition = {
  id: 'costCentreExpenses',
  group: 'finance',
  icon: 'layers-outline',
  texts: TEXTS,
  filterNames: ['period', 'costCentreId'],
  includesFuture: true,
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, { period, costCentreId }) {
    const summary = await getCostCentreSummary(scope, { period });
    const groups = rankByExpense(
      listGroups(summary, costCentreId).map((group) => ({
        ...group,
        expenseCents: sumExpenses(group.centres),
      })),
    );
    const rows = groups.flatMap((group) =>
      rankByExpense(group.centres).map((centre) => ({ ...centre, group })),
    );
    const totalCents = sumExpenses(groups);

    return {
      hero: { label: TEXTS.hero, value: totalCents, format: FORMATS.cents },
      kpis: [
        {
          label: TEXTS.incomeShare,
          value: calculateRatio(totalCents, summary.total.incomeCents),
          format: FORMATS.percent,
        },
        {
          label: TEXTS.centreCount,
          value: rows.filter((row) => row.costCentreId !== null).length,
          format: FORMATS.count,
        },
      ],
      chart: buildRanking(groups, {
        title: TEXTS.chart,
        format: FORMATS.cents,
        getLabel: (group) => group.name,
        getValue: (group) => group.expenseCents,
      }),
      table: buildTable(rows, {
        title: TEXTS.table,
        getLink: (row) => ({
          name: 'CostCentreLedger',
          params: { costCentreId: row.costCentreId, period },
        }),
        columns: [
          defineColumn('section', TEXTS.group, (row) => row.group.name),
          defineColumn('title', LABELS.costCentre, (row) => row.name),
          defineColumn('value', LABELS.expenses, (row) => row.expenseCents, FORMATS.cents),
          defineColumn(
            'caption',
            LABELS.share,
            (row) => row.expenseCents / totalCents,
            FORMATS.percent,
          ),
          defineColumn(
            'sectionDetail',
            TEXTS.groupShare,
            (row) => row.group.expenseCents / totalCents,
            FORMATS.percent,
          ),
        ],
      }),
    };
  },
};
