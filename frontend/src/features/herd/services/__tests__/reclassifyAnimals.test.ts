import { beforeEach, expect, it } from 'vitest';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listAnimalsByIds } from '../../repositories/animalListRepository';
import { findSelectableRowByName } from '../../repositories/nameRepository';
import { reclassifyAnimals } from '../reclassifyAnimals';

let phone;
let animalIds;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  animalIds = [
    await insertAnimal(phone, { tag: '1', sex: 'M', category: 'bezerro' }),
    await insertAnimal(phone, { tag: '2', sex: 'F', category: 'bezerro' }),
  ];
});

it('gives a male category to the males only', async () => {
  await reclassifyAnimals(phone, { animalIds, classification: { category: 'garrote' } });

  expect(await listAnimalsByIds(phone, { animalIds })).toMatchObject([
    { category: 'garrote' },
    { category: 'bezerro' },
  ]);
});

it('gives a breed to both sexes', async () => {
  const { id: breedId } = await findSelectableRowByName(phone, 'breeds', 'Gir');

  await reclassifyAnimals(phone, { animalIds, classification: { breedId } });

  expect(await listAnimalsByIds(phone, { animalIds })).toMatchObject([
    { breedName: 'Gir' },
    { breedName: 'Gir' },
  ]);
});

it('counts no animal that already has the category', async () => {
  const classification = { category: 'bezerro' };

  expect(await reclassifyAnimals(phone, { animalIds, classification })).toBe(0);
});
