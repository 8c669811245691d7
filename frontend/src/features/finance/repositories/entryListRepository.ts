import type { CalendarDate } from '@aboio/domain/calendar';
import { type EntryKind, getMonthPeriod, UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { normalizeText } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import type { SqlParameters } from '@/platform/database';

import { COST_CENTRE_CONDITION, getCostCentreParameter } from './costCentreRepository';
import { type EntryItem, selectEntries } from './entryRepository';
import { buildLotCondition } from './placementSql';
import { getLotParameters } from './tradeShareRepository';

const PAGE_SIZE = 60;

/** For `entryStates`. The first term is redundant, and selects the partial index. */
export const OPEN_ENTRY_CONDITION = "settledCents < amountCents AND state = 'open'";

const STATUS_CONDITIONS = {
  open: OPEN_ENTRY_CONDITION,
  overdue: `${OPEN_ENTRY_CONDITION} AND dueDate < :today`,
  paid: "state = 'paid'",
  openOrPaid: "state <> 'cancelled'",
  overpaid: 'settledCents > amountCents',
  cancelled: "settledCents < amountCents AND state = 'cancelled'",
};

/** `open` includes overdue entries, and `paid` includes overpaid ones. */
type EntryStatusFilter = keyof typeof STATUS_CONDITIONS;

export interface EntryFilter {
  kind: EntryKind;
  status: EntryStatusFilter;
  today: CalendarDate;
  /** Undefined while the search field is closed. */
  search?: string;
  /** Any date of the month. */
  dueMonth?: CalendarDate | null;
  costCentreId?: string | null;
  accountId?: string | null;
  lotId?: string | null;
}

export interface DueDateTotal {
  dueDate: CalendarDate;
  entryCount: number;
  /** The remaining amount of open entries, and the whole amount of the others. */
  totalCents: number;
}

export interface EntryOverview {
  hasEntries: boolean;
  /** What is open and due by the end of the current month. */
  dueCents: Record<EntryKind, number>;
  overpaidCount: Record<EntryKind, number>;
}

async function buildFilterSql(
  scope: FarmScope,
  filter: EntryFilter,
): Promise<{ condition: string; parameters: SqlParameters }> {
  const { kind, status, today, search = '', dueMonth, accountId = null, lotId = null } = filter;
  return {
    condition: `farmId = :farmId AND kind = :kind AND ${STATUS_CONDITIONS[status]}
      AND dueDate BETWEEN :startDate AND :endDate
      AND (:search = '' OR instr(searchText, :search) > 0)
      AND ${buildLotCondition('dueDate')}
      AND ${COST_CENTRE_CONDITION}
      AND (:accountId IS NULL OR instr(settlementAccountIds, :accountId) > 0
        OR (state <> 'paid' AND accountId = :accountId))`,
    parameters: {
      ...(dueMonth ? getMonthPeriod(dueMonth) : UNBOUNDED_PERIOD),
      farmId: scope.farmId,
      kind,
      today,
      accountId,
      ...(await getLotParameters(scope, lotId)),
      search: normalizeText(search),
      costCentreIds: await getCostCentreParameter(scope, filter.costCentreId),
    },
  };
}

/** Lists open entries from the earliest due date, and the others from the latest. */
export async function listEntries(
  scope: FarmScope,
  filter: EntryFilter,
  cursor: number | null = null,
): Promise<Page<EntryItem>> {
  const { condition, parameters } = await buildFilterSql(scope, filter);
  const direction = filter.status === 'open' || filter.status === 'overdue' ? 'ASC' : 'DESC';
  const offset = cursor ?? 0;
  const items = await selectEntries(
    scope,
    `WHERE ${condition} ORDER BY dueDate ${direction}, id LIMIT ${PAGE_SIZE} OFFSET :offset`,
    { ...parameters, offset },
  );
  return createOffsetPage(items, PAGE_SIZE, offset);
}

export async function listDueDateTotals(
  scope: FarmScope,
  filter: EntryFilter,
): Promise<DueDateTotal[]> {
  const { condition, parameters } = await buildFilterSql(scope, filter);
  return scope.database.getAll(
    `SELECT dueDate, COUNT(*) AS entryCount,
       SUM(IIF(remainingCents > 0, remainingCents, amountCents)) AS totalCents
     FROM entryStates
     WHERE ${condition}
     GROUP BY dueDate
     ORDER BY dueDate`,
    parameters,
  );
}

export async function getEntryOverview(
  { database, farmId }: FarmScope,
  { today }: { today: CalendarDate },
): Promise<EntryOverview> {
  const anyEntry = await database.getFirst('SELECT 1 FROM entries WHERE farmId = :farmId LIMIT 1', {
    farmId,
  });
  return {
    hasEntries: anyEntry !== null,
    dueCents: await database.getOne(
      `SELECT TOTAL(remainingCents) FILTER (WHERE kind = 'payable') AS payable,
         TOTAL(remainingCents) FILTER (WHERE kind = 'receivable') AS receivable
       FROM entryStates
       WHERE farmId = :farmId AND kind IN ('payable', 'receivable') AND dueDate <= :endDate
         AND ${OPEN_ENTRY_CONDITION}`,
      { farmId, endDate: getMonthPeriod(today).endDate },
    ),
    overpaidCount: await database.getOne(
      `SELECT COUNT(*) FILTER (WHERE kind = 'payable') AS payable,
         COUNT(*) FILTER (WHERE kind = 'receivable') AS receivable
       FROM entries INDEXED BY overpaidEntries
       WHERE farmId = :farmId AND ${STATUS_CONDITIONS.overpaid}`,
      { farmId },
    ),
  };
}
