import { calculateRatio, sumProducedArrobas } from '@aboio/domain/reports';
import { convertToCarcassArrobas } from '@aboio/domain/weight';
import { orderBy, sumBy, uniq } from 'es-toolkit';

import { loadAnimalAmounts } from '@/features/finance/repositories/animalResultRepository';
import { formatCents, t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getLotLink,
  type ReportDefinition,
  type ReportFilters,
  type ReportScope,
  type ValueFormat,
} from '../../model';
import { FINANCE_REPORT_TABLES, listLotExpenses } from '../../repositories/ledgerRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { listStockFlows } from '../../repositories/productionRepository';
import { defineLotColumn } from '../columns';
import { describeUnweighedAnimals, joinNotices, LABELS } from '../labels';

const TEXTS = t('reports.finance.arrobaCost', { returnObjects: true });
const PRICE_FORMAT: ValueFormat = { type: 'currency', unit: t('reports.units.perArroba') };

interface CostTotals {
  /** The period's expenses, without animal purchases. */
  costCents: number;
  producedArrobas: number;
  /** What the animals have cost since they entered the herd, purchases included. */
  investedCents: number;
  carcassArrobas: number;
}

interface LotCosts extends CostTotals {
  lotId: string | null;
  unweighedCount: number;
}

function calculateCostPerArroba({ costCents, producedArrobas }: CostTotals): number | null {
  return producedArrobas > 0 ? costCents / producedArrobas : null;
}

function calculateBreakEven({ investedCents, carcassArrobas }: CostTotals): number | null {
  return calculateRatio(investedCents, carcassArrobas);
}

/** The row with no lot also holds the expenses that are linked to no lot or animal. */
async function listLotCosts(scope: ReportScope, filters: ReportFilters): Promise<LotCosts[]> {
  const flows = await listStockFlows(scope, filters, { isByPaddock: false });
  const expenses = await listLotExpenses(scope, filters);
  const { getAmounts } = await loadAnimalAmounts(scope, {
    endDate: filters.period.endDate,
    costCentreId: filters.costCentreId,
  });

  return uniq([...flows, ...expenses].map(({ lotId }) => lotId)).map((lotId) => {
    const lotFlows = flows.filter((flow) => flow.lotId === lotId);
    const animalIds = lotFlows.flatMap((flow) => flow.finalAnimalIds);
    const { costCents = 0, unlinkedCents = 0 } = expenses.find((row) => row.lotId === lotId) ?? {};
    const liveKg = sumBy(lotFlows, (flow) => flow.closingKg + flow.soldKg);
    return {
      lotId,
      costCents,
      producedArrobas: sumProducedArrobas(lotFlows),
      investedCents:
        unlinkedCents + sumBy(animalIds, (animalId) => getAmounts(animalId).totalCostCents),
      carcassArrobas: convertToCarcassArrobas(liveKg, scope.farm.carcassYieldPercent),
      unweighedCount: sumBy(lotFlows, (flow) => flow.unweighedCount),
    };
  });
}

export const arrobaCostReport: ReportDefinition = {
  id: 'arrobaCost',
  group: 'finance',
  icon: 'calculator-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'costCentreId'],
  defaultPeriod: 'last12Months',
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, filters) {
    const lots = await listLotCosts(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const rows = orderBy(
      lots.filter((lot) => lot.costCents + lot.investedCents > 0),
      [(lot) => calculateCostPerArroba(lot) ?? 0],
      ['desc'],
    );
    const noLotCents = lots.find((lot) => lot.lotId === null)?.costCents ?? 0;
    const total: CostTotals = {
      costCents: sumBy(lots, (lot) => lot.costCents),
      producedArrobas: sumBy(lots, (lot) => lot.producedArrobas),
      investedCents: sumBy(lots, (lot) => lot.investedCents),
      carcassArrobas: sumBy(lots, (lot) => lot.carcassArrobas),
    };

    return {
      hero: {
        label: TEXTS.hero,
        value: calculateCostPerArroba(total),
        format: PRICE_FORMAT,
        caption: TEXTS.caption,
      },
      kpis: [
        { label: TEXTS.costs, value: total.costCents, format: FORMATS.cents },
        { label: LABELS.production, value: total.producedArrobas, format: FORMATS.arrobas },
        { label: TEXTS.breakEven, value: calculateBreakEven(total), format: PRICE_FORMAT },
        { label: TEXTS.carcass, value: total.carcassArrobas, format: FORMATS.arrobas },
      ],
      notice: joinNotices(
        noLotCents > 0 &&
          t('reports.finance.arrobaCost.noLot', { amount: formatCents(noLotCents) }),
        describeUnweighedAnimals(sumBy(lots, (lot) => lot.unweighedCount)),
      ),
      chart: buildRanking(rows, {
        title: TEXTS.chart,
        format: PRICE_FORMAT,
        getLabel: (row) => getLotName(row.lotId),
        getValue: calculateCostPerArroba,
      }),
      table: buildTable(rows, {
        title: LABELS.lots,
        getLink: getLotLink,
        columns: [
          defineLotColumn('title', getLotName),
          defineColumn('detail', TEXTS.costs, (row) => row.costCents, FORMATS.cents),
          defineColumn('detail', LABELS.production, (row) => row.producedArrobas, FORMATS.arrobas),
          defineColumn('value', TEXTS.costPerArroba, calculateCostPerArroba, PRICE_FORMAT),
          defineColumn('exportOnly', TEXTS.invested, (row) => row.investedCents, FORMATS.cents),
          defineColumn('detail', TEXTS.breakEven, calculateBreakEven, PRICE_FORMAT),
          defineColumn('detail', TEXTS.carcass, (row) => row.carcassArrobas, FORMATS.arrobas),
        ],
      }),
    };
  },
};
