import { RuleError } from '@aboio/domain/errors';
import { type Lot, lotTable } from '@aboio/domain/herd';
import { type HerdTotals, sumHerdTotals } from '@aboio/domain/stocking';
import { compareNaturally } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';
import { listRows, listRowsByIds } from '@/database/rowReader';
import {
  type HerdGroup,
  listHerdGroups,
} from '@/features/paddocks/repositories/herdGroupRepository';

export interface LotSummary extends Lot, HerdTotals {
  /** One for each paddock that the lot is in. */
  groups: HerdGroup[];
}

export interface LotOverview {
  /** Active lots first. Includes a deleted lot that an offline move or an undo put animals in. */
  lots: LotSummary[];
  /** Active animals that are in no lot. */
  unassignedCount: number;
}

export async function getLotOverview(scope: FarmScope): Promise<LotOverview> {
  const lots = await listRows(scope, lotTable, { includeDeleted: true });
  const farmGroups = await listHerdGroups(scope);
  return {
    lots: lots
      .map((lot) => summarizeLot(lot, farmGroups))
      .filter(({ deletedAt, headCount }) => deletedAt === null || headCount > 0)
      .sort(compareLots),
    unassignedCount: sumHerdTotals(farmGroups.filter(({ lotId }) => lotId === null)).headCount,
  };
}

export async function getLotSummary(
  scope: FarmScope,
  { lotId }: { lotId: string },
): Promise<LotSummary> {
  const [lot] = await listRowsByIds(scope, lotTable, [lotId]);
  if (!lot) {
    throw new RuleError('row_not_found', { tableName: lotTable.name, rowId: lotId });
  }
  return summarizeLot(lot, await listHerdGroups(scope));
}

export async function hasDairyLot({ database, farmId }: FarmScope): Promise<boolean> {
  const lot = await database.getFirst(
    `SELECT 1 FROM lots WHERE farmId = :farmId AND purpose = 'leite' AND deletedAt IS NULL LIMIT 1`,
    { farmId },
  );
  return lot !== null;
}

function summarizeLot(lot: Lot, farmGroups: HerdGroup[]): LotSummary {
  const groups = farmGroups.filter(({ lotId }) => lotId === lot.id);
  return { ...lot, ...sumHerdTotals(groups), groups };
}

function compareLots(left: Lot, right: Lot): number {
  return Number(right.active) - Number(left.active) || compareNaturally(left.name, right.name);
}
