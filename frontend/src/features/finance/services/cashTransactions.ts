import { cashTransactionTable } from '@aboio/domain/finance';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';

/** An income or an expense that belongs to no entry. */
export type CashInput = Omit<
  FieldsInput<typeof cashTransactionTable>,
  'entryId' | 'interestCents' | 'discountCents' | 'transferId'
>;

/** Resolves with the id of the transaction. */
export async function recordCashTransaction(
  context: FarmContext,
  input: CashInput,
): Promise<string> {
  await assertNotFutureDate(context, input.date);
  const [change] = await saveChanges(context, () => [buildCreate(cashTransactionTable, input)]);
  return change.rowId;
}

export async function updateCashTransaction(
  context: FarmContext,
  { transactionId, fields }: { transactionId: string; fields: Partial<CashInput> },
): Promise<void> {
  if (fields.date) {
    await assertNotFutureDate(context, fields.date);
  }
  await saveChanges(context, () => [buildUpdate(cashTransactionTable, transactionId, fields)]);
}

export async function deleteCashTransaction(
  context: FarmContext,
  { transactionId }: { transactionId: string },
): Promise<void> {
  await saveChanges(context, () => [buildDelete(cashTransactionTable, transactionId)]);
}
