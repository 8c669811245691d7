import { beforeEach, describe, expect, it } from 'vitest';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { findReading } from '../repositories/readingRepository';
import { recordReading } from '../services/recordReading';

const POLYGON = [
  [-20, -50],
  [-20, -49.99],
  [-20.01, -49.99],
  [-20.01, -50],
];
const FIX = { latitude: -20.005, longitude: -49.995, accuracyM: 8 };

let farm, phone, mappedPaddockId, otherPaddockId, otherLotId, otherAnimalId;

beforeEach(async () => {
  farm = await createTestFarm();
  phone = farm.phone;
  mappedPaddockId = await insertPaddock(phone, { name: 'Pasto 5', polygon: POLYGON });
  await insertAnimal(phone, {
    lotId: await insertLot(phone, { name: 'Recria' }),
    paddockId: mappedPaddockId,
  });
  otherPaddockId = await insertPaddock(phone, { name: 'Pasto 9' });
  otherLotId = await insertLot(phone, { name: 'Engorda' });
  otherAnimalId = await insertAnimal(phone, { lotId: otherLotId, paddockId: otherPaddockId });
});

async function recordAndRead(input) {
  const readingId = await recordReading(phone, { type: 'water', status: 'ok', ...input });
  return findReading(phone, { readingId });
}

describe('automatic linking', () => {
  it('links the paddock at the GPS fix and its only lot', async () => {
    expect(await recordAndRead({ fix: FIX })).toMatchObject({
      paddockName: 'Pasto 5',
      lotName: 'Recria',
      lat: -20.005,
    });
  });

  it('links no lot when the paddock holds two', async () => {
    await insertAnimal(phone, { lotId: otherLotId, paddockId: mappedPaddockId });

    expect(await recordAndRead({ fix: FIX })).toMatchObject({
      paddockName: 'Pasto 5',
      lotName: null,
    });
  });

  it('prefers the lot and paddock of the animal to the GPS fix', async () => {
    const reading = await recordAndRead({
      type: 'animal',
      target: { animalId: otherAnimalId },
      fix: FIX,
    });

    expect(reading).toMatchObject({ paddockName: 'Pasto 9', lotName: 'Engorda' });
  });

  it('links the paddock of the chosen lot without GPS', async () => {
    expect(await recordAndRead({ target: { lotId: otherLotId } })).toMatchObject({
      paddockName: 'Pasto 9',
    });
  });

  it('prefers the paddock of the chosen lot to the GPS fix', async () => {
    expect(await recordAndRead({ target: { lotId: otherLotId }, fix: FIX })).toMatchObject({
      paddockName: 'Pasto 9',
    });
  });

  it('keeps a chosen paddock over the GPS fix', async () => {
    const reading = await recordAndRead({ target: { paddockId: otherPaddockId }, fix: FIX });

    expect(reading).toMatchObject({ paddockName: 'Pasto 9', lotName: 'Engorda' });
  });

  it('links no lot when the user chose none', async () => {
    expect(await recordAndRead({ target: { lotId: null }, fix: FIX })).toMatchObject({
      lotName: null,
    });
  });

  it('uses a scanned animal only for its lot in a water reading', async () => {
    const reading = await recordAndRead({ target: { animalId: otherAnimalId } });

    expect(reading).toMatchObject({ animalId: null, lotName: 'Engorda' });
  });

  it('ignores a fix that is worse than 100 m', async () => {
    const reading = await recordAndRead({
      target: { lotId: otherLotId },
      fix: { ...FIX, accuracyM: 101 },
    });

    expect(reading).toMatchObject({
      lat: null,
      lng: null,
      accuracyM: null,
      paddockName: 'Pasto 9',
    });
  });
});

it('dates a reading in the time zone of the farm', async () => {
  farm.clock.setTime('2027-03-16T01:00:00.000Z');

  expect(await recordAndRead({ fix: FIX })).toMatchObject({ date: '2027-03-15' });
});

it.each([
  ['reading_target_required', {}],
  ['reading_animal_required', { type: 'animal', fix: FIX }],
  ['reading_outcome_required', { status: 'lame', fix: FIX }],
])('refuses with %s', async (code, input) => {
  await expect(recordAndRead(input)).rejects.toMatchObject({ code });
});
