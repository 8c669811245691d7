import { readFileSync } from 'node:fs';

import { deriveId } from '@aboio/domain/finance';
import {
  buildAnimal,
  buildAnimalDelete,
  buildAnimalEdit,
  buildCreate,
  buildGroup,
} from '@dev/server/__tests__/operations.ts';
import { TestDevice } from '@dev/server/__tests__/TestDevice.ts';
import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';
import { uniq } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { z } from 'zod';

import { FIXTURE_LOGIN, FIXTURES_DIRECTORY } from '../schemaFixtures.ts';

// The first release's side of protocol 1. These schemas and requests must never change.

const serverTime = z.iso.datetime({ precision: 3 });
const rows = z.record(
  z.string(),
  z.array(
    z.looseObject({
      id: z.string(),
      version: z.number(),
      createdAt: z.string(),
      createdBy: z.string(),
      updatedAt: z.string(),
      updatedBy: z.string(),
      deletedAt: z.string().nullable(),
    }),
  ),
);
const status = z.enum(['ok', 'conflict', 'error']);
const results = z.array(z.object({ id: z.string(), status, code: z.string().optional() }));
const pushResponseSchema = z.object({ epoch: z.string(), serverTime, results, rows });
const pullResponseSchema = z.object({
  epoch: z.string(),
  rows,
  cursor: z.string(),
  hasMore: z.boolean(),
  progress: z.number(),
  farm: z.looseObject({
    id: z.string(),
    permissions: z.looseObject({}),
    coverage: z.looseObject({}),
  }),
  serverTime,
});

let device;

function readFixture(fileName) {
  return readFileSync(new URL(`schema-1/${fileName}`, FIXTURES_DIRECTORY), 'utf8');
}

beforeAll(async () => {
  const server = await startTestServer({ initialSql: readFixture('server.sql') });
  const { client, farms, user } = await signInToApi(server.url, FIXTURE_LOGIN);
  const headers = { 'X-Protocol-Version': '1' };
  const transport = {
    push: (data) =>
      client.request({ method: 'POST', url: '/sync/push', headers, data }, pushResponseSchema),
    pull: (params) =>
      client.request(
        { url: '/sync/pull', headers, params: { ...params, schemaVersion: 1 } },
        pullResponseSchema,
      ),
  };
  device = new TestDevice(transport, farms[0].id, user.id);
  return server.stop;
});

it('applies the pending ops of a phone that has not been updated', async () => {
  const connection = openNodeSqlConnection();
  await connection.execute(readFixture('phone.sql'));
  const storedOperations = await connection.getAll(
    `SELECT sequence, id, operationGroupId, tableName AS "table", rowId, op, payload, baseVersion, updatedAt
     FROM syncOperations WHERE acknowledgedAt IS NULL ORDER BY sequence`,
    {},
  );

  const outcomes = await device.pushForOutcomes(
    storedOperations.map((operation) => ({ ...operation, payload: JSON.parse(operation.payload) })),
  );

  expect(uniq(outcomes)).toEqual(['ok']);
});

it('sends an edited row in a page that the first release accepts', async () => {
  const animal = await device.registerAnimal();

  await device.push([buildAnimalEdit(animal, { notes: 'Edited' })]);

  expect(await device.pullRows('animals')).toContainEqual(
    expect.objectContaining({ id: animal.id, notes: 'Edited' }),
  );
});

it('applies a restore group that has no edit times', async () => {
  const restoration = buildAnimal({}, { op: 'restore' });
  const deletion = buildAnimalDelete({ id: restoration.rowId, version: 1 });

  expect(await device.pushForOutcomes(buildGroup([restoration, deletion]))).toEqual(['ok', 'ok']);
});

it('skips the replacement of a duplicate settlement, though it repeats no delete', async () => {
  const [entry] = await device.pullRows('entries');
  const [account] = await device.pullRows('financialAccounts');
  const fields = {
    entryId: entry.id,
    accountId: account.id,
    amountCents: -100,
    date: '2026-03-01',
    description: 'Sal',
  };
  const buildSettlement = (index, overrides = {}) =>
    buildCreate('cashTransactions', fields, {
      rowId: deriveId('settlement', entry.id, index),
      ...overrides,
    });
  await new TestDevice(device.transport, device.farmId, device.userId).push([buildSettlement(5)]);

  const outcomes = await device.pushForOutcomes([
    buildSettlement(5),
    buildSettlement(5, { op: 'delete', payload: {}, baseVersion: 0 }),
    buildSettlement(6),
  ]);

  expect(outcomes).toEqual(['conflict', 'conflict', 'conflict']);
});
