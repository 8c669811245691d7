import { beforeEach, describe, expect, it } from 'vitest';

import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertSoldAnimal, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listAnimalWeighings } from '../../repositories/weighingRepository';
import { correctWeighing } from '../correctWeighing';
import { deleteWeighing } from '../deleteWeighing';
import { listWeighingEntries } from '../listWeighingEntries';
import { recordWeighing } from '../recordWeighing';

let phone;
let addPhone;
let animalId;
let weighingId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  animalId = await insertAnimal(phone);
  weighingId = await weighAnimal({ weightKg: 400, date: '2027-02-01', source: 'scale' });
});

function weighAnimal(input) {
  return recordWeighing(phone, { animalId, source: 'manual', ...input });
}

describe('recordWeighing', () => {
  it('refuses a date before the birth', async () => {
    const calfId = await insertAnimal(phone, { birthDate: '2026-12-01' });

    await expect(insertWeighing(phone, calfId, '2026-11-30', 30)).rejects.toMatchObject({
      code: 'weighing_before_birth',
    });
  });

  it('accepts a date before an estimated birth', async () => {
    const calfId = await insertAnimal(phone, {
      birthDate: '2026-12-01',
      isBirthDateEstimated: true,
    });

    await insertWeighing(phone, calfId, '2026-11-30', 30);

    expect((await getAnimal(phone, calfId)).lastWeightKg).toBe(30);
  });

  it.each([{ weightKg: 280 }, { weightKg: 520 }, { weightKg: 521, isChangeConfirmed: true }])(
    'accepts %o after 400 kg',
    async (input) => {
      await weighAnimal(input);

      expect((await getAnimal(phone, animalId)).lastWeightKg).toBe(input.weightKg);
    },
  );

  it.each([
    [{ weightKg: 19.9 }, 'weight_out_of_range'],
    [{ weightKg: 1500.1 }, 'weight_out_of_range'],
    [{ weightKg: 279 }, 'weight_change_unconfirmed'],
    [{ weightKg: 521 }, 'weight_change_unconfirmed'],
    [{ weightKg: 400, date: '2027-03-16' }, 'date_in_future'],
  ])('refuses %o with %s', async (input, code) => {
    await expect(weighAnimal(input)).rejects.toMatchObject({ code });
  });

  it('refuses a date after the sale', async () => {
    const input = { animalId: await insertSoldAnimal(phone), weightKg: 400 };

    await expect(weighAnimal(input)).rejects.toMatchObject({ code: 'animal_left_herd' });
  });
});

describe('correctWeighing', () => {
  it('turns a corrected scale weight into a typed one', async () => {
    await correctWeighing(phone, { weighingId, weightKg: 412.5 });

    expect(await listAnimalWeighings(phone, animalId)).toMatchObject([
      { id: weighingId, weightKg: 412.5, source: 'manual' },
    ]);
  });

  it('replaces the weighing on every phone when its date changes', async () => {
    await phone.sync();

    await correctWeighing(phone, { weighingId, date: '2027-02-03' });
    await phone.sync();

    expect(await listAnimalWeighings(await addPhone(), animalId)).toMatchObject([
      { date: '2027-02-03', weightKg: 400, source: 'scale' },
    ]);
  });

  it('does not compare the new weight with the one that it corrects', async () => {
    const typoId = await insertWeighing(phone, animalId, '2027-03-01', 43);

    await correctWeighing(phone, { weighingId: typoId, weightKg: 430 });

    expect((await getAnimal(phone, animalId)).lastWeightKg).toBe(430);
  });

  it('applies the 30% rule against the earlier weighing', async () => {
    const laterId = await insertWeighing(phone, animalId, '2027-03-01', 500);

    await expect(
      correctWeighing(phone, { weighingId: laterId, weightKg: 530 }),
    ).rejects.toMatchObject({ code: 'weight_change_unconfirmed' });
  });
});

it('restores the earlier weight when the last weighing is deleted', async () => {
  await deleteWeighing(phone, { weighingId: await weighAnimal({ weightKg: 430 }) });

  expect(await getAnimal(phone, animalId)).toMatchObject({ lastWeightKg: 400, lastGainKg: null });
});

it('marks the weighing that a later one of its date superseded', async () => {
  await weighAnimal({ weightKg: 401, date: '2027-02-01' });

  expect(await listWeighingEntries(phone, { animalId })).toMatchObject([
    { detail: 'digitado' },
    { detail: 'refeita no mesmo dia' },
  ]);
});
