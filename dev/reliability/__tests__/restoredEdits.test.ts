import { animalTable } from '@aboio/domain/herd';
import { deleteRow, insertAnimal, updateRow } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';
import { describe, expect, it } from 'vitest';

import { getRow, listRows } from '@/database/rowReader';
import { listConflicts } from '@/sync/conflicts';

describe.each([
  ['is in the backup', true],
  ['is newer than the backup', false],
])('after a restore, an animal that %s', (_age, isBackedUp) => {
  /** `absentPhone` never syncs after the restore. */
  async function createFarmWithAnimal() {
    const { phone, server, clock, addPhone } = await createTestFarm();
    const otherPhone = await addPhone({ role: 'manager' });
    const absentPhone = await addPhone({ role: 'manager' });
    const emptyBackup = server.createBackup();
    const animalId = await insertAnimal(absentPhone);
    await syncPhones(absentPhone, phone, otherPhone);
    const backup = isBackedUp ? server.createBackup() : emptyBackup;

    async function pushEdit(author, fields) {
      clock.advanceMinutes(1);
      await author.sync();
      await updateRow(author, animalTable, animalId, fields);
      await author.sync();
    }
    function restoreBackup() {
      server.restoreBackup(backup);
      server.startEpoch();
    }
    const getAnimal = async () => getRow(await addPhone(), animalTable, animalId);
    return { phone, otherPhone, absentPhone, animalId, pushEdit, restoreBackup, getAnimal };
  }

  it("keeps an absent phone's edit", async () => {
    const { phone, absentPhone, pushEdit, restoreBackup, getAnimal } = await createFarmWithAnimal();
    await pushEdit(absentPhone, { notes: 'Edited' });
    await phone.sync();
    restoreBackup();

    await phone.sync();

    expect((await getAnimal()).notes).toBe('Edited');
  });

  it("keeps an absent phone's delete", async () => {
    const { phone, otherPhone, absentPhone, animalId, restoreBackup } =
      await createFarmWithAnimal();
    await deleteRow(absentPhone, animalTable, animalId);
    await syncPhones(absentPhone, phone);
    restoreBackup();

    await syncPhones(otherPhone, phone);

    expect(await listRows(otherPhone, animalTable)).toEqual([]);
  });

  it("keeps an absent phone's edit when an older one is pushed again", async () => {
    const farm = await createFarmWithAnimal();
    await farm.pushEdit(farm.otherPhone, { notes: 'Older' });
    await farm.pushEdit(farm.absentPhone, { notes: 'Newer' });
    await farm.phone.sync();
    farm.restoreBackup();

    await syncPhones(farm.phone, farm.otherPhone);

    expect((await farm.getAnimal()).notes).toBe('Newer');
  });

  it("keeps an absent phone's edit when the phone that holds it made an older one", async () => {
    const { phone, absentPhone, pushEdit, restoreBackup, getAnimal } = await createFarmWithAnimal();
    await pushEdit(phone, { notes: 'Older' });
    await pushEdit(absentPhone, { notes: 'Newer' });
    await phone.sync();
    restoreBackup();

    await phone.sync();

    expect((await getAnimal()).notes).toBe('Newer');
  });

  it('accepts an earlier offline edit of another field', async () => {
    const farm = await createFarmWithAnimal();
    await updateRow(farm.otherPhone, animalTable, farm.animalId, { name: 'Mimosa' });
    await farm.pushEdit(farm.absentPhone, { notes: 'Edited' });
    await farm.phone.sync();
    farm.restoreBackup();

    await syncPhones(farm.phone, farm.otherPhone);

    expect(await farm.getAnimal()).toMatchObject({ name: 'Mimosa', notes: 'Edited' });
  });

  it('lists no conflict when the author of a returned edit pushes it too', async () => {
    const { phone, otherPhone, pushEdit, restoreBackup } = await createFarmWithAnimal();
    await pushEdit(otherPhone, { notes: 'Edited' });
    await phone.sync();
    restoreBackup();

    await syncPhones(phone, otherPhone);

    expect(await listConflicts(phone)).toEqual([]);
  });
});
