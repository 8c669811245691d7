import { describe, expect, it } from 'vitest';

import { ApiError } from '@aboio/domain/errors';
import { animalTable, lotTable } from '@aboio/domain/herd';
import { insertAnimal, insertLot, updateRow } from '@dev/testing/herdFixtures';
import { createTestFarm } from '@dev/testing/testFarm';

import { getRow, listRows } from '@/database/rowReader';

import { discardFailedGroup, listFailedGroups, retryFailedGroups } from '../failedGroups';
import { getOutboxCounts } from '../outbox';
import { syncFarm } from '../syncFarm';

/** A manager's phone whose user is demoted to field worker before the next sync. */
async function createDemotedPhone() {
  const { phone: ownerPhone, server, addPhone } = await createTestFarm();
  const lotId = await insertLot(ownerPhone, { name: 'Original' });
  await ownerPhone.sync();
  const phone = await addPhone({ role: 'manager' });
  const setRole = (role) =>
    server.setMember(phone.farmId, { id: phone.userId, name: 'member' }, role);
  setRole('field');
  return { phone, ownerPhone, lotId, setRole };
}

async function discardFirstFailure(phone) {
  const [[operation]] = await listFailedGroups(phone);
  await discardFailedGroup(phone, operation.operationGroupId);
}

describe('a forbidden group', () => {
  it('fails at the first attempt', async () => {
    const { phone } = await createDemotedPhone();
    await insertLot(phone);

    await phone.sync();

    expect(await listFailedGroups(phone)).toMatchObject([
      [{ errorCode: 'forbidden', attempts: 1 }],
    ]);
  });

  it('blocks only the groups that use the rows it creates', async () => {
    const { phone, ownerPhone } = await createDemotedPhone();
    await insertAnimal(phone, { tag: 'dependent', lotId: await insertLot(phone) });
    await insertAnimal(phone, { tag: 'independent' });

    await phone.sync();
    await ownerPhone.sync();

    expect(await listRows(ownerPhone, animalTable)).toMatchObject([{ tag: 'independent' }]);
  });

  it('syncs with its dependents when retried with permission', async () => {
    const { phone, setRole } = await createDemotedPhone();
    await insertAnimal(phone, { lotId: await insertLot(phone) });
    await phone.sync();
    setRole('manager');

    await retryFailedGroups(phone);
    await phone.sync();

    expect(await getOutboxCounts(phone.database)).toEqual({
      pendingGroupCount: 0,
      failedGroupCount: 0,
    });
  });

  it('takes its dependents with it when discarded', async () => {
    const { phone } = await createDemotedPhone();
    await insertAnimal(phone, { lotId: await insertLot(phone) });
    await phone.sync();

    await discardFirstFailure(phone);

    expect(await listRows(phone, animalTable)).toEqual([]);
  });

  it('restores the server value when discarded', async () => {
    const { phone, lotId } = await createDemotedPhone();
    await updateRow(phone, lotTable, lotId, { name: 'Refused' });
    await phone.sync();

    await discardFirstFailure(phone);

    expect((await getRow(phone, lotTable, lotId)).name).toBe('Original');
  });
});

describe('a later edit of a field that has a failed edit', () => {
  async function editAfterFailure() {
    const { phone, lotId, setRole } = await createDemotedPhone();
    await updateRow(phone, lotTable, lotId, { name: 'Refused' });
    await phone.sync();
    setRole('manager');
    await phone.sync();
    await updateRow(phone, lotTable, lotId, { name: 'Later' });
    await phone.sync();
    return { phone, lotId };
  }

  it('stays visible after it syncs', async () => {
    const { phone, lotId } = await editAfterFailure();

    expect((await getRow(phone, lotTable, lotId)).name).toBe('Later');
  });

  it('is not overwritten by the retry', async () => {
    const { phone, lotId } = await editAfterFailure();

    await retryFailedGroups(phone);
    await phone.sync();

    expect((await getRow(phone, lotTable, lotId)).name).toBe('Later');
  });
});

describe('a group that the server finds invalid', () => {
  it.each([
    [4, 0],
    [5, 1],
  ])(
    'after %d attempts leaves %d failed, and its dependent pending',
    async (attemptCount, failedGroupCount) => {
      const { phone } = await createTestFarm();
      await insertAnimal(phone, { lotId: await insertLot(phone) });
      const corruptLot = (operation) =>
        operation.table === 'lots' ? { ...operation, payload: {} } : operation;
      const push = (request) =>
        phone.transport.push({ ...request, operations: request.operations.map(corruptLot) });

      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await syncFarm(phone, { ...phone.transport, push });
      }

      expect(await getOutboxCounts(phone.database)).toEqual({
        failedGroupCount,
        pendingGroupCount: 2 - failedGroupCount,
      });
    },
  );
});

it('counts no attempt when the server refuses every request with 400', async () => {
  const { phone } = await createTestFarm();
  await insertLot(phone);
  const push = () => Promise.reject(new ApiError(400, { code: 'request_invalid', message: '' }));

  await expect(syncFarm(phone, { ...phone.transport, push })).rejects.toThrow(ApiError);

  expect(await phone.database.getAll('SELECT attempts FROM syncOperations')).toEqual([
    { attempts: 0 },
  ]);
});
