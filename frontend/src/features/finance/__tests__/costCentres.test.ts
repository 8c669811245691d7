import { getMonthPeriod } from '@aboio/domain/finance';
import { beforeEach, expect, it } from 'vitest';

import { insertAccount, insertCashTransaction, insertEntry } from '@dev/testing/financeFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { getCostCentreSummary } from '../repositories/costCentreRepository';
import { listLedgerItems } from '../repositories/ledgerRepository';
import { createCostCentre, removeCostCentre, updateCostCentre } from '../services/costCentres';

const period = getMonthPeriod('2027-03-01');

let phone, addPhone, parentId, childId;

beforeEach(async () => {
  ({ phone, addPhone } = await createTestFarm());
  parentId = await createCostCentre(phone, { name: 'Máquinas' });
  childId = await createCostCentre(phone, { name: 'Trator', parentId });
});

async function findCentre(name) {
  const { centres } = await getCostCentreSummary(phone, { period });
  return centres.find((centre) => centre.name === name);
}

it('gives a new farm a tree of default centres', async () => {
  expect(await findCentre('Nutrição')).toMatchObject({ depth: 1 });
});

it("rolls the period's entries and cash up to the parent", async () => {
  await insertEntry(phone, { costCentreId: childId, amountCents: 4000 });
  await insertEntry(phone, { costCentreId: childId, dueDate: '2027-04-01' });
  await insertCashTransaction(phone, {
    accountId: await insertAccount(phone),
    costCentreId: parentId,
    amountCents: -500,
  });

  expect(await findCentre('Máquinas')).toMatchObject({ expenseCents: 4500, incomeCents: 0 });
});

it('totals what has no centre apart', async () => {
  await insertEntry(phone, { kind: 'receivable', amountCents: 900 });

  expect((await getCostCentreSummary(phone, { period })).unassigned).toEqual({
    incomeCents: 900,
    expenseCents: 0,
  });
});

it('lists the items of a centre and its descendants', async () => {
  await insertEntry(phone, { costCentreId: childId, amountCents: 4000 });
  await insertEntry(phone);

  const { items } = await listLedgerItems(phone, { target: { costCentreId: parentId, period } });

  expect(items).toMatchObject([{ amountCents: -4000 }]);
});

it('refuses to move a centre into its own subtree', async () => {
  await expect(
    updateCostCentre(phone, { costCentreId: parentId, fields: { parentId: childId } }),
  ).rejects.toMatchObject({ code: 'cost_centre_cycle' });
});

it('counts each amount once in a cycle made by two offline edits', async () => {
  const otherId = await createCostCentre(phone, { name: 'Oficina' });
  await insertEntry(phone, { costCentreId: otherId, amountCents: 4000 });
  await phone.sync();
  const otherPhone = await addPhone();
  await updateCostCentre(phone, { costCentreId: parentId, fields: { parentId: otherId } });
  await updateCostCentre(otherPhone, { costCentreId: otherId, fields: { parentId } });

  await syncPhones(phone, otherPhone);

  expect(await findCentre('Máquinas')).toMatchObject({ depth: 0, expenseCents: 4000 });
});

it('archives a centre that is in use', async () => {
  await insertEntry(phone, { costCentreId: childId });

  await removeCostCentre(phone, { costCentreId: childId });

  expect(await findCentre('Trator')).toMatchObject({ isArchived: true, deletedAt: null });
});

it('deletes a centre that is unused', async () => {
  await removeCostCentre(phone, { costCentreId: childId });

  expect(await findCentre('Trator')).toBeUndefined();
});
