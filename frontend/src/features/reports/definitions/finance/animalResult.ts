import { calculateRatio, isInPeriod } from '@aboio/domain/reports';
import { groupBy, partition, sumBy } from 'es-toolkit';

import {
  type AnimalResult,
  listAnimalResults,
} from '@/features/finance/repositories/animalResultRepository';
import { formatCents, t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  getAnimalLink,
  NOT_APPLICABLE,
  type ReportDefinition,
} from '../../model';
import { FINANCE_REPORT_TABLES } from '../../repositories/ledgerRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { joinNotices, LABELS } from '../labels';

const TEXTS = t('reports.finance.animalResult', { returnObjects: true });

function hasAmount({ saleCents, ownIncomeCents, totalCostCents }: AnimalResult): boolean {
  return saleCents + ownIncomeCents + totalCostCents > 0;
}

/** The result of an animal that has one, and otherwise its accumulated cost. */
function getShownCents({ resultCents, totalCostCents }: AnimalResult): number {
  return resultCents ?? totalCostCents;
}

/** Orders the lots, and the animals within each, from the highest amount. */
function sortByFinalLot(results: AnimalResult[]): AnimalResult[] {
  const rankedResults = [...results].sort(
    (left, right) => getShownCents(right) - getShownCents(left),
  );
  return Object.values(groupBy(rankedResults, ({ animal }) => String(animal.lotId))).flat();
}

export const animalResultReport: ReportDefinition = {
  id: 'animalResult',
  group: 'finance',
  icon: 'pricetags-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: FINANCE_REPORT_TABLES,
  async build(scope, { period, lotId, category }) {
    const { results, unallocatedCents } = await listAnimalResults(scope, { endDate: scope.today });
    const getLotName = await loadNameLookup(scope, 'lots');
    const listedResults = results
      .filter(hasAmount)
      .filter(({ animal }) => animal.exitDate === null || isInPeriod(animal.exitDate, period))
      .filter(({ animal }) => lotId === null || animal.lotId === lotId)
      .filter(({ animal }) => category === null || animal.category === category);
    const [pending, exited] = partition(listedResults, (result) => result.resultCents === null);
    const [active, unpriced] = partition(pending, ({ animal }) => animal.status === 'active');
    const noPurchaseCount = exited.filter(
      ({ animal, purchaseCents }) => animal.status === 'sold' && purchaseCents === 0,
    ).length;
    const resultCents = exited.length > 0 ? sumBy(exited, getShownCents) : null;

    return {
      hero: {
        label: TEXTS.hero,
        value: resultCents,
        format: FORMATS.cents,
        caption: t('reports.finance.animalResult.exitedCount', { count: exited.length }),
      },
      kpis: [
        {
          label: TEXTS.perHead,
          value: calculateRatio(resultCents, exited.length),
          format: FORMATS.cents,
        },
        { label: TEXTS.herdCost, value: sumBy(active, getShownCents), format: FORMATS.cents },
      ],
      notice: joinNotices(
        unpriced.length > 0 &&
          t('reports.finance.animalResult.unpriced', { count: unpriced.length }),
        noPurchaseCount > 0 &&
          t('reports.finance.animalResult.noPurchase', { count: noPurchaseCount }),
        unallocatedCents > 0 &&
          t('reports.finance.animalResult.unallocated', { amount: formatCents(unallocatedCents) }),
      ),
      chart: buildTotalsRanking(exited.length > 0 ? exited : pending, {
        title: exited.length > 0 ? TEXTS.resultChart : TEXTS.costChart,
        format: FORMATS.cents,
        getLabel: ({ animal }) => getLotName(animal.lotId),
        getValue: getShownCents,
      }),
      table: buildTable([exited, unpriced, active].flatMap(sortByFinalLot), {
        title: LABELS.animals,
        getLink: ({ animal }) => getAnimalLink(animal),
        columns: [
          defineColumn('section', TEXTS.finalLot, (row) => getLotName(row.animal.lotId)),
          defineColumn('tag', LABELS.tag, (row) => row.animal.tag),
          defineColumn('title', LABELS.status, (row) => TEXTS.statuses[row.animal.status]),
          defineColumn('term', TEXTS.sale, (row) => row.saleCents, FORMATS.cents),
          defineColumn('term', TEXTS.ownIncome, (row) => row.ownIncomeCents, FORMATS.cents),
          defineColumn('term', TEXTS.purchase, (row) => row.purchaseCents, FORMATS.cents),
          defineColumn('term', TEXTS.ownCost, (row) => row.ownCostCents, FORMATS.cents),
          defineColumn('term', TEXTS.lotCost, (row) => row.lotCostCents, FORMATS.cents),
          defineColumn(
            'namedValue',
            TEXTS.accumulatedCost,
            (row) => (row.resultCents === null ? row.totalCostCents : NOT_APPLICABLE),
            FORMATS.cents,
          ),
          defineColumn(
            'namedValue',
            LABELS.result,
            (row) => row.resultCents ?? NOT_APPLICABLE,
            FORMATS.cents,
          ),
        ],
      }),
    };
  },
};
