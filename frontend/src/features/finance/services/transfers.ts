import { cashTransactionTable, type TransferInput, transferSchema } from '@aboio/domain/finance';
import { createId } from '@aboio/domain/ids';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';

import { getTransfer } from '../repositories/cashItemRepository';
import type { CashInput } from './cashTransactions';

async function buildTransferFields(
  scope: FarmScope,
  input: TransferInput,
): Promise<Record<'debit' | 'credit', CashInput>> {
  const { fromAccountId, toAccountId, amountCents, date, description } =
    transferSchema.parse(input);
  await assertNotFutureDate(scope, date);
  return {
    debit: { accountId: fromAccountId, amountCents: -amountCents, date, description },
    credit: { accountId: toAccountId, amountCents, date, description },
  };
}

/** Resolves with the `transferId` of the two transactions. */
export async function recordTransfer(context: FarmContext, input: TransferInput): Promise<string> {
  const transferId = createId();
  await saveChanges(context, async (scope) => {
    const { debit, credit } = await buildTransferFields(scope, input);
    return [debit, credit].map((fields) =>
      buildCreate(cashTransactionTable, { ...fields, transferId }),
    );
  });
  return transferId;
}

/** Both ops carry the same time, so the same concurrent edit wins on the debit and the credit. */
export async function updateTransfer(
  context: FarmContext,
  { transferId, fields }: { transferId: string; fields: Partial<TransferInput> },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const transfer = await getTransfer(scope, { transferId });
    const { debit, credit } = await buildTransferFields(scope, { ...transfer.fields, ...fields });
    return [
      buildUpdate(cashTransactionTable, transfer.debitId, debit),
      buildUpdate(cashTransactionTable, transfer.creditId, credit),
    ];
  });
}

export async function deleteTransfer(
  context: FarmContext,
  args: { transferId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const { debitId, creditId } = await getTransfer(scope, args);
    return [debitId, creditId].map((rowId) => buildDelete(cashTransactionTable, rowId));
  });
}
