import { animalTable, breedTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';
import {
  insertBreedingEvents,
  insertCow,
  readReportFigures,
} from '@dev/testing/husbandryFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { expectedCalvingsReport } from '../reports/expectedCalvings';
import { pregnancyRateReport } from '../reports/pregnancyRate';
import { listAnimalBreedingEvents } from '../repositories/eventRepository';
import { findFemale } from '../repositories/femaleRepository';
import { setCheckResult } from '../services/pregnancyChecks';
import { recordCalving } from '../services/recordCalving';

const TODAY = '2027-03-15';
const SERVICE = { kind: 'insemination', date: '2027-01-01' };
const POSITIVE_CHECK = { kind: 'pregnancyCheck', date: '2027-03-01', isPregnant: true };
const CALF = { sex: 'F', tag: '77' };
let phone, addPhone, lotId, cowId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  lotId = await insertLot(phone);
  cowId = await insertCow(phone, { lotId });
});

function findState(animalId) {
  return findFemale(phone, { animalId, date: TODAY });
}

it.each([
  ['Nelore', '2027-10-20'],
  ['Angus', '2027-10-11'],
])('expects a %s served on 2027-01-01 to calve on %s', async (breedName, expectedCalvingDate) => {
  const breed = (await listRows(phone, breedTable)).find(({ name }) => name === breedName);
  const animalId = await insertCow(phone, { breedId: breed.id });

  await insertBreedingEvents(phone, animalId, SERVICE, POSITIVE_CHECK);

  expect(await findState(animalId)).toMatchObject({ expectedCalvingDate });
});

it('refuses an event for a male', async () => {
  const steerId = await insertAnimal(phone);

  await expect(insertBreedingEvents(phone, steerId, SERVICE)).rejects.toMatchObject({
    code: 'animal_is_male',
  });
});

it('refuses a future date', async () => {
  const event = { ...SERVICE, date: '2027-03-16' };

  await expect(insertBreedingEvents(phone, cowId, event)).rejects.toMatchObject({
    code: 'date_in_future',
  });
});

it.each(['tech', 'field'])('syncs the calf of a calving from the role %s', async (role) => {
  await phone.sync();
  const memberPhone = await addPhone({ role });

  await recordCalving(memberPhone, {
    damId: cowId,
    date: TODAY,
    calves: [{ ...CALF, weightKg: 32 }],
  });
  await syncPhones(memberPhone, phone);

  expect(await findAnimalByTag(phone, '77')).toMatchObject({
    lotId,
    birthDate: TODAY,
    lastWeightKg: 32,
  });
});

it('gives untagged twins different provisional tags', async () => {
  const twin = { ...CALF, tag: null };

  await recordCalving(phone, { damId: cowId, date: TODAY, calves: [twin, twin] });

  const calves = (await listRows(phone, animalTable)).filter(({ damId }) => damId === cowId);
  expect(new Set(calves.map(({ tag }) => tag)).size).toBe(2);
});

it('refuses twins with one tag', async () => {
  const calving = recordCalving(phone, { damId: cowId, date: TODAY, calves: [CALF, CALF] });

  await expect(calving).rejects.toMatchObject({ code: 'tag_in_use' });
});

it('refuses a calving that is already recorded', async () => {
  await recordCalving(phone, { damId: cowId, date: '2027-03-14', calves: [] });

  const calving = recordCalving(phone, { damId: cowId, date: TODAY, calves: [CALF] });

  await expect(calving).rejects.toMatchObject({ code: 'calving_exists' });
});

it('refuses the repeat of a calving that is not her last', async () => {
  await recordCalving(phone, { damId: cowId, date: '2026-03-01', calves: [] });
  await recordCalving(phone, { damId: cowId, date: TODAY, calves: [] });

  const calving = recordCalving(phone, { damId: cowId, date: '2026-03-02', calves: [CALF] });

  await expect(calving).rejects.toMatchObject({ code: 'calving_exists' });
});

it('ends a pregnancy when a calf is registered with its dam', async () => {
  await insertBreedingEvents(phone, cowId, POSITIVE_CHECK);

  await insertAnimal(phone, { category: 'bezerro', damId: cowId, birthDate: '2027-03-10' });

  expect(await findState(cowId)).toMatchObject({
    breedingStatus: 'calved',
    lastCalvingDate: '2027-03-10',
  });
});

it.each([
  [false, [{ isPregnant: false, pregnancyDays: null }]],
  [null, []],
])("replaces the day's positive check with the result %s", async (isPregnant, expectedEvents) => {
  await setCheckResult(phone, {
    animalId: cowId,
    date: TODAY,
    isPregnant: true,
    pregnancyDays: 60,
  });

  await setCheckResult(phone, { animalId: cowId, date: TODAY, isPregnant });

  expect(await listAnimalBreedingEvents(phone, cowId)).toMatchObject(expectedEvents);
});

it("reports a lot's pregnancy rate by each female's last check", async () => {
  const negativeCheck = { ...POSITIVE_CHECK, date: '2027-01-15', isPregnant: false };
  await insertBreedingEvents(phone, cowId, negativeCheck, POSITIVE_CHECK);
  await insertBreedingEvents(phone, await insertCow(phone, { lotId }), negativeCheck);
  await insertBreedingEvents(phone, await insertCow(phone), negativeCheck);

  expect(await readReportFigures(phone, pregnancyRateReport, { lotId })).toEqual({
    'Taxa de prenhez': 0.5,
    Examinadas: 2,
    Prenhas: 1,
    Vazias: 1,
  });
});

it('reports the calvings of confirmed pregnancies only', async () => {
  await insertBreedingEvents(phone, cowId, { ...POSITIVE_CHECK, pregnancyDays: 260 });
  await insertBreedingEvents(phone, await insertCow(phone), POSITIVE_CHECK);
  await insertBreedingEvents(phone, await insertCow(phone), SERVICE);

  expect(await readReportFigures(phone, expectedCalvingsReport)).toEqual({
    'Matrizes prenhas': 2,
    'Próximos 30 dias': 1,
    'Passaram da data': 0,
  });
});
