import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import {
  calculateSettlementCents,
  cashTransactionTable,
  deriveNextId,
  type SettlementAmounts,
} from '@aboio/domain/finance';
import { createId } from '@aboio/domain/ids';

import { buildCreate, buildDelete, buildRepeatedDeletes, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';

import { getEntry, listSettlements } from '../repositories/entryRepository';

/** `principalCents` defaults to all that remains. */
interface SettlementInput extends Partial<SettlementAmounts> {
  entryId: string;
  accountId: string;
  date: CalendarDate;
}

async function buildSettlement(scope: FarmScope, input: SettlementInput): Promise<Change> {
  const { entryId, accountId, date, interestCents = 0, discountCents = 0 } = input;
  await assertNotFutureDate(scope, date);
  const entry = await getEntry(scope, { entryId });
  const { remainingCents, state } = entry;
  if (state !== 'open') {
    throw new RuleError('entry_not_open', { entryId, state });
  }
  const principalCents = input.principalCents ?? remainingCents;
  if (principalCents <= 0) {
    throw new RuleError('amount_not_positive', { principalCents });
  }
  if (principalCents > remainingCents) {
    throw new RuleError('principal_above_remaining', { principalCents, remainingCents });
  }
  const paidCents = calculateSettlementCents({ principalCents, interestCents, discountCents });
  if (paidCents <= 0) {
    throw new RuleError('discount_too_large', { principalCents, discountCents });
  }

  const settlementIds = (await listSettlements(scope, { entryId })).map(({ id }) => id);
  const closesEntry = principalCents === remainingCents;
  const amountCents = entry.kind === 'payable' ? -paidCents : paidCents;
  return buildCreate(
    cashTransactionTable,
    {
      entryId,
      accountId,
      date,
      amountCents,
      interestCents,
      discountCents,
      description: entry.description,
    },
    closesEntry ? deriveNextId('settlement', entryId, settlementIds) : createId(),
  );
}

/** Resolves with the id of the cash transaction. */
export async function settleEntry(context: FarmContext, input: SettlementInput): Promise<string> {
  const [change] = await saveChanges(context, async (scope) => [
    await buildSettlement(scope, input),
    ...buildRepeatedDeletes(cashTransactionTable, await listSettlements(scope, input)),
  ]);
  return change.rowId;
}

export async function reverseSettlement(
  context: FarmContext,
  { settlementId }: { settlementId: string },
): Promise<void> {
  await saveChanges(context, () => [buildDelete(cashTransactionTable, settlementId)]);
}
