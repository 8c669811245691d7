import { animalTable, movementTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertRow,
  updateRow,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones, TEST_START_TIME } from '@dev/testing/testFarm.ts';

import { listOpenProblems } from '../repositories/problemRepository';
import { deleteReading } from '../services/deleteReading';
import { openReadingDraft } from '../services/drafts';
import { setProblemResolved } from '../services/problems';
import { recordReading } from '../services/recordReading';
import { submitReadingDraft } from '../services/submitReadingDraft';

let farm, phone, paddockId, lotId;

beforeEach(async () => {
  farm = await createTestFarm();
  phone = farm.phone;
  paddockId = await insertPaddock(phone);
  lotId = await insertLot(phone);
});

const reportWater = (status, context = phone) =>
  recordReading(context, { type: 'water', status, target: { paddockId } });
const reportTrough = (score) => recordReading(phone, { type: 'trough', score, target: { lotId } });
const reportLameAnimal = (animalId) =>
  recordReading(phone, { type: 'animal', status: 'lame', target: { animalId } });

it('lists repeated reports as one problem', async () => {
  await reportWater('leaking');
  farm.clock.advanceDays(2);
  const latestId = await reportWater('leaking');

  expect(await listOpenProblems(phone)).toMatchObject([
    { latestReading: { id: latestId }, reportCount: 2, firstDate: '2027-03-15' },
  ]);
});

it('lists the same status in two paddocks as two problems', async () => {
  await reportWater('leaking');
  paddockId = await insertPaddock(phone, { name: 'Pasto 2' });
  await reportWater('leaking');

  expect(await listOpenProblems(phone)).toHaveLength(2);
});

it('lists an urgent problem before a newer warning', async () => {
  await reportWater('dry');
  farm.clock.advanceDays(1);
  await reportWater('dirty');

  const problems = await listOpenProblems(phone);

  expect(problems.map((problem) => problem.latestReading.status)).toEqual(['dry', 'dirty']);
});

it('keeps a water problem open after a later good reading', async () => {
  await reportWater('leaking');
  await reportWater('ok');

  expect(await listOpenProblems(phone)).toHaveLength(1);
});

it('resolves every report of a problem', async () => {
  await reportWater('leaking');

  await setProblemResolved(phone, { readingId: await reportWater('leaking'), isResolved: true });

  expect(await listOpenProblems(phone)).toEqual([]);
});

it('reopens only the reports that were resolved together', async () => {
  await setProblemResolved(phone, { readingId: await reportWater('dry'), isResolved: true });
  farm.clock.advanceDays(30);
  await reportWater('dry');
  const readingId = await reportWater('dry');
  await setProblemResolved(phone, { readingId, isResolved: true });

  await setProblemResolved(phone, { readingId, isResolved: false });

  expect(await listOpenProblems(phone)).toMatchObject([{ reportCount: 2 }]);
});

it('keeps open a report that the resolving phone had not seen', async () => {
  const readingId = await reportWater('dry');
  await phone.sync();
  const fieldPhone = await farm.addPhone({ role: 'field' });
  await reportWater('dry', fieldPhone);
  await setProblemResolved(phone, { readingId, isResolved: true });

  await syncPhones(phone, fieldPhone);

  expect(await listOpenProblems(phone)).toMatchObject([{ reportCount: 1 }]);
});

it('resolves an empty trough when a reading finds feed in it', async () => {
  await reportTrough(0);
  await reportTrough(3);

  expect(await listOpenProblems(phone)).toEqual([]);
});

it('reopens an empty trough when the reading that resolved it is deleted', async () => {
  await reportTrough(0);

  await deleteReading(phone, { readingId: await reportTrough(3) });

  expect(await listOpenProblems(phone)).toHaveLength(1);
});

it.each([
  [0, 2, []],
  [2, 0, [{ reportCount: 2 }]],
  [2, 3, []],
])(
  'follows an edit from score %i to %i on the day after an empty trough',
  async (savedScore, score, expectedProblems) => {
    await reportTrough(0);
    farm.clock.advanceDays(1);
    const draft = await openReadingDraft(phone, { readingId: await reportTrough(savedScore) });

    await submitReadingDraft(phone, { ...draft, values: { ...draft.values, score } });

    expect(await listOpenProblems(phone)).toMatchObject(expectedProblems);
  },
);

it('leaves out a deleted report', async () => {
  await deleteReading(phone, { readingId: await reportWater('dry') });

  expect(await listOpenProblems(phone)).toEqual([]);
});

it('leaves out an animal that was sold', async () => {
  const animalId = await insertAnimal(phone);
  await reportLameAnimal(animalId);

  await insertRow(phone, movementTable, {
    animalIds: [animalId],
    reason: 'sale',
    date: '2027-03-15',
    recordedAt: TEST_START_TIME,
  });

  expect(await listOpenProblems(phone)).toEqual([]);
});

it('joins the reports of merged duplicates', async () => {
  const survivorId = await insertAnimal(phone);
  const duplicateId = await insertAnimal(phone);
  await reportLameAnimal(survivorId);
  await reportLameAnimal(duplicateId);

  await updateRow(phone, animalTable, duplicateId, { mergedIntoId: survivorId });

  expect(await listOpenProblems(phone)).toMatchObject([
    { reportCount: 2, latestReading: { animalId: survivorId } },
  ]);
});
