import { financialAccountTable } from '@aboio/domain/finance';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { isAccountInUse } from '../repositories/accountRepository';

export type AccountInput = FieldsInput<typeof financialAccountTable>;

/** Resolves with the id of the account. */
export async function createFinancialAccount(
  context: FarmContext,
  { newId, ...input }: AccountInput & { newId?: string },
): Promise<string> {
  const [change] = await saveChanges(context, () => [
    buildCreate(financialAccountTable, input, newId),
  ]);
  return change.rowId;
}

export async function updateFinancialAccount(
  context: FarmContext,
  { accountId, fields }: { accountId: string; fields: Partial<AccountInput> },
): Promise<void> {
  await saveChanges(context, () => [buildUpdate(financialAccountTable, accountId, fields)]);
}

/** Archives an account that is in use, and deletes any other. */
export async function removeFinancialAccount(
  context: FarmContext,
  { accountId }: { accountId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => [
    (await isAccountInUse(scope, { accountId }))
      ? buildUpdate(financialAccountTable, accountId, { isArchived: true })
      : buildDelete(financialAccountTable, accountId),
  ]);
}
