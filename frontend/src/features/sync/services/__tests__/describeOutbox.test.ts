import { expect, it } from 'vitest';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { HERD_DESCRIBERS } from '@/features/herd/describers';
import { deleteAnimals } from '@/features/herd/services/deleteAnimals';

import { describeOutbox } from '../describeOutbox';

it.each([
  [['1'], 'Brinco 1'],
  [['1', '2', '3'], 'Brinco 1 · e mais 2'],
])('describes the deletion of the tags %j', async (tags, summary) => {
  const { phone } = await createTestFarm();
  const animalIds = await Promise.all(tags.map((tag) => insertAnimal(phone, { tag })));
  await phone.sync();

  await deleteAnimals(phone, { animalIds });

  expect(await describeOutbox(phone, HERD_DESCRIBERS, 'pending')).toMatchObject([{ summary }]);
});
