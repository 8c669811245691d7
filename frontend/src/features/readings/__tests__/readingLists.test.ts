import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listReadings, listRecentTroughScores } from '../repositories/readingRepository';
import { recordReading } from '../services/recordReading';
import { READING_MAP_SOURCE, READING_TIMELINE_SOURCE } from '../sources';

let clock, phone, lotId, paddockId;

beforeEach(async () => {
  ({ clock, phone } = await createTestFarm());
  lotId = await insertLot(phone);
  paddockId = await insertPaddock(phone);
});

const recordTrough = (score) => recordReading(phone, { type: 'trough', score, target: { lotId } });

it.each([
  ['type', () => ({ type: 'trough' }), 'trough'],
  ['lot', () => ({ lotId }), 'trough'],
  ['no lot', () => ({ lotId: 'unassigned' }), 'water'],
  ['paddock', () => ({ paddockId }), 'water'],
  ['period', () => ({ startDate: '2027-03-16' }), 'water'],
  ['open problem', () => ({ problemState: 'open' }), 'water'],
])('filters by %s', async (_name, createFilter, expectedType) => {
  await recordTrough(2);
  clock.advanceDays(1);
  await recordReading(phone, { type: 'water', status: 'dry', target: { paddockId } });

  const { items } = await listReadings(phone, { filter: createFilter() }, null);

  expect(items).toMatchObject([{ type: expectedType }]);
});

it('pages through readings of one instant with no gap or repeat', async () => {
  const readingIds = await Promise.all(range(60).map(() => recordTrough(2)));

  const firstPage = await listReadings(phone, { filter: {} }, null);
  const lastPage = await listReadings(phone, { filter: {} }, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(readingIds.reverse());
});

it('lists the last trough score of each of the three latest dates', async () => {
  for (const scores of [[4], [2], [3, 0], [1]]) {
    clock.advanceDays(1);
    for (const score of scores) {
      clock.advanceMinutes(1);
      await recordTrough(score);
    }
  }

  expect(await listRecentTroughScores(phone, { subjectId: lotId })).toEqual([2, 0, 1]);
});

it('adds a reading to the timeline of its animal', async () => {
  const animalId = await insertAnimal(phone, { paddockId });
  await recordReading(phone, { type: 'animal', status: 'lame', target: { animalId } });

  expect(await READING_TIMELINE_SOURCE.listEntries(phone, { animalId })).toMatchObject([
    { title: 'Animal mancando', detail: 'Pasto 1', date: '2027-03-15' },
  ]);
});

it('maps an old open problem, and not an old routine reading', async () => {
  const fix = { latitude: -20, longitude: -50, accuracyM: 5 };
  await recordReading(phone, { type: 'water', status: 'dry', target: { paddockId }, fix });
  await recordReading(phone, { type: 'trough', score: 2, target: { lotId }, fix });
  clock.advanceDays(7);

  expect(await READING_MAP_SOURCE.listPoints(phone)).toMatchObject([
    { title: 'Bebedouro seco', latitude: -20, longitude: -50 },
  ]);
});
