import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  getBalanceCents,
  insertAccount,
  insertEntry,
  listStatementCents,
} from '@dev/testing/financeFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { getEntryOverview } from '../repositories/entryListRepository';
import { getEntry } from '../repositories/entryRepository';
import { reverseSettlement, settleEntry } from '../services/settleEntry';
import { cancelEntry, updateEntry } from '../services/updateEntries';

let phone, addPhone, accountId, entryId, settlement;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  accountId = await insertAccount(phone, { openingBalanceCents: 1_000_000 });
  entryId = await insertEntry(phone, { amountCents: 400_000 });
  settlement = { entryId, accountId, date: '2027-03-12' };
});

describe('one phone', () => {
  it('marks a settled entry as paid on the date of its settlement', async () => {
    await settleEntry(phone, settlement);

    expect(await getEntry(phone, { entryId })).toMatchObject({
      state: 'paid',
      paidAt: '2027-03-12',
    });
  });

  it.each([
    ['payable', 600_000],
    ['receivable', 1_400_000],
  ])('settling a %s takes the balance to %d cents', async (kind, balanceCents) => {
    await settleEntry(phone, { ...settlement, entryId: await insertEntry(phone, { kind }) });

    expect(await getBalanceCents(phone, accountId)).toBe(balanceCents);
  });

  it('keeps the rest of a partly settled entry open', async () => {
    await settleEntry(phone, { ...settlement, principalCents: 150_000 });

    expect(await getEntry(phone, { entryId })).toMatchObject({
      state: 'open',
      remainingCents: 250_000,
      paidAt: null,
    });
  });

  it.each([
    [{ interestCents: 8000 }, -408_000],
    [{ discountCents: 20_000 }, -380_000],
  ])('closes the entry with %o by moving %d cents', async (adjustment, amountCents) => {
    await settleEntry(phone, { ...settlement, ...adjustment });

    expect(await listStatementCents(phone, accountId)).toEqual([amountCents]);
    expect(await getEntry(phone, { entryId })).toMatchObject({ settledCents: 400_000 });
  });

  it('reopens the entry and restores the balance on reversal', async () => {
    await reverseSettlement(phone, { settlementId: await settleEntry(phone, settlement) });

    expect(await getEntry(phone, { entryId })).toMatchObject({ state: 'open' });
    expect(await getBalanceCents(phone, accountId)).toBe(1_000_000);
  });

  it.each([
    [{ principalCents: 0 }, 'amount_not_positive'],
    [{ principalCents: 400_001 }, 'principal_above_remaining'],
    [{ discountCents: 400_000 }, 'discount_too_large'],
    [{ interestCents: -1 }, 'amount_negative'],
    [{ date: '2027-03-16' }, 'date_in_future'],
    [{ date: '2027-02-30' }, 'date_invalid'],
  ])('refuses %o with %s', async (overrides, code) => {
    await expect(settleEntry(phone, { ...settlement, ...overrides })).rejects.toMatchObject({
      code,
    });
  });

  it.each([
    ['a second settlement', () => settleEntry(phone, settlement), 'entry_not_open'],
    ['cancellation', () => cancelEntry(phone, { entryId }), 'entry_has_settlement'],
    [
      'a lower amount',
      () => updateEntry(phone, { entryId, fields: { amountCents: 1 } }),
      'amount_below_settled',
    ],
  ])('refuses %s of a paid entry', async (_name, runAction, code) => {
    await settleEntry(phone, settlement);

    await expect(runAction()).rejects.toMatchObject({ code });
  });
});

describe('two offline phones', () => {
  let otherPhone;

  beforeEach(async () => {
    await phone.sync();
    otherPhone = await addPhone({ role: 'finance' });
  });

  async function syncAndListBalances() {
    await syncPhones(phone, otherPhone);
    return [await getBalanceCents(phone, accountId), await getBalanceCents(otherPhone, accountId)];
  }

  it('debit the account once when both settle the same bill', async () => {
    await settleEntry(phone, settlement);
    await settleEntry(otherPhone, { ...settlement, date: '2027-03-13', interestCents: 500 });

    expect(await syncAndListBalances()).toEqual([600_000, 600_000]);
  });

  it('keep two different partial payments', async () => {
    await settleEntry(phone, { ...settlement, principalCents: 100_000 });
    await settleEntry(otherPhone, { ...settlement, principalCents: 50_000 });

    expect(await syncAndListBalances()).toEqual([850_000, 850_000]);
  });

  it('debit the account once when both settle again after a reversal', async () => {
    await reverseSettlement(phone, { settlementId: await settleEntry(phone, settlement) });
    await phone.sync();
    otherPhone = await addPhone({ role: 'finance' });

    await settleEntry(phone, settlement);
    await settleEntry(otherPhone, settlement);

    expect(await syncAndListBalances()).toEqual([600_000, 600_000]);
  });

  it('debit the account once when one settles and the other settles, reverses and settles', async () => {
    await settleEntry(phone, settlement);
    await reverseSettlement(otherPhone, {
      settlementId: await settleEntry(otherPhone, settlement),
    });
    await settleEntry(otherPhone, settlement);

    expect(await syncAndListBalances()).toEqual([600_000, 600_000]);
  });

  it('debit the account once when a lost response follows that reversal', async () => {
    await settleEntry(phone, settlement);
    await phone.sync();
    await reverseSettlement(otherPhone, {
      settlementId: await settleEntry(otherPhone, settlement),
    });
    const { push } = otherPhone.transport;
    vi.spyOn(otherPhone.transport, 'push').mockImplementationOnce(async (request) => {
      await push(request);
      throw new Error('response lost');
    });
    await expect(otherPhone.sync()).rejects.toThrow('response lost');
    await settleEntry(otherPhone, settlement);

    expect(await syncAndListBalances()).toEqual([600_000, 600_000]);
  });

  it('flag an entry that they overpaid', async () => {
    await settleEntry(phone, { ...settlement, principalCents: 100_000 });
    await settleEntry(otherPhone, settlement);
    await syncPhones(phone, otherPhone);

    const { overpaidCount } = await getEntryOverview(phone, { today: '2027-03-15' });

    expect(overpaidCount).toEqual({ payable: 1, receivable: 0 });
  });

  it('keep an entry open when one cancels it and the other pays a part', async () => {
    await settleEntry(phone, { ...settlement, principalCents: 100_000 });
    await cancelEntry(otherPhone, { entryId });
    await syncPhones(phone, otherPhone);

    expect(await getEntry(otherPhone, { entryId })).toMatchObject({
      state: 'open',
      remainingCents: 300_000,
    });
  });
});
