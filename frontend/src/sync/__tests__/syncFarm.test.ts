import { describe, expect, it } from 'vitest';

import { ApiError } from '@aboio/domain/errors';
import { weighingTable } from '@aboio/domain/weight';
import { insertAnimal, insertWeighing } from '@dev/testing/herdFixtures';
import { createTestFarm } from '@dev/testing/testFarm';

import { ConnectionError } from '@/api/errors';
import { listRows } from '@/database/rowReader';
import { getAnimal } from '@/features/herd/repositories/animalRepository';

import { listConflicts } from '../conflicts';
import { storeFarms } from '../farmAccess';
import { getOutboxCounts, listUnsentGroups } from '../outbox';
import { syncFarm } from '../syncFarm';

async function createWeighedAnimal() {
  const farm = await createTestFarm();
  const animalId = await insertAnimal(farm.phone);
  await insertWeighing(farm.phone, animalId, '2027-03-01', 400);
  return { ...farm, animalId };
}

describe('a retry after a lost push response', () => {
  async function syncAfterLostResponse() {
    const { phone } = await createWeighedAnimal();
    const push = async (request) => {
      await phone.transport.push(request);
      throw new ConnectionError('timeout');
    };
    await expect(syncFarm(phone, { ...phone.transport, push })).rejects.toThrow(ConnectionError);
    await phone.sync();
    return phone;
  }

  it('leaves one weighing', async () => {
    expect(await listRows(await syncAfterLostResponse(), weighingTable)).toHaveLength(1);
  });

  it('leaves nothing pending', async () => {
    expect(await listUnsentGroups(await syncAfterLostResponse(), 0, 10)).toEqual([]);
  });

  it('lists no conflict', async () => {
    expect(await listConflicts(await syncAfterLostResponse())).toEqual([]);
  });
});

describe('a refused request', () => {
  it.each([
    [500, 'internal_error'],
    [429, 'too_many_requests'],
    [404, 'farm_not_found'],
    [403, 'forbidden'],
    [403, 'membership_revoked'],
  ])('keeps ops pending after %d %s with no farmId', async (status, code) => {
    const { phone } = await createWeighedAnimal();
    const push = () => Promise.reject(new ApiError(status, { code, message: code }));

    await expect(syncFarm(phone, { ...phone.transport, push })).rejects.toThrow(ApiError);

    expect((await getOutboxCounts(phone.database)).pendingGroupCount).toBe(2);
  });
});

describe('a revoked membership', () => {
  it('wipes the rows of that farm only', async () => {
    const { phone, server, addPhone } = await createWeighedAnimal();
    await phone.sync();
    const memberPhone = await addPhone({ role: 'manager' });
    const ownFarm = server.addFarm({ id: memberPhone.userId, name: 'manager' });
    await storeFarms(memberPhone, [ownFarm]);
    await insertAnimal({ ...memberPhone, farmId: ownFarm.id }, { tag: 'own' });
    server.revokeMember(phone.farmId, memberPhone.userId);

    await memberPhone.sync();

    expect(await memberPhone.database.getAll('SELECT tag FROM animals')).toEqual([{ tag: 'own' }]);
  });

  it('wipes the daily weights, which have no farmId', async () => {
    const { phone, server, addPhone } = await createWeighedAnimal();
    await phone.sync();
    const memberPhone = await addPhone({ role: 'manager' });
    server.revokeMember(phone.farmId, memberPhone.userId);

    await memberPhone.sync();

    expect(await memberPhone.database.getAll('SELECT * FROM dailyWeights')).toEqual([]);
  });
});

describe('a permission change', () => {
  const FINANCE_ONLY = {
    herd: 'none',
    field: 'none',
    finance: 'edit',
    reports: 'none',
    members: 'none',
  };

  it('removes derived weights when weighings become unreadable', async () => {
    const { phone, server, addPhone, animalId } = await createWeighedAnimal();
    await phone.sync();
    const memberPhone = await addPhone({ role: 'manager' });
    server.setMember(
      phone.farmId,
      { id: memberPhone.userId, name: 'member' },
      'finance',
      FINANCE_ONLY,
    );

    await memberPhone.sync();

    expect((await getAnimal(memberPhone, animalId)).lastWeightKg).toBeNull();
  });

  it('backfills rows that become readable', async () => {
    const { phone, server, addPhone } = await createWeighedAnimal();
    await phone.sync();
    const memberPhone = await addPhone({ role: 'finance', permissions: FINANCE_ONLY });
    server.setMember(phone.farmId, { id: memberPhone.userId, name: 'member' }, 'manager');

    await memberPhone.sync();

    expect(await listRows(memberPhone, weighingTable)).toHaveLength(1);
  });
});

describe('a server restored from an older backup', () => {
  it('receives the acknowledged records again', async () => {
    const { phone, server, addPhone, animalId } = await createWeighedAnimal();
    const backup = server.createBackup();
    await phone.sync();
    server.restoreBackup(backup);
    server.startEpoch();

    await phone.sync();

    expect((await getAnimal(await addPhone(), animalId)).lastWeightKg).toBe(400);
  });
});
