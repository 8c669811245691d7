import type { Permissions } from '@aboio/domain/access';
import { createId } from '@aboio/domain/ids';
import { conflictTable, type NewOperation, SYNCED_TABLES } from '@aboio/domain/sync';
import type { SyncedRow, TableDefinition } from '@aboio/domain/tables';
import { mapValues } from 'es-toolkit';

import type { FarmContext, FarmScope } from '@/database/context';
import { getFarm } from '@/database/farms';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { appendOperations } from '@/database/operationLog';
import { listRows } from '@/database/rowReader';
import { writeRows } from '@/database/rowWriter';
import { getServerCopies } from '@/database/serverCopies';

import { clearUnconfirmedRows } from './unconfirmedRows';

const SELECT_LOST_CONFLICT_IDS = `
  SELECT rowId FROM unconfirmedRows WHERE farmId = :farmId AND tableName = 'conflicts'`;

/**
 * Call after a complete pull, when an unconfirmed row is one that the server has lost. Queues each
 * that this user may write, because the phone that created it may never sync again. Resolves with
 * the count of ops.
 */
export function queueLostRows(context: FarmContext): Promise<number> {
  return transactFarm(context, async (scope) => {
    await removeObsoleteConflicts(scope);
    const { permissions } = await getFarm(scope);
    let operationCount = 0;
    for (const table of SYNCED_TABLES) {
      const rows = await listLostRows(scope, table);
      const serverCopies = await getServerCopies(
        scope,
        rows.map(({ id }) => id),
      );
      const operations = rows.flatMap((row) =>
        buildRestoreGroup(table, serverCopies.get(row.id) ?? row, permissions),
      );
      await appendOperations(scope, operations);
      operationCount += operations.length;
    }
    return operationCount;
  });
}

/** Leaves out the rows that an unsent op already creates. */
function listLostRows(scope: FarmScope, table: TableDefinition): Promise<SyncedRow[]> {
  return listRows(scope, table, {
    where: `id IN (
      SELECT rowId FROM unconfirmedRows WHERE farmId = :farmId AND tableName = :tableName
      EXCEPT
      SELECT rowId FROM syncOperations
      WHERE farmId = :farmId AND acknowledgedAt IS NULL AND baseVersion IS NULL
    )`,
    parameters: { tableName: table.name },
    includeDeleted: true,
  });
}

/**
 * Ops that merge in another order may not conflict again, so a lost conflict stays on the phone
 * until the server lists its values anew or the user dismisses it.
 */
async function removeObsoleteConflicts(scope: FarmTransaction): Promise<void> {
  const conflicts = await listRows(scope, conflictTable, {
    where: `id IN (${SELECT_LOST_CONFLICT_IDS}) AND (isDismissed OR (rowId, discardedValues) IN (
      SELECT rowId, discardedValues FROM conflicts WHERE id NOT IN (${SELECT_LOST_CONFLICT_IDS})
    ))`,
  });
  await writeRows(scope, { removed: { [conflictTable.name]: conflicts } });
  await clearUnconfirmedRows(
    scope,
    conflicts.map(({ id }) => id),
  );
}

/** Returns no ops when `permissions` do not allow them. A deleted row returns as deleted. */
function buildRestoreGroup(
  table: TableDefinition,
  row: SyncedRow,
  permissions: Permissions,
): NewOperation[] {
  const payload = mapValues(table.fields.shape, (_schema, field) =>
    table.serverFields?.includes(field) ? null : row[field],
  );
  if (!table.canWrite(permissions, { kind: 'create', storedRow: null, payload })) {
    return [];
  }
  const restoration: NewOperation = {
    id: createId(),
    operationGroupId: createId(),
    table: table.name,
    rowId: row.id,
    op: 'restore',
    payload,
    baseVersion: null,
    updatedAt: row.createdAt,
  };
  if (row.deletedAt === null) {
    return [restoration];
  }
  if (!table.canWrite(permissions, { kind: 'delete', storedRow: row, payload: {} })) {
    return [];
  }
  return [
    restoration,
    {
      ...restoration,
      id: createId(),
      op: 'delete',
      payload: {},
      baseVersion: row.version,
      updatedAt: row.deletedAt,
    },
  ];
}
