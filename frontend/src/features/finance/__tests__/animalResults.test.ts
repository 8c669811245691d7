import { beforeEach, expect, it } from 'vitest';

import { createAnimalLink, createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { recordMovement } from '@/features/herd/services/recordMovement';

import { listAnimalResults } from '../repositories/animalResultRepository';

const endDate = '2027-03-31';

let phone, lotId, firstId, secondId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  lotId = await insertLot(phone);
  firstId = await insertAnimal(phone, { tag: 'first', lotId });
  secondId = await insertAnimal(phone, { tag: 'second', lotId });
});

function insertLotCost(costLotId, dueDate, amountCents, fields = {}) {
  return insertEntry(phone, { dueDate, amountCents, ...createLotLink(costLotId), ...fields });
}

async function getLotCostsByTag(filter = {}) {
  const { results } = await listAnimalResults(phone, { endDate, ...filter });
  return Object.fromEntries(results.map(({ animal, lotCostCents }) => [animal.tag, lotCostCents]));
}

it("splits a lot cost by head-days in the cost's month", async () => {
  await recordMovement(phone, { animalIds: [secondId], reason: 'sale', date: '2027-02-08' });
  await insertLotCost(lotId, '2027-02-20', 35_000);

  expect(await getLotCostsByTag()).toEqual({ first: 28_000, second: 7000 });
});

it('follows an animal across lots', async () => {
  const toLotId = await insertLot(phone);
  await recordMovement(phone, {
    animalIds: [secondId],
    reason: 'transfer',
    date: '2027-02-01',
    toLotId,
  });
  await insertLotCost(lotId, '2027-01-20', 2000);
  await insertLotCost(lotId, '2027-02-20', 300);
  await insertLotCost(toLotId, '2027-02-20', 50);

  expect(await getLotCostsByTag()).toEqual({ first: 1300, second: 1050 });
});

it('charges every installment to the animals of the first month', async () => {
  await recordMovement(phone, { animalIds: [secondId], reason: 'sale', date: '2027-02-01' });
  await insertLotCost(lotId, '2027-01-20', 6000, { seriesKind: 'installments', seriesLength: 6 });

  expect(await getLotCostsByTag()).toEqual({ first: 3000, second: 3000 });
});

it('charges a monthly cost month by month, up to the end date', async () => {
  await recordMovement(phone, { animalIds: [secondId], reason: 'sale', date: '2027-02-01' });
  await insertLotCost(lotId, '2027-01-20', 1000, { seriesKind: 'monthly', seriesLength: 6 });

  expect(await getLotCostsByTag()).toEqual({ first: 2500, second: 500 });
});

it('gives one animal the same odd cent as the whole list does', async () => {
  await insertLotCost(lotId, '2027-01-20', 101);

  expect(await getLotCostsByTag()).toEqual({ first: 51, second: 50 });
  expect(await getLotCostsByTag({ animalId: secondId })).toEqual({ second: 50 });
});

it('leaves the cost of an empty lot unallocated', async () => {
  await insertLotCost(lotId, '2026-12-20', 900);

  expect(await listAnimalResults(phone, { endDate })).toMatchObject({ unallocatedCents: 900 });
});

it('gives an unsold animal an accumulated cost and no result', async () => {
  await insertLotCost(lotId, '2027-01-20', 2000);
  await insertEntry(phone, { amountCents: 500, ...createAnimalLink(firstId) });

  const { results } = await listAnimalResults(phone, { endDate, animalId: firstId });

  expect(results).toMatchObject([{ ownCostCents: 500, totalCostCents: 1500, resultCents: null }]);
});

it('counts the costs of a dead animal as a loss', async () => {
  await insertEntry(phone, { amountCents: 500, ...createAnimalLink(firstId) });
  await recordMovement(phone, { animalIds: [firstId], reason: 'death', date: '2027-03-12' });

  const { results } = await listAnimalResults(phone, { endDate });

  expect(results.find(({ animal }) => animal.tag === 'first').resultCents).toBe(-500);
});
