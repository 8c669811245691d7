import { beforeEach, describe, expect, it } from 'vitest';

import { insertAnimal, insertPaddock, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createMovementDraft, insertMovements } from '@dev/testing/movementFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { findBackdatingWarning } from '../findBackdatingWarning';
import { findCapacityWarning } from '../findCapacityWarning';

const THREE_STEERS = { headCount: 3, firstTag: '101', sex: 'M', category: 'boi' };

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

async function insertAnimalMovedOn(date) {
  const animalId = await insertAnimal(phone);
  const toPaddockId = await insertPaddock(phone, { name: 'Pasto 2' });
  await insertMovements(phone, { animalIds: [animalId], toPaddockId, date });
  return animalId;
}

describe('capacity warning', () => {
  it('adds the arriving animals to those in the paddock', async () => {
    const toPaddockId = await insertPaddock(phone, { capacityHead: 3 });
    await insertAnimal(phone, { paddockId: toPaddockId });

    const warning = await findCapacityWarning(
      phone,
      createMovementDraft({ toPaddockId, newAnimals: THREE_STEERS }),
    );

    expect(warning.message).toBe('Pasto 1 ficará com 4 animais. A capacidade é de 3.');
  });

  it('counts a moved animal that is already in the paddock once', async () => {
    const toPaddockId = await insertPaddock(phone, { capacityHead: 2 });
    const animalIds = [
      await insertAnimal(phone),
      await insertAnimal(phone, { paddockId: toPaddockId }),
    ];

    expect(
      await findCapacityWarning(phone, createMovementDraft({ toPaddockId, animalIds })),
    ).toBeNull();
  });

  it('leaves out an animal that a later transfer took elsewhere', async () => {
    const toPaddockId = await insertPaddock(phone, { capacityHead: 1 });
    const animalIds = [await insertAnimal(phone), await insertAnimalMovedOn('2027-03-10')];
    const draft = createMovementDraft({ toPaddockId, animalIds, date: '2027-03-05' });

    expect(await findCapacityWarning(phone, draft)).toBeNull();
  });

  it('asks nothing about a birth in a full paddock', async () => {
    const toPaddockId = await insertPaddock(phone, { capacityHead: 1 });
    await insertAnimal(phone, { paddockId: toPaddockId });
    const draft = createMovementDraft({ reason: 'birth', toPaddockId, newAnimals: { tag: '7' } });

    expect(await findCapacityWarning(phone, draft)).toBeNull();
  });
});

describe('backdating warning', () => {
  it('counts the animals that were moved after a transfer', async () => {
    const animalIds = [await insertAnimal(phone), await insertAnimalMovedOn('2027-03-10')];

    const warning = await findBackdatingWarning(
      phone,
      createMovementDraft({ animalIds, date: '2027-03-05' }),
    );

    expect(warning.message).toMatch(/^1 animal foi movido depois/);
  });

  it.each(['sale', 'death'])('counts the animals that were weighed after a %s', async (reason) => {
    const animalId = await insertAnimal(phone);
    await insertWeighing(phone, animalId, '2027-03-10', 400);
    const draft = createMovementDraft({ reason, animalIds: [animalId], date: '2027-03-05' });

    expect((await findBackdatingWarning(phone, draft)).message).toMatch(/^1 animal foi pesado/);
  });

  it('ignores a transfer of the same date', async () => {
    const animalIds = [await insertAnimalMovedOn('2027-03-05')];
    const draft = createMovementDraft({ animalIds, date: '2027-03-05' });

    expect(await findBackdatingWarning(phone, draft)).toBeNull();
  });

  it('ignores a later registration', async () => {
    const animalIds = [await insertAnimal(phone, { entryDate: '2027-03-10' })];
    const draft = createMovementDraft({ animalIds, date: '2027-03-05' });

    expect(await findBackdatingWarning(phone, draft)).toBeNull();
  });
});
