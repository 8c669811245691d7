import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ApiError } from '@aboio/domain/errors';
import { lotTable } from '@aboio/domain/herd';
import { dumpFarmRows } from '@dev/testing/dumpFarmRows.ts';
import { insertLot, updateRow } from '@dev/testing/herdFixtures.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { importContent, readSource } from '@/features/herdImport/services/__tests__/importContent';
import { getErrorCode } from '@/i18n/errors';
import { listFailedGroups } from '@/sync/failedGroups';
import { wipeFarm } from '@/sync/farmAccess';
import { getOutboxCounts } from '@/sync/outbox';
import { syncFarm } from '@/sync/syncFarm';

import { forkProcess } from '../processes/forkProcess.ts';

const REGISTER = ['brinco;categoria', ...range(1600).map((tag) => `${tag + 1};Boi`)].join('\n');

async function createFilePath() {
  const directory = await mkdtemp(join(tmpdir(), 'aboio-phone-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, 'phone.db');
}

/** Resolves with the database, opened again after the process has died. */
async function runUntilKilled(task) {
  await writeFile(`${task.filePath}.json`, JSON.stringify(task));
  const [, signal] = await once(forkProcess('phoneProcess.ts', [`${task.filePath}.json`]), 'exit');
  expect(signal).toBe('SIGKILL');
  const database = await openDatabase(openNodeSqlConnection(task.filePath));
  onTestFinished(() => database.close());
  return database;
}

describe('a phone that is killed', { timeout: 180_000 }, () => {
  it('during a pull gets every row on the next sync', async () => {
    const filePath = await createFilePath();
    const { phone, addPhone } = await createTestFarm({ filePath });
    const { farmId, userId, transport } = phone;
    const otherPhone = await addPhone();
    await importContent(otherPhone, REGISTER);
    await otherPhone.sync();
    await phone.database.close();
    const page = await transport.pull({ farmId });
    const database = await runUntilKilled({
      filePath,
      farmId,
      userId,
      page,
      killSql: 'SET cursor = :cursor',
      killCount: 1,
    });

    await syncFarm({ ...phone, database }, transport);

    expect(await dumpFarmRows({ ...phone, database })).toEqual(await dumpFarmRows(otherPhone));
  });

  it('during an import keeps its earlier work and none of the file', async () => {
    const filePath = await createFilePath();
    const { phone } = await createTestFarm({ filePath });
    const { farmId, userId } = phone;
    await insertLot(phone);
    const expectedRows = await dumpFarmRows(phone);
    await phone.database.close();
    const importSource = await readSource(REGISTER);

    const database = await runUntilKilled({
      filePath,
      farmId,
      userId,
      importSource,
      killSql: 'INTO syncOperations',
      killCount: 2,
    });

    expect(await dumpFarmRows({ ...phone, database })).toEqual(expectedRows);
    expect((await getOutboxCounts(database)).pendingGroupCount).toBe(1);
  });

  it('during a migration finishes it on the next launch and keeps its rows', async () => {
    const filePath = await createFilePath();
    const connection = openNodeSqlConnection(filePath);
    await openDatabase(connection, MIGRATIONS.slice(0, 1));
    await connection.execute("INSERT INTO installation (deviceId) VALUES ('device')");
    await connection.close();

    const database = await runUntilKilled({
      filePath,
      killSql: 'CREATE TABLE animals',
      killCount: 1,
    });

    expect(
      await database.getOne('SELECT deviceId, user_version FROM installation, pragma_user_version'),
    ).toEqual({
      deviceId: 'device',
      user_version: MIGRATIONS.length,
    });
  });
});

describe('a full database', () => {
  async function createFullPhone() {
    const farm = await createTestFarm({ filePath: await createFilePath() });
    await insertLot(farm.phone);
    // SQLite raises a limit below the current size to that size.
    await farm.phone.database.getAll('PRAGMA max_page_count = 1');
    return farm;
  }

  it('refuses a save with its own message and changes nothing', async () => {
    const { phone } = await createFullPhone();
    const expectedRows = await dumpFarmRows(phone);

    const errorCode = await importContent(phone, REGISTER).catch(getErrorCode);

    expect(errorCode).toBe('storage_full');
    expect(await dumpFarmRows(phone)).toEqual(expectedRows);
  });

  it('still pushes the saved records', async () => {
    const { phone, server } = await createFullPhone();

    await phone.sync();

    expect(server.listRows(phone.farmId, lotTable.name)).toHaveLength(1);
  });

  it('skips no pulled row once space is free', async () => {
    const { phone, addPhone } = await createFullPhone();
    const otherPhone = await addPhone();
    await importContent(otherPhone, REGISTER);
    await otherPhone.sync();
    await expect(phone.sync()).rejects.toThrow('disk is full');
    await phone.database.getAll('PRAGMA max_page_count = 1000000');

    await phone.sync();

    expect(await dumpFarmRows(phone)).toEqual(await dumpFarmRows(await addPhone()));
  });
});

describe.each([400, 413])('a group for which a whole push is refused with %d', (status) => {
  async function syncFiveTimes() {
    const { phone, server } = await createTestFarm();
    for (const name of ['First', 'Refused', 'Last']) {
      await insertLot(phone, { name });
    }
    const push = (request) =>
      request.operations.some(({ payload }) => payload.name === 'Refused')
        ? Promise.reject(new ApiError(status, { code: 'request_invalid', message: '' }))
        : phone.transport.push(request);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await syncFarm(phone, { ...phone.transport, push });
    }
    return { phone, server };
  }

  it('blocks no other group', async () => {
    const { phone, server } = await syncFiveTimes();

    expect(server.listRows(phone.farmId, lotTable.name)).toMatchObject([
      { name: 'First' },
      { name: 'Last' },
    ]);
  });

  it('is listed as failed', async () => {
    const { phone } = await syncFiveTimes();

    expect(await listFailedGroups(phone)).toMatchObject([[{ payload: { name: 'Refused' } }]]);
  });
});

it.each(['push', 'pull'])(
  'stores nothing from a %s during which the farm was wiped',
  async (call) => {
    const { phone, addPhone } = await createTestFarm();
    const lotId = await insertLot(phone);
    await phone.sync();
    const otherPhone = await addPhone();
    await updateRow(otherPhone, lotTable, lotId, { name: 'A' });
    await otherPhone.sync();
    await updateRow(phone, lotTable, lotId, { name: 'B' });
    const wipeAndSend = (request) => wipeFarm(phone).then(() => phone.transport[call](request));

    await expect(syncFarm(phone, { ...phone.transport, [call]: wipeAndSend })).rejects.toThrow(
      'farm_not_found',
    );

    expect(await dumpFarmRows(phone)).toEqual([]);
  },
);
