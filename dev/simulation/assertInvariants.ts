import assert from 'node:assert/strict';

import {
  conflictTable,
  groupRowsByTable,
  listReadableTableNames,
  type ServerRecord,
} from '@aboio/domain/sync';
import { difference } from 'es-toolkit';
import type pg from 'pg';

import { getFarm } from '@/database/farms';
import { transactFarm } from '@/database/farmTransaction';
import { writeRows } from '@/database/rowWriter';
import { wipeFarm } from '@/sync/farmAccess';
import { getOutboxCounts } from '@/sync/outbox';

import { dumpFarmRows } from '../testing/dumpFarmRows.ts';
import { findLostWrites, findRepeatedWrites, type History } from './findLostWrites.ts';
import type { SimulatedPhone } from './SimulatedPhone.ts';

type StoredRecord = Pick<ServerRecord, 'tableName' | 'accessTableName' | 'row'>;

/** Call after quiescence. Returns what was checked. */
export async function assertInvariants(
  pool: pg.Pool,
  farmId: string,
  phones: SimulatedPhone[],
): Promise<History> {
  const { rows: records } = await pool.query<StoredRecord>(
    `SELECT table_name AS "tableName", access_table_name AS "accessTableName", data AS "row"
     FROM synced_rows
     WHERE farm_id = $1`,
    [farmId],
  );
  const history = {
    operations: phones.flatMap((phone) => phone.savedOperations),
    serverRows: records.map(({ row }) => row),
    conflicts: records
      .filter(({ tableName }) => tableName === conflictTable.name)
      .map(({ row }) => conflictTable.fields.strip().parse(row)),
  };

  for (const phone of phones) {
    assert.deepEqual(
      { ...(await getOutboxCounts(phone.database)) },
      { pendingGroupCount: 0, failedGroupCount: 0 },
    );
    await assertEqualsRebuild(phone, records);
  }
  assert.deepEqual(findLostWrites(history), []);
  assert.deepEqual(findRepeatedWrites(history), []);
  return history;
}

/** Compares synced rows and derived state with those after a wipe and one write of the server's rows. */
async function assertEqualsRebuild(phone: SimulatedPhone, records: StoredRecord[]): Promise<void> {
  const farm = await getFarm(phone);
  const readableNames = listReadableTableNames(farm.permissions);
  const upserted = groupRowsByTable(
    records.filter(({ accessTableName }) => readableNames.includes(accessTableName)),
  );
  const actualRows = await dumpFarmRows(phone);
  await wipeFarm(phone);
  await transactFarm(phone, (scope) => writeRows(scope, { upserted }));
  const expectedRows = await dumpFarmRows(phone);

  assert.deepEqual(
    {
      missingRows: difference(expectedRows, actualRows),
      surplusRows: difference(actualRows, expectedRows),
    },
    { missingRows: [], surplusRows: [] },
  );
}
