import type { CalendarDate } from '@aboio/domain/calendar';
import type { EntryKind, FlowTotals } from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import type { EntryTitleFields } from '@/features/finance/labels';
import {
  buildLabelColumns,
  type ClassificationLabels,
} from '@/features/finance/repositories/classificationRepository';
import {
  COST_CENTRE_CONDITION,
  getCostCentreParameter,
  listCostCentreNodes,
} from '@/features/finance/repositories/costCentreRepository';
import { OPEN_ENTRY_CONDITION } from '@/features/finance/repositories/entryListRepository';
import {
  type LedgerItem,
  selectLedgerItems,
} from '@/features/finance/repositories/ledgerRepository';
import { buildLinkedLotSql, buildLotCondition } from '@/features/finance/repositories/placementSql';
import { getLotParameters } from '@/features/finance/repositories/tradeShareRepository';
import type { SqlParameters } from '@/platform/database';

import type { ReportFilters, ReportScope } from '../model';

export const FINANCE_REPORT_TABLES = [
  'entries',
  'cashTransactions',
  'financialAccounts',
  'costCentres',
  'trades',
  'tradeMovements',
  'movements',
  'animals',
  'placements',
  'dailyWeights',
  'lots',
];

type LedgerFilters = Pick<ReportFilters, 'period' | 'lotId' | 'costCentreId'>;

/** By default it selects the items of lots, animals and trades. */
export interface SourceFilters extends LedgerFilters {
  /** Selects the items of these activities instead. */
  activities?: string[];
  /** Selects the open entries that cash flow expects in the period instead. */
  isProjection?: boolean;
}

type SourceItem = LedgerItem & ClassificationLabels;

export interface OpenEntry extends EntryTitleFields {
  entryId: string;
  counterparty: string | null;
  costCentreName: string | null;
  dueDate: CalendarDate;
  remainingCents: number;
}

export interface DailyCashFlow extends FlowTotals {
  date: CalendarDate;
  receivableCents: number;
  payableCents: number;
}

interface LotExpenses {
  lotId: string | null;
  /** Every expense but animal purchases. */
  costCents: number;
  /** The expenses that no animal's accumulated cost includes. */
  unlinkedCents: number;
}

const LEDGER_CONDITION = `farmId = :farmId AND date BETWEEN :startDate AND :endDate
  AND ${COST_CENTRE_CONDITION} AND ${buildLotCondition('date')}`;

const LOT_SOURCE_CONDITION = '(linkId IS NOT NULL OR tradeId IS NOT NULL)';

/** For a row of `entryStates`. An overdue entry is expected today. */
const EXPECTED_DATE = 'MAX(dueDate, :today)';

async function getLedgerParameters(
  scope: FarmScope,
  { period, lotId, costCentreId }: LedgerFilters,
): Promise<SqlParameters> {
  return {
    farmId: scope.farmId,
    ...period,
    ...(await getLotParameters(scope, lotId)),
    costCentreIds: await getCostCentreParameter(scope, costCentreId),
  };
}

/** Counts the items that belong to lots, and totals the others. */
export async function summarizeLotSources(
  scope: FarmScope,
  filters: LedgerFilters,
): Promise<{ sourceCount: number; unlinkedIncomeCents: number; unlinkedExpenseCents: number }> {
  return scope.database.getOne(
    `SELECT COUNT(*) FILTER (WHERE ${LOT_SOURCE_CONDITION}) AS sourceCount,
       TOTAL(incomeCents) FILTER (WHERE NOT ${LOT_SOURCE_CONDITION}) AS unlinkedIncomeCents,
       TOTAL(expenseCents) FILTER (WHERE NOT ${LOT_SOURCE_CONDITION}) AS unlinkedExpenseCents
     FROM ledgerItems
     WHERE ${LEDGER_CONDITION}`,
    await getLedgerParameters(scope, filters),
  );
}

/** Returns the latest first. */
export async function listSourceItems(
  scope: FarmScope,
  filters: SourceFilters,
): Promise<SourceItem[]> {
  const sourceCondition = filters.activities
    ? 'activity IN (SELECT value FROM json_each(:activities))'
    : LOT_SOURCE_CONDITION;
  return selectLedgerItems<ClassificationLabels>(
    scope,
    `SELECT id, source, date, description, incomeCents - expenseCents AS amountCents, activity,
       ${buildLabelColumns('ledgerItems')}
     FROM ledgerItems
     WHERE ${LEDGER_CONDITION} AND ${sourceCondition}`,
    {
      ...(await getLedgerParameters(scope, filters)),
      activities: JSON.stringify(filters.activities ?? []),
    },
  );
}

