import { beforeEach, expect, it } from 'vitest';

import { registerAnimalBatch } from '@/features/herd/services/registerAnimalBatch';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { insertBreedingEvents, insertCow } from '@dev/testing/husbandryFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { countFemalesByStatus, listFemalePage } from '../services/femaleList';
import { getCheckProgress } from '../services/pregnancyChecks';
import { reviewSelection } from '../services/reviewSelection';

const date = '2027-03-15';
const POSITIVE_CHECK = { kind: 'pregnancyCheck', date, isPregnant: true };
let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

async function listTags(args = {}, cursor = null) {
  const { items } = await listFemalePage(phone, { date, lotId: null, ...args }, cursor);
  return items.map(({ tag }) => tag);
}

it('continues on the second page after the first 50 females', async () => {
  await registerAnimalBatch(phone, { headCount: 52, firstTag: '1', sex: 'F', category: 'vaca' });

  const { nextCursor } = await listFemalePage(phone, { date, lotId: null });

  expect(await listTags({}, nextCursor)).toEqual(['51', '52']);
});

it('lists a calf only when she is a year old or was served', async () => {
  await insertCow(phone, { tag: '1', category: 'bezerro' });
  await insertCow(phone, { tag: '2', category: 'bezerro', birthDate: '2024-12-01' });
  const servedId = await insertCow(phone, { tag: '3', category: 'bezerro' });
  await insertBreedingEvents(phone, servedId, { kind: 'insemination', date });

  expect(await listTags()).toEqual(['2', '3']);
});

it('finds a female by her name, ignoring accents', async () => {
  await insertCow(phone, { tag: '1', name: 'Pérola' });
  await insertCow(phone, { tag: '2' });

  expect(await listTags({ searchText: 'perola' })).toEqual(['1']);
});

it('lists the pregnant females by expected calving', async () => {
  for (const [tag, pregnancyDays] of [
    ['1', null],
    ['2', 60],
    ['3', 180],
  ]) {
    await insertBreedingEvents(phone, await insertCow(phone, { tag }), {
      ...POSITIVE_CHECK,
      pregnancyDays,
    });
  }
  await insertCow(phone, { tag: '4' });

  expect(await listTags({ status: 'pregnant' })).toEqual(['3', '2', '1']);
});

it('counts a female with no event in the total only', async () => {
  await insertBreedingEvents(phone, await insertCow(phone), POSITIVE_CHECK);
  await insertCow(phone);

  expect(await countFemalesByStatus(phone, { date, lotId: null })).toEqual({
    femaleCount: 2,
    countsByStatus: { pregnant: 1 },
  });
});

it("counts only the lot's females in the progress of a check", async () => {
  const lotId = await insertLot(phone);
  await insertBreedingEvents(phone, await insertCow(phone, { lotId }), POSITIVE_CHECK);
  await insertCow(phone, { lotId });
  await insertBreedingEvents(phone, await insertCow(phone), POSITIVE_CHECK);

  expect(await getCheckProgress(phone, { date, lotId })).toEqual({
    femaleCount: 2,
    checkedCount: 1,
    pregnantCount: 1,
  });
});

it.each([
  ['naturalService', { eligibleCount: 1, nonBreedingCount: 1, pregnantCount: 1 }],
  ['weaning', { eligibleCount: 2, nonBreedingCount: 1, pregnantCount: 0 }],
])('reviews a %s of a cow, a pregnant cow and a calf', async (kind, expectedCounts) => {
  const pregnantId = await insertCow(phone);
  await insertBreedingEvents(phone, pregnantId, POSITIVE_CHECK);
  const animalIds = [
    await insertCow(phone),
    pregnantId,
    await insertCow(phone, { category: 'bezerro' }),
  ];

  const { eligibleIds, ...counts } = await reviewSelection(phone, { animalIds, kind, date });

  expect({ ...counts, eligibleCount: eligibleIds.length }).toEqual(expectedCounts);
});
