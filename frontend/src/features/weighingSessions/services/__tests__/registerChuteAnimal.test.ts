import { PROVISIONAL_TAG_PREFIX } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { registerChuteAnimal } from '../registerChuteAnimal';

let phone, lotId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  lotId = await insertLot(phone);
  await insertAnimal(phone, { lotId, paddockId: await insertPaddock(phone, { name: 'Pasto 1' }) });
});

async function registerSteer(tag) {
  return getAnimal(
    phone,
    await registerChuteAnimal(phone, { tag, lotId, sex: 'M', category: 'boi' }),
  );
}

it('gives an animal with no tag a provisional one', async () => {
  expect((await registerSteer(null)).tag).toContain(PROVISIONAL_TAG_PREFIX);
});

it('puts the animal in the only paddock of its lot', async () => {
  expect(await registerSteer('77')).toMatchObject({ paddockName: 'Pasto 1' });
});

it('gives no paddock to an animal whose lot is in two', async () => {
  await insertAnimal(phone, { lotId, paddockId: await insertPaddock(phone, { name: 'Pasto 2' }) });

  expect(await registerSteer('77')).toMatchObject({ paddockName: null });
});
