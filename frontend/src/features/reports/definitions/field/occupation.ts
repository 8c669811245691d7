import { calculateOccupation, calculateRatio, type Occupation } from '@aboio/domain/reports';
import type { GrazingPeriod } from '@aboio/domain/stocking';
import { sumBy } from 'es-toolkit';

import { formatPaddockName } from '@/features/herd/labels';
import { listNamedRows } from '@/features/herd/repositories/nameRepository';
import { listGrazingPeriods } from '@/features/paddocks/repositories/grazingRepository';
import { formatDate, t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getPaddockLink,
  type ReportDefinition,
  type ReportFilters,
  type ReportScope,
} from '../../model';
import { LABELS } from '../labels';

const TEXTS = t('reports.field.occupation', { returnObjects: true });

interface OccupationRow extends Occupation {
  paddockId: string;
  name: string;
  latestPeriod: GrazingPeriod;
}

async function listOccupationRows(
  scope: ReportScope,
  { period, paddockId }: ReportFilters,
): Promise<OccupationRow[]> {
  const paddocks = await listNamedRows(scope, 'paddocks');
  const rows: OccupationRow[] = [];
  for (const { id, name, isSelectable } of paddocks.filter(
    ({ id }) => paddockId === null || id === paddockId,
  )) {
    const grazingPeriods = await listGrazingPeriods(scope, id);
    const latestPeriod = grazingPeriods.at(-1);
    const occupation = calculateOccupation(grazingPeriods, period);
    const isListed =
      occupation.occupiedDayCount > 0 || (isSelectable && occupation.restDayCount > 0);
    if (latestPeriod && isListed) {
      rows.push({ paddockId: id, name: formatPaddockName(name), latestPeriod, ...occupation });
    }
  }
  return rows;
}

function calculateRestShare({ occupiedDayCount, restDayCount }: Occupation): number | null {
  return calculateRatio(restDayCount, occupiedDayCount + restDayCount);
}

function describeState({ latestPeriod: { startDate, endDate } }: OccupationRow): string {
  return endDate === null
    ? t('reports.field.occupation.occupiedSince', { date: formatDate(startDate) })
    : t('reports.field.occupation.restingSince', { date: formatDate(endDate) });
}

export const occupationReport: ReportDefinition = {
  id: 'occupation',
  group: 'field',
  icon: 'hourglass-outline',
  texts: TEXTS,
  filterNames: ['period', 'paddockId'],
  defaultPeriod: 'last90Days',
  tableNames: ['placements', 'paddocks'],
  async build(scope, filters) {
    const rows = await listOccupationRows(scope, filters);
    const occupiedCount = rows.filter((row) => row.latestPeriod.endDate === null).length;
    const restShare = calculateRestShare({
      occupiedDayCount: sumBy(rows, (row) => row.occupiedDayCount),
      restDayCount: sumBy(rows, (row) => row.restDayCount),
    });

    return {
      hero: {
        label: TEXTS.hero,
        value: restShare,
        format: FORMATS.percent,
        caption: TEXTS.caption,
      },
      kpis: [
        { label: TEXTS.occupiedCount, value: occupiedCount, format: FORMATS.count },
        { label: TEXTS.restingCount, value: rows.length - occupiedCount, format: FORMATS.count },
      ],
      chart: buildRanking(rows, {
        title: TEXTS.chart,
        format: FORMATS.days,
        getLabel: (row) => row.name,
        getValue: (row) => row.occupiedDayCount,
      }),
      table: buildTable(rows, {
        title: LABELS.paddocks,
        getLink: getPaddockLink,
        columns: [
          defineColumn('title', LABELS.paddock, (row) => row.name),
          defineColumn('subtitle', LABELS.status, describeState),
          defineColumn('detail', TEXTS.occupied, (row) => row.occupiedDayCount, FORMATS.days),
          defineColumn('detail', TEXTS.rest, (row) => row.restDayCount, FORMATS.days),
          defineColumn('detail', TEXTS.restShare, calculateRestShare, FORMATS.percent),
        ],
      }),
    };
  },
};
