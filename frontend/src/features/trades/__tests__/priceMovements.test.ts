import { UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { movementTable } from '@aboio/domain/herd';
import { beforeEach, describe, expect, it } from 'vitest';

import { insertAccount, listStatementCents } from '@dev/testing/financeFixtures.ts';
import { deleteRow, insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { listLedgerItems } from '@/features/finance/repositories/ledgerRepository';
import { listLotProfitability } from '@/features/finance/repositories/lotProfitabilityRepository';
import { createCostCentre } from '@/features/finance/services/costCentres';
import { settleEntry } from '@/features/finance/services/settleEntry';
import { updateEntry } from '@/features/finance/services/updateEntries';
import { recordMovement } from '@/features/herd/services/recordMovement';

import { getTradeDetails } from '../repositories/tradeRepository';
import { listUnpricedBatches } from '../repositories/unpricedRepository';
import { deleteTrade, priceMovements, updateTrade } from '../services/trades';
import { listReceivableCents, listReceivables, price, SALE } from './tradeFixtures';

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

async function settleFirstReceivable(scope) {
  const [{ id }] = await listReceivables(scope);
  await settleEntry(scope, { entryId: id, accountId, date: '2027-03-12' });
}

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

  it('keeps the cost centre chosen for its entries when its price changes', async () => {
    const tradeId = await priceMovements(phone, { movementIds, price });
    const costCentreId = await createCostCentre(phone, { name: 'Descarte' });
    const [{ id: entryId }] = await listReceivables(phone);
    await updateEntry(phone, { entryId, fields: { costCentreId } });

    await updateTrade(phone, { tradeId, fields: { unitPriceCents: 600_000 } });

    expect(await listReceivables(phone)).toMatchObject([{ costCentreId }]);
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
