import { getMonthPeriod, UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createLotLink,
  getBalanceCents,
  insertAccount,
  insertCashTransaction,
  insertEntry,
} from '@dev/testing/financeFixtures.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listAccountBalances } from '../repositories/accountRepository';
import { getCostCentreSummary } from '../repositories/costCentreRepository';
import { getStatementSummary, listStatementLines } from '../repositories/statementRepository';
import { removeFinancialAccount } from '../services/accounts';
import { deleteCashTransaction, updateCashTransaction } from '../services/cashTransactions';
import { settleEntry } from '../services/settleEntry';
import { deleteTransfer, recordTransfer, updateTransfer } from '../services/transfers';

const MARCH = getMonthPeriod('2027-03-01');

let phone, addPhone, clock, accountId;

beforeEach(async () => {
  ({ phone, addPhone, clock } = await createTestFarm());
  accountId = await insertAccount(phone, { openingBalanceCents: 100_000 });
});

it('keeps a balance equal to the opening balance plus its transactions', async () => {
  const cents = fc.integer({ min: -1e10, max: 1e10 }).filter((value) => value !== 0);
  const action = fc.record({
    amountCents: cents,
    isSettlement: fc.boolean(),
    isDeleted: fc.boolean(),
  });

  async function insertSettlement({ accountId, amountCents }) {
    const kind = amountCents < 0 ? 'payable' : 'receivable';
    const entryId = await insertEntry(phone, { kind, amountCents: Math.abs(amountCents) });
    return settleEntry(phone, { entryId, accountId, date: '2027-03-10' });
  }

  await fc.assert(
    fc.asyncProperty(cents, fc.array(action), async (openingBalanceCents, actions) => {
      const accountId = await insertAccount(phone, { openingBalanceCents });
      for (const { amountCents, isSettlement, isDeleted } of actions) {
        const transactionId = isSettlement
          ? await insertSettlement({ accountId, amountCents })
          : await insertCashTransaction(phone, { accountId, amountCents });
        if (isDeleted) {
          await deleteCashTransaction(phone, { transactionId });
        }
      }

      const movedCents = sumBy(actions, ({ amountCents, isDeleted }) =>
        isDeleted ? 0 : amountCents,
      );
      expect(await getBalanceCents(phone, accountId)).toBe(openingBalanceCents + movedCents);
    }),
    { seed: 2027, numRuns: 30 },
  );
});

describe('statement', () => {
  beforeEach(async () => {
    await insertCashTransaction(phone, { accountId, date: '2027-03-01', amountCents: -500 });
    await insertCashTransaction(phone, { accountId, date: '2027-02-28', amountCents: -3000 });
    await insertCashTransaction(phone, { accountId, date: '2027-02-01', amountCents: 20_000 });
    await insertCashTransaction(phone, { accountId, date: '2027-01-31', amountCents: -10_000 });
  });

  it('gives the opening and closing balance of a past month', async () => {
    expect(
      await getStatementSummary(phone, { accountId, period: getMonthPeriod('2027-02-01') }),
    ).toEqual({
      openingCents: 90_000,
      incomeCents: 20_000,
      expenseCents: 3000,
      transferCents: 0,
      closingCents: 107_000,
    });
  });

  it('runs the balance in order of date, whenever a transaction was recorded', async () => {
    const { items } = await listStatementLines(phone, { accountId, period: UNBOUNDED_PERIOD });

    expect(items.map(({ balanceCents }) => balanceCents)).toEqual([
      106_500, 107_000, 110_000, 90_000,
    ]);
  });

  it('carries the running balance to the next page', async () => {
    await Promise.all(range(60).map(() => insertCashTransaction(phone, { accountId })));
    const { nextCursor } = await listStatementLines(phone, { accountId, period: MARCH });

    const { items } = await listStatementLines(phone, { accountId, period: MARCH }, nextCursor);

    expect(items).toMatchObject([{ date: '2027-03-01', balanceCents: 106_500 }]);
  });

  it('moves an edited transaction to its new month', async () => {
    const transactionId = await insertCashTransaction(phone, { accountId, amountCents: -7000 });

    await updateCashTransaction(phone, { transactionId, fields: { date: '2027-02-10' } });

    expect(await getStatementSummary(phone, { accountId, period: MARCH })).toMatchObject({
      openingCents: 100_000,
      expenseCents: 500,
    });
  });

  it('shows a settlement with the link of its entry', async () => {
    const entryId = await insertEntry(
      phone,
      createLotLink(await insertLot(phone, { name: 'Recria 2' })),
    );
    await settleEntry(phone, { entryId, accountId, date: '2027-03-12' });

    const { items } = await listStatementLines(phone, { accountId: null, period: MARCH });

    expect(items[0]).toMatchObject({ entryId, lotName: 'Recria 2' });
  });
});

