import { beforeEach, describe, expect, it } from 'vitest';

import { insertAnimal, insertDuplicateAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { findAnimalRecord, getAnimal } from '../../repositories/animalRepository';
import { countDuplicatePairs, listDuplicatePairs } from '../../repositories/duplicateRepository';
import { mergeAnimals } from '../mergeAnimals';
import { updateAnimal } from '../updateAnimal';

const EID = '076000123456789';

it.each([
  ['an EID', { eid: EID }],
  ['a tag and an EID', { tag: '12', eid: EID }],
])('counts two animals that share %s as one pair', async (_name, sharedFields) => {
  const { phone } = await createTestFarm();
  await insertAnimal(phone, sharedFields);
  await insertDuplicateAnimal(phone, sharedFields);

  expect(await countDuplicatePairs(phone)).toBe(1);
});

describe('a tag registered on two offline phones', () => {
  let phone;
  let otherPhone;
  let originalId;
  let duplicateId;

  beforeEach(async () => {
    const farm = await createTestFarm();
    phone = farm.phone;
    otherPhone = await farm.addPhone();
    originalId = await insertAnimal(phone, {
      tag: '12',
      name: 'Barão',
      notes: 'Manso',
      weightKg: 400,
    });
    duplicateId = await insertAnimal(otherPhone, {
      tag: '12',
      name: 'Trovão',
      notes: 'Mocho',
      eid: EID,
      weightKg: 430,
      entryDate: '2027-01-31',
    });
    await syncPhones(phone, otherPhone);
  });

  it('is listed as a pair', async () => {
    expect(await listDuplicatePairs(phone)).toMatchObject([
      { original: { id: originalId }, duplicate: { id: duplicateId } },
    ]);
  });

  it('is resolved by a rename', async () => {
    await updateAnimal(phone, { animalId: duplicateId, edit: { tag: '13' } });

    expect(await countDuplicatePairs(phone)).toBe(0);
  });

  it('has the weighings of both after a merge', async () => {
    await mergeAnimals(phone, { idPairs: [[originalId, duplicateId]] });

    expect(await getAnimal(phone, originalId)).toMatchObject({ lastWeightKg: 430, lastGainKg: 30 });
  });

  it("keeps the original's fields in a merge and fills its blanks", async () => {
    await mergeAnimals(phone, { idPairs: [[originalId, duplicateId]] });

    expect(await findAnimalRecord(phone, { animalId: originalId })).toMatchObject({
      name: 'Barão',
      eid: EID,
      notes: 'Manso\nMocho',
    });
  });

  it('leaves one animal when both phones merge it', async () => {
    await mergeAnimals(phone, { idPairs: [[originalId, duplicateId]] });
    await mergeAnimals(otherPhone, { idPairs: [[duplicateId, originalId]] });

    await syncPhones(phone, otherPhone);

    expect(await getAnimal(otherPhone, duplicateId)).toMatchObject({
      id: originalId,
      status: 'active',
    });
  });
});
