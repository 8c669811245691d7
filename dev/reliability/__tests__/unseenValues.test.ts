import { cashTransactionTable } from '@aboio/domain/finance';
import { lotTable } from '@aboio/domain/herd';
import { FakeClock } from '@dev/testing/FakeClock.ts';
import { insertAccount, insertEntry } from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot, updateRow } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';
import { describe, expect, it } from 'vitest';

import { getRow, listRows } from '@/database/rowReader';
import { reverseSettlement, settleEntry } from '@/features/finance/services/settleEntry';
import { deleteAnimals } from '@/features/herd/services/deleteAnimals';
import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { listConflicts } from '@/sync/conflicts';

it('keeps a settlement when another offline phone makes and reverses its own', async () => {
  const { phone, addPhone } = await createTestFarm();
  const input = { accountId: await insertAccount(phone), entryId: await insertEntry(phone) };
  await phone.sync();
  const otherPhone = await addPhone();
  await settleEntry(phone, { ...input, date: '2027-03-10' });
  const settlementId = await settleEntry(otherPhone, { ...input, date: '2027-03-11' });
  await reverseSettlement(otherPhone, { settlementId });

  await syncPhones(phone, otherPhone);

  expect(await listRows(otherPhone, cashTransactionTable)).toMatchObject([{ date: '2027-03-10' }]);
});

it('lists a value that a failed edit hid from the author of the next edit', async () => {
  const { phone, server, clock, addPhone } = await createTestFarm();
  const lotId = await insertLot(phone);
  await phone.sync();
  const memberPhone = await addPhone({ role: 'manager' });
  const member = { id: memberPhone.userId, name: 'member' };
  server.setMember(phone.farmId, member, 'field');
  await updateRow(memberPhone, lotTable, lotId, { name: 'Refused' });
  await memberPhone.sync();
  server.setMember(phone.farmId, member, 'manager');
  await updateRow(phone, lotTable, lotId, { name: 'Hidden' });
  await syncPhones(phone, memberPhone);
  clock.advanceMinutes(1);

  await updateRow(memberPhone, lotTable, lotId, { name: 'Later' });
  await memberPhone.sync();

  expect(await listConflicts(memberPhone)).toMatchObject([{ discardedValues: { name: 'Hidden' } }]);
});

it('lets the later edit win though its clock is a year behind', async () => {
  const { phone, clock, addPhone } = await createTestFarm();
  const lotId = await insertLot(phone);
  await phone.sync();
  const slowPhone = await addPhone({ clock: new FakeClock('2026-03-15T15:00:00.000Z') });
  await updateRow(phone, lotTable, lotId, { name: 'Earlier' });
  clock.advanceMinutes(1);
  await updateRow(slowPhone, lotTable, lotId, { name: 'Later' });

  await syncPhones(phone, slowPhone);

  expect((await getRow(phone, lotTable, lotId)).name).toBe('Later');
});

it('applies an edit from a phone whose own backup has set its sequence back', async () => {
  const { phone } = await createTestFarm();
  const lotId = await insertLot(phone);
  await updateRow(phone, lotTable, lotId, { name: 'Earlier' });
  await phone.sync();
  await phone.database.transact((transaction) =>
    transaction.executeScript('DELETE FROM syncOperations; DELETE FROM sqlite_sequence'),
  );

  await updateRow(phone, lotTable, lotId, { name: 'Later' });
  await phone.sync();

  expect((await getRow(phone, lotTable, lotId)).name).toBe('Later');
});

describe('deleting the survivor of a merge', () => {
  async function mergePair() {
    const { phone, addPhone } = await createTestFarm();
    const [survivorId, duplicateId] = [await insertAnimal(phone), await insertAnimal(phone)];
    await phone.sync();
    const otherPhone = await addPhone();
    await mergeAnimals(phone, { idPairs: [[survivorId, duplicateId]] });
    const listActiveAnimals = () =>
      phone.database.getAll("SELECT id FROM animals WHERE status = 'active'");
    return { phone, otherPhone, survivorId, duplicateId, listActiveAnimals };
  }

  it('keeps the duplicate when the delete had not seen the merge', async () => {
    const { phone, otherPhone, survivorId, duplicateId, listActiveAnimals } = await mergePair();
    await deleteAnimals(otherPhone, { animalIds: [survivorId] });

    await syncPhones(phone, otherPhone);

    expect(await listActiveAnimals()).toEqual([{ id: duplicateId }]);
  });

  it('removes the duplicate too when it had', async () => {
    const { phone, survivorId, listActiveAnimals } = await mergePair();

    await deleteAnimals(phone, { animalIds: [survivorId] });

    expect(await listActiveAnimals()).toEqual([]);
  });
});
