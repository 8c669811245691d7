import { beforeEach, expect, it } from 'vitest';

import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertSoldAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { importContent } from './importContent';

const STEER = { tag: '12', category: 'boi', birthDate: '2023-05-20', entryDate: '2025-01-01' };

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

it.each([
  ['another category', 'brinco;categoria\n12;Garrote'],
  ['another birth date', 'brinco;categoria;nascimento\n12;Boi;01/01/2025'],
  ['a current weight', 'brinco;categoria;peso\n12;Boi;300'],
  ['a later entry', 'brinco;categoria;data entrada\n12;Boi;01/02/2027'],
])('rejects the tag of a sold animal in a row with %s', async (_difference, content) => {
  await insertSoldAnimal(phone, STEER, '2026-06-10');

  const { rows } = await importContent(phone, content);

  expect(rows).toMatchObject([{ errorCode: 'tag_retired' }]);
});

it('leaves a sold animal unchanged by a row that agrees with it', async () => {
  await insertSoldAnimal(phone, STEER, '2026-06-10');

  const { rows } = await importContent(phone, 'brinco;categoria\n12;Boi');

  expect(rows).toMatchObject([{ outcome: 'unchanged' }]);
});

it.each([
  ['007', '7'],
  ['1234', '1.234'],
  ['1234', '1,234'],
  ['1.234', '1234'],
])('does not register %s again when the file spells it %s', async (storedTag, fileTag) => {
  await insertAnimal(phone, { ...STEER, tag: storedTag });

  const { rows } = await importContent(phone, `brinco;categoria\n${fileTag};Boi`);

  expect(rows).toMatchObject([{ errorCode: 'tag_reformatted', parameters: { value: storedTag } }]);
});

it('keeps a known birth date when the sheet has only the year', async () => {
  await insertAnimal(phone, STEER);

  await importContent(phone, 'brinco;nascimento\n12;2023');

  expect((await findAnimalByTag(phone, '12')).birthDate).toBe('2023-05-20');
});
