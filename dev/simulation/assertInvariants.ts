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

export type StoredRecord = Pick<ServerRecord, 'tableName' | 'accessTableName' | 'row'>;

export async function listStoredRecords(pool: pg.Pool, farmId: string): Promise<StoredRecord[]> {
  const { rows } = await pool.query<StoredRecord>(
    `SELECT table_name AS "tableName", access_table_name AS "accessTableName", data AS "row"
     FROM synced_rows
     WHERE farm_id = $1`,
    [farmId],
  );
  return rows;
}

function listConflictRows(records: StoredRecord[]): StoredRecord['row'][] {
  return records.filter(({ tableName }) => tableName === conflictTable.name).map(({ row }) => row);
}

/** Call after quiescence. Returns what was checked. */
export async function assertInvariants(
  phones: SimulatedPhone[],
  records: StoredRecord[],
  recordsBeforeRestore: StoredRecord[],
): Promise<History> {
  const earlierConflicts = listConflictRows(recordsBeforeRestore);
  const history = {
    operations: phones.flatMap((phone) => phone.savedOperations),
    serverRows: records.map(({ row }) => row),
    conflicts: [...listConflictRows(records), ...earlierConflicts].map((row) =>
      conflictTable.fields.strip().parse(row),
    ),
  };

  for (const phone of phones) {
    assert.deepEqual(
      { ...(await getOutboxCounts(phone.database)) },
      { pendingGroupCount: 0, failedGroupCount: 0 },
    );
    await assertEqualsRebuild(
      phone,
      records,
      earlierConflicts.map(({ id }) => id),
    );
  }
  assert.deepEqual(findLostWrites(history), []);
  assert.deepEqual(findRepeatedWrites(history), []);
  return history;
}

/** Compares synced rows and derived state with those after a wipe and one write of the server's rows. */
async function assertEqualsRebuild(
  phone: SimulatedPhone,
  records: StoredRecord[],
  earlierConflictIds: string[],
): Promise<void> {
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
      // A phone keeps the conflicts that a restore removed from the server.
      surplusRows: difference(actualRows, expectedRows).filter(
        (line) => !earlierConflictIds.some((id) => line.includes(id)),
      ),
    },
    { missingRows: [], surplusRows: [] },
  );
}
