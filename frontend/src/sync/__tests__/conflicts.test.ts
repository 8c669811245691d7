import { describe, expect, it } from 'vitest';

import { animalTable, lotTable } from '@aboio/domain/herd';
import { FakeClock } from '@dev/testing/FakeClock';
import {
  deleteRow,
  insertAnimal,
  insertRow,
  insertWeighing,
  updateRow,
} from '@dev/testing/herdFixtures';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm';
import { v7 as createId } from 'uuid';

import { buildCreate } from '@/database/changes';
import { findRow, getRow, listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal } from '@/features/herd/repositories/animalRepository';

import { dismissConflicts, listConflicts } from '../conflicts';
import { pullChanges } from '../pull';
import { getPulledVersions } from '../syncState';

async function createSharedAnimal() {
  const farm = await createTestFarm();
  const animalId = await insertAnimal(farm.phone, { tag: '12' });
  await farm.phone.sync();
  return { ...farm, animalId, otherPhone: await farm.addPhone({ role: 'manager' }) };
}

async function editNotesOnBothPhones() {
  const { phone, otherPhone, animalId, clock } = await createSharedAnimal();
  await updateRow(phone, animalTable, animalId, { notes: 'earlier' });
  clock.advanceMinutes(1);
  await updateRow(otherPhone, animalTable, animalId, { notes: 'later' });
  return { earlierPhone: phone, laterPhone: otherPhone, animalId };
}

describe('concurrent edits', () => {
  it.each([
    ['earlierPhone', 'laterPhone'],
    ['laterPhone', 'earlierPhone'],
  ])('keeps the later value when %s syncs first', async (first, second) => {
    const edit = await editNotesOnBothPhones();

    await syncPhones(edit[first], edit[second]);

    expect((await getRow(edit.earlierPhone, animalTable, edit.animalId)).notes).toBe('later');
  });

  it('lists both values and both authors', async () => {
    const { earlierPhone, laterPhone } = await editNotesOnBothPhones();

    await syncPhones(laterPhone, earlierPhone);

    expect(await listConflicts(laterPhone)).toMatchObject([
      {
        keptValues: { notes: 'later' },
        keptBy: laterPhone.userId,
        discardedValues: { notes: 'earlier' },
        discardedBy: earlierPhone.userId,
      },
    ]);
  });

  it('hides a dismissed conflict', async () => {
    const { earlierPhone, laterPhone } = await editNotesOnBothPhones();
    await syncPhones(laterPhone, earlierPhone);
    const [conflict] = await listConflicts(laterPhone);

    await dismissConflicts(laterPhone, [conflict.id]);

    expect(await listConflicts(laterPhone)).toEqual([]);
  });

  it('keeps edits of different fields', async () => {
    const { phone, otherPhone, animalId } = await createSharedAnimal();
    await updateRow(phone, animalTable, animalId, { notes: 'manco' });
    await updateRow(otherPhone, animalTable, animalId, { name: 'Trovão' });

    await syncPhones(phone, otherPhone);

    expect(await getRow(phone, animalTable, animalId)).toMatchObject({
      notes: 'manco',
      name: 'Trovão',
    });
  });

  it('keeps an unsent edit on top of a pulled row', async () => {
    const { phone, otherPhone, animalId } = await createSharedAnimal();
    await updateRow(otherPhone, animalTable, animalId, { notes: 'remote', name: 'Trovão' });
    await otherPhone.sync();
    await updateRow(phone, animalTable, animalId, { notes: 'local' });

    await pullChanges(phone, phone.transport);

    expect(await getRow(phone, animalTable, animalId)).toMatchObject({
      notes: 'local',
      name: 'Trovão',
    });
  });

  it('lets a later edit win over a clock that is a year ahead', async () => {
    const { phone, addPhone, animalId, clock } = await createSharedAnimal();
    const skewedClock = new FakeClock('2028-03-15T15:00:00Z');
    const skewedPhone = await addPhone({ clock: skewedClock });
    await updateRow(skewedPhone, animalTable, animalId, { notes: 'earlier' });
    [clock, skewedClock].forEach((each) => each.advanceMinutes(1));
    await updateRow(phone, animalTable, animalId, { notes: 'later' });

    await syncPhones(phone, skewedPhone);

    expect((await getRow(skewedPhone, animalTable, animalId)).notes).toBe('later');
  });
});

