import type { CalendarDate } from '@aboio/domain/calendar';
import { isInPeriod } from '@aboio/domain/reports';
import { groupBy, partition, sumBy } from 'es-toolkit';

import { getStatementSummary } from '@/features/finance/repositories/statementRepository';
import { formatCents, formatDate, t } from '@/i18n';
import type { RouteLink } from '@/navigation/routes';

import {
  type AxisChart,
  buildTable,
  createTimeAxis,
  defineColumn,
  FORMATS,
  type ReportDefinition,
  type TimeBucket,
} from '../../model';
import {
  type DailyCashFlow,
  FINANCE_REPORT_TABLES,
  listDailyCashFlows,
} from '../../repositories/ledgerRepository';
import { LABELS } from '../labels';
import { statementReport } from './statement';

const TEXTS = t('reports.finance.cashFlow', { returnObjects: true });
const TERMS = [
  { key: 'incomeCents', label: TEXTS.income },
  { key: 'expenseCents', label: TEXTS.expense },
  { key: 'receivableCents', label: TEXTS.receivable },
  { key: 'payableCents', label: TEXTS.payable },
] as const;

/** Up to a quarter is shown by day, since month ends would hide a shortfall between them. */
const MAX_DAILY_PERIOD_DAYS = 92;

interface CashFlowRow extends TimeBucket {
  days: DailyCashFlow[];
  balanceCents: number;
  isProjected: boolean;
}

function sumNetCents(days: DailyCashFlow[]): number {
  return sumBy(
    days,
    (day) => day.incomeCents - day.expenseCents + day.receivableCents - day.payableCents,
  );
}

/** Opens the row's open entries, or its statement when it has none. */
function getRowLink({ days, period }: CashFlowRow): RouteLink {
  return days.some((day) => day.receivableCents + day.payableCents > 0)
    ? {
        name: 'ReportSources',
        params: { period, lotId: null, costCentreId: null, isProjection: true },
      }
    : { name: 'Report', params: { reportId: statementReport.id, selection: { period } } };
}

/** Looks at the end of each day from `fromDate` on. */
function describeLowestBalance(
  openingCents: number,
  days: DailyCashFlow[],
  fromDate: CalendarDate,
): string {
  const [earlierDays, laterDays] = partition(days, (day) => day.date <= fromDate);
  let balanceCents = openingCents + sumNetCents(earlierDays);
  let lowest = { balanceCents, date: fromDate };
  for (const day of laterDays) {
    balanceCents += sumNetCents([day]);
    if (balanceCents < lowest.balanceCents) {
      lowest = { balanceCents, date: day.date };
    }
  }
  return t('reports.finance.cashFlow.lowestBalance', {
    amount: formatCents(lowest.balanceCents),
    date: formatDate(lowest.date),
  });
}

/** The projected line starts at the last realized point, so that the two lines meet. */
function buildBalanceChart(rows: CashFlowRow[]): AxisChart {
  const realized = rows.map((row) => (row.isProjected ? null : row.balanceCents));
  const projected = rows.map((row, index) =>
    (rows[index + 1] ?? row).isProjected ? row.balanceCents : null,
  );
  return {
    kind: 'lines',
    title: TEXTS.chart,
    format: FORMATS.cents,
    labels: rows.map((row) => row.axisLabel),
    series: [
      { name: TEXTS.realized, values: realized },
      { name: TEXTS.projected, values: projected, isDashed: true },
    ].filter(({ values }) => values.some((value) => value !== null)),
  };
}

export const cashFlowReport: ReportDefinition = {
  id: 'cashFlow',
  group: 'finance',
  icon: 'swap-vertical',
  texts: TEXTS,
  filterNames: ['period'],
  includesFuture: true,
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const { period } = filters;
    const statement = await getStatementSummary(scope, { period, accountId: null });
    const [daysBefore, days] = partition(
      await listDailyCashFlows(scope, filters),
      (day) => day.date < period.startDate,
    );
    const openingCents = statement.openingCents + sumNetCents(daysBefore);
    const hasProjection = period.endDate >= scope.today;
    const { buckets, getKey } = createTimeAxis(period, MAX_DAILY_PERIOD_DAYS);
    const daysByKey = groupBy(days, (day) => getKey(day.date));

    const rows: CashFlowRow[] = [];
    let balanceCents = openingCents;
    for (const bucket of buckets) {
      const bucketDays = daysByKey[bucket.key] ?? [];
      balanceCents += sumNetCents(bucketDays);
      const isProjected = hasProjection && bucket.key >= getKey(scope.today);
      rows.push({ ...bucket, days: bucketDays, balanceCents, isProjected });
    }

    return {
      hero: {
        label: t(`reports.finance.cashFlow.${hasProjection ? 'projectedHero' : 'realizedHero'}`, {
          date: formatDate(period.endDate),
        }),
        value: balanceCents,
        format: FORMATS.cents,
        caption: describeLowestBalance(
          openingCents,
          days,
          isInPeriod(scope.today, period) ? scope.today : period.startDate,
        ),
      },
      kpis: [
        { label: TEXTS.opening, value: openingCents, format: FORMATS.cents },
        { label: TEXTS.realizedBalance, value: statement.closingCents, format: FORMATS.cents },
        ...TERMS.map(({ key, label }) => ({
          label,
          value: sumBy(days, (day) => day[key]),
          format: FORMATS.cents,
        })),
      ],
      chart: buildBalanceChart(rows),
      table: buildTable(
        rows.filter((row) => row.days.length > 0),
        {
          title: TEXTS.table,
          getLink: getRowLink,
          columns: [
            defineColumn('title', LABELS.period, (row) => row.title),
            defineColumn('section', LABELS.status, (row) =>
              row.isProjected ? TEXTS.projected : TEXTS.realized,
            ),
            ...TERMS.map(({ key, label }) =>
              defineColumn<CashFlowRow>(
                'term',
                label,
                (row) => sumBy(row.days, (day) => day[key]),
                FORMATS.cents,
              ),
            ),
            defineColumn('namedValue', TEXTS.balance, (row) => row.balanceCents, FORMATS.cents),
          ],
        },
      ),
    };
  },
};
