import { paddockTable } from '@aboio/domain/herd';
import { calculateRatio, type StockFlow, sumProducedArrobas } from '@aboio/domain/reports';
import { convertToLiveArrobas } from '@aboio/domain/weight';
import { sumBy, uniq } from 'es-toolkit';

import { listRows } from '@/database/rowReader';
import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  type ColumnDefinition,
  defineColumn,
  defineNumberFormat,
  FORMATS,
  getLotLink,
  type ReportDefinition,
  type ReportScope,
} from '../../model';
import { loadNameLookup } from '../../repositories/nameLookup';
import {
  type GroupStockFlow,
  listStockFlows,
  PRODUCTION_TABLES,
} from '../../repositories/productionRepository';
import { defineLotColumn } from '../columns';
import { describeUnweighedAnimals, joinNotices, LABELS } from '../labels';

const TEXTS = t('reports.performance.production', { returnObjects: true });
const PER_HECTARE_FORMAT = defineNumberFormat(2, t('reports.units.arrobasPerHa'));

function sumArrobas(flows: StockFlow[], term: keyof StockFlow): number {
  return convertToLiveArrobas(sumBy(flows, (flow) => flow[term]));
}

function calculateOfftake(flows: StockFlow[]): number | null {
  return calculateRatio(sumProducedArrobas(flows), sumArrobas(flows, 'openingKg'));
}

function hasWeight({ openingKg, inflowKg, netTransferKg, soldKg, closingKg }: StockFlow): boolean {
  return [openingKg, inflowKg, netTransferKg, soldKg, closingKg].some((weightKg) => weightKg !== 0);
}

function defineTermColumn(
  header: string,
  term: keyof StockFlow,
): ColumnDefinition<{ flows: StockFlow[] }> {
  return defineColumn('term', header, (row) => sumArrobas(row.flows, term), FORMATS.arrobas);
}

/** A deleted paddock's area counts only if it held animals of `flows`. */
async function getPerHectareProduction(
  scope: ReportScope,
  flows: GroupStockFlow[],
): Promise<{ arrobasPerHa: number | null; isPartial: boolean }> {
  const usedIds = new Set(flows.map((flow) => flow.paddockId));
  const paddocks = (await listRows(scope, paddockTable, { includeDeleted: true })).filter(
    ({ id, areaHa, deletedAt }) => areaHa !== null && (deletedAt === null || usedIds.has(id)),
  );
  const measuredIds = new Set<string | null>(paddocks.map(({ id }) => id));
  const measuredFlows = flows.filter((flow) => measuredIds.has(flow.paddockId));
  const areaHa = sumBy(paddocks, (paddock) => paddock.areaHa ?? 0);
  return {
    arrobasPerHa: measuredFlows.length > 0 ? sumProducedArrobas(measuredFlows) / areaHa : null,
    isPartial: measuredFlows.length < flows.length,
  };
}

export const productionReport: ReportDefinition = {
  id: 'production',
  group: 'performance',
  icon: 'at-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId'],
  defaultPeriod: 'last12Months',
  tableNames: PRODUCTION_TABLES,
  async build(scope, filters) {
    const allFlows = await listStockFlows(scope, filters, { isByPaddock: true });
    const flows = allFlows.filter(hasWeight);
    const getLotName = await loadNameLookup(scope, 'lots');
    // One lot does not graze the whole farm, so it has no figure per hectare.
    const perHectare = filters.lotId ? null : await getPerHectareProduction(scope, flows);
    const lots = uniq(flows.map((flow) => flow.lotId))
      .map((lotId) => {
        const lotFlows = flows.filter((flow) => flow.lotId === lotId);
        return { lotId, flows: lotFlows, producedArrobas: sumProducedArrobas(lotFlows) };
      })
      .sort((left, right) => right.producedArrobas - left.producedArrobas);

    return {
      hero: {
        label: TEXTS.hero,
        value: sumProducedArrobas(flows),
        format: FORMATS.arrobas,
        caption: TEXTS.caption,
      },
      kpis: [
        ...(perHectare
          ? [
              {
                label: TEXTS.perHectare,
                value: perHectare.arrobasPerHa,
                format: PER_HECTARE_FORMAT,
              },
            ]
          : []),
        { label: TEXTS.offtake, value: calculateOfftake(flows), format: FORMATS.percent },
        { label: TEXTS.opening, value: sumArrobas(flows, 'openingKg'), format: FORMATS.arrobas },
        { label: TEXTS.closing, value: sumArrobas(flows, 'closingKg'), format: FORMATS.arrobas },
      ],
      notice: joinNotices(
        describeUnweighedAnimals(sumBy(allFlows, (flow) => flow.unweighedCount)),
        perHectare?.isPartial ? TEXTS.unmeasured : null,
      ),
      chart: buildRanking(lots, {
        title: TEXTS.chart,
        format: FORMATS.arrobas,
        getLabel: (lot) => getLotName(lot.lotId),
        getValue: (lot) => lot.producedArrobas,
      }),
      table: buildTable(lots, {
        title: LABELS.lots,
        getLink: getLotLink,
        columns: [
          defineLotColumn('title', getLotName),
          defineTermColumn(TEXTS.opening, 'openingKg'),
          defineTermColumn(TEXTS.inflow, 'inflowKg'),
          defineTermColumn(TEXTS.transfers, 'netTransferKg'),
          defineTermColumn(TEXTS.sold, 'soldKg'),
          defineTermColumn(TEXTS.closing, 'closingKg'),
          defineColumn('value', LABELS.production, (row) => row.producedArrobas, FORMATS.arrobas),
          defineColumn(
            'subtitle',
            TEXTS.offtake,
            (row) => calculateOfftake(row.flows),
            FORMATS.percent,
          ),
        ],
      }),
    };
  },
};
