import { beforeEach, expect, it } from 'vitest';

import { findAnimalByTag, getAnimal } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';
import { insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listAnimalPlacements } from '../../repositories/placementRepository';
import { undoMovements } from '../undoMovements';

const CALF = { tag: '77', sex: 'M', category: 'bezerro' };

let farm;
let phone;

beforeEach(async () => {
  farm = await createTestFarm();
  phone = farm.phone;
});

it('returns an animal to its previous lot', async () => {
  const animalId = await insertAnimal(phone, { lotId: await insertLot(phone, { name: 'Recria' }) });
  const movementIds = await insertMovements(phone, {
    animalIds: [animalId],
    toLotId: await insertLot(phone),
  });

  await undoMovements(phone, { movementIds });

  expect((await getAnimal(phone, animalId)).lotName).toBe('Recria');
});

it('returns a sold animal to the herd', async () => {
  const animalId = await insertAnimal(phone);
  const movementIds = await insertMovements(phone, { animalIds: [animalId], reason: 'sale' });

  await undoMovements(phone, { movementIds });

  expect((await getAnimal(phone, animalId)).status).toBe('active');
});

it('deletes the animals that a purchase brought when asked to', async () => {
  const movementIds = await insertMovements(phone, { reason: 'purchase', newAnimals: CALF });

  await undoMovements(phone, { movementIds, deletesAnimals: true });

  expect(await findAnimalByTag(phone, '77')).toBeNull();
});

it('never deletes an animal that was registered before its purchase', async () => {
  const animalId = await insertAnimal(phone);
  const movementIds = await insertMovements(phone, { reason: 'purchase', animalIds: [animalId] });

  await undoMovements(phone, { movementIds, deletesAnimals: true });

  expect(await listAnimalPlacements(phone, animalId)).toMatchObject([{ reason: 'registration' }]);
});

it('gives a calf a registration on every phone when a field worker undoes its birth', async () => {
  const toLotId = await insertLot(phone, { name: 'Cria' });
  await phone.sync();
  const fieldPhone = await farm.addPhone({ role: 'field' });
  const movementIds = await insertMovements(fieldPhone, {
    reason: 'birth',
    newAnimals: CALF,
    toLotId,
  });

  await undoMovements(fieldPhone, { movementIds });
  await syncPhones(fieldPhone, phone);

  const calf = await findAnimalByTag(phone, '77');
  expect(await listAnimalPlacements(phone, calf.id)).toMatchObject([
    { reason: 'registration', startDate: '2027-03-01', lotName: 'Cria' },
  ]);
});

it('refuses the undo of a sale by a field worker', async () => {
  const movementIds = await insertMovements(phone, {
    reason: 'sale',
    animalIds: [await insertAnimal(phone)],
  });
  await phone.sync();
  const fieldPhone = await farm.addPhone({ role: 'field' });

  await expect(undoMovements(fieldPhone, { movementIds })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('refuses to undo a registration', async () => {
  const [{ movementId }] = await listAnimalPlacements(phone, await insertAnimal(phone));

  await expect(undoMovements(phone, { movementIds: [movementId] })).rejects.toMatchObject({
    code: 'movement_is_registration',
  });
});
