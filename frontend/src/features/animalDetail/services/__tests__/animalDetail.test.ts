import { beforeEach, describe, expect, it } from 'vitest';

import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { findAnimalProfile } from '../findAnimalProfile';
import { listAnimalTimeline } from '../listAnimalTimeline';

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

describe('a calf whose dam was merged into another record', () => {
  let cowId;
  let calfId;

  beforeEach(async () => {
    cowId = await insertAnimal(phone, { sex: 'F', category: 'vaca' });
    const duplicateId = await insertAnimal(phone, { sex: 'F', category: 'vaca' });
    calfId = await insertAnimal(phone, { damId: duplicateId });
    await mergeAnimals(phone, { idPairs: [[cowId, duplicateId]] });
  });

  it('has the survivor as its dam', async () => {
    expect((await findAnimalProfile(phone, { animalId: calfId })).dam.id).toBe(cowId);
  });

  it("is among the survivor's offspring", async () => {
    expect((await findAnimalProfile(phone, { animalId: cowId })).offspring).toMatchObject([
      { id: calfId },
    ]);
  });
});

describe('listAnimalTimeline', () => {
  function createSource(...dates) {
    const entries = dates.map((date) => ({ id: date, date, recordedAt: `${date}T12:00:00.000Z` }));
    return { label: 'Pesagens', listEntries: async () => entries };
  }

  it('interleaves the sources, newest first', async () => {
    const sources = [createSource('2027-01-01', '2027-03-01'), createSource('2027-02-01')];

    const entries = await listAnimalTimeline(phone, sources, await insertAnimal(phone));

    expect(entries.map(({ date }) => date)).toEqual(['2027-03-01', '2027-02-01', '2027-01-01']);
  });

  it('leaves out a source that the member may not read', async () => {
    const sources = [{ ...createSource('2027-01-01'), isAllowed: () => false }];

    expect(await listAnimalTimeline(phone, sources, await insertAnimal(phone))).toEqual([]);
  });
});
