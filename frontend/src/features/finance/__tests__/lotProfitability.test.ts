import { getMonthPeriod } from '@aboio/domain/finance';
import { animalTable } from '@aboio/domain/herd';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAnimalLink,
  createLotLink,
  insertAccount,
  insertCashTransaction,
  insertEntry,
} from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot, updateRow } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { recordMovement } from '@/features/herd/services/recordMovement';

import { listEntries } from '../repositories/entryListRepository';
import { listLedgerItems } from '../repositories/ledgerRepository';
import { listLotProfitability } from '../repositories/lotProfitabilityRepository';
import { createCostCentre } from '../services/costCentres';
import { settleEntry } from '../services/settleEntry';
import { cancelEntry } from '../services/updateEntries';

const period = getMonthPeriod('2027-03-01');

let phone, accountId, lotId, animalId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  accountId = await insertAccount(phone);
  lotId = await insertLot(phone, { name: 'A' });
  animalId = await insertAnimal(phone, { lotId });
});

async function getResultsByLot(filter = {}) {
  const lots = await listLotProfitability(phone, { period, ...filter });
  return Object.fromEntries(lots.map(({ lotName, resultCents }) => [lotName, resultCents]));
}

describe('R$ 10.000 receivable and R$ 4.000 payable', () => {
  let entryId;

  beforeEach(async () => {
    await insertEntry(phone, {
      kind: 'receivable',
      amountCents: 1_000_000,
      ...createLotLink(lotId),
    });
    entryId = await insertEntry(phone, { amountCents: 400_000, ...createLotLink(lotId) });
  });

  it('give R$ 6.000', async () => {
    expect(await getResultsByLot()).toEqual({ A: 600_000 });
  });

  it('give R$ 6.000 once settled', async () => {
    await settleEntry(phone, { entryId, accountId, date: '2027-03-12' });

    expect(await getResultsByLot()).toEqual({ A: 600_000 });
  });

  it('give R$ 4.000 with R$ 1.500 of salt in cash and a R$ 500 bill of an animal', async () => {
    await insertCashTransaction(phone, {
      accountId,
      amountCents: -150_000,
      ...createLotLink(lotId),
    });
    await insertEntry(phone, { amountCents: 50_000, ...createAnimalLink(animalId) });

    expect(await listLotProfitability(phone, { period, lotId })).toMatchObject([
      {
        receivableCents: 1_000_000,
        payableCents: 400_000,
        cashExpenseCents: 150_000,
        animalExpenseCents: 50_000,
        resultCents: 400_000,
      },
    ]);
  });

  it('give R$ 10.000 when the payable is cancelled', async () => {
    await cancelEntry(phone, { entryId });

    expect(await getResultsByLot()).toEqual({ A: 1_000_000 });
  });

  it('count in the month of their due date, not of their settlement', async () => {
    await settleEntry(phone, { entryId, accountId, date: '2027-02-20' });

    expect(await getResultsByLot({ period: getMonthPeriod('2027-02-01') })).toEqual({});
  });

  it('are left out by the filter of another cost centre', async () => {
    const costCentreId = await createCostCentre(phone, { name: 'Fretes' });
    await insertEntry(phone, { amountCents: 700, costCentreId, ...createLotLink(lotId) });

    expect(await getResultsByLot({ costCentreId })).toEqual({ A: -700 });
  });
});

describe('a bill of an animal, due on 10 March', () => {
  it.each([
    ['2027-03-10', 'B'],
    ['2027-03-11', 'A'],
  ])('with a move to lot B on %s, belongs to lot %s', async (date, lotName) => {
    await insertEntry(phone, { amountCents: 500, ...createAnimalLink(animalId) });
    const toLotId = await insertLot(phone, { name: 'B' });
    await recordMovement(phone, { animalIds: [animalId], reason: 'transfer', date, toLotId });

    expect(await getResultsByLot()).toEqual({ [lotName]: -500 });
  });

  it('belongs to the last lot of an animal that was sold before', async () => {
    await insertEntry(phone, { amountCents: 500, ...createAnimalLink(animalId) });
    await recordMovement(phone, { animalIds: [animalId], reason: 'sale', date: '2027-02-01' });

    expect(await getResultsByLot()).toEqual({ A: -500 });
  });

  it('follows a duplicate into the animal that it was merged with', async () => {
    const duplicateId = await insertAnimal(phone);
    await insertEntry(phone, { amountCents: 500, ...createAnimalLink(duplicateId) });
    await updateRow(phone, animalTable, duplicateId, { mergedIntoId: animalId });

    expect(await getResultsByLot()).toEqual({ A: -500 });
  });
});

describe("a bill of one of the lot's animals", () => {
  beforeEach(async () => {
    await insertEntry(phone, { description: 'Consulta', ...createAnimalLink(animalId) });
    await insertEntry(phone, createAnimalLink(await insertAnimal(phone)));
  });

  it("is among the items behind the lot's result", async () => {
    const { items } = await listLedgerItems(phone, { target: { linkType: 'lot', linkId: lotId } });

    expect(items).toMatchObject([{ description: 'Consulta' }]);
  });

  it('is among the entries filtered by the lot', async () => {
    const filter = { kind: 'payable', status: 'open', today: '2027-03-15', lotId };

    const { items } = await listEntries(phone, filter);

    expect(items).toMatchObject([{ description: 'Consulta' }]);
  });
});
