import { entryTable } from '@aboio/domain/finance';
import { readingTable } from '@aboio/domain/readings';

import { listCostCentreNodes } from '@/features/finance/repositories/costCentreRepository';
import { settleEntry } from '@/features/finance/services/settleEntry';
import { listNamedRows } from '@/features/herd/repositories/nameRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { priceMovements } from '@/features/trades/services/trades';
import {
  createAnimalLink,
  createLotLink,
  insertAccount,
  insertCashTransaction,
  insertEntry,
} from '@dev/testing/financeFixtures.ts';
import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertRow,
  insertWeighing,
  updateRow,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

function mapIdsByName(rows) {
  return Object.fromEntries(rows.map(({ name, id }) => [name, id]));
}

async function insertLocations(phone) {
  async function insertLocation(name, paddock) {
    return {
      lotId: await insertLot(phone, { name }),
      paddockId: await insertPaddock(phone, paddock),
    };
  }
  return {
    engorda: await insertLocation('Engorda', { name: 'P1', areaHa: 10, capacityHead: 4 }),
    recria: await insertLocation('Recria', { name: 'P2', areaHa: 20 }),
    cria: await insertLocation('Cria', { name: 'P3' }),
  };
}

async function insertHerd(phone, { engorda, recria, cria }) {
  const { Nelore, Angus } = mapIdsByName(await listNamedRows(phone, 'breeds'));

  async function insertWeighedAnimal(registration, weightsByDate) {
    const animalId = await insertAnimal(phone, { entryDate: '2026-12-01', ...registration });
    for (const [date, weightKg] of Object.entries(weightsByDate)) {
      await insertWeighing(phone, animalId, date, weightKg);
    }
    return animalId;
  }

  function moveAnimal(animalId, reason, date, details = {}) {
    return recordMovement(phone, { animalIds: [animalId], reason, date, ...details });
  }

  // The weighing and the lot change of 30 January are recorded after the weighing of March.
  const steerId = await insertWeighedAnimal(
    {
      tag: '1',
      eid: '076000000000001',
      birthDate: '2024-12-01',
      breedId: Nelore,
      origin: 'Leilão',
      ...recria,
    },
    { '2026-12-01': 300, '2027-03-01': 405, '2027-01-30': 360 },
  );
  await moveAnimal(steerId, 'transfer', '2027-01-30', {
    toLotId: engorda.lotId,
    toPaddockId: engorda.paddockId,
  });

  const soldId = await insertWeighedAnimal(
    { tag: '2', breedId: Angus, origin: 'Leilão', ...engorda },
    { '2026-12-31': 450, '2027-01-30': 480 },
  );
  await moveAnimal(soldId, 'sale', '2027-02-05');

  await insertWeighedAnimal(
    {
      tag: '10',
      category: 'garrote',
      eid: '076000000000010',
      birthDate: '2025-09-15',
      breedId: Nelore,
      entryReason: 'purchase',
      entryDate: '2027-02-01',
      ...recria,
    },
    { '2027-02-01': 240, '2027-03-03': 255, '2027-03-08': 270 },
  );

  const restingPaddockId = await insertPaddock(phone, { name: 'P4', areaHa: 10 });
  const damId = await insertWeighedAnimal(
    { tag: '20', sex: 'F', category: 'vaca', lotId: cria.lotId, paddockId: restingPaddockId },
    {},
  );
  await moveAnimal(damId, 'transfer', '2027-01-11', { toPaddockId: cria.paddockId });

  const birth = { entryReason: 'birth', entryDate: '2027-02-10', birthDate: '2027-02-10', damId };
  await insertWeighedAnimal(
    { tag: '30', sex: 'F', category: 'bezerro', ...birth, ...cria },
    { '2027-02-10': 30 },
  );

  const deadId = await insertWeighedAnimal(
    { tag: '40', category: 'bezerro', entryDate: '2027-01-10', ...recria },
    { '2027-01-10': 45 },
  );
  await moveAnimal(deadId, 'death', '2027-02-20', { deathCause: 'snakebite' });
  return { steerId };
}

