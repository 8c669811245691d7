import { animalTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { findAnimalByTag, getAnimal } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { birthSchema, convertToBirthDraft } from '../../forms/birthForm';

const THREE_STEERS = { headCount: 3, firstTag: '101', sex: 'M', category: 'boi', weightKg: 360 };

let phone;
let addPhone;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
});

it('keeps the lot when a transfer names only a paddock', async () => {
  const animalId = await insertAnimal(phone, { lotId: await insertLot(phone) });

  await insertMovements(phone, { animalIds: [animalId], toPaddockId: await insertPaddock(phone) });

  expect(await getAnimal(phone, animalId)).toMatchObject({
    lotName: 'Engorda 1',
    paddockName: 'Pasto 1',
  });
});

it('registers and weighs the animals of a purchase', async () => {
  await insertMovements(phone, {
    reason: 'purchase',
    newAnimals: THREE_STEERS,
    toLotId: await insertLot(phone),
  });

  expect(await findAnimalByTag(phone, '103')).toMatchObject({
    lotName: 'Engorda 1',
    entryDate: '2027-03-01',
    lastWeightKg: 360,
  });
});

it.each([
  ['Estrela', 'Estrela'],
  [null, expect.stringMatching(/1$/)],
])('registers a calf with tag %s, its dam and its birth date', async (tag, expectedTag) => {
  const damId = await insertAnimal(phone, { sex: 'F', category: 'vaca' });
  const values = birthSchema.parse({ date: '2027-03-10', sex: 'F', damId, tag, weightKg: 32 });

  await insertMovements(phone, convertToBirthDraft(values));

  expect((await listRows(phone, animalTable)).at(-1)).toMatchObject({
    tag: expectedTag,
    damId,
    category: 'bezerro',
    birthDate: '2027-03-10',
  });
});

it.each([
  ['a transfer with no destination', {}, 'movement_destination_required'],
  ['a movement with no animals', { reason: 'sale', animalIds: [] }, 'movement_without_animals'],
  ['a sale before the purchase', { reason: 'sale', date: '2026-12-31' }, 'movement_before_entry'],
  ['a second purchase', { reason: 'purchase' }, 'movement_entry_repeated'],
  ['a death dated tomorrow', { reason: 'death', date: '2027-03-16' }, 'date_in_future'],
])('refuses %s', async (_fault, fields, code) => {
  const animalIds = [await insertAnimal(phone, { entryReason: 'purchase' })];

  await expect(insertMovements(phone, { animalIds, ...fields })).rejects.toMatchObject({ code });
});

it('refuses to sell a dead animal', async () => {
  const animalIds = [await insertAnimal(phone)];
  await insertMovements(phone, { animalIds, reason: 'death' });

  await expect(insertMovements(phone, { animalIds, reason: 'sale' })).rejects.toMatchObject({
    code: 'movement_animal_inactive',
  });
});

it('refuses an inactive lot as the destination', async () => {
  const fields = {
    animalIds: [await insertAnimal(phone)],
    toLotId: await insertLot(phone, { active: false }),
  };

  await expect(insertMovements(phone, fields)).rejects.toMatchObject({
    code: 'movement_lot_unavailable',
  });
});

it('refuses a transfer dated today to the paddock that the animals are in', async () => {
  const paddockId = await insertPaddock(phone);
  const animalIds = [await insertAnimal(phone, { paddockId })];

  await expect(
    insertMovements(phone, { animalIds, toPaddockId: paddockId, date: '2027-03-15' }),
  ).rejects.toMatchObject({ code: 'movement_without_effect' });
});

it('refuses a purchase by a field worker', async () => {
  const fieldPhone = await addPhone({ role: 'field' });

  await expect(
    insertMovements(fieldPhone, { reason: 'purchase', newAnimals: THREE_STEERS }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
