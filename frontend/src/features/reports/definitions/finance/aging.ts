import { countDaysBetween } from '@aboio/domain/calendar';
import type { EntryKind } from '@aboio/domain/finance';
import { type AgingBand, getAgingBand, OVERDUE_BANDS } from '@aboio/domain/reports';
import { sumBy } from 'es-toolkit';

import { formatEntryTitle } from '@/features/finance/labels';
import { t } from '@/i18n';

import {
  buildTable,
  defineColumn,
  FORMATS,
  NOT_APPLICABLE,
  type Report,
  type ReportDefinition,
  type ReportFilters,
  type ReportScope,
} from '../../model';
import {
  FINANCE_REPORT_TABLES,
  listOpenEntries,
  type OpenEntry,
} from '../../repositories/ledgerRepository';
import { LABELS } from '../labels';

const TEXTS = t('reports.finance.aging', { returnObjects: true });
const PAYABLE_TEXTS = t('reports.finance.payables', { returnObjects: true });
const RECEIVABLE_TEXTS = t('reports.finance.receivables', { returnObjects: true });

interface AgedEntry extends OpenEntry {
  overdueDayCount: number;
  band: AgingBand;
}

async function listAgedEntries(
  scope: ReportScope,
  filters: ReportFilters,
  kind: EntryKind,
): Promise<AgedEntry[]> {
  return (await listOpenEntries(scope, filters, kind)).map((entry) => {
    const overdueDayCount = countDaysBetween(entry.dueDate, scope.today);
    return { ...entry, overdueDayCount, band: getAgingBand(overdueDayCount) };
  });
}

function isOverdue({ band }: AgedEntry): boolean {
  return band !== 'notDue';
}

function sumRemainingCents(entries: AgedEntry[]): number {
  return sumBy(entries, (entry) => entry.remainingCents);
}

function buildChartAndTable(
  entries: AgedEntry[],
  bands: readonly AgingBand[],
): Pick<Report, 'chart' | 'table'> {
  return {
    chart: {
      kind: 'ranking',
      title: TEXTS.chart,
      format: FORMATS.cents,
      items: bands.map((band) => ({
        label: TEXTS.bands[band],
        value: sumRemainingCents(entries.filter((entry) => entry.band === band)),
      })),
    },
    table: buildTable(entries, {
      title: TEXTS.entryCount,
      getLink: ({ entryId }) => ({ name: 'EntryDetail', params: { entryId } }),
      columns: [
        defineColumn('section', TEXTS.band, (row) => TEXTS.bands[row.band]),
        defineColumn('title', LABELS.description, formatEntryTitle),
        defineColumn('subtitle', TEXTS.counterparty, (row) => row.counterparty),
        defineColumn('exportOnly', LABELS.costCentre, (row) => row.costCentreName),
        defineColumn('caption', TEXTS.dueDate, (row) => row.dueDate, FORMATS.date),
        defineColumn(
          'caption',
          TEXTS.delay,
          (row) => (isOverdue(row) ? row.overdueDayCount : NOT_APPLICABLE),
          FORMATS.days,
        ),
        defineColumn('value', TEXTS.remaining, (row) => row.remainingCents, FORMATS.cents),
      ],
    }),
  };
}

export const overduePayablesReport: ReportDefinition = {
  id: 'overduePayables',
  group: 'finance',
  icon: 'alarm-outline',
  texts: PAYABLE_TEXTS,
  filterNames: ['lotId', 'costCentreId'],
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const entries = (await listAgedEntries(scope, filters, 'payable')).filter(isOverdue);
    return {
      hero: { label: PAYABLE_TEXTS.hero, value: sumRemainingCents(entries), format: FORMATS.cents },
      kpis: [
        { label: TEXTS.entryCount, value: entries.length, format: FORMATS.count },
        {
          label: TEXTS.longestDelay,
          value: entries[0]?.overdueDayCount ?? null,
          format: FORMATS.days,
        },
      ],
      ...buildChartAndTable(entries, OVERDUE_BANDS),
    };
  },
};

export const receivablesReport: ReportDefinition = {
  id: 'receivables',
  group: 'finance',
  icon: 'receipt-outline',
  texts: RECEIVABLE_TEXTS,
  filterNames: ['lotId', 'costCentreId'],
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const entries = await listAgedEntries(scope, filters, 'receivable');
    return {
      hero: {
        label: RECEIVABLE_TEXTS.hero,
        value: sumRemainingCents(entries),
        format: FORMATS.cents,
      },
      kpis: [
        { label: TEXTS.entryCount, value: entries.length, format: FORMATS.count },
        {
          label: TEXTS.overdue,
          value: sumRemainingCents(entries.filter(isOverdue)),
          format: FORMATS.cents,
        },
      ],
      ...buildChartAndTable(entries, ['notDue', ...OVERDUE_BANDS]),
    };
  },
};
