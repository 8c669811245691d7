import {
  type CostCentre,
  costCentreTable,
  flattenCostCentreTree,
  type FlowTotals,
  type Period,
  sumFlowTotals,
  type TreeNode,
} from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

export type CostCentreNode = TreeNode<CostCentre>;

/** The totals include those of the centre's descendants. */
type CostCentreTotals = CostCentreNode & FlowTotals;

export interface CostCentreSummary {
  centres: CostCentreTotals[];
  unassigned: FlowTotals;
  total: FlowTotals;
}

/** A SQL condition whose parameter comes from `getCostCentreParameter`. */
export const COST_CENTRE_CONDITION =
  '(:costCentreIds IS NULL OR costCentreId IN (SELECT value FROM json_each(:costCentreIds)))';

/** Includes deleted centres, since an offline phone may have used one. */
export async function listCostCentreNodes(scope: FarmScope): Promise<CostCentreNode[]> {
  return flattenCostCentreTree(await listRows(scope, costCentreTable, { includeDeleted: true }));
}

/** Returns the ids of the centre and its descendants as JSON, or null to match every row. */
export async function getCostCentreParameter(
  scope: FarmScope,
  costCentreId: string | null | undefined,
): Promise<string | null> {
  if (!costCentreId) {
    return null;
  }
  const nodes = await listCostCentreNodes(scope);
  return JSON.stringify(nodes.find(({ id }) => id === costCentreId)?.subtreeIds ?? []);
}

export async function getCostCentreSummary(
  scope: FarmScope,
  { period }: { period: Period },
): Promise<CostCentreSummary> {
  const nodes = await listCostCentreNodes(scope);
  const ownTotals = await scope.database.getAll<FlowTotals & { costCentreId: string | null }>(
    `SELECT costCentreId, SUM(incomeCents) AS incomeCents, SUM(expenseCents) AS expenseCents
     FROM ledgerItems
     WHERE farmId = :farmId AND date BETWEEN :startDate AND :endDate
     GROUP BY costCentreId`,
    { farmId: scope.farmId, ...period },
  );

  function sumTotalsOf(centreIds: (string | null)[]): FlowTotals {
    return sumFlowTotals(ownTotals.filter(({ costCentreId }) => centreIds.includes(costCentreId)));
  }

  return {
    centres: nodes.map((node) => ({ ...node, ...sumTotalsOf(node.subtreeIds) })).filter(isListed),
    unassigned: sumTotalsOf([null]),
    total: sumFlowTotals(ownTotals),
  };
}

function isListed({ deletedAt, subtreeIds, incomeCents, expenseCents }: CostCentreTotals): boolean {
  return deletedAt === null || subtreeIds.length > 1 || incomeCents + expenseCents > 0;
}

export async function isCostCentreInUse(
  { database }: FarmScope,
  { costCentreId }: { costCentreId: string },
): Promise<boolean> {
  const usage = await database.getFirst(
    `SELECT 1 FROM costCentres WHERE parentId = :costCentreId AND deletedAt IS NULL
     UNION ALL
     SELECT 1 FROM entries WHERE costCentreId = :costCentreId
     UNION ALL
     SELECT 1 FROM cashTransactions WHERE costCentreId = :costCentreId AND deletedAt IS NULL
     LIMIT 1`,
    { costCentreId },
  );
  return usage !== null;
}
