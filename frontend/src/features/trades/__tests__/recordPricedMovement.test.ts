import { UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { animalTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAnimalLink, createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { buildCreate } from '@/database/changes';
import { saveChanges } from '@/database/saveChanges';
import { listAnimalResults } from '@/features/finance/repositories/animalResultRepository';
import { listLotProfitability } from '@/features/finance/repositories/lotProfitabilityRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';

import { getTradeDetails } from '../repositories/tradeRepository';
import { listUnpricedBatches } from '../repositories/unpricedRepository';
import { priceMovements, recordPricedMovement } from '../services/trades';
import { listReceivableCents, listReceivables, price, SALE } from './tradeFixtures';

let phone, addPhone, lotId, animalIds;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  lotId = await insertLot(phone, { name: 'A' });
  animalIds = [
    await insertAnimal(phone, { lotId }),
    await insertAnimal(phone, { lotId: await insertLot(phone, { name: 'B' }) }),
  ];
});

describe('a sale recorded with its price', () => {
  it('is one action', async () => {
    await phone.sync();

    await recordPricedMovement(phone, { draft: { ...SALE, animalIds }, price });

    expect(
      await phone.database.getAll(
        "SELECT DISTINCT operationGroupId FROM syncOperations WHERE state = 'pending'",
      ),
    ).toHaveLength(1);
  });

  it('creates its installments under the cost centre for sales', async () => {
    await recordPricedMovement(phone, {
      draft: { ...SALE, animalIds },
      price: { ...price, installmentCount: 2 },
    });

    expect(await listReceivables(phone)).toMatchObject([
      {
        description: 'Venda de 2 animais',
        amountCents: 500_000,
        dueDate: '2027-04-10',
        costCentreName: 'Venda de gado',
      },
      { amountCents: 500_000, dueDate: '2027-05-10' },
    ]);
  });

  it('saves nothing for a member who has no finance permission', async () => {
    await phone.sync();
    const manager = await addPhone({ role: 'manager' });

    await expect(
      recordPricedMovement(manager, { draft: { ...SALE, animalIds }, price }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    expect(await listUnpricedBatches(manager)).toEqual([]);
  });
});

describe('one sale recorded on two offline phones', () => {
  let otherPhone;

  beforeEach(async () => {
    await phone.sync();
    otherPhone = await addPhone();
    await recordPricedMovement(phone, { draft: { ...SALE, animalIds }, price });
  });

  it('is not listed as unpriced when one of them priced it', async () => {
    await recordMovement(otherPhone, { ...SALE, animalIds });

    await syncPhones(phone, otherPhone);

    expect(await listUnpricedBatches(phone)).toEqual([]);
  });

  it('gives a lot the same result alone as among all lots', async () => {
    await recordPricedMovement(otherPhone, { draft: { ...SALE, animalIds }, price });
    await syncPhones(phone, otherPhone);

    const [lot] = await listLotProfitability(phone, { period: UNBOUNDED_PERIOD, lotId });

    expect(await listLotProfitability(phone, { period: UNBOUNDED_PERIOD })).toContainEqual(lot);
  });

  it('is flagged when both priced it', async () => {
    await recordPricedMovement(otherPhone, { draft: { ...SALE, animalIds }, price });
    await syncPhones(phone, otherPhone);
    const [{ tradeId }] = await listReceivables(phone);

    expect(await getTradeDetails(phone, { tradeId })).toMatchObject({ isBilledTwice: true });
  });
});

it('charges a purchase of new animals to the lot that receives them', async () => {
  const newAnimals = { firstTag: '500', headCount: 3, sex: 'M', category: 'garrote' };
  const draft = { ...SALE, reason: 'purchase', toLotId: lotId, animalIds: [], newAnimals };

  await recordPricedMovement(phone, { draft, price });

  expect(await listLotProfitability(phone, { period: UNBOUNDED_PERIOD })).toMatchObject([
    { lotName: 'A', purchaseCents: 1_500_000 },
  ]);
});

it('prices the several movements of a sale of over 2,000 animals as one', async () => {
  const animals = await saveChanges(phone, () =>
    range(2001).map((index) =>
      buildCreate(animalTable, { tag: `T${index}`, sex: 'M', category: 'boi' }),
    ),
  );
  await recordMovement(phone, { ...SALE, animalIds: animals.map(({ rowId }) => rowId) });
  const [{ movementIds }] = await listUnpricedBatches(phone);

  await priceMovements(phone, { movementIds, price });

  expect(await listReceivableCents(phone)).toEqual([1_000_500_000]);
});

it('gives a sold animal its sale less its purchase, own costs and lot costs', async () => {
  const ownLotId = await insertLot(phone);
  const animalId = await insertAnimal(phone, { entryReason: 'purchase', lotId: ownLotId });
  const [purchase] = await listUnpricedBatches(phone);
  await priceMovements(phone, { ...purchase, price: { ...price, unitPriceCents: 280_000 } });
  await insertEntry(phone, { amountCents: 5000, ...createAnimalLink(animalId) });
  await insertEntry(phone, { amountCents: 60_000, ...createLotLink(ownLotId) });
  await recordPricedMovement(phone, { draft: { ...SALE, animalIds: [animalId] }, price });

  const { results } = await listAnimalResults(phone, { endDate: '2027-03-31', animalId });

  expect(results).toMatchObject([{ resultCents: 155_000 }]);
});
