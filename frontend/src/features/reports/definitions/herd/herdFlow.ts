import type { MovementReason } from '@aboio/domain/herd';
import { groupBy, sumBy } from 'es-toolkit';

import { formatCount, formatSigned, t } from '@/i18n';

import {
  buildTable,
  createTimeAxis,
  defineColumn,
  FORMATS,
  type ReportDefinition,
  type TimeBucket,
} from '../../model';
import {
  countOpeningHerd,
  type HeadCountChange,
  HERD_EVENT_TABLES,
  listHeadCountChanges,
} from '../../repositories/herdEventRepository';
import { LABELS } from '../labels';
import { movementsReport } from './movements';

const TEXTS = t('reports.herd.flow', { returnObjects: true });
const FARM_REASONS: MovementReason[] = ['registration', 'birth', 'purchase', 'sale', 'death'];

interface FlowRow extends TimeBucket {
  openingCount: number;
  changes: HeadCountChange[];
  closingCount: number;
}

/** Sales and deaths are positive, as terms that the formula subtracts. Transfers are a net count. */
function sumChanges(changes: HeadCountChange[], reason: MovementReason): number {
  const total = sumBy(changes, (change) => (change.reason === reason ? change.headCount : 0));
  return reason === 'transfer' ? total : Math.abs(total);
}

export const herdFlowReport: ReportDefinition = {
  id: 'herdFlow',
  group: 'herd',
  icon: 'git-compare-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: HERD_EVENT_TABLES,
  async build(scope, filters) {
    const openingCount = await countOpeningHerd(scope, filters);
    const periodChanges = await listHeadCountChanges(scope, filters);
    const { buckets, getKey } = createTimeAxis(filters.period);
    const changesByKey = groupBy(periodChanges, (change) => getKey(change.date));
    const reasons: MovementReason[] = filters.lotId ? [...FARM_REASONS, 'transfer'] : FARM_REASONS;

    const rows: FlowRow[] = [];
    let headCount = openingCount;
    for (const bucket of buckets) {
      const changes = changesByKey[bucket.key] ?? [];
      const closingCount = headCount + sumBy(changes, (change) => change.headCount);
      rows.push({ ...bucket, openingCount: headCount, changes, closingCount });
      headCount = closingCount;
    }

    return {
      hero: {
        label: TEXTS.closing,
        value: headCount,
        format: FORMATS.head,
        caption: t('reports.herd.flow.change', {
          change: formatSigned(headCount - openingCount, formatCount),
        }),
      },
      kpis: [
        { label: TEXTS.opening, value: openingCount, format: FORMATS.count },
        ...reasons.map((reason) => ({
          label: TEXTS.reasons[reason],
          value: sumChanges(periodChanges, reason),
          format: FORMATS.count,
        })),
      ],
      chart: {
        kind: 'lines',
        title: TEXTS.chart,
        format: FORMATS.head,
        labels: buckets.map((bucket) => bucket.axisLabel),
        series: [{ name: TEXTS.closing, values: rows.map((row) => row.closingCount) }],
      },
      table: buildTable(
        rows.filter((row) => row.openingCount > 0 || row.changes.length > 0),
        {
          title: TEXTS.table,
          // That report lists no registrations.
          getLink: ({ period, changes }) =>
            changes.some(({ reason }) => reason !== 'registration')
              ? {
                  name: 'Report',
                  params: { reportId: movementsReport.id, selection: { ...filters, period } },
                }
              : null,
          columns: [
            defineColumn('title', LABELS.period, (row) => row.title),
            defineColumn('subtitle', TEXTS.opening, (row) => row.openingCount, FORMATS.count),
            ...reasons.map((reason) =>
              defineColumn<FlowRow>(
                'term',
                TEXTS.reasons[reason],
                (row) => sumChanges(row.changes, reason),
                FORMATS.count,
              ),
            ),
            defineColumn('namedValue', TEXTS.closing, (row) => row.closingCount, FORMATS.head),
          ],
        },
      ),
    };
  },
};
