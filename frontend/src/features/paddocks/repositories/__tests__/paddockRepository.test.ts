import { paddockTable } from '@aboio/domain/herd';
import { expect, it } from 'vitest';

import { recordMovement } from '@/features/herd/services/recordMovement';
import { deleteRow, insertAnimal, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listPaddockSummaries } from '../paddockRepository';

it.each([
  ['was never used', [], null],
  [
    'rests',
    [
      ['01-01', '01-20'],
      ['01-05', '02-01'],
    ],
    '2027-02-01',
  ],
  ['was occupied again after a rest', [['01-01', '01-20'], ['03-01']], '2027-03-01'],
  [
    'was never empty between groups',
    [['01-01', '01-20'], ['01-20', '02-10'], ['02-05']],
    '2027-01-01',
  ],
  ['had a short visit during its occupation', [['01-10'], ['02-01', '02-03']], '2027-01-10'],
])('dates the state of a paddock that %s', async (_history, stays, expectedDate) => {
  const { phone } = await createTestFarm();
  const paddockId = await insertPaddock(phone);
  for (const [startDay, endDay] of stays) {
    const animalId = await insertAnimal(phone, { paddockId, entryDate: `2027-${startDay}` });
    if (endDay) {
      await recordMovement(phone, {
        animalIds: [animalId],
        reason: 'sale',
        date: `2027-${endDay}`,
      });
    }
  }

  expect(await listPaddockSummaries(phone)).toMatchObject([{ stateStartDate: expectedDate }]);
});

it('lists paddocks in natural order', async () => {
  const { phone } = await createTestFarm();
  await insertPaddock(phone, { name: 'Pasto 10' });
  await insertPaddock(phone, { name: 'Pasto 2' });

  expect(await listPaddockSummaries(phone)).toMatchObject([
    { name: 'Pasto 2' },
    { name: 'Pasto 10' },
  ]);
});

it('lists a deleted paddock that an offline phone put an animal in', async () => {
  const { phone, addPhone } = await createTestFarm();
  const paddockId = await insertPaddock(phone);
  await phone.sync();
  const offlinePhone = await addPhone();
  await deleteRow(phone, paddockTable, paddockId);
  await insertAnimal(offlinePhone, { paddockId });

  await syncPhones(phone, offlinePhone);

  expect(await listPaddockSummaries(phone)).toMatchObject([{ id: paddockId, headCount: 1 }]);
});
