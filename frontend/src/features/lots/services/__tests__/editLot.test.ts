import { beforeEach, expect, it } from 'vitest';

import { recordMovement } from '@/features/herd/services/recordMovement';
import { insertAnimal, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getLotOverview, getLotSummary } from '../../repositories/lotRepository';
import { createLot, deleteLot, updateLot } from '../editLot';

let phone;
let lotId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  lotId = await createLot(phone, { name: 'Engorda 1', purpose: 'engorda' });
});

async function insertSoldAnimal() {
  const animalIds = [await insertAnimal(phone, { lotId })];
  await recordMovement(phone, { animalIds, reason: 'sale', date: '2027-03-01' });
}

it('excludes sold animals from the head count', async () => {
  await insertAnimal(phone, { lotId });
  await insertSoldAnimal();

  expect((await getLotSummary(phone, { lotId })).headCount).toBe(1);
});

it('sums weight and gain over the weighed animals only', async () => {
  const animalId = await insertAnimal(phone, { lotId });
  await insertAnimal(phone, { lotId });
  await insertWeighing(phone, animalId, '2027-01-01', 400);
  await insertWeighing(phone, animalId, '2027-01-31', 436);

  expect(await getLotSummary(phone, { lotId })).toMatchObject({
    weighedCount: 1,
    totalWeightKg: 436,
    gainKg: 36,
    gainDayCount: 30,
  });
});

it('counts the animals that are in no lot', async () => {
  await insertAnimal(phone);

  expect((await getLotOverview(phone)).unassignedCount).toBe(1);
});

it.each([
  ['delete', () => deleteLot(phone, { lotId })],
  ['deactivate', () => updateLot(phone, { lotId, active: false })],
])('refuses to %s a lot with an active animal', async (_action, runAction) => {
  await insertAnimal(phone, { lotId });

  await expect(runAction()).rejects.toMatchObject({ code: 'lot_has_animals' });
});

it('deletes a lot whose animals were all sold', async () => {
  await insertSoldAnimal();

  await deleteLot(phone, { lotId });

  expect((await getLotOverview(phone)).lots).toEqual([]);
});

it('refuses to reactivate a lot whose name another lot has taken', async () => {
  await updateLot(phone, { lotId, active: false });
  await createLot(phone, { name: 'engorda 1', purpose: 'engorda' });

  await expect(updateLot(phone, { lotId, active: true })).rejects.toMatchObject({
    code: 'lot_name_in_use',
  });
});
