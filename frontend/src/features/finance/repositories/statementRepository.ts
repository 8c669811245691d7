import { RuleError } from '@aboio/domain/errors';
import {
  type CashTransaction,
  cashTransactionTable,
  type Period,
  type TransferInput,
} from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import { listRows } from '@/database/rowReader';
import type { SqlParameters } from '@/platform/database';

import { LISTED_ACCOUNT_CONDITION } from './accountRepository';
import { buildLabelColumns, type ClassificationLabels } from './classificationRepository';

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

/** A settlement has the classification of its entry. */
export interface CashItem
  extends
    ClassificationLabels,
    Pick<
      CashTransaction,
      | 'id'
      | 'accountId'
      | 'amountCents'
      | 'date'
      | 'description'
      | 'entryId'
      | 'transferId'
      | 'costCentreId'
      | 'linkId'
    > {
  accountName: string | null;
  /** The account on the other side of a transfer. */
  otherAccountName: string | null;
}

export interface StatementLine extends CashItem {
  /** The balance after this transaction. */
  balanceCents: number;
}

interface StatementCursor {
  offset: number;
  balanceCents: number;
}

export interface Transfer {
  transferId: string;
  debitId: string;
  creditId: string;
  fields: TransferInput;
}

const STATEMENT_CONDITION = `farmId = :farmId AND date BETWEEN :startDate AND :endDate
  AND deletedAt IS NULL AND (:accountId IS NULL OR accountId = :accountId)`;

function selectCashItems(
  { database, farmId }: FarmScope,
  clauses: string,
  parameters: SqlParameters,
): Promise<CashItem[]> {
  return database.getAll(
    `WITH classified AS (
       SELECT cash.id, cash.accountId, cash.amountCents, cash.date, cash.description, cash.entryId,
         cash.transferId, cash.createdAt,
         COALESCE(entries.costCentreId, cash.costCentreId) AS costCentreId,
         COALESCE(entries.linkId, cash.linkId) AS linkId,
         COALESCE(entries.activity, cash.activity) AS activity
       FROM (SELECT * FROM cashTransactions ${clauses}) AS cash
       LEFT JOIN entries ON entries.id = cash.entryId
     )
     SELECT classified.*, ${buildLabelColumns('classified')},
       (SELECT name FROM financialAccounts WHERE id = classified.accountId) AS accountName,
       (
         SELECT name
         FROM cashTransactions AS other
         CROSS JOIN financialAccounts ON financialAccounts.id = other.accountId
         WHERE other.transferId = classified.transferId AND other.id <> classified.id
       ) AS otherAccountName
     FROM classified
     ORDER BY date DESC, createdAt DESC, id DESC`,
    { ...parameters, farmId },
  );
}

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

/** Lists the latest transaction first. */
export async function listStatementLines(
  scope: FarmScope,
  filter: StatementFilter,
  cursor: StatementCursor | null = null,
): Promise<Page<StatementLine, StatementCursor>> {
  const offset = cursor?.offset ?? 0;
  let balanceCents = cursor?.balanceCents ?? (await getClosingCents(scope, filter));
  const transactions = await selectCashItems(
    scope,
    `WHERE ${STATEMENT_CONDITION}
     ORDER BY date DESC, createdAt DESC, id DESC
     LIMIT ${PAGE_SIZE} OFFSET :offset`,
    { accountId: filter.accountId, ...filter.period, offset },
  );

  const lines: StatementLine[] = [];
  for (const transaction of transactions) {
    lines.push({ ...transaction, balanceCents });
    balanceCents -= transaction.amountCents;
  }
  const { items, nextCursor } = createOffsetPage(lines, PAGE_SIZE, offset);
  return { items, nextCursor: nextCursor === null ? null : { offset: nextCursor, balanceCents } };
}

export async function getCashItem(
  scope: FarmScope,
  { transactionId }: { transactionId: string },
): Promise<CashItem> {
  const [item] = await selectCashItems(scope, 'WHERE id = :transactionId AND farmId = :farmId', {
    transactionId,
  });
  if (!item) {
    throw new RuleError('row_not_found', {
      tableName: cashTransactionTable.name,
      rowId: transactionId,
    });
  }
  return item;
}

export async function getTransfer(
  scope: FarmScope,
  { transferId }: { transferId: string },
): Promise<Transfer> {
  const [debit, credit] = await listRows(scope, cashTransactionTable, {
    where: 'transferId = :transferId',
    orderBy: 'amountCents',
    parameters: { transferId },
    includeDeleted: true,
  });
  if (!debit || !credit) {
    throw new RuleError('row_not_found', { tableName: cashTransactionTable.name, transferId });
  }
  const { accountId: toAccountId, amountCents, date, description } = credit;
  const fields = { fromAccountId: debit.accountId, toAccountId, amountCents, date, description };
  return { transferId, debitId: debit.id, creditId: credit.id, fields };
}
