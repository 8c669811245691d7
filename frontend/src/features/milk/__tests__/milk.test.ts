import { animalTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { recordTreatment } from '@/features/health/services/treatments';
import { listConflicts } from '@/sync/conflicts';
import { insertLot, updateRow } from '@dev/testing/herdFixtures.ts';
import {
  insertBreedingEvents,
  insertCow,
  insertProduct,
  readReportFigures,
} from '@dev/testing/husbandryFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { milkByCowReport } from '../reports/milkByCow';
import { milkByDayReport } from '../reports/milkByDay';
import { getMilkDay } from '../services/getMilkDay';
import { findLactation } from '../services/lactation';
import { listMilkingCows } from '../services/listMilkingCows';
import { recordMilking, recordTankTotal } from '../services/recordMilk';

const date = '2027-03-15';
let phone, addPhone, lotId, animalId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  lotId = await insertLot(phone, { purpose: 'leite' });
  animalId = await insertCow(phone, { tag: '1', lotId });
  await phone.sync();
});

function milkCow(volumeLitres, fields = {}, context = phone) {
  return recordMilking(context, { animalId, date, shift: 'morning', volumeLitres, ...fields });
}

it('keeps one of two offline entries of a milking, and lists the other as a conflict', async () => {
  const workerPhone = await addPhone({ role: 'field' });
  await milkCow(12);
  await milkCow(13, {}, workerPhone);

  await syncPhones(phone, workerPhone);

  expect(await getMilkDay(workerPhone, { date })).toMatchObject({ measuredLitres: 12 });
  expect(await listConflicts(workerPhone)).toMatchObject([
    { discardedValues: { volumeLitres: 13 } },
  ]);
});

it("counts once a day's tank that two offline phones entered", async () => {
  const vetPhone = await addPhone({ role: 'tech' });
  await recordTankTotal(phone, { date, volumeLitres: 500 });
  await recordTankTotal(vetPhone, { date, volumeLitres: 500 });

  await syncPhones(vetPhone, phone);

  expect(await readReportFigures(phone, milkByDayReport)).toMatchObject({
    'Leite no período': 500,
  });
});

it('counts once a milking entered for two merged duplicates', async () => {
  const duplicateId = await insertCow(phone, { lotId });
  await milkCow(12);
  await milkCow(12, { animalId: duplicateId });

  await updateRow(phone, animalTable, duplicateId, { mergedIntoId: animalId });

  expect(await getMilkDay(phone, { date })).toMatchObject({ measuredLitres: 12 });
});

it.each([
  [[12, 14], 14],
  [[12, null], null],
  [[12, null, 9], 9],
])('turns the entries %j of one milking into %s', async (volumes, measuredLitres) => {
  for (const volumeLitres of volumes) {
    await milkCow(volumeLitres);
  }

  expect(await getMilkDay(phone, { date })).toMatchObject({ measuredLitres });
});

it.each([
  [{ volumeLitres: 60.1 }, 'milking_volume_out_of_range'],
  [{ volumeLitres: -1 }, 'milking_volume_out_of_range'],
  [{ date: '2027-03-16' }, 'date_in_future'],
])('refuses %j with %s', async (fields, code) => {
  await expect(milkCow(12, fields)).rejects.toMatchObject({ code });
});

it('lists only the females of dairy lots that are in milk', async () => {
  const calvedHeiferId = await insertCow(phone, { tag: '2', category: 'novilha', lotId });
  await insertBreedingEvents(phone, calvedHeiferId, { kind: 'calving', date: '2027-03-05' });
  await insertBreedingEvents(phone, await insertCow(phone, { lotId }), { kind: 'dryOff', date });
  await insertCow(phone, { category: 'novilha', lotId });
  await insertCow(phone);

  const cows = await listMilkingCows(phone, { date });

  expect(cows).toMatchObject([
    { tag: '1', daysInMilk: null },
    { tag: '2', daysInMilk: 10 },
  ]);
});

