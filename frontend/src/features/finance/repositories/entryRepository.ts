import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import {
  type CashTransaction,
  type Entry,
  type EntryKind,
  type EntryState,
  entryTable,
} from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import type { SqlParameters } from '@/platform/database';

import { buildLabelColumns, type ClassificationLabels } from './classificationRepository';

export interface EntryItem extends Entry, ClassificationLabels {
  state: EntryState;
  /** Leaves out interest and discounts. It exceeds `amountCents` when the entry is overpaid. */
  settledCents: number;
  remainingCents: number;
  paidAt: CalendarDate | null;
  accountName: string | null;
}

/** `deletedAt` is the time of its reversal. */
export interface Settlement extends CashTransaction {
  accountName: string | null;
}

export interface EntryArgs {
  entryId: string;
}

/** What a row that may belong to an entry shows of it. */
export type EntryReference = Pick<
  Entry,
  'counterparty' | 'seriesKind' | 'seriesNumber' | 'seriesLength'
>;

/** The SQL columns of `EntryReference`, for a left join of `entries`. */
export const ENTRY_REFERENCE_COLUMNS = `entries.counterparty, entries.seriesKind,
  COALESCE(entries.seriesNumber, 1) AS seriesNumber,
  COALESCE(entries.seriesLength, 1) AS seriesLength`;

/** `clauses` follow `FROM entryStates`. Labels are looked up only for the rows that they keep. */
export function selectEntries(
  { database, farmId }: FarmScope,
  clauses: string,
  parameters: SqlParameters,
): Promise<EntryItem[]> {
  return database.getAll(
    `SELECT entry.*, ${buildLabelColumns('entry')},
       (SELECT name FROM financialAccounts WHERE id = entry.accountId) AS accountName
     FROM (SELECT * FROM entryStates ${clauses}) AS entry`,
    { ...parameters, farmId },
  );
}

export async function getEntry(scope: FarmScope, { entryId }: EntryArgs): Promise<EntryItem> {
  const [entry] = await selectEntries(scope, 'WHERE id = :entryId AND farmId = :farmId', {
    entryId,
  });
  if (!entry) {
    throw new RuleError('row_not_found', { tableName: entryTable.name, rowId: entryId });
  }
  return entry;
}

/** Returns the later entries of the series that are open and have no settlement. */
export function listFollowingEntries(
  scope: FarmScope,
  { seriesId, seriesNumber }: Entry,
): Promise<EntryItem[]> {
  return selectEntries(
    scope,
    `WHERE seriesId = :seriesId AND seriesNumber > :seriesNumber
       AND state = 'open' AND settledCents = 0`,
    { seriesId, seriesNumber },
  );
}

/** Includes reversed settlements. */
export function listSettlements(
  { database }: FarmScope,
  { entryId }: EntryArgs,
): Promise<Settlement[]> {
  return database.getAll(
    `SELECT *, (SELECT name FROM financialAccounts WHERE id = accountId) AS accountName
     FROM cashTransactions
     WHERE entryId = :entryId
     ORDER BY date, createdAt`,
    { entryId },
  );
}

export interface EntryDetails {
  entry: EntryItem;
  settlements: Settlement[];
  followingCount: number;
}

export async function getEntryDetails(scope: FarmScope, args: EntryArgs): Promise<EntryDetails> {
  const entry = await getEntry(scope, args);
  return {
    entry,
    settlements: await listSettlements(scope, args),
    followingCount: (await listFollowingEntries(scope, entry)).length,
  };
}

/** Returns the names used on trades, or else on the other entries, the most frequent first. */
export async function listCounterparties(
  { database, farmId }: FarmScope,
  { kind, isTrade }: { kind: EntryKind; isTrade: boolean },
): Promise<string[]> {
  const rows = await database.getAll<{ counterparty: string }>(
    `SELECT counterparty FROM entries
     WHERE farmId = :farmId AND kind = :kind AND counterparty IS NOT NULL AND cancelledAt IS NULL
       AND tradeId IS ${isTrade ? 'NOT NULL' : 'NULL'}
     GROUP BY counterparty
     ORDER BY COUNT(DISTINCT COALESCE(seriesId, id)) DESC, MAX(dueDate) DESC`,
    { farmId, kind },
  );
  return rows.map(({ counterparty }) => counterparty);
}
