import { beforeEach, describe, expect, it } from 'vitest';

import { insertAnimal, insertLot, insertSoldAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listAnimalsByIds } from '../../repositories/animalListRepository';
import { findAnimalByTag, getAnimal } from '../../repositories/animalRepository';
import { getNextProvisionalTag } from '../../repositories/tagRepository';
import { attachEid } from '../attachEid';
import { findOrCreateNamedRow } from '../findOrCreateNamedRow';
import { registerAnimalBatch } from '../registerAnimalBatch';

const EID = '076000123456789';

let phone;
let addPhone;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
});

async function registerSteers(batch) {
  const animalIds = await registerAnimalBatch(phone, { sex: 'M', category: 'boi', ...batch });
  return listAnimalsByIds(phone, { animalIds });
}

describe('registerAnimal', () => {
  it('records the first weight on the entry date', async () => {
    const animalId = await insertAnimal(phone, { entryDate: '2027-02-10', weightKg: 412.5 });

    expect(await getAnimal(phone, animalId)).toMatchObject({
      lastWeightKg: 412.5,
      lastWeighedAt: '2027-02-10',
    });
  });

  it.each([
    [{ tag: ' a12 ' }, 'tag_in_use'],
    [{ tag: 'A12', reusesTag: true }, 'tag_in_use'],
    [{ eid: EID }, 'eid_in_use'],
    [{ eid: '123' }, 'eid_invalid'],
    [{ category: 'vaca' }, 'category_sex_mismatch'],
    [{ birthDate: '2027-03-16' }, 'date_in_future'],
    [{ weightKg: 19 }, 'weight_out_of_range'],
  ])('refuses %o with %s', async (registration, code) => {
    await insertAnimal(phone, { tag: 'A12', eid: EID });

    await expect(insertAnimal(phone, registration)).rejects.toMatchObject({ code });
  });

  it('refuses the tag of a sold animal', async () => {
    await insertSoldAnimal(phone, { tag: '1234' });

    await expect(insertAnimal(phone, { tag: '1234' })).rejects.toMatchObject({
      code: 'tag_in_use',
    });
  });

  it('renames the sold holder of a reused tag after its exit year', async () => {
    const soldId = await insertSoldAnimal(phone, { tag: '1234' }, '2026-11-20');

    await insertAnimal(phone, { tag: '1234', reusesTag: true });

    expect((await getAnimal(phone, soldId)).tag).toBe('1234 (2026)');
  });

  it('numbers the second holder that left in the same year', async () => {
    await insertSoldAnimal(phone, { tag: '1234' });
    const secondId = await insertSoldAnimal(phone, { tag: '1234', reusesTag: true });

    await insertAnimal(phone, { tag: '1234', reusesTag: true });

    expect((await getAnimal(phone, secondId)).tag).toBe('1234 (2027-2)');
  });
});

describe('registerAnimalBatch', () => {
  it('gives every animal of a tag range the lot and the weight', async () => {
    const lotId = await insertLot(phone);

    expect(
      await registerSteers({ firstTag: '009', headCount: 2, lotId, weightKg: 300 }),
    ).toMatchObject([
      { tag: '009', lotId, lastWeightKg: 300 },
      { tag: '010', lotId, lastWeightKg: 300 },
    ]);
  });

  it('continues the provisional tags after the last one', async () => {
    await registerSteers({ firstTag: null, headCount: 2 });

    expect(await registerSteers({ firstTag: null, headCount: 1 })).toMatchObject([
      { tag: expect.stringMatching(/^SB[A-Z]{2}03$/) },
    ]);
  });

  it('does not start every phone at the same provisional tag', async () => {
    const phones = [phone, await addPhone(), await addPhone(), await addPhone()];

    const tags = await Promise.all(phones.map((scope) => getNextProvisionalTag(scope)));

    expect(new Set(tags).size).toBeGreaterThan(1);
  });

  it('names the tag of the range that is in use', async () => {
    await insertAnimal(phone, { tag: '3' });

    await expect(registerSteers({ firstTag: '1', headCount: 5 })).rejects.toMatchObject({
      code: 'tag_in_use',
      parameters: { tag: '3' },
    });
  });

  it('syncs the largest batch with its weights', async () => {
    const otherPhone = await addPhone();
    await registerSteers({ firstTag: '1', headCount: 2000, weightKg: 300, origin: 'x'.repeat(80) });

    await syncPhones(phone, otherPhone);

    expect((await findAnimalByTag(otherPhone, '2000')).lastWeightKg).toBe(300);
  });
});

it('lets a field worker attach an EID', async () => {
  const animalId = await insertAnimal(phone);
  await phone.sync();
  const fieldPhone = await addPhone({ role: 'field' });

  await attachEid(fieldPhone, { animalId, eid: EID });
  await syncPhones(fieldPhone, phone);

  expect((await getAnimal(phone, animalId)).eid).toBe(EID);
});

it('selects the existing lot when a new one would have its name', async () => {
  const lotId = await findOrCreateNamedRow(phone, { tableName: 'lots', name: 'Bezerrão' });

  expect(await findOrCreateNamedRow(phone, { tableName: 'lots', name: 'bezerrao' })).toBe(lotId);
});
