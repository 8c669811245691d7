import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { lotTable } from '@aboio/domain/herd';
import { createId } from '@aboio/domain/ids';
import { tankTotalTable } from '@aboio/domain/milk';
import { FakeClock } from '@dev/testing/FakeClock.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones, TEST_START_TIME } from '@dev/testing/testFarm.ts';
import { NIL } from 'uuid';
import { describe, expect, it } from 'vitest';

import { getRow } from '@/database/rowReader';
import { recordTankTotal } from '@/features/milk/services/recordMilk';
import { listConflicts } from '@/sync/conflicts';

const LOT_FIELDS = { name: 'Restored', purpose: 'cria' };
const LOT_CONFLICT = {
  kind: 'concurrentEdit',
  tableName: 'lots',
  rowId: createId(),
  keptValues: { name: 'Kept' },
  keptBy: createId(),
  discardedValues: { name: 'Discarded' },
  discardedBy: createId(),
};

function pushRestore(phone, table, payload, rowId = createId(), editTimes = undefined) {
  const operation = {
    id: createId(),
    operationGroupId: createId(),
    sequence: 1,
    op: 'restore',
    table,
    rowId,
    payload,
    editTimes,
    baseVersion: null,
    updatedAt: TEST_START_TIME,
  };
  return phone.transport.push({
    farmId: phone.farmId,
    deviceId: createId(),
    deviceTime: TEST_START_TIME,
    operations: [operation],
  });
}

it.each([
  ['field', 'lots', LOT_FIELDS, 'forbidden'],
  ['field', 'conflicts', LOT_CONFLICT, 'forbidden'],
  ['manager', 'conflicts', { ...LOT_CONFLICT, keptValues: { name: 7 } }, 'forbidden'],
  ['manager', 'authors', { name: 'member' }, 'forbidden'],
  ['manager', 'lots', { ...LOT_FIELDS, createdBy: 'owner' }, 'payload_invalid'],
  ['manager', 'photos', { remoteKey: 'key', readingId: createId() }, 'payload_invalid'],
])('refuses a restore that a %s may not write to %s', async (role, table, payload, code) => {
  const { addPhone } = await createTestFarm();

  const { results } = await pushRestore(await addPhone({ role }), table, payload);

  expect(results).toMatchObject([{ status: 'error', code }]);
});

it('leaves a stored row unchanged', async () => {
  const { phone, server } = await createTestFarm();
  const lotId = await insertLot(phone, { name: 'Stored' });
  await phone.sync();

  await pushRestore(phone, lotTable.name, LOT_FIELDS, lotId);

  expect(server.listRows(phone.farmId, lotTable.name)).toMatchObject([{ name: 'Stored' }]);
});

it.each([
  ['field', 'Stored'],
  ['manager', 'Restored'],
])('leaves a lot whose rename a %s returns with the name %s', async (role, expectedName) => {
  const { phone, server, addPhone } = await createTestFarm();
  const lotId = await insertLot(phone, { name: 'Stored' });
  await phone.sync();

  await pushRestore(await addPhone({ role }), 'lots', LOT_FIELDS, lotId, { name: TEST_START_TIME });

  expect(server.listRows(phone.farmId, lotTable.name)).toMatchObject([{ name: expectedName }]);
});

it('lists no conflict for a restore of a stored row by a member who may only read it', async () => {
  const { phone, server, addPhone } = await createTestFarm();
  await recordTankTotal(phone, { date: '2027-03-14', volumeLitres: 400 });
  await phone.sync();
  const [row] = server.listRows(phone.farmId, tankTotalTable.name);
  const payload = { ...tankTotalTable.fields.strip().parse(row), date: '2027-03-13' };
  const permissions = { ...DEFAULT_PERMISSIONS.field, field: 'view' };

  await pushRestore(
    await addPhone({ role: 'field', permissions }),
    tankTotalTable.name,
    payload,
    row.id,
  );

  expect(server.listRows(phone.farmId, 'conflicts')).toEqual([]);
});

it('clamps an edit time that is in the future', async () => {
  const { phone, server } = await createTestFarm();

  await pushRestore(phone, 'lots', LOT_FIELDS, createId(), { name: '2099-01-01T00:00:00.000Z' });

  expect(server.listRows(phone.farmId, 'lots')[0].editTimes).toEqual({ name: TEST_START_TIME });
});

