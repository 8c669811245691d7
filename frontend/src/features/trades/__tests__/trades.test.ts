import { UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { animalTable, movementTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAnimalLink,
  createLotLink,
  insertAccount,
  insertEntry,
  listStatementCents,
} from '@dev/testing/financeFixtures.ts';
import { deleteRow, insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { buildCreate } from '@/database/changes';
import { saveChanges } from '@/database/saveChanges';
import { listAnimalResults } from '@/features/finance/repositories/animalResultRepository';
import { listEntries } from '@/features/finance/repositories/entryListRepository';
import { listLedgerItems } from '@/features/finance/repositories/ledgerRepository';
import { listLotProfitability } from '@/features/finance/repositories/lotProfitabilityRepository';
import { settleEntry } from '@/features/finance/services/settleEntry';
import { recordMovement } from '@/features/herd/services/recordMovement';

import { getTradeDetails } from '../repositories/tradeRepository';
import { listUnpricedBatches } from '../repositories/unpricedRepository';
import { deleteTrade, priceMovements, recordPricedMovement, updateTrade } from '../services/trades';

const price = { priceUnit: 'head', unitPriceCents: 500_000, firstDueDate: '2027-04-10' };
const SALE = { reason: 'sale', date: '2027-03-10', toLotId: null, toPaddockId: null };

let phone, addPhone, accountId, lotId, animalIds;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  accountId = await insertAccount(phone);
  lotId = await insertLot(phone, { name: 'A' });
  animalIds = [
    await insertAnimal(phone, { lotId }),
    await insertAnimal(phone, { lotId: await insertLot(phone, { name: 'B' }) }),
  ];
});

async function listReceivables(scope, status = 'open') {
  return (await listEntries(scope, { kind: 'receivable', status, today: '2027-03-15' })).items;
}

async function listReceivableCents(scope, status) {
  return (await listReceivables(scope, status)).map(({ amountCents }) => amountCents);
}

async function settleFirstReceivable(scope) {
  const [{ id }] = await listReceivables(scope);
  await settleEntry(scope, { entryId: id, accountId, date: '2027-03-12' });
}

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

