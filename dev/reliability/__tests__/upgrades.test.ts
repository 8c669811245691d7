import { readdirSync, readFileSync } from 'node:fs';

import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { animalTable } from '@aboio/domain/herd';
import { pullResponseSchema, SCHEMA_VERSION } from '@aboio/domain/sync';
import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { dumpFarmRows } from '@dev/testing/dumpFarmRows.ts';
import { insertAnimal, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';
import { omit } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { getFarm } from '@/database/farms';
import { openDatabase } from '@/database/openDatabase';
import { getRow } from '@/database/rowReader';
import { getOutboxCounts } from '@/sync/outbox';
import { syncFarm } from '@/sync/syncFarm';

import { FIXTURE_LOGIN, FIXTURES_DIRECTORY } from '../schemaFixtures.ts';

const SELECT_TOTALS = `
  SELECT (SELECT COUNT(*) FROM animals WHERE status = 'active') AS headCount,
    (SELECT MAX(notes) FROM animals) AS notes,
    (SELECT SUM(weightKg) FROM weighings WHERE deletedAt IS NULL) AS weightKg,
    (SELECT SUM(amountCents - settledCents) FROM entries) AS openCents,
    (SELECT COUNT(*) FROM conflicts) AS conflictCount`;
const EXPECTED_TOTALS = {
  headCount: 2,
  notes: 'Nota 8',
  weightKg: 615,
  openCents: 500_012,
  conflictCount: 0,
};

describe.each(readdirSync(FIXTURES_DIRECTORY))('the databases of %s', (name) => {
  const readFixture = (fileName) =>
    readFileSync(new URL(`${name}/${fileName}`, FIXTURES_DIRECTORY), 'utf8');
  let session;

  beforeAll(async () => {
    const server = await startTestServer({ initialSql: readFixture('server.sql') });
    session = await signInToApi(server.url, FIXTURE_LOGIN);
    return server.stop;
  });

  async function openFixtureDatabase() {
    const connection = openNodeSqlConnection();
    await connection.execute(readFixture('phone.sql'));
    return openDatabase(connection);
  }

  async function syncFixturePhone() {
    const newPhone = await session.openPhone(session.farms[0]);
    const phone = { ...newPhone, database: await openFixtureDatabase() };
    await syncFarm(phone, phone.transport);
    await newPhone.sync();
    return { phone, newPhone };
  }

  it('keep their records through the migrations', async () => {
    expect(await (await openFixtureDatabase()).getOne(SELECT_TOTALS)).toEqual(EXPECTED_TOTALS);
  });

  it('keep their pending ops through the migrations', async () => {
    expect((await getOutboxCounts(await openFixtureDatabase())).pendingGroupCount).toBe(8);
  });

  it('deliver each record once to a new phone', async () => {
    const { newPhone } = await syncFixturePhone();

    expect(await newPhone.database.getOne(SELECT_TOTALS)).toEqual(EXPECTED_TOTALS);
  });

  it('agree with a new phone after a sync', async () => {
    const { phone, newPhone } = await syncFixturePhone();

    expect(await dumpFarmRows(phone)).toEqual(await dumpFarmRows(newPhone));
  });
});

/** Syncs a phone whose pages pass through `changePage`, as another release would send them. */
async function syncWithChangedPages(changePage, schemaVersion = SCHEMA_VERSION) {
  const { phone, addPhone } = await createTestFarm();
  const otherPhone = await addPhone();
  const animalId = await insertAnimal(otherPhone, { name: 'Mimosa' });
  await insertWeighing(otherPhone, animalId, '2027-03-01', 400);
  await otherPhone.sync();
  const pull = async (request) =>
    pullResponseSchema.parse(changePage(await phone.transport.pull({ ...request, schemaVersion })));
  await syncFarm(phone, { ...phone.transport, pull });
  return { phone, otherPhone, animalId };
}

const changeRows = (tableName, changeRow) => (page) => ({
  ...page,
  rows: { ...page.rows, [tableName]: page.rows[tableName].map(changeRow) },
});

describe('an app that knows neither weighings nor names', () => {
  function renameToUnknown({ rows: { weighings, animals, ...rows }, ...page }) {
    const renamedAnimals = animals.map(({ name, ...animal }) => ({
      ...animal,
      unknownField: name,
    }));
    return { ...page, rows: { ...rows, unknownTable: weighings, animals: renamedAnimals } };
  }

  it('stores the rest', async () => {
    const { phone, animalId } = await syncWithChangedPages(renameToUnknown);

    expect(await getRow(phone, animalTable, animalId)).toMatchObject({
      category: 'boi',
      name: null,
    });
  });

  it('gets both once its schema version changes', async () => {
    const { phone, otherPhone } = await syncWithChangedPages(renameToUnknown, SCHEMA_VERSION + 1);

    await phone.sync();

    expect(await dumpFarmRows(phone)).toEqual(await dumpFarmRows(otherPhone));
  });
});

it('gives its default to a field that a stored row predates', async () => {
  const { phone, animalId } = await syncWithChangedPages(
    changeRows('animals', (row) => omit(row, ['notes'])),
  );

  expect((await getRow(phone, animalTable, animalId)).notes).toBe('');
});

it.each([
  ['animals', 'category'],
  ['movements', 'reason'],
  ['weighings', 'source'],
])('stores %s with an unknown %s', async (tableName, field) => {
  const { phone } = await syncWithChangedPages(
    changeRows(tableName, (row) => ({ ...row, [field]: 'unknown' })),
  );

  expect(await phone.database.getAll(`SELECT ${field} FROM ${tableName}`)).toEqual([
    { [field]: 'unknown' },
  ]);
});

const { owner } = DEFAULT_PERMISSIONS;

it.each([
  ['an unknown role', { role: 'auditor' }, { role: 'field', permissions: owner }],
  ['an unknown module', { permissions: { ...owner, feed: 'edit' } }, { permissions: owner }],
  [
    'an unknown level',
    { permissions: { ...owner, herd: 'approve' } },
    { permissions: { herd: 'view' } },
  ],
  [
    'a missing module',
    { permissions: omit(owner, ['members']) },
    { permissions: { members: 'none' } },
  ],
  ['an unknown time zone', { timeZone: 'America/Asuncion' }, { timeZone: 'America/Sao_Paulo' }],
])('syncs a farm with %s', async (_difference, reportedFields, expectedFields) => {
  const { phone } = await syncWithChangedPages((page) => ({
    ...page,
    farm: { ...page.farm, ...reportedFields },
  }));

  expect(await getFarm(phone)).toMatchObject(expectedFields);
});
