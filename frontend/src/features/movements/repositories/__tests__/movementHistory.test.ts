import { lotTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { deleteRow, insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listMovementEntries } from '../../services/listMovementEntries';
import { findMovementDetail } from '../detailRepository';
import { listMovements } from '../historyRepository';

let phone;
let fromLotId;
let toLotId;
let animalIds;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  fromLotId = await insertLot(phone, { name: 'Recria 2' });
  toLotId = await insertLot(phone, { name: 'Engorda 1' });
  animalIds = [await insertAnimal(phone, { lotId: fromLotId })];
});

it('lists movements newest first, without registrations', async () => {
  await insertMovements(phone, { animalIds, toLotId });
  await insertMovements(phone, { animalIds, reason: 'sale', date: '2027-03-10' });

  expect((await listMovements(phone, {})).items).toMatchObject([
    { reason: 'sale', fromLotName: 'Engorda 1' },
    { reason: 'transfer', fromLotName: 'Recria 2', toLotName: 'Engorda 1' },
  ]);
});

it('filters by the lot that the animals left', async () => {
  await insertMovements(phone, { animalIds, toLotId });
  await insertMovements(phone, { animalIds, reason: 'sale' });

  expect((await listMovements(phone, { lotId: fromLotId })).items).toMatchObject([
    { reason: 'transfer' },
  ]);
});

it('names no origin lot when only some of the animals came from it', async () => {
  await insertMovements(phone, { animalIds: [...animalIds, await insertAnimal(phone)], toLotId });

  expect((await listMovements(phone, {})).items).toMatchObject([
    { headCount: 2, fromLotName: null },
  ]);
});

it('pages through the movements of one date without a gap or a repeat', async () => {
  const movementIds = await Promise.all(
    range(45).map(() => insertMovements(phone, { animalIds, toLotId })),
  );

  const firstPage = await listMovements(phone, {});
  const secondPage = await listMovements(phone, {}, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    movementIds.flat().reverse(),
  );
});

it('keeps the name of a deleted lot in the detail', async () => {
  const [movementId] = await insertMovements(phone, { animalIds, toLotId });
  await deleteRow(phone, lotTable, fromLotId);

  expect((await findMovementDetail(phone, { movementId })).origins).toEqual([
    { lotName: 'Recria 2', paddockName: null },
  ]);
});

it('describes what a transfer changed in the timeline of an animal', async () => {
  await insertMovements(phone, { animalIds, toLotId, toPaddockId: await insertPaddock(phone) });

  expect(await listMovementEntries(phone, { animalId: animalIds[0] })).toMatchObject([
    { title: 'Cadastro', detail: 'Recria 2' },
    { title: 'Recria 2 para Engorda 1', detail: 'Para Pasto 1' },
  ]);
});
