import { beforeEach, expect, it } from 'vitest';

import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { insertAnimal, insertPaddock, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { buildCorrectionDraft, correctMovementDate } from '../correctMovementDate';
import { findBackdatingWarning } from '../findBackdatingWarning';
import { findReorderingWarning } from '../findReorderingWarning';

let phone;
let addPhone;
let animalId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  animalId = await insertAnimal(phone, { entryReason: 'purchase', entryDate: '2027-01-01' });
});

async function insertTransfer(name, date) {
  const toPaddockId = await insertPaddock(phone, { name });
  const [movementId] = await insertMovements(phone, { animalIds: [animalId], toPaddockId, date });
  return movementId;
}

it('reorders the transfers on another phone', async () => {
  const otherPhone = await addPhone();
  await insertTransfer('Pasto 2', '2027-03-05');
  const movementId = await insertTransfer('Pasto 3', '2027-03-10');
  await phone.sync();
  await otherPhone.sync();

  await correctMovementDate(phone, { movementId, date: '2027-03-01' });
  await phone.sync();
  await otherPhone.sync();

  expect((await getAnimal(otherPhone, animalId)).paddockName).toBe('Pasto 2');
});

it('changes the exit date of a sold animal', async () => {
  const [movementId] = await insertMovements(phone, { animalIds: [animalId], reason: 'sale' });

  await correctMovementDate(phone, { movementId, date: '2027-02-20' });

  expect((await getAnimal(phone, animalId)).exitDate).toBe('2027-02-20');
});

it.each([
  ['2026-12-31', 'movement_before_entry'],
  ['2027-03-16', 'date_in_future'],
])('refuses to date a sale %s with %s', async (date, code) => {
  const [movementId] = await insertMovements(phone, { animalIds: [animalId], reason: 'sale' });

  await expect(correctMovementDate(phone, { movementId, date })).rejects.toMatchObject({ code });
});

it('refuses to date a transfer after the exit of all its animals', async () => {
  const movementId = await insertTransfer('Pasto 2', '2027-02-10');
  await insertMovements(phone, { animalIds: [animalId], reason: 'sale', date: '2027-03-01' });

  await expect(
    correctMovementDate(phone, { movementId, date: '2027-03-02' }),
  ).rejects.toMatchObject({ code: 'movement_after_exit' });
});

it.each([
  ['2027-02-19', 'Há registros depois de 19/02/2027'],
  ['2027-02-20', undefined],
])('for a sale corrected to %s, after a weighing on 20/02, warns %s', async (date, title) => {
  await insertWeighing(phone, animalId, '2027-02-20', 400);
  const [movementId] = await insertMovements(phone, { animalIds: [animalId], reason: 'sale' });

  const draft = await buildCorrectionDraft(phone, { movementId, date });

  expect((await findBackdatingWarning(phone, draft))?.title).toBe(title);
});

it.each([
  ['2027-03-09', undefined],
  ['2027-03-10', 'A ordem das movimentações muda'],
])('for a transfer corrected to %s, followed by one on 10/03, warns %s', async (date, title) => {
  const movementId = await insertTransfer('Pasto 2', '2027-03-05');
  await insertTransfer('Pasto 3', '2027-03-10');

  const draft = await buildCorrectionDraft(phone, { movementId, date });

  expect((await findReorderingWarning(phone, draft))?.title).toBe(title);
});

it('refuses to date the sale of a merged duplicate before the purchase of its survivor', async () => {
  const duplicateId = await insertAnimal(phone);
  const [movementId] = await insertMovements(phone, { animalIds: [duplicateId], reason: 'sale' });
  await mergeAnimals(phone, { idPairs: [[animalId, duplicateId]] });

  await expect(
    correctMovementDate(phone, { movementId, date: '2026-12-31' }),
  ).rejects.toMatchObject({ code: 'movement_before_entry' });
});
