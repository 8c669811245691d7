import assert from 'node:assert/strict';

import { conflictTable, groupRowsByTable, listReadableTableNames } from '@aboio/domain/sync';
import { difference } from 'es-toolkit';
import type pg from 'pg';

import { transactFarm } from '@/database/farmTransaction';
import { writeRows } from '@/database/rowWriter';
import { wipeFarm } from '@/sync/farmAccess';
import { getOutboxCounts } from '@/sync/outbox';
import { savePulledEdits } from '@/sync/pulledEdits';

import { dumpFarmRows } from '../testing/dumpFarmRows.ts';
import { findLostWrites, findRepeatedWrites, type History } from './findLostWrites.ts';
import {
  findPermissions,
  listAppliedOperationIds,
  listStoredRecords,
  type StoredRecord,
} from './serverState.ts';
import type { SimulatedPhone } from './SimulatedPhone.ts';

interface QuiescentFarm {
  pool: pg.Pool;
  farmId: string;
  phones: SimulatedPhone[];
  idsAppliedBeforeRestore: string[];
}

/** Returns what was checked. */
export async function assertInvariants(farm: QuiescentFarm): Promise<History> {
  const { pool, farmId, phones } = farm;
  const records = await listStoredRecords(pool, farmId);
  const history = await buildHistory(farm, records);
  for (const phone of phones) {
    assert.deepEqual(
      { ...(await getOutboxCounts(phone.database)) },
      { pendingGroupCount: 0, failedGroupCount: 0 },
    );
    const permissions = await findPermissions(pool, farmId, phone.userId);
    const readableNames = permissions ? listReadableTableNames(permissions) : [];
    await assertEqualsRebuild(
      phone,
      records.filter(({ accessTableName }) => readableNames.includes(accessTableName)),
    );
  }
  assert.deepEqual(findLostWrites(history), []);
  assert.deepEqual(findRepeatedWrites(history), []);
  return history;
}

async function buildHistory(
  { pool, farmId, phones, idsAppliedBeforeRestore }: QuiescentFarm,
  records: StoredRecord[],
): Promise<History> {
  const appliedIds = await listAppliedOperationIds(pool, farmId);
  const undoneIds = difference(idsAppliedBeforeRestore, appliedIds);
  const abandonedOperations = phones.flatMap(({ saveLog }) => saveLog.abandonedOperations);
  const survivingOperations = [
    ...phones.flatMap(({ saveLog }) => saveLog.operations),
    ...abandonedOperations.filter(({ id }) => appliedIds.includes(id)),
  ];
  return {
    operations: [
      ...survivingOperations,
      ...abandonedOperations.filter(({ id }) => undoneIds.includes(id)),
    ],
    requiredOperations: [
      ...survivingOperations,
      ...phones.flatMap(({ saveLog }) => saveLog.heldOperations),
    ],
    serverRows: records.map(({ row }) => row),
    conflicts: records
      .filter(({ tableName }) => tableName === conflictTable.name)
      .map(({ row }) => conflictTable.fields.strip().parse(row)),
  };
}

/** Compares synced rows and derived state with those after a wipe and one write of `records`. */
async function assertEqualsRebuild(phone: SimulatedPhone, records: StoredRecord[]): Promise<void> {
  const actualRows = await dumpFarmRows(phone);
  await wipeFarm(phone);
  await transactFarm(phone, async (scope) => {
    await writeRows(scope, { upserted: groupRowsByTable(records) });
    await savePulledEdits(scope, records);
  });
  const expectedRows = await dumpFarmRows(phone);

  assert.deepEqual(
    {
      missingRows: difference(expectedRows, actualRows),
      surplusRows: difference(actualRows, expectedRows),
    },
    { missingRows: [], surplusRows: [] },
  );
}
