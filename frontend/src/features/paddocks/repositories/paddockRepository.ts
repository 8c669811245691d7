import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { type Paddock, paddockTable } from '@aboio/domain/herd';
import { type GrazingPeriod, type HerdTotals, sumHerdTotals } from '@aboio/domain/stocking';
import { createNaturalSortKey } from '@aboio/domain/text';
import { groupBy, memoize, sortBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { listRows, listRowsByIds } from '@/database/rowReader';

import { getStateStartDates, listGrazingPeriods } from './grazingRepository';
import { type HerdGroup, listHerdGroups } from './herdGroupRepository';

export interface PaddockSummary extends Paddock, HerdTotals {
  /** One for each lot in the paddock. */
  groups: HerdGroup[];
  /** When the current occupation or rest began. Null when the paddock never held an animal. */
  stateStartDate: CalendarDate | null;
}

export interface PaddockDetail extends PaddockSummary {
  grazingPeriods: GrazingPeriod[];
}

/** Includes a deleted paddock that holds animals, which an offline move or an undo can cause. */
export async function listPaddockSummaries(scope: FarmScope): Promise<PaddockSummary[]> {
  const paddocks = await listRows(scope, paddockTable, { includeDeleted: true });
  const getSortKey = memoize(({ name }: Paddock) => createNaturalSortKey(name));
  const summaries = await summarizePaddocks(scope, sortBy(paddocks, [getSortKey]));
  return summaries.filter(({ deletedAt, headCount }) => deletedAt === null || headCount > 0);
}

export async function getPaddockDetail(
  scope: FarmScope,
  { paddockId }: { paddockId: string },
): Promise<PaddockDetail> {
  const paddocks = await listRowsByIds(scope, paddockTable, [paddockId]);
  const [summary] = await summarizePaddocks(scope, paddocks);
  if (!summary) {
    throw new RuleError('row_not_found', { tableName: paddockTable.name, rowId: paddockId });
  }
  return { ...summary, grazingPeriods: await listGrazingPeriods(scope, paddockId) };
}

async function summarizePaddocks(scope: FarmScope, paddocks: Paddock[]): Promise<PaddockSummary[]> {
  const groupsByPaddock = groupBy(await listHerdGroups(scope), ({ paddockId }) => paddockId ?? '');
  const stateStartDates = await getStateStartDates(scope);
  return paddocks.map((paddock) => {
    const groups = groupsByPaddock[paddock.id] ?? [];
    const stateStartDate = stateStartDates.get(paddock.id) ?? null;
    return { ...paddock, ...sumHerdTotals(groups), groups, stateStartDate };
  });
}
