import { describe, expect, it } from 'vitest';

import { animalTable, lotTable, paddockTable } from '@aboio/domain/herd';
import {
  deleteRow,
  insertAnimal,
  insertLot,
  insertPaddock,
  updateRow,
} from '@dev/testing/herdFixtures';
import { createTestFarm, openPhone } from '@dev/testing/testFarm';

import { ConnectionError } from '@/api/errors';
import { getOutboxCounts, listUnsentGroups } from '@/sync/outbox';
import { syncFarm } from '@/sync/syncFarm';

import { buildCreate } from '../changes';
import { getFarm } from '../farms';
import { getRow, listRows } from '../rowReader';
import { saveChanges } from '../saveChanges';

describe('saveChanges', () => {
  it('counts an action that writes two rows as one pending group', async () => {
    const { phone } = await createTestFarm();

    await insertAnimal(phone);

    expect(await getOutboxCounts(phone.database)).toEqual({
      pendingGroupCount: 1,
      failedGroupCount: 0,
    });
  });

  it('puts only the changed fields in an op', async () => {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone, { tag: '12' });
    await phone.sync();

    await updateRow(phone, animalTable, animalId, { tag: '12', notes: 'manco' });

    const [[operation]] = await listUnsentGroups(phone, 0, 10);
    expect(operation.payload).toEqual({ notes: 'manco' });
  });

  it('writes no row when one change of the action is invalid', async () => {
    const { phone } = await createTestFarm();
    const changes = ['Cria', ''].map((name) => buildCreate(lotTable, { name, purpose: 'cria' }));

    await expect(saveChanges(phone, () => changes)).rejects.toMatchObject({ code: 'required' });

    expect(await listRows(phone, lotTable)).toEqual([]);
  });

  it('reads back a JSON field as it was written', async () => {
    const { phone } = await createTestFarm();
    const polygon = [
      [-15.2205697, -45.3852403],
      [-15.3, -45.3],
      [-15.3, -45.4],
    ];

    const paddockId = await insertPaddock(phone, { polygon });

    expect((await getRow(phone, paddockTable, paddockId)).polygon).toEqual(polygon);
  });

  it.each(['007', '1e3', 'null', '["a"]', "'; DROP TABLE lots; --"])(
    'stores the text %j unchanged',
    async (name) => {
      const { phone } = await createTestFarm();

      const lotId = await insertLot(phone, { name });

      expect((await getRow(phone, lotTable, lotId)).name).toBe(name);
    },
  );

  it('refuses a write that the member has no permission for', async () => {
    const { addPhone } = await createTestFarm();
    const fieldPhone = await addPhone({ role: 'field' });

    await expect(insertLot(fieldPhone)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses to delete a pulled row until the first pull has ended', async () => {
    const { phone, server } = await createTestFarm();
    const lotId = await insertLot(phone);
    await insertAnimal(phone, { lotId });
    await phone.sync();
    server.pageRowCount = 1;
    const newPhone = await openPhone({ ...phone, farm: await getFarm(phone) });
    const pull = async (request) => {
      const page = await phone.transport.pull(request);
      return page.rows.animals ? Promise.reject(new ConnectionError('timeout')) : page;
    };
    await expect(syncFarm(newPhone, { ...phone.transport, pull })).rejects.toThrow(ConnectionError);

    await expect(deleteRow(newPhone, lotTable, lotId)).rejects.toMatchObject({
      code: 'farm_not_downloaded',
    });
  });

  it('refuses an edit of a deleted row', async () => {
    const { phone } = await createTestFarm();
    const lotId = await insertLot(phone);
    await deleteRow(phone, lotTable, lotId);

    await expect(updateRow(phone, lotTable, lotId, { name: 'Cria' })).rejects.toMatchObject({
      code: 'row_not_found',
    });
  });

  it('refuses an action that would not fit in one request', async () => {
    const { phone } = await createTestFarm();
    const changes = Array.from({ length: 5001 }, () =>
      buildCreate(lotTable, { name: 'Cria', purpose: 'cria' }),
    );

    await expect(saveChanges(phone, () => changes)).rejects.toMatchObject({
      code: 'action_too_large',
    });
  });

  it('refuses a write after the subscription expires offline', async () => {
    const { phone, server, clock } = await createTestFarm();
    server.setCoverage(phone.farmId, { active: true, expiresAt: '2027-03-16T03:00:00.000Z' });
    await phone.sync();

    clock.advanceDays(1);

    await expect(insertLot(phone)).rejects.toMatchObject({ code: 'subscription_read_only' });
  });
});
