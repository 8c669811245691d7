import { beforeEach, expect, it } from 'vitest';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { UNASSIGNED } from '../animalQuery';
import { convertToBirthDateRange } from '../numberRange';
import { listAnimals } from '../repositories/animalListRepository';

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  await insertAnimal(phone, { tag: 'blank' });
});

async function listTags(filter) {
  return (await listAnimals(phone, { filter })).items.map(({ tag }) => tag);
}

it('matches the weights on and between the bounds', async () => {
  for (const weightKg of [449.5, 450, 500, 500.5]) {
    await insertAnimal(phone, { tag: String(weightKg), weightKg });
  }

  expect(await listTags({ minWeightKg: 450, maxWeightKg: 500 })).toEqual(['450', '500']);
});

it('leaves out an animal with no weight when the lower bound is zero', async () => {
  await insertAnimal(phone, { tag: 'weighed', weightKg: 300 });

  expect(await listTags({ minWeightKg: 0 })).toEqual(['weighed']);
});

it('matches the ages from 7 completed months to the day before 9', async () => {
  for (const birthDate of ['2026-06-15', '2026-06-16', '2026-08-15', '2026-08-16']) {
    await insertAnimal(phone, { tag: birthDate, birthDate });
  }

  expect(await listTags(convertToBirthDateRange({ min: 7, max: 8 }, '2027-03-15'))).toEqual([
    '2026-06-16',
    '2026-08-15',
  ]);
});

it('matches the animals that have no birth date', async () => {
  await insertAnimal(phone, { tag: 'dated', birthDate: '2026-06-15' });

  expect(await listTags({ birthDate: UNASSIGNED })).toEqual(['blank']);
});