async function insertReadings(phone, { engorda, recria }) {
  const resolvedAt = '2027-03-13T12:00:00.000Z';
  for (const reading of [
    { date: '2027-03-05', type: 'water', status: 'dry', ...engorda },
    { date: '2027-03-09', type: 'water', status: 'dry', ...engorda },
    { date: '2027-03-10', type: 'trough', score: 0, ...engorda },
    { date: '2027-03-11', type: 'trough', score: 3, ...engorda },
    { date: '2027-03-12', type: 'trough', score: 4, ...recria },
    { date: '2027-03-13', type: 'infrastructure', status: 'fence_broken', resolvedAt, ...recria },
    { date: '2027-03-14', type: 'infrastructure', status: 'damaged', ...recria },
  ]) {
    await insertRow(phone, readingTable, { ...reading, takenAt: `${reading.date}T11:00:00.000Z` });
  }
}

/** Prices the farm's only sale or purchase, and resolves with the id of its entry. */
async function priceMovement(phone, reason, unitPriceCents) {
  const { database } = phone;
  const { id, date } = await database.getOne('SELECT * FROM movements WHERE reason = :reason', {
    reason,
  });
  const price = { priceUnit: 'head', unitPriceCents, firstDueDate: date };
  const tradeId = await priceMovements(phone, { movementIds: [id], price });
  return (await database.getOne('SELECT id FROM entries WHERE tradeId = :tradeId', { tradeId })).id;
}

async function insertFinance(phone, { engorda, recria, steerId, centreIds }) {
  const accountId = await insertAccount(phone, { openingBalanceCents: 10_000_00 });
  const cheese = { linkType: 'activity', activity: 'Queijo' };

  function insertBill(description, amountCents, dueDate, centreName, fields) {
    return insertEntry(phone, {
      description,
      amountCents,
      dueDate,
      costCentreId: centreIds[centreName],
      ...fields,
    });
  }

  await priceMovement(phone, 'sale', 5000_00);
  const purchaseId = await priceMovement(phone, 'purchase', 2000_00);
  await settleEntry(phone, {
    entryId: purchaseId,
    accountId,
    date: '2027-02-01',
    principalCents: 2000_00,
  });

  const engordaLink = createLotLink(engorda.lotId);
  const saltId = await insertBill('Sal', 600_00, '2027-02-10', 'Nutrição', engordaLink);
  await settleEntry(phone, {
    entryId: saltId,
    accountId,
    date: '2027-02-10',
    principalCents: 200_00,
  });
  const cancelledId = await insertBill('Ração', 999_00, '2027-02-10', 'Nutrição', engordaLink);
  await updateRow(phone, entryTable, cancelledId, { cancelledAt: '2027-03-01T12:00:00.000Z' });

  await insertBill('Consulta', 50_00, '2027-01-20', 'Sanidade', createAnimalLink(steerId));
  await insertBill('Diária', 200_00, '2027-03-10', 'Mão de obra', {
    ...cheese,
    activity: 'queijo',
  });
  await insertBill('Feira', 1000_00, '2027-04-10', 'Receitas', { ...cheese, kind: 'receivable' });
  await insertCashTransaction(phone, {
    accountId,
    amountCents: 500_00,
    date: '2027-03-01',
    ...cheese,
  });
  await insertCashTransaction(phone, {
    accountId,
    amountCents: -150_00,
    date: '2027-03-02',
    costCentreId: centreIds['Nutrição'],
    ...createLotLink(recria.lotId),
  });
}

/** Six animals, seven readings and a few bills, seen on 15 March 2027. */
export async function createSampleFarm() {
  const { phone } = await createTestFarm();
  const locations = await insertLocations(phone);
  const centreIds = mapIdsByName(await listCostCentreNodes(phone));
  const { steerId } = await insertHerd(phone, locations);
  await insertReadings(phone, locations);
  await insertFinance(phone, { ...locations, steerId, centreIds });
  return { phone, ...locations, steerId, centreIds };
}