describe('an edit of an animal that another phone deleted', () => {
  async function syncDeleteAndEdit() {
    const { phone, otherPhone, animalId, clock } = await createSharedAnimal();
    await deleteRow(phone, animalTable, animalId);
    clock.advanceMinutes(1);
    await updateRow(otherPhone, animalTable, animalId, { notes: 'manco' });
    const weighedId = await insertAnimal(otherPhone, { tag: '13' });
    await insertWeighing(otherPhone, weighedId, '2027-03-15', 380);
    await syncPhones(phone, otherPhone);
    return { phone, otherPhone, animalId, weighedId };
  }

  it('leaves the animal deleted', async () => {
    const { otherPhone, animalId } = await syncDeleteAndEdit();

    expect(await findRow(otherPhone, animalTable, animalId)).toBeNull();
  });

  it('is listed as a conflict', async () => {
    const { phone } = await syncDeleteAndEdit();

    expect(await listConflicts(phone)).toMatchObject([
      { kind: 'deleted', discardedValues: { notes: 'manco' } },
    ]);
  });

  it('does not block a later weighing of another animal', async () => {
    const { phone, weighedId } = await syncDeleteAndEdit();

    expect((await getAnimal(phone, weighedId)).lastWeightKg).toBe(380);
  });
});

describe('a group that creates an existing id', () => {
  it('is replaced whole by the rows that the server has', async () => {
    const { phone, otherPhone } = await createSharedAnimal();
    const sharedId = createId();
    await insertRow(phone, lotTable, { name: 'First', purpose: 'cria' }, sharedId);
    await saveChanges(otherPhone, () => [
      buildCreate(lotTable, { name: 'Second', purpose: 'cria' }, sharedId),
      buildCreate(lotTable, { name: 'Same group', purpose: 'cria' }),
    ]);

    await syncPhones(phone, otherPhone);

    expect(await listRows(otherPhone, lotTable)).toMatchObject([{ name: 'First' }]);
  });
});

describe('an edit from an open form', () => {
  async function openForm(phone) {
    const pulledVersions = await getPulledVersions(phone.database);
    return { ...phone, seenVersion: pulledVersions[phone.farmId] };
  }

  it('lists a replaced value that was pulled after the form opened', async () => {
    const { phone, otherPhone, animalId, clock } = await createSharedAnimal();
    const form = await openForm(phone);
    await updateRow(otherPhone, animalTable, animalId, { notes: 'pulled' });
    await syncPhones(otherPhone, phone);
    clock.advanceMinutes(1);

    await updateRow(form, animalTable, animalId, { notes: 'typed' });
    await phone.sync();

    expect(await listConflicts(phone)).toMatchObject([
      { keptValues: { notes: 'typed' }, discardedValues: { notes: 'pulled' } },
    ]);
  });

  it('lists no conflict with a value that was pulled before the form opened', async () => {
    const { phone, otherPhone, animalId } = await createSharedAnimal();
    await updateRow(otherPhone, animalTable, animalId, { notes: 'pulled' });
    await syncPhones(otherPhone, phone);

    await updateRow(await openForm(phone), animalTable, animalId, { notes: 'typed' });
    await phone.sync();

    expect(await listConflicts(phone)).toEqual([]);
  });

  it("lists no conflict with the phone's own edit that synced after the form opened", async () => {
    const { phone, animalId } = await createSharedAnimal();
    await updateRow(phone, animalTable, animalId, { notes: 'own' });
    const form = await openForm(phone);
    await phone.sync();

    await updateRow(form, animalTable, animalId, { notes: 'typed' });
    await phone.sync();

    expect(await listConflicts(phone)).toEqual([]);
  });
});
