import { getEntryStatus } from '@aboio/domain/finance';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createLotLink,
  insertAccount,
  insertEntries,
  insertEntry,
} from '@dev/testing/financeFixtures.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getFarmToday } from '@/database/farms';

import {
  getEntryOverview,
  listDueDateTotals,
  listEntries,
} from '../repositories/entryListRepository';
import { getEntry, listCounterparties } from '../repositories/entryRepository';
import { createCostCentre } from '../services/costCentres';
import { settleEntry } from '../services/settleEntry';
import { cancelEntry, restoreEntries, updateEntry } from '../services/updateEntries';

const OPEN_PAYABLES = { kind: 'payable', status: 'open', today: '2027-03-15' };

let farm, phone;

beforeEach(async () => {
  farm = await createTestFarm();
  ({ phone } = farm);
});

async function listValues(field, filter = {}, scope = phone) {
  const { items } = await listEntries(scope, { ...OPEN_PAYABLES, ...filter });
  return items.map((entry) => entry[field]);
}

it.each([
  ['2027-03-10T22:00:00-03:00', 'open'],
  ['2027-03-11T00:00:00-03:00', 'overdue'],
])('at %s, an entry due on 10 March is %s', async (time, status) => {
  const entry = await getEntry(phone, {
    entryId: await insertEntry(phone, { dueDate: '2027-03-10' }),
  });
  farm.clock.setTime(time);

  expect(getEntryStatus(entry, await getFarmToday(phone))).toBe(status);
});

it('leaves no entry on a phone whose finance permission is withdrawn', async () => {
  await insertEntry(phone);
  await phone.sync();
  const memberPhone = await farm.addPhone({ role: 'finance' });

  farm.server.setMember(phone.farmId, { id: memberPhone.userId, name: 'member' }, 'manager');
  await memberPhone.sync();

  expect(await memberPhone.database.getAll('SELECT * FROM entries')).toEqual([]);
});

describe('series', () => {
  const monthly = { seriesKind: 'monthly', seriesLength: 3, amountCents: 1000 };

  it('syncs installments to another phone', async () => {
    await insertEntries(phone, {
      seriesKind: 'installments',
      seriesLength: 3,
      amountCents: 100_000,
    });
    await phone.sync();

    expect(await listValues('amountCents', {}, await farm.addPhone())).toEqual([
      33_334, 33_333, 33_333,
    ]);
  });

  it('refuses more installments than cents', async () => {
    await expect(
      insertEntries(phone, { seriesKind: 'installments', seriesLength: 3, amountCents: 2 }),
    ).rejects.toMatchObject({ code: 'installment_below_one_cent' });
  });

  it('applies an edit to the following entries and not the earlier ones', async () => {
    const [, entryId] = await insertEntries(phone, monthly);

    await updateEntry(phone, { entryId, fields: { amountCents: 1200 }, includesFollowing: true });

    expect(await listValues('amountCents')).toEqual([1000, 1200, 1200]);
  });

  it('keeps the due dates of the following entries', async () => {
    const [entryId] = await insertEntries(phone, monthly);

    await updateEntry(phone, {
      entryId,
      fields: { dueDate: '2027-03-12' },
      includesFollowing: true,
    });

    expect(await listValues('dueDate')).toEqual(['2027-03-12', '2027-04-10', '2027-05-10']);
  });

  it('replaces the whole link of a following entry that had another kind of link', async () => {
    const link = createLotLink(await insertLot(phone));
    const [entryId, nextId] = await insertEntries(phone, { ...monthly, ...link });
    const activityLink = { linkType: 'activity', linkId: null, activity: 'Leite' };
    await updateEntry(phone, { entryId: nextId, fields: activityLink });
    const linkId = await insertLot(phone, { name: 'Recria' });

    await updateEntry(phone, { entryId, fields: { linkId }, includesFollowing: true });

    expect(await getEntry(phone, { entryId: nextId })).toMatchObject({
      linkType: 'lot',
      linkId,
      activity: null,
    });
  });

  it('cancels an entry with the following ones', async () => {
    const [, entryId] = await insertEntries(phone, monthly);

    await cancelEntry(phone, { entryId, includesFollowing: true });

    expect(await listValues('seriesNumber', { status: 'cancelled' })).toEqual([3, 2]);
  });

  it('reopens cancelled entries', async () => {
    const [entryId] = await insertEntries(phone, monthly);

    await restoreEntries(phone, {
      entryIds: await cancelEntry(phone, { entryId, includesFollowing: true }),
    });

    expect(await listValues('seriesNumber')).toEqual([1, 2, 3]);
  });

  it('continues on the next page', async () => {
    await insertEntries(phone, { ...monthly, seriesLength: 62 });
    const { nextCursor } = await listEntries(phone, OPEN_PAYABLES);

    const page = await listEntries(phone, OPEN_PAYABLES, nextCursor);

    expect(page).toMatchObject({
      items: [{ seriesNumber: 61 }, { seriesNumber: 62 }],
      nextCursor: null,
    });
  });
});

