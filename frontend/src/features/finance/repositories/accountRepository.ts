import { type FinancialAccount, financialAccountTable } from '@aboio/domain/finance';
import { compareNaturally } from '@aboio/domain/text';
import { keyBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

export interface AccountBalance extends FinancialAccount {
  balanceCents: number;
}

/** For a row of `financialAccounts`. A deleted account counts only if it has a transaction. */
export const LISTED_ACCOUNT_CONDITION = `(deletedAt IS NULL OR EXISTS (
  SELECT 1 FROM cashTransactions WHERE accountId = financialAccounts.id AND deletedAt IS NULL
))`;

/** An account that was deleted while another phone used it is listed as archived. */
export async function listAccountBalances(scope: FarmScope): Promise<AccountBalance[]> {
  const accounts = await listRows(scope, financialAccountTable, {
    where: LISTED_ACCOUNT_CONDITION,
    includeDeleted: true,
  });
  const totals = await scope.database.getAll<{ id: string; totalCents: number | null }>(
    `SELECT id, (
       SELECT SUM(amountCents)
       FROM cashTransactions
       WHERE accountId = financialAccounts.id AND deletedAt IS NULL
     ) AS totalCents
     FROM financialAccounts
     WHERE farmId = :farmId`,
    { farmId: scope.farmId },
  );
  const totalsById = keyBy(totals, ({ id }) => id);

  return accounts
    .map((account) => ({
      ...account,
      isArchived: account.isArchived || account.deletedAt !== null,
      balanceCents: account.openingBalanceCents + (totalsById[account.id]?.totalCents ?? 0),
    }))
    .sort(
      (left, right) =>
        Number(left.isArchived) - Number(right.isArchived) ||
        compareNaturally(left.name, right.name),
    );
}

export async function isAccountInUse(
  { database }: FarmScope,
  { accountId }: { accountId: string },
): Promise<boolean> {
  const usage = await database.getFirst(
    `SELECT 1 FROM cashTransactions WHERE accountId = :accountId AND deletedAt IS NULL
     UNION ALL
     SELECT 1 FROM entries WHERE accountId = :accountId
     LIMIT 1`,
    { accountId },
  );
  return usage !== null;
}
