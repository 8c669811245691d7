import type { MovementReason } from '@aboio/domain/herd';
import { sumBy, uniqBy } from 'es-toolkit';

import { formatRoute } from '@/features/movements/labels';
import { t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  type Kpi,
  type ReportDefinition,
} from '../../model';
import {
  HERD_EVENT_TABLES,
  listMovementLegs,
  type MovementLeg,
} from '../../repositories/herdEventRepository';
import { loadNameLookup, type NameLookup } from '../../repositories/nameLookup';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.movements', { returnObjects: true });
const REASON_LABELS = t('herd.movementReasons', { returnObjects: true });

/** `Pasto 3 para Pasto 4` for a change, and otherwise the one name. */
function describeChange(
  originId: string | null,
  destinationId: string | null,
  getName: NameLookup,
): string | null {
  if (originId !== null && originId !== destinationId) {
    return formatRoute(getName(originId), getName(destinationId));
  }
  return destinationId && getName(destinationId);
}

function buildReasonKpi(legs: MovementLeg[], reason: MovementReason, label: string): Kpi {
  const value = sumBy(legs, (leg) => (leg.reason === reason ? leg.headCount : 0));
  return { label, value, format: FORMATS.head };
}

export const movementsReport: ReportDefinition = {
  id: 'movements',
  group: 'herd',
  icon: 'swap-horizontal',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId', 'category'],
  defaultPeriod: 'last90Days',
  tableNames: HERD_EVENT_TABLES,
  async build(scope, filters) {
    const legs = await listMovementLegs(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const getPaddockName = await loadNameLookup(scope, 'paddocks');

    return {
      hero: {
        label: TEXTS.hero,
        value: uniqBy(legs, (leg) => leg.movementId).length,
        format: FORMATS.count,
      },
      kpis: [
        buildReasonKpi(legs, 'transfer', TEXTS.transferred),
        buildReasonKpi(legs, 'purchase', TEXTS.bought),
        buildReasonKpi(legs, 'sale', TEXTS.sold),
      ],
      chart: buildTotalsRanking(legs, {
        title: TEXTS.chart,
        format: FORMATS.head,
        getLabel: (leg) => REASON_LABELS[leg.reason],
        getValue: (leg) => leg.headCount,
      }),
      table: buildTable(legs, {
        title: TEXTS.title,
        getLink: ({ movementId }) => ({ name: 'MovementDetail', params: { movementId } }),
        columns: [
          defineColumn('caption', LABELS.date, (row) => row.date, FORMATS.date),
          defineColumn('title', TEXTS.reason, (row) => REASON_LABELS[row.reason]),
          defineColumn('subtitle', LABELS.lot, (row) =>
            describeChange(row.fromLotId, row.lotId, getLotName),
          ),
          defineColumn('subtitle', LABELS.paddock, (row) =>
            describeChange(row.fromPaddockId, row.paddockId, getPaddockName),
          ),
          defineColumn('value', LABELS.headCount, (row) => row.headCount, FORMATS.head),
        ],
      }),
    };
  },
};