describe('a sale recorded with no price', () => {
  let movementIds, bookkeeper;

  beforeEach(async () => {
    movementIds = await recordMovement(phone, { ...SALE, animalIds });
    await phone.sync();
    bookkeeper = await addPhone({ role: 'finance' });
  });

  async function getSalesByLot() {
    const lots = await listLotProfitability(phone, { period: UNBOUNDED_PERIOD });
    return Object.fromEntries(lots.map(({ lotName, saleCents }) => [lotName, saleCents]));
  }

  it('is listed for a finance user until it is priced', async () => {
    expect(await listUnpricedBatches(bookkeeper)).toEqual([
      { kind: 'sale', date: '2027-03-10', headCount: 2, movementIds },
    ]);

    await priceMovements(bookkeeper, { movementIds, price });

    expect(await listUnpricedBatches(bookkeeper)).toEqual([]);
  });

  it('refuses a second price', async () => {
    await priceMovements(phone, { movementIds, price });

    await expect(priceMovements(phone, { movementIds, price })).rejects.toMatchObject({
      code: 'movement_already_priced',
    });
  });

  it('is billed once when two offline phones price it', async () => {
    await priceMovements(phone, { movementIds, price });
    await priceMovements(bookkeeper, { movementIds, price: { ...price, installmentCount: 3 } });

    await syncPhones(phone, bookkeeper);

    expect(await listReceivableCents(bookkeeper)).toEqual([1_000_000]);
  });

  it('is credited once when two offline phones price and settle it', async () => {
    for (const scope of [phone, bookkeeper]) {
      await priceMovements(scope, { movementIds, price });
      await settleFirstReceivable(scope);
    }

    await syncPhones(phone, bookkeeper);

    expect(await listStatementCents(bookkeeper, accountId)).toEqual([1_000_000]);
  });

  it('does not bill a later sale twice when one phone prices it alone and the other with this one', async () => {
    const laterIds = await recordMovement(phone, {
      ...SALE,
      animalIds: [await insertAnimal(phone)],
    });
    await syncPhones(phone, bookkeeper);
    await priceMovements(phone, { movementIds: laterIds, price });
    await priceMovements(bookkeeper, { movementIds: [...movementIds, ...laterIds], price });

    await syncPhones(phone, bookkeeper);

    expect(await listReceivableCents(bookkeeper)).toEqual([500_000]);
  });

  it("attributes a price per head evenly to each animal's lot", async () => {
    await priceMovements(phone, { movementIds, price });

    expect(await getSalesByLot()).toEqual({ A: 500_000, B: 500_000 });
  });

  it("attributes a price per kg by each animal's weight", async () => {
    await insertWeighing(phone, animalIds[0], '2027-03-09', 600);
    await insertWeighing(phone, animalIds[1], '2027-03-09', 400);

    await priceMovements(phone, {
      movementIds,
      price: { ...price, priceUnit: 'kg', unitPriceCents: 1000, totalWeightKg: 1000 },
    });

    expect(await getSalesByLot()).toEqual({ A: 600_000, B: 400_000 });
  });

  describe('once priced in two installments', () => {
    let tradeId;

    beforeEach(async () => {
      tradeId = await priceMovements(phone, {
        movementIds,
        price: { ...price, installmentCount: 2 },
      });
      await syncPhones(phone, bookkeeper);
    });

    it("is among the items of its animals' lots", async () => {
      const { items } = await listLedgerItems(phone, {
        target: { linkType: 'lot', linkId: lotId },
      });

      expect(items).toMatchObject([{ date: '2027-05-10' }, { date: '2027-04-10' }]);
    });

    it('keeps only its settled entry when the movement is deleted', async () => {
      await settleFirstReceivable(phone);

      await deleteRow(phone, movementTable, movementIds[0]);

      expect((await getTradeDetails(phone, { tradeId })).entries).toMatchObject([
        { state: 'paid' },
        { state: 'cancelled' },
      ]);
    });

    it('can be priced again after its price is deleted', async () => {
      await deleteTrade(phone, { tradeId });
      await priceMovements(phone, { movementIds, price });

      await syncPhones(phone, bookkeeper);

      expect(await listReceivableCents(bookkeeper)).toEqual([1_000_000]);
    });

    it('takes one new price when two offline phones change it', async () => {
      await updateTrade(phone, { tradeId, fields: { unitPriceCents: 510_000 } });
      await updateTrade(bookkeeper, { tradeId, fields: { installmentCount: 4 } });

      await syncPhones(phone, bookkeeper);

      expect(await listReceivableCents(bookkeeper)).toEqual([510_000, 510_000]);
    });

    it('shows, under the new price, an earlier entry that an offline phone settled', async () => {
      const newTradeId = await updateTrade(phone, {
        tradeId,
        fields: { installmentCount: 1, firstDueDate: '2027-06-01' },
      });
      await settleFirstReceivable(bookkeeper);

      await syncPhones(phone, bookkeeper);

      expect((await getTradeDetails(phone, { tradeId: newTradeId })).entries).toMatchObject([
        { tradeId, state: 'paid' },
        { tradeId: newTradeId, state: 'open' },
      ]);
    });

    it('refuses a new price while an entry is settled', async () => {
      await settleFirstReceivable(phone);

      await expect(
        updateTrade(phone, { tradeId, fields: { unitPriceCents: 510_000 } }),
      ).rejects.toMatchObject({ code: 'trade_has_settlement' });
    });

    it('takes a GTA number while an entry is settled', async () => {
      await settleFirstReceivable(phone);

      await updateTrade(phone, { tradeId, fields: { gtaNumber: '482913' } });

      expect((await getTradeDetails(phone, { tradeId })).trade).toMatchObject({
        gtaNumber: '482913',
        deletedAt: null,
      });
    });
  });
});