describe('transfer', () => {
  let toAccountId, transfer, transferId;

  beforeEach(async () => {
    toAccountId = await insertAccount(phone, { name: 'Poupança', openingBalanceCents: 0 });
    transfer = {
      fromAccountId: accountId,
      toAccountId,
      amountCents: 30_000,
      date: '2027-03-10',
      description: 'Saque',
    };
    transferId = await recordTransfer(phone, transfer);
  });

  async function listBalances() {
    return [await getBalanceCents(phone, accountId), await getBalanceCents(phone, toAccountId)];
  }

  it('moves the amount between the accounts', async () => {
    expect(await listBalances()).toEqual([70_000, 30_000]);
  });

  it('is neither income nor expense in the statement', async () => {
    expect(await getStatementSummary(phone, { accountId, period: MARCH })).toMatchObject({
      incomeCents: 0,
      expenseCents: 0,
      transferCents: -30_000,
    });
  });

  it('is neither income nor expense in the cost centres', async () => {
    expect((await getCostCentreSummary(phone, { period: MARCH })).total).toEqual({
      incomeCents: 0,
      expenseCents: 0,
    });
  });

  it('names the other account in the statement', async () => {
    const { items } = await listStatementLines(phone, { accountId, period: MARCH });

    expect(items).toMatchObject([{ otherAccountName: 'Poupança' }]);
  });

  it('is deleted from both accounts', async () => {
    await deleteTransfer(phone, { transferId });

    expect(await listBalances()).toEqual([100_000, 0]);
  });

  it('stays balanced when two offline phones edit its amount', async () => {
    await phone.sync();
    const otherPhone = await addPhone();
    await updateTransfer(otherPhone, { transferId, fields: { amountCents: 10_000 } });
    clock.advanceMinutes(1);
    await updateTransfer(phone, { transferId, fields: { amountCents: 45_000 } });

    await syncPhones(phone, otherPhone);

    expect(await listBalances()).toEqual([55_000, 45_000]);
  });

  it('needs two different accounts', async () => {
    await expect(recordTransfer(phone, { ...transfer, toAccountId: accountId })).rejects.toThrow(
      'transfer_same_account',
    );
  });
});

describe('removing an account', () => {
  async function findAccount() {
    return (await listAccountBalances(phone)).find(({ id }) => id === accountId);
  }

  it('deletes one that is unused', async () => {
    await removeFinancialAccount(phone, { accountId });

    expect(await findAccount()).toBeUndefined();
  });

  it('leaves the opening balance of a deleted one out of the statement', async () => {
    await removeFinancialAccount(phone, { accountId });

    const summary = await getStatementSummary(phone, { period: MARCH, accountId: null });

    expect(summary.closingCents).toBe(0);
  });

  it('archives one that is in use', async () => {
    await insertCashTransaction(phone, { accountId });

    await removeFinancialAccount(phone, { accountId });

    expect(await findAccount()).toMatchObject({ isArchived: true, deletedAt: null });
  });

  it('keeps the balance of one that an offline phone used meanwhile', async () => {
    await phone.sync();
    const otherPhone = await addPhone();
    await removeFinancialAccount(phone, { accountId });
    await insertCashTransaction(otherPhone, { accountId, amountCents: -10_000 });

    await syncPhones(phone, otherPhone);

    expect(await findAccount()).toMatchObject({ isArchived: true, balanceCents: 90_000 });
  });
});
