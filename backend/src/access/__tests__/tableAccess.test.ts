import { SYNCED_TABLES } from '@aboio/domain/sync';
import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createHttpTransport,
  setUpTestServer,
  signInFarmOwner,
  signInMember,
} from '@dev/server/__tests__/apiClient.ts';
import { buildCreate } from '@dev/server/__tests__/operations.ts';
import { TestDevice } from '@dev/server/__tests__/TestDevice.ts';

import { ROLES, SECRET_CENTS, SECRET_TEXT, TABLE_CASES } from './tableCases.ts';

const SECRET_PATTERN = new RegExp(`${SECRET_TEXT}|${SECRET_CENTS}`);

const server = setUpTestServer();
const devices = {};
/** By table name, the op with which the owner created that table's first row. */
const seedOperations = {};
const rowIds = {};
let farmId;

function buildRow(tableName) {
  return buildCreate(tableName, TABLE_CASES[tableName].buildFields(rowIds));
}

async function findStoredRow(rowId) {
  const { rows } = await server.pool.query(
    'SELECT data FROM synced_rows WHERE farm_id = $1 AND id = $2',
    [farmId, rowId],
  );
  return rows[0]?.data;
}

beforeAll(async () => {
  const owner = await signInFarmOwner(server);
  farmId = owner.farm.id;
  for (const role of ROLES) {
    const { api, account } = role === 'owner' ? owner : await signInMember(server, farmId, role);
    devices[role] = new TestDevice(createHttpTransport(api), farmId, account.id);
  }
  for (const tableName of Object.keys(TABLE_CASES)) {
    const operation = buildRow(tableName);
    seedOperations[tableName] = operation;
    rowIds[tableName] = operation.rowId;
    // Creating the row a second time stores a conflict that holds its values.
    await devices.owner.push([
      operation,
      { ...operation, id: createId(), operationGroupId: createId() },
    ]);
  }
});

it('has a case for every synced table', () => {
  expect(['authors', 'conflicts', ...Object.keys(TABLE_CASES)].sort()).toEqual(
    SYNCED_TABLES.map((table) => table.name).sort(),
  );
});

describe.each(ROLES)('the %s role', (role) => {
  describe.each(Object.entries(TABLE_CASES))(
    'on %s',
    (tableName, { readers, writers, deleters = writers }) => {
      const canRead = readers.includes(role);
      const canCreate = writers.includes(role);
      const canDelete = deleters.includes(role);

      it(
        canRead ? 'pulls the rows and their conflicts' : 'pulls no row and no conflict',
        async () => {
          const { rows } = await devices[role].pull();

          expect(tableName in rows).toBe(canRead);
          expect(rows.conflicts.some((conflict) => conflict.tableName === tableName)).toBe(canRead);
        },
      );

      it(canCreate ? 'creates a row' : 'cannot create a row', async () => {
        const operation = buildRow(tableName);

        expect(await devices[role].pushForOutcomes([operation])).toEqual([
          canCreate ? 'ok' : 'forbidden',
        ]);
        expect((await findStoredRow(operation.rowId)) !== undefined).toBe(canCreate);
      });

      it(canDelete ? 'deletes a row' : 'cannot delete a row', async () => {
        const { rowId, ...creation } = buildRow(tableName);
        await devices.owner.push([{ rowId, ...creation }]);
        const { version } = await findStoredRow(rowId);

        const outcomes = await devices[role].pushForOutcomes([
          buildCreate(tableName, {}, { rowId, op: 'delete', baseVersion: version }),
        ]);

        expect(outcomes).toEqual([canDelete ? 'ok' : 'forbidden']);
        expect((await findStoredRow(rowId)).deletedAt !== null).toBe(canDelete);
      });
    },
  );

  it("pulls every member's name", async () => {
    expect(await devices[role].pullRows('authors')).toHaveLength(5);
  });

  it.each(['authors', 'conflicts'])('cannot write %s', async (tableName) => {
    const [row] = await devices[role].pullRows(tableName);

    const outcomes = await devices[role].pushForOutcomes([
      buildCreate(tableName, {}, { rowId: row.id, op: 'delete', baseVersion: row.version }),
    ]);

    expect(outcomes).toEqual(['forbidden']);
    expect(await findStoredRow(row.id)).toEqual(row);
  });
});

it('sends the finance values to the finance role', async () => {
  expect(JSON.stringify(await devices.finance.pullPages())).toMatch(SECRET_PATTERN);
});

describe.each(['manager', 'field', 'tech'])('finance values stay hidden from a %s who', (role) => {
  it.each([
    ["repeats the owner's op", (operation) => operation],
    [
      'creates a row with the same id',
      ({ table, rowId, payload }) => buildCreate(table, payload, { rowId }),
    ],
    [
      'edits the row',
      ({ table, rowId, payload }) => buildCreate(table, payload, { rowId, baseVersion: 1 }),
    ],
    ["creates an animal with the row's id", ({ rowId }) => ({ ...buildRow('animals'), rowId })],
    [
      'edits the row as a weighing',
      ({ rowId }) => buildCreate('weighings', { weightKg: 300 }, { rowId, baseVersion: 1 }),
    ],
    [
      "repeats the op's id on an animal",
      ({ id, rowId }) => ({ ...buildRow('animals'), id, rowId }),
    ],
  ])('%s', async (_title, buildOperation) => {
    const response = await devices[role].push(Object.values(seedOperations).map(buildOperation));

    expect(JSON.stringify([response, await devices[role].pullPages()])).not.toMatch(SECRET_PATTERN);
  });
});
