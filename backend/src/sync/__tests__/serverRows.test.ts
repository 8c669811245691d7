import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer, signInFarmOwner } from '@dev/server/__tests__/apiClient.ts';

import { CountersRepository } from '../counters.repository.ts';
import { ServerRowsService } from '../serverRows.service.ts';
import { SyncedRowsRepository } from '../syncedRows.repository.ts';

const server = setUpTestServer();
const serverRows = new ServerRowsService(new CountersRepository(), new SyncedRowsRepository());
let owner;

beforeEach(async () => {
  owner = await signInFarmOwner(server);
});

async function pullPage(cursor = '') {
  return (await owner.api.get(`/sync/pull?farmId=${owner.farm.id}&cursor=${cursor}`)).body;
}

function writeRow(write) {
  return serverRows.writeRows(server.pool, { farmId: owner.farm.id, userId: owner.account.id }, [
    write,
  ]);
}

it('delivers an update of one field to the next pull, with the other fields unchanged', async () => {
  const { rows, cursor } = await pullPage();
  const [breed] = rows.breeds;

  await writeRow({ tableName: 'breeds', id: breed.id, fields: { name: 'Nelore Mocho' } });

  expect((await pullPage(cursor)).rows).toEqual({
    breeds: [{ ...breed, name: 'Nelore Mocho', version: expect.any(Number) }],
  });
});

it('refuses to update a row of another table', async () => {
  const write = { tableName: 'breeds', id: owner.account.id, fields: { name: 'Nelore' } };

  await expect(writeRow(write)).rejects.toThrow('belongs to authors, not to breeds');
});
