import {
  getStatement,
  type StatementLine,
} from '@/features/finance/repositories/statementRepository';
import { formatCounterparty, formatEntryTitle } from '@/features/finance/labels';
import { t } from '@/i18n';

import {
  type AxisChart,
  buildTable,
  createTimeAxis,
  defineColumn,
  FORMATS,
  type Kpi,
  NOT_APPLICABLE,
  type ReportDefinition,
  type ReportFilters,
  type ReportTable,
  type ReportValue,
} from '../../model';
import { FINANCE_REPORT_TABLES } from '../../repositories/ledgerRepository';
import { LABELS } from '../labels';

const TEXTS = t('reports.finance.statement', { returnObjects: true });

function keepPositive(amountCents: number): ReportValue {
  return amountCents > 0 ? amountCents : NOT_APPLICABLE;
}

function getTypeLabel({ transferId, amountCents }: StatementLine): string {
  if (transferId !== null) {
    return TEXTS.types.transfer;
  }
  return amountCents > 0 ? TEXTS.types.income : TEXTS.types.expense;
}

function buildBalanceChart(
  lines: StatementLine[],
  openingCents: number,
  { period }: ReportFilters,
): AxisChart {
  const { buckets, getKey } = createTimeAxis(period);
  const closingCentsByKey = new Map(lines.map((line) => [getKey(line.date), line.balanceCents]));
  const values: number[] = [];
  for (const { key } of buckets) {
    values.push(closingCentsByKey.get(key) ?? values.at(-1) ?? openingCents);
  }
  return {
    kind: 'lines',
    title: TEXTS.chart,
    format: FORMATS.cents,
    labels: buckets.map((bucket) => bucket.axisLabel),
    series: [{ name: TEXTS.balance, values }],
  };
}

function buildLineTable(lines: StatementLine[], { accountId }: ReportFilters): ReportTable {
  return buildTable(lines, {
    title: TEXTS.table,
    getLink: ({ id, entryId }) =>
      entryId
        ? { name: 'EntryDetail', params: { entryId } }
        : { name: 'CashTransactionDetail', params: { transactionId: id } },
    columns: [
      defineColumn('section', LABELS.date, (row) => row.date, FORMATS.date),
      defineColumn('title', LABELS.description, formatEntryTitle),
      defineColumn(
        'subtitle',
        TEXTS.counterparty,
        (row) => formatCounterparty(row) ?? NOT_APPLICABLE,
      ),
      defineColumn(accountId ? 'exportOnly' : 'subtitle', TEXTS.account, (row) => row.accountName),
      defineColumn('exportOnly', TEXTS.type, getTypeLabel),
      defineColumn('exportOnly', LABELS.costCentre, (row) => row.costCentreName ?? NOT_APPLICABLE),
      defineColumn(
        'detail',
        TEXTS.interest,
        (row) => keepPositive(row.interestCents),
        FORMATS.cents,
      ),
      defineColumn(
        'detail',
        TEXTS.discount,
        (row) => keepPositive(row.discountCents),
        FORMATS.cents,
      ),
      defineColumn('value', LABELS.amount, (row) => row.amountCents, FORMATS.cents),
      defineColumn('caption', TEXTS.balance, (row) => row.balanceCents, FORMATS.cents),
    ],
  });
}

export const statementReport: ReportDefinition = {
  id: 'statement',
  group: 'finance',
  icon: 'book-outline',
  texts: TEXTS,
  filterNames: ['period', 'accountId'],
  defaultPeriod: 'last30Days',
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const { lines, openingCents, incomeCents, expenseCents, transferCents, closingCents } =
      await getStatement(scope, filters);
    // Transfers cancel out over all accounts.
    const netKpi: Kpi =
      transferCents === 0
        ? { label: TEXTS.net, value: incomeCents - expenseCents, format: FORMATS.cents }
        : { label: TEXTS.transfers, value: transferCents, format: FORMATS.cents };

    return {
      hero: { label: TEXTS.closing, value: closingCents, format: FORMATS.cents },
      kpis: [
        { label: TEXTS.opening, value: openingCents, format: FORMATS.cents },
        netKpi,
        { label: TEXTS.income, value: incomeCents, format: FORMATS.cents },
        { label: TEXTS.expense, value: expenseCents, format: FORMATS.cents },
      ],
      chart: buildBalanceChart(lines, openingCents, filters),
      table: buildLineTable(lines, filters),
    };
  },
};
