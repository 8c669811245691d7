import { animalTable, lotTable } from '@aboio/domain/herd';
import { weighingTable } from '@aboio/domain/weight';
import { dumpFarmRows } from '@dev/testing/dumpFarmRows.ts';
import {
  deleteRow,
  insertAnimal,
  insertLot,
  insertWeighing,
  updateRow,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';
import { describe, expect, it, vi } from 'vitest';

import { getRow, listRows } from '@/database/rowReader';
import { listConflicts } from '@/sync/conflicts';
import { listFailedGroups } from '@/sync/failedGroups';
import { getOutboxCounts } from '@/sync/outbox';

async function createBackedUpFarm() {
  const farm = await createTestFarm();
  const workerPhone = await farm.addPhone({ role: 'field' });
  const managerPhone = await farm.addPhone({ role: 'manager' });
  const backup = farm.server.createBackup();
  function restoreBackup() {
    farm.server.restoreBackup(backup);
    farm.server.startEpoch();
  }
  return { ...farm, workerPhone, managerPhone, restoreBackup };
}

it.each([
  [89, ['Old', 'New']],
  [91, ['New']],
])('retains, %d days after the first push, the ops of lots %j', async (dayCount, expectedNames) => {
  const { phone, clock } = await createTestFarm();
  await insertLot(phone, { name: 'Old' });
  await phone.sync();
  clock.advanceDays(dayCount);
  await insertLot(phone, { name: 'New' });

  await phone.sync();

  const rows = await phone.database.getAll("SELECT payload ->> 'name' AS name FROM syncOperations");
  expect(rows.map(({ name }) => name)).toEqual(expectedNames);
});

describe('an op that needs a lost row which its phone may not write', () => {
  async function syncWorkerAfterRestore() {
    const farm = await createBackedUpFarm();
    const { phone, workerPhone } = farm;
    const lotId = await insertLot(phone);
    await syncPhones(phone, workerPhone);
    await insertWeighing(
      workerPhone,
      await insertAnimal(workerPhone, { lotId }),
      '2027-03-01',
      400,
    );
    await workerPhone.sync();
    farm.restoreBackup();
    await syncPhones(workerPhone, workerPhone, workerPhone, workerPhone);
    return farm;
  }

  it('stays pending however often the phone syncs', async () => {
    const { workerPhone } = await syncWorkerAfterRestore();

    expect(await getOutboxCounts(workerPhone.database)).toEqual({
      pendingGroupCount: 2,
      failedGroupCount: 0,
    });
  });

  it('has that row listed as failed when no phone has returned it in 30 days', async () => {
    const { workerPhone, clock } = await syncWorkerAfterRestore();
    clock.advanceDays(30);

    await workerPhone.sync();

    expect(await listFailedGroups(workerPhone)).toMatchObject([
      [{ table: 'lots', errorCode: 'forbidden' }],
    ]);
  });

  it('is not sent while it waits', async () => {
    const { workerPhone } = await syncWorkerAfterRestore();
    const push = vi.spyOn(workerPhone.transport, 'push');

    await workerPhone.sync();

    expect(push).not.toHaveBeenCalled();
  });

  it('is applied once the author of that row returns, days later', async () => {
    const { phone, workerPhone, clock, server } = await syncWorkerAfterRestore();
    clock.advanceDays(10);

    await phone.sync();
    await workerPhone.sync();

    expect(server.listRows(phone.farmId, weighingTable.name)).toMatchObject([{ weightKg: 400 }]);
  });
});

describe('a lost row that another phone had pulled', () => {
  async function syncManagerAfterRestore() {
    const farm = await createBackedUpFarm();
    const { phone, managerPhone } = farm;
    const animalId = await insertAnimal(phone, { lotId: await insertLot(phone) });
    await updateRow(phone, animalTable, animalId, { notes: 'Edited' });
    await deleteRow(phone, weighingTable, await insertWeighing(phone, animalId, '2027-03-01', 400));
    await syncPhones(phone, managerPhone);
    farm.restoreBackup();
    await managerPhone.sync();
    return { ...farm, animalId };
  }

  it('returns with its latest values though its author never syncs again', async () => {
    const { addPhone } = await syncManagerAfterRestore();

    expect(await listRows(await addPhone(), animalTable)).toMatchObject([{ notes: 'Edited' }]);
  });

  it('stays deleted if it was', async () => {
    const { addPhone } = await syncManagerAfterRestore();

    expect(await listRows(await addPhone(), weighingTable)).toEqual([]);
  });

  it('regains its author when that phone syncs', async () => {
    const { phone, managerPhone, animalId } = await syncManagerAfterRestore();

    await syncPhones(phone, managerPhone);

    expect((await getRow(managerPhone, animalTable, animalId)).createdBy).toBe(phone.userId);
  });

  it('causes no conflict when its author pushes it too', async () => {
    const { phone } = await syncManagerAfterRestore();

    await phone.sync();

    expect(await listConflicts(phone)).toEqual([]);
  });
});

describe('a conflict that is newer than the backup', () => {
  async function restoreAfterConflict() {
    const { phone, managerPhone, clock, addPhone, restoreBackup } = await createBackedUpFarm();
    const lotId = await insertLot(phone);
    await syncPhones(phone, managerPhone);
    await updateRow(phone, lotTable, lotId, { name: 'A' });
    clock.advanceMinutes(1);
    await updateRow(managerPhone, lotTable, lotId, { name: 'B' });
    await syncPhones(phone, managerPhone);
    restoreBackup();
    return { phone, managerPhone, addPhone };
  }

  it('returns to the server though one of its authors never syncs again', async () => {
    const { phone, addPhone } = await restoreAfterConflict();

    await phone.sync();

    expect(await listConflicts(await addPhone())).toHaveLength(1);
  });

  it('is listed once after the server has merged its ops again', async () => {
    const { phone, managerPhone } = await restoreAfterConflict();

    await syncPhones(phone, managerPhone);

    expect(await listConflicts(phone)).toHaveLength(1);
  });
});

describe('a membership that is newer than the backup', () => {
  async function syncWithLostMembership() {
    const { server, addPhone, restoreBackup } = await createBackedUpFarm();
    const phone = await addPhone({ role: 'manager' });
    await insertLot(phone);
    await phone.sync();
    const expectedRows = await dumpFarmRows(phone);
    restoreBackup();
    await expect(phone.sync()).rejects.toThrow('farm_not_found');
    return { server, phone, expectedRows };
  }

  it('wipes nothing', async () => {
    const { phone, expectedRows } = await syncWithLostMembership();

    expect(await dumpFarmRows(phone)).toEqual(expect.arrayContaining(expectedRows));
  });

  it('returns its records once the member is invited again', async () => {
    const { server, phone } = await syncWithLostMembership();
    server.setMember(phone.farmId, { id: phone.userId, name: 'manager' }, 'manager');

    await phone.sync();

    expect(server.listRows(phone.farmId, lotTable.name)).toHaveLength(1);
  });
});
