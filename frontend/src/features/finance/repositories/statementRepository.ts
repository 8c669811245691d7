import type { Period } from '@aboio/domain/finance';
import { sumBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';

import { LISTED_ACCOUNT_CONDITION } from './accountRepository';
import { type CashItem, selectCashItems } from './cashItemRepository';

const PAGE_SIZE = 60;

export interface StatementFilter {
  period: Period;
  /** Null covers every account. */
  accountId: string | null;
}

/** opening + income − expense + transfer = closing */
export interface StatementSummary {
  openingCents: number;
  incomeCents: number;
  expenseCents: number;
  /** The net amount received from other accounts. */
  transferCents: number;
  closingCents: number;
}

export interface StatementLine extends CashItem {
  /** The balance after this transaction. */
  balanceCents: number;
}

interface StatementCursor {
  offset: number;
  balanceCents: number;
}

const STATEMENT_CONDITION = `farmId = :farmId AND date BETWEEN :startDate AND :endDate
  AND deletedAt IS NULL AND (:accountId IS NULL OR accountId = :accountId)`;

async function getClosingCents(
  { database, farmId }: FarmScope,
  { period, accountId }: StatementFilter,
): Promise<number> {
  const { closingCents } = await database.getOne<{ closingCents: number }>(
    `SELECT TOTAL(openingBalanceCents + (
       SELECT TOTAL(amountCents)
       FROM cashTransactions
       WHERE accountId = financialAccounts.id AND deletedAt IS NULL AND date <= :endDate
     )) AS closingCents
     FROM financialAccounts
     WHERE farmId = :farmId AND (:accountId IS NULL OR id = :accountId)
       AND ${LISTED_ACCOUNT_CONDITION}`,
    { farmId, accountId, endDate: period.endDate },
  );
  return closingCents;
}

export async function getStatementSummary(
  scope: FarmScope,
  filter: StatementFilter,
): Promise<StatementSummary> {
  const closingCents = await getClosingCents(scope, filter);
  const flows = await scope.database.getOne<
    Omit<StatementSummary, 'openingCents' | 'closingCents'>
  >(
    `SELECT TOTAL(MAX(amountCents, 0)) FILTER (WHERE transferId IS NULL) AS incomeCents,
       TOTAL(MAX(-amountCents, 0)) FILTER (WHERE transferId IS NULL) AS expenseCents,
       TOTAL(amountCents) FILTER (WHERE transferId IS NOT NULL) AS transferCents
     FROM cashTransactions
     WHERE ${STATEMENT_CONDITION}`,
    { farmId: scope.farmId, accountId: filter.accountId, ...filter.period },
  );
  const netCents = flows.incomeCents - flows.expenseCents + flows.transferCents;
  return { ...flows, openingCents: closingCents - netCents, closingCents };
}

/** `transactions` run from the latest to the earliest, and `closingCents` follows the latest. */
function addBalances(transactions: CashItem[], closingCents: number): StatementLine[] {
  const lines: StatementLine[] = [];
  let balanceCents = closingCents;
  for (const transaction of transactions) {
    lines.push({ ...transaction, balanceCents });
    balanceCents -= transaction.amountCents;
  }
  return lines;
}

/** Lists the latest transaction first. */
export async function listStatementLines(
  scope: FarmScope,
  filter: StatementFilter,
  cursor: StatementCursor | null = null,
): Promise<Page<StatementLine, StatementCursor>> {
  const offset = cursor?.offset ?? 0;
  const closingCents = cursor?.balanceCents ?? (await getClosingCents(scope, filter));
  const transactions = await selectCashItems(
    scope,
    `WHERE ${STATEMENT_CONDITION}
     ORDER BY date DESC, createdAt DESC, id DESC
     LIMIT ${PAGE_SIZE} OFFSET :offset`,
    { accountId: filter.accountId, ...filter.period, offset },
  );
  const lines = addBalances(transactions, closingCents);
  const balanceCents = closingCents - sumBy(lines, (line) => line.amountCents);
  const { items, nextCursor } = createOffsetPage(lines, PAGE_SIZE, offset);
  return { items, nextCursor: nextCursor === null ? null : { offset: nextCursor, balanceCents } };
}

/** Returns every line of the period, the earliest first. */
export async function getStatement(
  scope: FarmScope,
  filter: StatementFilter,
): Promise<StatementSummary & { lines: StatementLine[] }> {
  const summary = await getStatementSummary(scope, filter);
  const transactions = await selectCashItems(scope, `WHERE ${STATEMENT_CONDITION}`, {
    accountId: filter.accountId,
    ...filter.period,
  });
  return { ...summary, lines: addBalances(transactions, summary.closingCents).reverse() };
}
