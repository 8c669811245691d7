import { tradeTable } from '@aboio/domain/finance';
import { getBalanceCents, insertAccount, insertEntry } from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { reverseSettlement, settleEntry } from '@/features/finance/services/settleEntry';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { deleteTrade, priceMovements } from '@/features/trades/services/trades';

/** What is saved afterwards travels in the second request. */
async function fillFirstPush(phone) {
  for (const index of range(100)) {
    await insertLot(phone, { name: `Lote ${index}` });
  }
}

describe('settling, reversing and settling a bill across two pushes', () => {
  async function settleAgain() {
    const { phone, addPhone } = await createTestFarm();
    const accountId = await insertAccount(phone);
    const input = { accountId, entryId: await insertEntry(phone), date: '2027-03-10' };
    await phone.sync();
    const otherPhone = await addPhone();
    await reverseSettlement(phone, { settlementId: await settleEntry(phone, input) });
    await fillFirstPush(phone);
    await settleEntry(phone, input);
    return { phone, otherPhone, input };
  }

  it('debits the account once', async () => {
    const { phone, otherPhone, input } = await settleAgain();

    await syncPhones(phone, otherPhone);

    expect(await getBalanceCents(otherPhone, input.accountId)).toBe(600_000);
  });

  it('debits the account once when another phone also settled it', async () => {
    const { phone, otherPhone, input } = await settleAgain();
    await settleEntry(otherPhone, input);

    await syncPhones(otherPhone, phone);

    expect(await getBalanceCents(phone, input.accountId)).toBe(600_000);
  });
});

it('keeps one trade when a sale that another phone priced is priced again in a second push', async () => {
  const { phone, addPhone } = await createTestFarm();
  const animalIds = [await insertAnimal(phone)];
  const movementIds = await recordMovement(phone, {
    animalIds,
    reason: 'sale',
    date: '2027-03-15',
  });
  const price = {
    priceUnit: 'head',
    unitPriceCents: 500_000,
    firstDueDate: '2027-03-20',
    installmentCount: 1,
  };
  await phone.sync();
  const otherPhone = await addPhone();
  await priceMovements(otherPhone, { movementIds, price });
  await deleteTrade(phone, { tradeId: await priceMovements(phone, { movementIds, price }) });
  await fillFirstPush(phone);
  await priceMovements(phone, { movementIds, price });

  await syncPhones(otherPhone, phone);

  expect(await listRows(phone, tradeTable)).toHaveLength(1);
});
