import { type Classification, UNBOUNDED_PERIOD } from '@aboio/domain/finance';

import type { FarmContext } from '@/database/context';
import { listAccountBalances } from '@/features/finance/repositories/accountRepository';
import { listStatementLines } from '@/features/finance/repositories/statementRepository';
import { type AccountInput, createFinancialAccount } from '@/features/finance/services/accounts';
import {
  type CashInput,
  recordCashTransaction,
} from '@/features/finance/services/cashTransactions';
import { createEntries, type EntryInput } from '@/features/finance/services/createEntries';

/** A bank account that opens with R$ 10.000,00. */
export function insertAccount(
  context: FarmContext,
  fields: Partial<AccountInput> = {},
): Promise<string> {
  return createFinancialAccount(context, {
    name: 'Conta corrente',
    type: 'bank',
    openingBalanceCents: 1_000_000,
    ...fields,
  });
}

/** A payable of R$ 4.000,00 due on 10 March 2027. Resolves with the ids of its series. */
export function insertEntries(
  context: FarmContext,
  fields: Partial<EntryInput> = {},
): Promise<string[]> {
  return createEntries(context, {
    kind: 'payable',
    description: 'Sal mineral',
    amountCents: 400_000,
    dueDate: '2027-03-10',
    ...fields,
  });
}

/** Resolves with the id of the first entry of `insertEntries`. */
export async function insertEntry(
  context: FarmContext,
  fields: Partial<EntryInput> = {},
): Promise<string | undefined> {
  return (await insertEntries(context, fields))[0];
}

/** An expense of R$ 100,00 on 10 March 2027. */
export function insertCashTransaction(
  context: FarmContext,
  fields: Partial<CashInput> & { accountId: string },
): Promise<string> {
  return recordCashTransaction(context, {
    description: 'Diesel',
    amountCents: -10_000,
    date: '2027-03-10',
    ...fields,
  });
}

export function createLotLink(linkId: string): Partial<Classification> {
  return { linkType: 'lot', linkId };
}

export function createAnimalLink(linkId: string): Partial<Classification> {
  return { linkType: 'animal', linkId };
}

export async function getBalanceCents(
  context: FarmContext,
  accountId: string,
): Promise<number | undefined> {
  return (await listAccountBalances(context)).find(({ id }) => id === accountId)?.balanceCents;
}

/** Returns the amounts on the first page of the account's statement, latest first. */
export async function listStatementCents(
  context: FarmContext,
  accountId: string,
): Promise<number[]> {
  const { items } = await listStatementLines(context, { accountId, period: UNBOUNDED_PERIOD });
  return items.map(({ amountCents }) => amountCents);
}