/** Returns the earliest due date first, each entry with its remaining amount. */
export async function listExpectedEntries(
  scope: ReportScope,
  { period }: LedgerFilters,
): Promise<SourceItem[]> {
  const entries = await selectLedgerItems<ClassificationLabels>(
    scope,
    `SELECT id, 'entry' AS source, dueDate AS date, description, activity,
       IIF(kind = 'receivable', remainingCents, -remainingCents) AS amountCents,
       ${buildLabelColumns('entryStates')}
     FROM entryStates
     WHERE farmId = :farmId AND ${OPEN_ENTRY_CONDITION}
       AND ${EXPECTED_DATE} BETWEEN :startDate AND :endDate`,
    { farmId: scope.farmId, today: scope.today, ...period },
  );
  return entries.reverse();
}

export async function listActivityTotals(
  scope: FarmScope,
  filters: LedgerFilters,
): Promise<(FlowTotals & { activity: string })[]> {
  return scope.database.getAll(
    `SELECT activity, SUM(incomeCents) AS incomeCents, SUM(expenseCents) AS expenseCents
     FROM ledgerItems
     WHERE ${LEDGER_CONDITION} AND activity IS NOT NULL
     GROUP BY activity
     ORDER BY activity`,
    await getLedgerParameters(scope, filters),
  );
}

/** An animal purchase is a trade, or any expense in the cost centre that trades use for purchases. */
export async function listLotExpenses(
  scope: FarmScope,
  filters: LedgerFilters,
): Promise<LotExpenses[]> {
  const purchaseCentreIds = (await listCostCentreNodes(scope))
    .filter(({ tradeKind }) => tradeKind === 'purchase')
    .flatMap(({ subtreeIds }) => subtreeIds);
  return scope.database.getAll(
    `SELECT ${buildLinkedLotSql('date')} AS lotId,
       SUM(
         IIF(costCentreId IN (SELECT value FROM json_each(:purchaseCentreIds)), 0, expenseCents)
       ) AS costCents,
       SUM(IIF(linkId IS NULL, expenseCents, 0)) AS unlinkedCents
     FROM ledgerItems
     WHERE ${LEDGER_CONDITION} AND expenseCents > 0 AND tradeId IS NULL
     GROUP BY lotId`,
    {
      ...(await getLedgerParameters(scope, filters)),
      purchaseCentreIds: JSON.stringify(purchaseCentreIds),
    },
  );
}

/** Ignores the period, and returns the earliest due date first. */
export async function listOpenEntries(
  scope: FarmScope,
  filters: LedgerFilters,
  kind: EntryKind,
): Promise<OpenEntry[]> {
  return scope.database.getAll(
    `SELECT id AS entryId, description, seriesKind, seriesNumber, seriesLength,
       counterparty, dueDate, remainingCents,
       (SELECT name FROM costCentres WHERE id = costCentreId) AS costCentreName
     FROM entryStates
     WHERE farmId = :farmId AND kind = :kind AND ${OPEN_ENTRY_CONDITION}
       AND ${COST_CENTRE_CONDITION} AND ${buildLotCondition('dueDate')}
     ORDER BY dueDate, id`,
    { ...(await getLedgerParameters(scope, filters)), kind },
  );
}

/**
 * Returns, in date order, the period's cash and every open entry that is expected by its end, also
 * before its start.
 */
export function listDailyCashFlows(
  { database, farmId, today }: ReportScope,
  { period }: LedgerFilters,
): Promise<DailyCashFlow[]> {
  return database.getAll(
    `SELECT date, SUM(incomeCents) AS incomeCents, SUM(expenseCents) AS expenseCents,
       SUM(receivableCents) AS receivableCents, SUM(payableCents) AS payableCents
     FROM (
       SELECT date, MAX(amountCents, 0) AS incomeCents, MAX(-amountCents, 0) AS expenseCents,
         0 AS receivableCents, 0 AS payableCents
       FROM cashTransactions
       WHERE farmId = :farmId AND date >= :startDate AND deletedAt IS NULL AND transferId IS NULL
       UNION ALL
       SELECT ${EXPECTED_DATE}, 0, 0,
         IIF(kind = 'receivable', remainingCents, 0), IIF(kind = 'payable', remainingCents, 0)
       FROM entryStates
       WHERE farmId = :farmId AND ${OPEN_ENTRY_CONDITION}
     )
     WHERE date <= :endDate
     GROUP BY date
     ORDER BY date`,
    { farmId, today, ...period },
  );
}
