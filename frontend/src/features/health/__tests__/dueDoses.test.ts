import { beforeEach, expect, it } from 'vitest';

import { insertAnimal, insertSoldAnimal } from '@dev/testing/herdFixtures.ts';
import { insertProduct } from '@dev/testing/husbandryFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listDueDoses } from '../repositories/dueDoseRepository';
import { cancelScheduledDose, recordTreatment } from '../services/treatments';

const TODAY = '2027-03-15';
let phone, productId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  productId = await insertProduct(phone);
});

function scheduleDose(animalIds, nextDoseDate = '2027-02-05') {
  return recordTreatment(phone, {
    productId,
    date: '2027-01-05',
    nextDoseDate,
    target: { animalIds },
  });
}

async function listDueAnimalIds() {
  return (await listDueDoses(phone, { today: TODAY })).flatMap(({ animalIds }) => animalIds);
}

it.each([
  ['2027-02-05', 1],
  ['2027-04-14', 1],
  ['2027-04-15', 0],
])('lists for a dose due on %s %i animals', async (dueDate, expectedCount) => {
  await scheduleDose([await insertAnimal(phone)], dueDate);

  expect(await listDueAnimalIds()).toHaveLength(expectedCount);
});

it('keeps a dose due only for the active animals that have not had it', async () => {
  const [treatedId, missedId] = [await insertAnimal(phone), await insertAnimal(phone)];
  await scheduleDose([treatedId, missedId, await insertSoldAnimal(phone)]);

  await recordTreatment(phone, { productId, date: TODAY, target: { animalIds: [treatedId] } });

  expect(await listDueAnimalIds()).toEqual([missedId]);
});

it('drops a cancelled dose', async () => {
  await scheduleDose([await insertAnimal(phone)]);

  await cancelScheduledDose(phone, { productId, dueDate: '2027-02-05' });

  expect(await listDueAnimalIds()).toEqual([]);
});

it.each([
  ['F', '2026-12-16', 0],
  ['F', '2026-12-15', 1],
  ['F', '2026-06-16', 1],
  ['F', '2026-06-15', 0],
  ['M', '2026-10-01', 0],
])(
  'lists for brucellosis a calf of sex %s born on %s %i times',
  async (sex, birthDate, expectedCount) => {
    await insertAnimal(phone, { sex, birthDate, category: 'bezerro' });

    expect(await listDueAnimalIds()).toHaveLength(expectedCount);
  },
);

it.each([
  ['brucellosisVaccine', 0],
  ['vaccine', 1],
])('lists for brucellosis a female that had a %s %i times', async (kind, expectedCount) => {
  const calfId = await insertAnimal(phone, {
    sex: 'F',
    birthDate: '2026-10-01',
    category: 'bezerro',
  });
  const vaccineId = await insertProduct(phone, { kind });

  await recordTreatment(phone, {
    productId: vaccineId,
    date: TODAY,
    target: { animalIds: [calfId] },
  });

  expect(await listDueAnimalIds()).toHaveLength(expectedCount);
});
