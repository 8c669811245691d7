import { describe, expect, it } from 'vitest';

import { animalTable, movementTable } from '@aboio/domain/herd';
import { calculateGainPerDay, weighingTable } from '@aboio/domain/weight';
import {
  deleteRow,
  insertAnimal,
  insertLot,
  insertWeighing,
  updateRow,
} from '@dev/testing/herdFixtures';
import { createTestFarm } from '@dev/testing/testFarm';

import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';

describe('derived weights', () => {
  it('collapses same-day weighings before computing the ADG', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone);
    await insertWeighing(phone, animalId, '2027-01-01', 400);
    await insertWeighing(phone, animalId, '2027-01-31', 430);
    await insertWeighing(phone, animalId, '2027-01-31', 431);

    const animal = await getAnimal(phone, animalId);

    expect(calculateGainPerDay(animal.lastGainKg, animal.lastGainDayCount)).toBe(1.033);
  });

  it('shortens the last interval when a backdated weighing falls inside it', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone);
    await insertWeighing(phone, animalId, '2027-01-01', 400);
    await insertWeighing(phone, animalId, '2027-01-31', 430);

    await insertWeighing(phone, animalId, '2027-01-21', 425);

    expect(await getAnimal(phone, animalId)).toMatchObject({ lastGainKg: 5, lastGainDayCount: 10 });
  });

  it('returns to the previous weight when the last weighing is deleted', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone);
    await insertWeighing(phone, animalId, '2027-01-01', 400);
    const weighingId = await insertWeighing(phone, animalId, '2027-01-31', 430);

    await deleteRow(phone, weighingTable, weighingId);

    expect(await getAnimal(phone, animalId)).toMatchObject({ lastWeightKg: 400, lastGainKg: null });
  });

  it('counts the weighings of a chain of merged duplicates for the survivor', async () => {
    const { phone } = await createTestFarm();
    const survivorId = await insertAnimal(phone);
    const middleId = await insertAnimal(phone);
    const lastId = await insertAnimal(phone);
    await insertWeighing(phone, survivorId, '2027-01-01', 400);
    await insertWeighing(phone, lastId, '2027-01-31', 430);

    await updateRow(phone, animalTable, lastId, { mergedIntoId: middleId });
    await updateRow(phone, animalTable, middleId, { mergedIntoId: survivorId });

    expect(await getAnimal(phone, lastId)).toMatchObject({ id: survivorId, lastGainKg: 30 });
  });
});

describe('derived placement', () => {
  it('reactivates an animal when its sale is deleted', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone);
    const [saleId] = await recordMovement(phone, {
      animalIds: [animalId],
      reason: 'sale',
      date: '2027-02-01',
    });

    await deleteRow(phone, movementTable, saleId);

    expect(await getAnimal(phone, animalId)).toMatchObject({ status: 'active', exitDate: null });
  });

  it('follows the later of two movements on one date after the clock is set back', async () => {
    const { phone, clock } = await createTestFarm();
    const animalId = await insertAnimal(phone);
    const transfer = { animalIds: [animalId], reason: 'transfer', date: '2027-03-15' };
    await recordMovement(phone, { ...transfer, toLotId: await insertLot(phone, { name: 'Cria' }) });

    clock.advanceMinutes(-30);
    await recordMovement(phone, {
      ...transfer,
      toLotId: await insertLot(phone, { name: 'Recria' }),
    });

    expect((await getAnimal(phone, animalId)).lotName).toBe('Recria');
  });

  it('moves the entry of a registered animal back to an earlier weighing', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone, { entryDate: '2027-03-01' });

    await insertWeighing(phone, animalId, '2026-11-05', 300);

    expect((await getAnimal(phone, animalId)).entryDate).toBe('2026-11-05');
  });

  it('derives the state of an animal that is pulled after its records', async () => {
    const { phone, server, addPhone } = await createTestFarm();
    const lotId = await insertLot(phone);
    const animalId = await insertAnimal(phone, { lotId });
    await insertWeighing(phone, animalId, '2027-01-01', 400);
    await updateRow(phone, animalTable, animalId, { notes: 'manco' });
    await phone.sync();
    server.pageRowCount = 1;

    const secondPhone = await addPhone();

    expect(await getAnimal(secondPhone, animalId)).toMatchObject({ lotId, lastWeightKg: 400 });
  });
});