it('marks a cow whose milk is in withdrawal', async () => {
  const productId = await insertProduct(phone, { meatWithdrawalDays: 0, milkWithdrawalDays: 4 });

  await recordTreatment(phone, { productId, date: '2027-03-11', target: { lotId } });

  expect(await listMilkingCows(phone, { date })).toMatchObject([{ milkEndDate: '2027-03-15' }]);
});

it('charts the daily sums since the last calving', async () => {
  await milkCow(5, { date: '2026-12-01' });
  await insertBreedingEvents(phone, animalId, { kind: 'calving', date: '2027-03-01' });
  await milkCow(12);
  await milkCow(8.5, { shift: 'afternoon' });

  const { dailyVolumes } = await findLactation(phone, { animalId, date });

  expect(dailyVolumes).toEqual([{ date, volumeLitres: 20.5 }]);
});

it("reports a day's tank, or the sum of its cows when it has none", async () => {
  await recordTankTotal(phone, { date, volumeLitres: 100 });
  await milkCow(12);
  await milkCow(20, { date: '2027-03-14' });

  expect(await readReportFigures(phone, milkByDayReport)).toEqual({
    'Leite no período': 120,
    'Média por dia': 60,
    'Média por vaca': 16,
  });
});

it('leaves today out of the daily mean until its tank is entered', async () => {
  await recordTankTotal(phone, { date: '2027-03-14', volumeLitres: 400 });
  await milkCow(12);

  expect(await readReportFigures(phone, milkByDayReport)).toMatchObject({ 'Média por dia': 400 });
});

it("leaves a half-entered day out of a cow's mean, and keeps it in her total", async () => {
  await milkCow(12);
  await milkCow(8, { shift: 'afternoon' });
  await milkCow(10, { date: '2027-03-01' });

  expect(await readReportFigures(phone, milkByCowReport)).toEqual({
    'Média por vaca': 20,
    'Vacas medidas': 1,
    'Total medido': 30,
  });
});

/** Enters 10 L for each milking, on consecutive dates from 1 March. */
async function milkCowDaily(milkingCounts) {
  for (const [dayIndex, milkingCount] of milkingCounts.entries()) {
    for (const shift of ['morning', 'afternoon'].slice(0, milkingCount)) {
      await milkCow(10, { date: `2027-03-0${dayIndex + 1}`, shift });
    }
  }
}

it.each([
  ['a last day with one milking', [2, 1], [20]],
  ['two days with a missed milking', [2, 2, 1, 1, 2, 2], [20, 20, 20, 20]],
  ['a change to one milking a day', [2, 2, 1, 1, 1, 1], [20, 20, 10, 10, 10, 10]],
])('charts the complete days of %s', async (_title, milkingCounts, expectedLitres) => {
  await milkCowDaily(milkingCounts);

  const { dailyVolumes } = await findLactation(phone, { animalId, date });

  expect(dailyVolumes.map(({ volumeLitres }) => volumeLitres)).toEqual(expectedLitres);
});

it("leaves a half-entered day out of the farm's means", async () => {
  await milkCowDaily([2, 1]);

  expect(await readReportFigures(phone, milkByDayReport)).toEqual({
    'Leite no período': 30,
    'Média por dia': 20,
    'Média por vaca': 20,
  });
});

it('has no mean for a period whose only day is half entered', async () => {
  await milkCowDaily([2, 1]);
  const period = { startDate: '2027-03-02', endDate: '2027-03-02' };

  const figures = await readReportFigures(phone, milkByCowReport, { period });

  expect(figures).toMatchObject({ 'Média por vaca': null });
});

it('averages each shift over the cows measured in it', async () => {
  await milkCow(12);
  await milkCow(16, { animalId: await insertCow(phone, { lotId }) });
  await milkCow(8, { shift: 'afternoon' });

  expect((await getMilkDay(phone, { date })).shifts).toMatchObject({
    morning: { meanLitres: 14 },
    afternoon: { meanLitres: 8 },
    night: { meanLitres: null },
  });
});
