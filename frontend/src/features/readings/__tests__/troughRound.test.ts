import { beforeEach, expect, it } from 'vitest';

import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertSoldAnimal,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getTroughRound } from '../repositories/troughRoundRepository';
import { recordReading } from '../services/recordReading';

const today = '2027-03-15';
let phone, lotId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  lotId = await insertLot(phone, { name: 'Recria 2' });
  await insertAnimal(phone, { lotId, paddockId: await insertPaddock(phone, { name: 'Pasto 1' }) });
});

it('completes a lot whose trough was read today', async () => {
  await recordReading(phone, { type: 'trough', score: 2, target: { lotId } });

  expect(await getTroughRound(phone, { today })).toMatchObject({
    pending: [],
    completed: [{ lotName: 'Recria 2', paddockName: 'Pasto 1', score: 2 }],
  });
});

it('lists the lot as pending on the next day, with its last score', async () => {
  await recordReading(phone, { type: 'trough', score: 2, target: { lotId } });

  const { pending } = await getTroughRound(phone, { today: '2027-03-16' });

  expect(pending).toMatchObject([{ score: 2, date: '2027-03-15' }]);
});

it('leaves out a lot with no active animal', async () => {
  await insertSoldAnimal(phone, { lotId: await insertLot(phone, { name: 'Engorda 1' }) });

  expect((await getTroughRound(phone, { today })).pending).toMatchObject([{ lotName: 'Recria 2' }]);
});

it('gives no paddock to a lot that is in two', async () => {
  await insertAnimal(phone, { lotId, paddockId: await insertPaddock(phone, { name: 'Pasto 2' }) });

  expect((await getTroughRound(phone, { today })).pending).toMatchObject([{ paddockId: null }]);
});
