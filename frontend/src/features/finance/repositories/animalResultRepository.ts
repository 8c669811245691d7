import type { CalendarDate } from '@aboio/domain/calendar';
import { type FlowTotals, type TradeKind, UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import type { AnimalStatus, Category } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';

import { COST_CENTRE_CONDITION, getCostCentreParameter } from './costCentreRepository';
import { ACCRUAL_DATE, type AccrualParameters, getLotCostAllocation } from './lotCostRepository';
import { ANIMAL_LINK_CONDITION } from './placementSql';
import { listAnimalTradeIds, listTradeShares } from './tradeShareRepository';

interface AnimalResultFilter {
  /** Costs that accrue later are left out. A trade counts whole, whenever its entries are due. */
  endDate: CalendarDate;
  animalId?: string | null;
  costCentreId?: string | null;
}

interface ResultAnimal {
  animalId: string;
  tag: string;
  category: Category;
  status: AnimalStatus;
  /** The current lot, or the last one of an animal that has left the herd. */
  lotId: string | null;
  exitDate: CalendarDate | null;
}

interface AnimalAmounts {
  saleCents: number;
  ownIncomeCents: number;
  purchaseCents: number;
  ownCostCents: number;
  lotCostCents: number;
  /** purchase + own costs + lot costs */
  totalCostCents: number;
}

export interface AnimalResult extends AnimalAmounts {
  animal: ResultAnimal;
  /** Null while the animal is in the herd or its sale has no price: its costs are not a loss. */
  resultCents: number | null;
}

interface AnimalResults {
  results: AnimalResult[];
  /** The costs of lots that had no animal in the cost's month. */
  unallocatedCents: number;
}

async function getOwnTotals(
  { database, farmId }: FarmScope,
  parameters: AccrualParameters,
): Promise<Map<string, FlowTotals>> {
  const linkCondition = parameters.animalId
    ? ANIMAL_LINK_CONDITION
    : 'farmId = :farmId AND linkId NOT IN (SELECT id FROM lots)';
  const rows = await database.getAll<FlowTotals & { animalId: string }>(
    `SELECT (SELECT survivorId FROM animals WHERE id = linkId) AS animalId,
       SUM(incomeCents) AS incomeCents, SUM(expenseCents) AS expenseCents
     FROM ledgerItems
     WHERE ${linkCondition} AND tradeId IS NULL
       AND ${ACCRUAL_DATE} <= :endDate AND ${COST_CENTRE_CONDITION}
     GROUP BY animalId`,
    { ...parameters, farmId },
  );
  return new Map(rows.map((row) => [row.animalId, row]));
}

async function getTradedCents(
  scope: FarmScope,
  { animalId, costCentreIds }: AccrualParameters,
): Promise<Record<TradeKind, Map<string | null, number>>> {
  const tradeIds = animalId ? await listAnimalTradeIds(scope, animalId) : null;
  const shares = await listTradeShares(scope, {
    period: UNBOUNDED_PERIOD,
    costCentreIds,
    tradeIds,
  });
  const tradedCents = {
    purchase: new Map<string | null, number>(),
    sale: new Map<string | null, number>(),
  };
  for (const share of shares) {
    const centsByAnimal = tradedCents[share.kind];
    centsByAnimal.set(share.animalId, (centsByAnimal.get(share.animalId) ?? 0) + share.shareCents);
  }
  return tradedCents;
}

/** Returns a lookup of what each animal cost and earned, from its entry into the herd. */
export async function loadAnimalAmounts(
  scope: FarmScope,
  { endDate, animalId = null, costCentreId }: AnimalResultFilter,
): Promise<{ getAmounts: (animalId: string) => AnimalAmounts; unallocatedCents: number }> {
  const parameters = {
    endDate,
    animalId,
    costCentreIds: await getCostCentreParameter(scope, costCentreId),
  };
  const { centsByAnimal, unallocatedCents } = await getLotCostAllocation(scope, parameters);
  const ownTotals = await getOwnTotals(scope, parameters);
  const tradedCents = await getTradedCents(scope, parameters);

  function getAmounts(id: string): AnimalAmounts {
    const purchaseCents = tradedCents.purchase.get(id) ?? 0;
    const ownCostCents = ownTotals.get(id)?.expenseCents ?? 0;
    const lotCostCents = centsByAnimal.get(id) ?? 0;
    return {
      saleCents: tradedCents.sale.get(id) ?? 0,
      ownIncomeCents: ownTotals.get(id)?.incomeCents ?? 0,
      purchaseCents,
      ownCostCents,
      lotCostCents,
      totalCostCents: purchaseCents + ownCostCents + lotCostCents,
    };
  }
  return { getAmounts, unallocatedCents };
}

function calculateResultCents(status: AnimalStatus, amounts: AnimalAmounts): number | null {
  const incomeCents = amounts.saleCents + amounts.ownIncomeCents;
  const isSaleUnpriced = status === 'sold' && incomeCents === 0;
  return status === 'active' || isSaleUnpriced ? null : incomeCents - amounts.totalCostCents;
}

/** Follows each animal across its lots. The order is unspecified. */
export async function listAnimalResults(
  scope: FarmScope,
  filter: AnimalResultFilter,
): Promise<AnimalResults> {
  const { animalId = null } = filter;
  const { getAmounts, unallocatedCents } = await loadAnimalAmounts(scope, filter);
  const animals = await scope.database.getAll<ResultAnimal>(
    `SELECT id AS animalId, tag, category, status, lotId, exitDate
     FROM animals
     WHERE +farmId = :farmId AND status <> 'deleted' ${animalId ? 'AND id = :animalId' : ''}`,
    { farmId: scope.farmId, animalId },
  );

  const results = animals.map((animal) => {
    const amounts = getAmounts(animal.animalId);
    return { animal, resultCents: calculateResultCents(animal.status, amounts), ...amounts };
  });
  return { results, unallocatedCents };
}
