import { movementTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { HERD_DESCRIBERS } from '@/features/herd/describers';
import { listAnimals } from '@/features/herd/repositories/animalListRepository';
import { listDuplicatePairs } from '@/features/herd/repositories/duplicateRepository';
import { deleteAnimals } from '@/features/herd/services/deleteAnimals';
import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { undoMovements } from '@/features/movements/services/undoMovements';
import { describeOutbox } from '@/features/sync/services/describeOutbox';
import { insertWeighing } from '@dev/testing/herdFixtures.ts';
import { insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { importContent } from './importContent';

const REGISTER = 'brinco;categoria;lote\n1;Boi;Engorda\n2;Boi;Engorda';

let farm;
let phone;

beforeEach(async () => {
  farm = await createTestFarm();
  ({ phone } = farm);
});

async function listHerd() {
  return (await listAnimals(phone, { filter: {} })).items;
}

async function importFirstAnimal() {
  await importContent(phone, REGISTER);
  return (await listHerd())[0].id;
}

it('registers the animals of one lot together, 50 to a movement', async () => {
  const lines = range(52).map((index) => `${index};Boi;${index === 7 ? 'Recria' : 'Engorda'}`);

  await importContent(phone, ['brinco;categoria;lote', ...lines].join('\n'));

  const movements = await listRows(phone, movementTable);
  expect(movements.map(({ animalIds }) => animalIds.length)).toEqual([50, 1, 1]);
});

it('creates only the deleted animal when the file is imported again', async () => {
  await deleteAnimals(phone, { animalIds: [await importFirstAnimal()] });

  const { rows } = await importContent(phone, REGISTER);

  expect(rows).toMatchObject([{ outcome: 'created' }, { outcome: 'unchanged' }]);
});

it('backdates the entry of only the animal with an earlier weighing', async () => {
  await insertWeighing(phone, await importFirstAnimal(), '2027-01-10', 400);

  expect(await listHerd()).toMatchObject([
    { entryDate: '2027-01-10' },
    { entryDate: '2027-03-15' },
  ]);
});

it('keeps an imported animal when its purchase is undone with its animals', async () => {
  const animalIds = [await importFirstAnimal()];
  const movementIds = await insertMovements(phone, { animalIds, reason: 'purchase' });

  await undoMovements(phone, { movementIds, deletesAnimals: true });

  expect(await listHerd()).toMatchObject([{ tag: '1' }, { tag: '2' }]);
});

it('leaves one animal a tag after merging the imports of two offline phones', async () => {
  const otherPhone = await farm.addPhone();
  await importContent(phone, REGISTER);
  await importContent(otherPhone, REGISTER);
  await syncPhones(phone, otherPhone);
  const pairs = await listDuplicatePairs(phone);

  await mergeAnimals(phone, {
    idPairs: pairs.map(({ original, duplicate }) => [original.id, duplicate.id]),
  });

  expect(await listHerd()).toMatchObject([
    { tag: '1', lotName: 'Engorda' },
    { tag: '2', lotName: 'Engorda' },
  ]);
});

it('lists a registration that the server refused with its head count', async () => {
  const managerPhone = await farm.addPhone({ role: 'manager' });
  await importContent(managerPhone, 'brinco;categoria\n1;Boi\n2;Boi');
  farm.server.setMember(phone.farmId, { id: managerPhone.userId, name: 'manager' }, 'finance');

  await managerPhone.sync();

  expect(await describeOutbox(managerPhone, HERD_DESCRIBERS, 'failed')).toMatchObject([
    { summary: expect.stringContaining('2 animais') },
  ]);
});