it('suggests the most frequent supplier first, counting a series once', async () => {
  await insertEntries(phone, { counterparty: 'Banco', seriesKind: 'monthly', seriesLength: 12 });
  await insertEntry(phone, { counterparty: 'Cooperativa' });
  await insertEntry(phone, { counterparty: 'Cooperativa' });
  await insertEntry(phone, { counterparty: 'Laticínio', kind: 'receivable' });

  const names = await listCounterparties(phone, { kind: 'payable', isTrade: false });

  expect(names).toEqual(['Cooperativa', 'Banco']);
});

describe('list', () => {
  let accountId, lotId, parentId;

  beforeEach(async () => {
    accountId = await insertAccount(phone);
    lotId = await insertLot(phone);
    parentId = await createCostCentre(phone, { name: 'Custeio' });
    const costCentreId = await createCostCentre(phone, { name: 'Rações', parentId });
    await insertEntry(phone, { description: 'Ração 18%', dueDate: '2027-04-20', costCentreId });
    const partialId = await insertEntry(phone, {
      description: 'Vacinas',
      dueDate: '2027-03-15',
      counterparty: 'Agropecuária',
      ...createLotLink(lotId),
    });
    await insertEntry(phone, { description: 'Cerca', dueDate: '2027-02-14' });
    await insertEntry(phone, { description: 'Leite', kind: 'receivable' });
    const paidId = await insertEntry(phone, { description: 'Energia' });
    await settleEntry(phone, { entryId: paidId, accountId, date: '2027-03-10' });
    await settleEntry(phone, {
      entryId: partialId,
      accountId,
      date: '2027-03-10',
      principalCents: 100_000,
    });
  });

  it.each([
    [{}, ['Cerca', 'Vacinas', 'Ração 18%']],
    [{ kind: 'receivable' }, ['Leite']],
    [{ status: 'overdue' }, ['Cerca']],
    [{ status: 'paid' }, ['Energia']],
    [{ status: 'openOrPaid', search: 'er' }, ['Energia', 'Cerca']],
    [{ dueMonth: '2027-03-01' }, ['Vacinas']],
    [{ search: 'RACAO' }, ['Ração 18%']],
    [{ search: 'agropecuaria' }, ['Vacinas']],
    [{ search: '%' }, ['Ração 18%']],
  ])('filters by %o', async (filter, descriptions) => {
    expect(await listValues('description', filter)).toEqual(descriptions);
  });

  it('includes the descendants of a cost centre', async () => {
    expect(await listValues('description', { costCentreId: parentId })).toEqual(['Ração 18%']);
  });

  it('filters by lot', async () => {
    expect(await listValues('description', { lotId })).toEqual(['Vacinas']);
  });

  it('finds a paid entry by the account that paid it', async () => {
    expect(await listValues('description', { status: 'paid', accountId })).toEqual(['Energia']);
  });

  it('totals what remains of open entries', async () => {
    expect(await listDueDateTotals(phone, { ...OPEN_PAYABLES, lotId })).toEqual([
      { dueDate: '2027-03-15', entryCount: 1, totalCents: 300_000 },
    ]);
  });

  it('counts overdue entries in what is due this month', async () => {
    const { dueCents } = await getEntryOverview(phone, OPEN_PAYABLES);

    expect(dueCents).toEqual({ payable: 700_000, receivable: 400_000 });
  });
});
