import { animalTable, movementTable } from '@aboio/domain/herd';
import { beforeEach, describe, expect, it } from 'vitest';

import { listRows, listRowsByIds } from '@/database/rowReader';
import { insertAnimal, insertLot, insertSoldAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { findAnimal, findAnimalByTag, getAnimal } from '../../repositories/animalRepository';
import { listBreeds } from '../../repositories/breedRepository';
import { findSelectableRowByName } from '../../repositories/nameRepository';
import { createBreed, deleteBreed, updateBreed } from '../breeds';
import { deleteAnimals } from '../deleteAnimals';
import { updateAnimal } from '../updateAnimal';

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

function listTransfers() {
  return listRows(phone, movementTable, { where: "reason = 'transfer'" });
}

describe('updateAnimal', () => {
  it('saves a new lot as a transfer dated today', async () => {
    const animalId = await insertAnimal(phone);
    const lotId = await insertLot(phone);

    await updateAnimal(phone, { animalId, edit: { lotId } });

    expect(await listTransfers()).toMatchObject([
      { date: '2027-03-15', toLotId: lotId, toPaddockId: null },
    ]);
  });

  it('writes no transfer to the lot that the animal is in', async () => {
    const lotId = await insertLot(phone);
    const animalId = await insertAnimal(phone, { lotId });

    await updateAnimal(phone, { animalId, edit: { lotId } });

    expect(await listTransfers()).toEqual([]);
  });

  it('moves the birth of a calf to its corrected birth date', async () => {
    const birth = { entryReason: 'birth', entryDate: '2027-03-02', birthDate: '2027-03-02' };
    const animalId = await insertAnimal(phone, birth);

    await updateAnimal(phone, { animalId, edit: { birthDate: '2027-02-27' } });

    expect((await getAnimal(phone, animalId)).entryDate).toBe('2027-02-27');
  });

  it('keeps the birth of a calf on its date when an age is estimated', async () => {
    const birth = { entryReason: 'birth', entryDate: '2027-01-02', birthDate: '2027-01-02' };
    const animalId = await insertAnimal(phone, birth);
    const edit = { birthDate: '2027-02-15', isBirthDateEstimated: true };

    await updateAnimal(phone, { animalId, edit });

    expect((await getAnimal(phone, animalId)).entryDate).toBe('2027-01-02');
  });

  it('refuses an exact birth date after a weighing', async () => {
    const animalId = await insertAnimal(phone, { entryDate: '2027-03-02', weightKg: 30 });

    await expect(
      updateAnimal(phone, { animalId, edit: { birthDate: '2027-03-03' } }),
    ).rejects.toMatchObject({ code: 'birth_after_weighing' });
  });

  it('refuses to move a sold animal', async () => {
    const animalId = await insertSoldAnimal(phone);
    const edit = { lotId: await insertLot(phone) };

    await expect(updateAnimal(phone, { animalId, edit })).rejects.toMatchObject({
      code: 'animal_left_herd',
    });
  });

  it.each([
    [{ tag: '2' }, 'tag_in_use'],
    [{ sex: 'F' }, 'category_sex_mismatch'],
  ])('refuses %o with %s', async (edit, code) => {
    const animalId = await insertAnimal(phone);
    await insertAnimal(phone, { tag: '2' });

    await expect(updateAnimal(phone, { animalId, edit })).rejects.toMatchObject({ code });
  });

  it('refuses an animal as its own dam', async () => {
    const animalId = await insertAnimal(phone, { sex: 'F', category: 'vaca' });

    await expect(
      updateAnimal(phone, { animalId, edit: { damId: animalId } }),
    ).rejects.toMatchObject({ code: 'dam_is_same_animal' });
  });
});

describe('a deleted animal', () => {
  let animalId;

  beforeEach(async () => {
    animalId = await insertAnimal(phone, { tag: '12' });
    await deleteAnimals(phone, { animalIds: [animalId] });
  });

  it('leaves the herd', async () => {
    expect(await findAnimal(phone, animalId)).toBeNull();
  });

  it('keeps its row', async () => {
    expect(await listRowsByIds(phone, animalTable, [animalId])).toMatchObject([{ tag: '12' }]);
  });

  it('frees its tag', async () => {
    const newId = await insertAnimal(phone, { tag: '12' });

    expect((await findAnimalByTag(phone, '12')).id).toBe(newId);
  });
});

describe('breeds', () => {
  let breedId;

  beforeEach(async () => {
    breedId = (await findSelectableRowByName(phone, 'breeds', 'Nelore')).id;
  });

  it('are listed with the most numerous first', async () => {
    await insertAnimal(phone, { breedId });

    expect((await listBreeds(phone))[0]).toMatchObject({ name: 'Nelore', headCount: 1 });
  });

  it('are renamed on their animals', async () => {
    const animalId = await insertAnimal(phone, { breedId });

    await updateBreed(phone, { breedId, name: 'Nelore PO' });

    expect((await getAnimal(phone, animalId)).breedName).toBe('Nelore PO');
  });

  it('cannot share a name', async () => {
    await expect(createBreed(phone, { name: 'guzera' })).rejects.toMatchObject({
      code: 'breed_name_in_use',
    });
  });

  it('cannot be deleted while an active animal has them', async () => {
    await insertAnimal(phone, { breedId });

    await expect(deleteBreed(phone, { breedId })).rejects.toMatchObject({ code: 'breed_in_use' });
  });

  it('stay on sold animals after deletion', async () => {
    const animalId = await insertSoldAnimal(phone, { breedId });

    await deleteBreed(phone, { breedId });

    expect((await getAnimal(phone, animalId)).breedName).toBe('Nelore');
  });
});
