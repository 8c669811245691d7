import type { FlowTotals, Period } from '@aboio/domain/finance';
import { lotTable } from '@aboio/domain/herd';
import { groupBy, sumBy, uniq } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { buildLotOnDateSql } from '@/features/herd/repositories/animalSql';

import { COST_CENTRE_CONDITION, getCostCentreParameter } from './costCentreRepository';
import { listLotTradeIds, listTradeShares, type TradeShare } from './tradeShareRepository';

interface LotProfitabilityFilter {
  period: Period;
  lotId?: string | null;
  costCentreId?: string | null;
}

interface ProfitabilityColumns extends FlowTotals {
  /** Entries linked to the lot. */
  receivableCents: number;
  payableCents: number;
  /** Cash transactions linked to the lot that belong to no entry. */
  cashIncomeCents: number;
  cashExpenseCents: number;
  /** Entries and cash transactions linked to an animal that was in the lot on their date. */
  animalIncomeCents: number;
  animalExpenseCents: number;
  /** The shares of the lot's animals in trades. */
  saleCents: number;
  purchaseCents: number;
  resultCents: number;
}

export interface LotProfitability extends ProfitabilityColumns {
  /** Null for the amounts of animals that were in no lot. */
  lotId: string | null;
  lotName: string | null;
}

interface LinkedTotals extends FlowTotals {
  lotId: string | null;
  origin: 'entry' | 'cash' | 'animal';
}

const SELECT_LINKED_TOTALS = `
  WITH linked AS (
    SELECT linkId, source, IIF(linkId IN (SELECT id FROM lots), NULL, date) AS animalDate,
      SUM(incomeCents) AS incomeCents, SUM(expenseCents) AS expenseCents
    FROM ledgerItems
    WHERE farmId = :farmId AND date BETWEEN :startDate AND :endDate
      AND linkId IS NOT NULL AND tradeId IS NULL AND ${COST_CENTRE_CONDITION}
    GROUP BY linkId, source, animalDate
  )
  SELECT linkId AS lotId, source AS origin, incomeCents, expenseCents
  FROM linked
  WHERE animalDate IS NULL
  UNION ALL
  SELECT ${buildLotOnDateSql('animals.survivorId', 'animalDate')} AS animalLotId, 'animal',
    SUM(incomeCents), SUM(expenseCents)
  FROM linked CROSS JOIN animals ON animals.id = linked.linkId
  GROUP BY animalLotId`;

function sumColumns(linkedTotals: LinkedTotals[], shares: TradeShare[]): ProfitabilityColumns {
  function sumLinked(origin: LinkedTotals['origin'], column: keyof FlowTotals): number {
    return sumBy(linkedTotals, (totals) => (totals.origin === origin ? totals[column] : 0));
  }
  const saleCents = sumBy(shares, ({ kind, shareCents }) => (kind === 'sale' ? shareCents : 0));
  const purchaseCents = sumBy(shares, ({ shareCents }) => shareCents) - saleCents;
  const incomeCents = saleCents + sumBy(linkedTotals, (totals) => totals.incomeCents);
  const expenseCents = purchaseCents + sumBy(linkedTotals, (totals) => totals.expenseCents);
  return {
    receivableCents: sumLinked('entry', 'incomeCents'),
    payableCents: sumLinked('entry', 'expenseCents'),
    cashIncomeCents: sumLinked('cash', 'incomeCents'),
    cashExpenseCents: sumLinked('cash', 'expenseCents'),
    animalIncomeCents: sumLinked('animal', 'incomeCents'),
    animalExpenseCents: sumLinked('animal', 'expenseCents'),
    saleCents,
    purchaseCents,
    incomeCents,
    expenseCents,
    resultCents: incomeCents - expenseCents,
  };
}

/** Returns each lot that has an amount in `period`, from the best result to the worst. */
export async function listLotProfitability(
  scope: FarmScope,
  { period, lotId: selectedLotId, costCentreId }: LotProfitabilityFilter,
): Promise<LotProfitability[]> {
  const costCentreIds = await getCostCentreParameter(scope, costCentreId);
  const linkedTotals = await scope.database.getAll<LinkedTotals>(SELECT_LINKED_TOTALS, {
    farmId: scope.farmId,
    ...period,
    costCentreIds,
  });
  const tradeIds = selectedLotId ? await listLotTradeIds(scope, selectedLotId) : null;
  const shares = await listTradeShares(scope, { period, costCentreIds, tradeIds });
  const lots = await listRows(scope, lotTable, { includeDeleted: true });

  const linkedTotalsByLot = groupBy(linkedTotals, ({ lotId }) => String(lotId));
  const sharesByLot = groupBy(shares, ({ lotId }) => String(lotId));
  return uniq([...linkedTotals, ...shares].map(({ lotId }) => lotId))
    .filter((lotId) => !selectedLotId || lotId === selectedLotId)
    .map((lotId) => ({
      lotId,
      lotName: lots.find(({ id }) => id === lotId)?.name ?? null,
      ...sumColumns(linkedTotalsByLot[String(lotId)] ?? [], sharesByLot[String(lotId)] ?? []),
    }))
    .sort((left, right) => right.resultCents - left.resultCents);
}
