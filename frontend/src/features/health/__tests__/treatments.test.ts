import { treatmentTable } from '@aboio/domain/health';
import { DEFAULT_SESSION_SETTINGS } from '@aboio/domain/weighingSessions';
import { beforeEach, describe, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { registerAnimalBatch } from '@/features/herd/services/registerAnimalBatch';
import {
  saveSessionWeighing,
  undoSessionWeighing,
} from '@/features/weighingSessions/services/saveSessionWeighing';
import { deleteSession, startSession } from '@/features/weighingSessions/services/sessionLifecycle';
import { getOutboxCounts } from '@/sync/outbox';
import { insertAnimal, insertLot, insertSoldAnimal } from '@dev/testing/herdFixtures.ts';
import { insertProduct, readReportFigures } from '@dev/testing/husbandryFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { treatmentsReport } from '../reports/treatments';
import { listAnimalTreatments, listTreatments } from '../repositories/treatmentRepository';
import { createHealthProduct } from '../services/products';
import { recordTreatment } from '../services/treatments';

const TODAY = '2027-03-15';
let phone, addPhone, productId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  productId = await insertProduct(phone);
});

function treatTarget(target, fields = {}) {
  return recordTreatment(phone, { productId, date: TODAY, target, ...fields });
}

it('splits a lot of 2,001 into two rows of one pending change', async () => {
  const lotId = await insertLot(phone);
  await registerAnimalBatch(phone, {
    headCount: 2000,
    firstTag: '1',
    sex: 'M',
    category: 'boi',
    lotId,
  });
  await insertAnimal(phone, { lotId });
  const { pendingGroupCount } = await getOutboxCounts(phone.database);

  await treatTarget({ lotId });

  const treatments = await listRows(phone, treatmentTable);
  expect(treatments.map(({ animalIds }) => animalIds.length)).toEqual([2000, 1]);
  expect((await getOutboxCounts(phone.database)).pendingGroupCount - pendingGroupCount).toBe(1);
});

it.each([
  [{ date: '2027-03-16' }, 'date_in_future'],
  [{ date: '2027-02-02' }, 'animal_left_herd'],
  [{ date: '2025-12-31' }, 'animal_not_born'],
  [{ date: '2027-01-05', nextDoseDate: '2027-01-05' }, 'next_dose_too_early'],
  [{ date: '2027-01-05', dose: 0 }, 'dose_out_of_range'],
])('refuses %j with %s', async (fields, code) => {
  const animalId = await insertSoldAnimal(phone, { birthDate: '2026-01-01' }, '2027-02-01');

  await expect(treatTarget({ animalIds: [animalId] }, fields)).rejects.toMatchObject({ code });
});

it('refuses an empty lot', async () => {
  const lotId = await insertLot(phone);

  await expect(treatTarget({ lotId })).rejects.toMatchObject({ code: 'treatment_without_animals' });
});

it.each(['tech', 'field'])(
  'syncs a new product and its treatment from the role %s',
  async (role) => {
    const animalId = await insertAnimal(phone);
    await phone.sync();
    const memberPhone = await addPhone({ role });
    const vaccineId = await createHealthProduct(memberPhone, {
      name: 'Raiva',
      kind: 'vaccine',
      doseUnit: 'ml',
      meatWithdrawalDays: 0,
      milkWithdrawalDays: 0,
    });

    await recordTreatment(memberPhone, {
      productId: vaccineId,
      date: TODAY,
      target: { animalIds: [animalId] },
    });
    await syncPhones(memberPhone, phone);

    expect(await listAnimalTreatments(phone, animalId)).toMatchObject([{ productName: 'Raiva' }]);
  },
);

it('reports the doses of a lot, with those of animals sold since', async () => {
  const lotId = await insertLot(phone);
  const animalIds = [await insertSoldAnimal(phone, { lotId }), await insertAnimal(phone)];
  await treatTarget({ animalIds }, { date: '2027-01-05' });
  await treatTarget({ animalIds }, { date: '2027-01-25' });

  expect(await readReportFigures(phone, treatmentsReport, { lotId })).toEqual({
    'Doses aplicadas': 2,
    'Animais tratados': 1,
    'Produtos usados': 1,
  });
});

describe('a treatment of a weighing session', () => {
  let sessionId, animalId;

  beforeEach(async () => {
    sessionId = await startSession(phone, DEFAULT_SESSION_SETTINGS);
    animalId = await insertAnimal(phone);
  });

  function weighAnimal(context) {
    return saveSessionWeighing(context, {
      sessionId,
      animalId,
      date: TODAY,
      weightKg: 400,
      source: 'manual',
    });
  }

  it('reaches an animal weighed before it', async () => {
    await weighAnimal(phone);

    await treatTarget({ sessionId });

    expect(await listAnimalTreatments(phone, animalId)).toHaveLength(1);
  });

  it('reaches an animal weighed after it, while the session is still open', async () => {
    await treatTarget({ sessionId });

    await weighAnimal(phone);

    expect(await listAnimalTreatments(phone, animalId)).toHaveLength(1);
  });

  it('reaches an animal weighed on another offline phone', async () => {
    await phone.sync();
    const chutePhone = await addPhone({ role: 'field' });
    await treatTarget({ sessionId });
    await weighAnimal(chutePhone);

    await syncPhones(chutePhone, phone);

    expect(await listAnimalTreatments(phone, animalId)).toHaveLength(1);
  });

  it('leaves the history when its session is deleted', async () => {
    await treatTarget({ sessionId });
    await weighAnimal(phone);

    await deleteSession(phone, { sessionId });

    expect((await listTreatments(phone, {}, null)).items).toEqual([]);
  });

  it('leaves an animal whose weighing is undone', async () => {
    await treatTarget({ sessionId });

    await undoSessionWeighing(phone, await weighAnimal(phone));

    expect(await listAnimalTreatments(phone, animalId)).toEqual([]);
  });
});
