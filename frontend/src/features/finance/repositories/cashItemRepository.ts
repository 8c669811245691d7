import { RuleError } from '@aboio/domain/errors';
import {
  type CashTransaction,
  cashTransactionTable,
  type TransferInput,
} from '@aboio/domain/finance';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import type { SqlParameters } from '@/platform/database';

import { buildLabelColumns, type ClassificationLabels } from './classificationRepository';
import { ENTRY_REFERENCE_COLUMNS, type EntryReference } from './entryRepository';

/** A settlement has the description, counterparty, series and classification of its entry. */
export interface CashItem
  extends
    ClassificationLabels,
    EntryReference,
    Pick<
      CashTransaction,
      | 'id'
      | 'accountId'
      | 'amountCents'
      | 'interestCents'
      | 'discountCents'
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

export interface Transfer {
  transferId: string;
  debitId: string;
  creditId: string;
  fields: TransferInput;
}

/** `clauses` follow `FROM cashTransactions`. Returns the latest transaction first. */
export function selectCashItems(
  { database, farmId }: FarmScope,
  clauses: string,
  parameters: SqlParameters,
): Promise<CashItem[]> {
  return database.getAll(
    `WITH classified AS (
       SELECT cash.id, cash.accountId, cash.amountCents, cash.interestCents, cash.discountCents,
         cash.date, cash.entryId, cash.transferId, cash.createdAt,
         ${ENTRY_REFERENCE_COLUMNS},
         COALESCE(entries.description, cash.description) AS description,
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
