import { beforeEach, expect, it } from 'vitest';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listAnimalsByIds } from '../../repositories/animalListRepository';
import { registerAnimalBatch } from '../registerAnimalBatch';
import { replaceProvisionalTags } from '../replaceProvisionalTags';

let phone;
let untaggedIds;
let taggedId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  untaggedIds = await registerAnimalBatch(phone, {
    firstTag: null,
    headCount: 2,
    sex: 'M',
    category: 'boi',
  });
  taggedId = await insertAnimal(phone, { tag: '502' });
});

it('numbers only the animals that have a provisional tag', async () => {
  const animalIds = [taggedId, ...untaggedIds];

  await replaceProvisionalTags(phone, { animalIds, firstTag: '099' });

  expect(await listAnimalsByIds(phone, { animalIds })).toMatchObject([
    { id: untaggedIds[0], tag: '099' },
    { id: untaggedIds[1], tag: '100' },
    { id: taggedId, tag: '502' },
  ]);
});

it('refuses a range that reaches a tag in use', async () => {
  await expect(
    replaceProvisionalTags(phone, { animalIds: untaggedIds, firstTag: '501' }),
  ).rejects.toMatchObject({ code: 'tag_in_use' });
});

it('refuses a selection with no provisional tag', async () => {
  await expect(
    replaceProvisionalTags(phone, { animalIds: [taggedId], firstTag: '1' }),
  ).rejects.toMatchObject({ code: 'provisional_tags_missing' });
});
