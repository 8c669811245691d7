import { expect, it } from 'vitest';

import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listMovementEntries } from '../listMovementEntries';

it('lists no transfer for the second registration of a merged animal', async () => {
  const { phone } = await createTestFarm();
  const animalId = await insertAnimal(phone);
  await mergeAnimals(phone, { idPairs: [[animalId, await insertAnimal(phone)]] });

  expect(await listMovementEntries(phone, { animalId })).toMatchObject([{ title: 'Cadastro' }]);
});