it('stores no author for a returned conflict', async () => {
  const { phone, server } = await createTestFarm();

  await pushRestore(phone, 'conflicts', LOT_CONFLICT);

  expect(server.listRows(phone.farmId, 'conflicts')).toMatchObject([
    { keptBy: NIL, discardedBy: NIL },
  ]);
});

it('hides a returned conflict from a member who may not read its table', async () => {
  const { phone, addPhone } = await createTestFarm();

  await pushRestore(phone, 'conflicts', { ...LOT_CONFLICT, tableName: 'financialAccounts' });

  const countConflicts = async (role) => (await listConflicts(await addPhone({ role }))).length;
  expect([await countConflicts('finance'), await countConflicts('manager')]).toEqual([1, 0]);
});

it('keeps the creation time of a row that a phone with a slow clock restores', async () => {
  const { phone, server, clock, addPhone } = await createTestFarm();
  const backup = server.createBackup();
  const lotId = await insertLot(phone);
  await phone.sync();
  const slowPhone = await addPhone({ clock: new FakeClock(TEST_START_TIME) });
  clock.advanceDays(2);
  server.restoreBackup(backup);
  server.startEpoch();

  await slowPhone.sync();

  expect((await getRow(slowPhone, lotTable, lotId)).createdAt).toBe(TEST_START_TIME);
});

describe('a restored row with a derived id', () => {
  const date = '2027-03-14';

  async function restoreCorrectedTankTotal() {
    const { phone, server, clock, addPhone } = await createTestFarm();
    const restoringPhone = await addPhone({ role: 'manager' });
    const offlinePhone = await addPhone({ role: 'field' });
    const backup = server.createBackup();
    await recordTankTotal(phone, { date, volumeLitres: 400 });
    await recordTankTotal(phone, { date, volumeLitres: 500 });
    await syncPhones(phone, restoringPhone);
    clock.advanceMinutes(1);
    server.restoreBackup(backup);
    server.startEpoch();
    await restoringPhone.sync();
    return { phone, offlinePhone };
  }

  it('lists the value that another phone saved under that id', async () => {
    const { offlinePhone } = await restoreCorrectedTankTotal();
    await recordTankTotal(offlinePhone, { date, volumeLitres: 620 });

    await offlinePhone.sync();

    expect(await listConflicts(offlinePhone)).toMatchObject([
      { keptValues: { volumeLitres: 500 }, discardedValues: { volumeLitres: 620 } },
    ]);
  });

  it('causes no conflict when its author pushes it too', async () => {
    const { phone } = await restoreCorrectedTankTotal();

    await phone.sync();

    expect(await listConflicts(phone)).toEqual([]);
  });
});

describe("a derived id that another phone's row takes after a restore", () => {
  const date = '2027-03-14';

  async function replaceTankTotal() {
    const { phone, server, clock, addPhone } = await createTestFarm();
    const [absentPhone, offlinePhone] = [await addPhone(), await addPhone()];
    const backup = server.createBackup();
    await recordTankTotal(absentPhone, { date, volumeLitres: 400 });
    await syncPhones(absentPhone, phone);
    clock.advanceMinutes(1);
    await recordTankTotal(offlinePhone, { date, volumeLitres: 620 });
    server.restoreBackup(backup);
    server.startEpoch();
    await offlinePhone.sync();
    clock.advanceMinutes(1);
    return phone;
  }

  async function listDiscardedVolumes(phone) {
    return (await listConflicts(phone)).map(({ discardedValues }) => discardedValues.volumeLitres);
  }

  it('lists the row that had it before', async () => {
    const phone = await replaceTankTotal();

    await phone.sync();

    expect(await listDiscardedVolumes(phone)).toEqual([400]);
  });

  it('lists the value that an edit of the earlier row overwrites', async () => {
    const phone = await replaceTankTotal();
    await recordTankTotal(phone, { date, volumeLitres: 410 });

    await phone.sync();

    expect(await listDiscardedVolumes(phone)).toContain(620);
  });
});
