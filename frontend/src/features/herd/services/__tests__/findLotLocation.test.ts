import { expect, it } from 'vitest';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { findLotLocation } from '../findLotLocation';

it('finds the paddock with most of the animals of a split lot', async () => {
  const { phone } = await createTestFarm();
  const lotId = await insertLot(phone);
  const firstId = await insertPaddock(phone, { name: 'Pasto 1' });
  const secondId = await insertPaddock(phone, { name: 'Pasto 2' });
  for (const paddockId of [firstId, secondId, secondId]) {
    await insertAnimal(phone, { lotId, paddockId });
  }

  expect(await findLotLocation(phone, { lotId })).toMatchObject({ paddockName: 'Pasto 2' });
});
