import { animalTable, lotTable } from '@aboio/domain/herd';
import { DEFAULT_SESSION_SETTINGS } from '@aboio/domain/weighingSessions';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';
import {
  deleteRow,
  insertAnimal,
  insertLot,
  insertWeighing,
  updateRow,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { findOwnSession, listSessions } from '../../repositories/sessionRepository';
import { getSessionProgress, getSessionSummary } from '../../repositories/sessionSummaryRepository';
import { saveSessionWeighing, undoSessionWeighing } from '../saveSessionWeighing';
import { deleteSession, endSession, startSession } from '../sessionLifecycle';

/** A field worker's session on a lot of three, which drafts from 450 kg to "Cabeceira". */
async function startDraftingSession() {
  const { phone: ownerPhone, addPhone, clock } = await createTestFarm();
  const lotId = await insertLot(ownerPhone);
  const heavyLotId = await insertLot(ownerPhone, { name: 'Cabeceira' });
  const animalIds = [];
  for (const tag of ['1', '2', '3']) {
    animalIds.push(await insertAnimal(ownerPhone, { tag, lotId }));
  }
  await ownerPhone.sync();
  const phone = await addPhone({ role: 'field' });
  const draftRanges = [
    { minKg: 0, lotId: null },
    { minKg: 450, lotId: heavyLotId },
  ];
  const sessionId = await startSession(phone, { ...DEFAULT_SESSION_SETTINGS, lotId, draftRanges });
  const weighAnimal = (index, weightKg) =>
    saveSessionWeighing(phone, {
      sessionId,
      animalId: animalIds[index],
      weightKg,
      date: '2027-03-15',
      source: 'scale',
    });
  return { ownerPhone, phone, clock, animalIds, heavyLotId, sessionId, weighAnimal };
}

describe('drafting', () => {
  it.each([
    [449.5, 'Engorda 1'],
    [450, 'Cabeceira'],
  ])('leaves an animal of %d kg in %s on every phone', async (weightKg, expectedLotName) => {
    const { ownerPhone, phone, animalIds, weighAnimal } = await startDraftingSession();

    await weighAnimal(0, weightKg);
    await syncPhones(phone, ownerPhone);

    expect((await getAnimal(ownerPhone, animalIds[0])).lotName).toBe(expectedLotName);
  });

  it('undoes the movement with its weighing', async () => {
    const { phone, animalIds, weighAnimal } = await startDraftingSession();

    await undoSessionWeighing(phone, await weighAnimal(0, 470));

    expect(await getAnimal(phone, animalIds[0])).toMatchObject({
      lotName: 'Engorda 1',
      lastWeightKg: null,
    });
  });

  it('returns an animal to its lot when a repeat weighing no longer drafts it', async () => {
    const { phone, animalIds, weighAnimal } = await startDraftingSession();

    await weighAnimal(0, 470);
    await weighAnimal(0, 440);

    expect((await getAnimal(phone, animalIds[0])).lotName).toBe('Engorda 1');
  });

  it('moves no animal to a deleted lot', async () => {
    const { ownerPhone, phone, animalIds, heavyLotId, weighAnimal } = await startDraftingSession();
    await deleteRow(ownerPhone, lotTable, heavyLotId);
    await syncPhones(ownerPhone, phone);

    await weighAnimal(0, 470);

    expect((await getAnimal(phone, animalIds[0])).lotName).toBe('Engorda 1');
  });
});

describe('progress', () => {
  it('counts a drafted and repeated animal once', async () => {
    const { phone, sessionId, weighAnimal } = await startDraftingSession();

    await weighAnimal(0, 470);
    await weighAnimal(0, 472);

    expect(await getSessionProgress(phone, { sessionId })).toMatchObject({
      weighedCount: 1,
      expectedCount: 3,
    });
  });

  it('does not offer the weighing of another member for undo', async () => {
    const { ownerPhone, phone, sessionId, weighAnimal } = await startDraftingSession();

    await weighAnimal(0, 400);
    await syncPhones(phone, ownerPhone);

    expect((await getSessionProgress(ownerPhone, { sessionId })).lastWeighing).toBeNull();
  });
});

describe('summary', () => {
  it('takes the last weight of a repeated animal and its gain since an earlier date', async () => {
    const { phone, animalIds, sessionId, weighAnimal } = await startDraftingSession();
    await insertWeighing(phone, animalIds[0], '2027-02-13', 400);

    await weighAnimal(0, 430);
    await weighAnimal(0, 431);

    expect(await getSessionSummary(phone, { sessionId })).toMatchObject({
      headCount: 1,
      averageWeightKg: 431,
      gainKgPerDay: 1.033,
    });
  });

  it('counts merged duplicates as one animal', async () => {
    const { ownerPhone, phone, animalIds, sessionId, weighAnimal } = await startDraftingSession();
    await weighAnimal(0, 400);
    await weighAnimal(1, 402);

    await updateRow(ownerPhone, animalTable, animalIds[1], { mergedIntoId: animalIds[0] });
    await syncPhones(ownerPhone, phone);

    expect((await getSessionSummary(phone, { sessionId })).headCount).toBe(1);
  });

  it('lists the animals that did not pass, also after they leave the lot', async () => {
    const { phone, clock, animalIds, heavyLotId, sessionId, weighAnimal } =
      await startDraftingSession();
    await weighAnimal(1, 400);
    await endSession(phone, { sessionId });
    clock.advanceDays(1);
    await recordMovement(phone, {
      animalIds,
      reason: 'transfer',
      date: '2027-03-16',
      toLotId: heavyLotId,
    });

    const { missingAnimals } = await getSessionSummary(phone, { sessionId });

    expect(missingAnimals.map(({ tag }) => tag)).toEqual(['1', '3']);
  });
});

it('prefers an open session to a newer ended one', async () => {
  const { phone, sessionId } = await startDraftingSession();

  await endSession(phone, { sessionId: await startSession(phone, DEFAULT_SESSION_SETTINGS) });

  expect((await findOwnSession(phone)).id).toBe(sessionId);
});

it('lists sessions in pages, newest first', async () => {
  const { phone } = await createTestFarm();
  const sessionIds = await Promise.all(
    range(17).map(() => startSession(phone, DEFAULT_SESSION_SETTINGS)),
  );

  const firstPage = await listSessions(phone, {}, null);
  const secondPage = await listSessions(phone, {}, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    sessionIds.reverse(),
  );
});

describe('deletion', () => {
  it('removes an empty session from the list of another phone', async () => {
    const { ownerPhone, phone, sessionId } = await startDraftingSession();
    await syncPhones(phone, ownerPhone);

    await deleteSession(phone, { sessionId });
    await syncPhones(phone, ownerPhone);

    expect((await listSessions(ownerPhone, {}, null)).items).toEqual([]);
  });

  it('deletes every weighing of an animal and keeps its transfer', async () => {
    const { phone, sessionId, animalIds, heavyLotId, weighAnimal } = await startDraftingSession();
    await weighAnimal(0, 460);
    await weighAnimal(0, 462);

    await deleteSession(phone, { sessionId });

    expect(await getAnimal(phone, animalIds[0])).toMatchObject({
      lastWeightKg: null,
      lotId: heavyLotId,
    });
  });

  it('keeps a weighing that an offline phone made in the session', async () => {
    const { ownerPhone, phone, sessionId, animalIds, weighAnimal } = await startDraftingSession();
    await syncPhones(phone, ownerPhone);
    await weighAnimal(0, 400);

    await deleteSession(ownerPhone, { sessionId });
    await ownerPhone.sync();
    await syncPhones(phone, ownerPhone);

    expect(await getAnimal(ownerPhone, animalIds[0])).toMatchObject({ lastWeightKg: 400 });
  });
});
