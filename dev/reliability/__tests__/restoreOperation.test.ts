import { lotTable } from '@aboio/domain/herd';
import { createId } from '@aboio/domain/ids';
import { FakeClock } from '@dev/testing/FakeClock.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones, TEST_START_TIME } from '@dev/testing/testFarm.ts';
import { describe, expect, it } from 'vitest';

import { getRow } from '@/database/rowReader';
import { recordTankTotal } from '@/features/milk/services/recordMilk';
import { listConflicts } from '@/sync/conflicts';

const LOT_FIELDS = { name: 'Restored', purpose: 'cria' };

function pushRestore(phone, table, payload, rowId = createId()) {
  const operation = {
    id: createId(),
    operationGroupId: createId(),
    sequence: 1,
    op: 'restore',
    table,
    rowId,
    payload,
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
