import { conflictTable, SYNCED_TABLES, type TableRow } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';
import { without } from 'es-toolkit';

import type { FarmContext } from '@/database/context';
import { getFarm } from '@/database/farms';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { appendOperations } from '@/database/operationLog';
import { listRows, listRowsByIds } from '@/database/rowReader';
import { getServerCopies } from '@/database/serverCopies';

import { getPulledEdits, savePulledEdits } from './pulledEdits';
import { buildRestoreGroup, canPushRestoreGroup, hasSameContent } from './restoreGroup';
import {
  clearUnconfirmedRows,
  filterUnconfirmedRowIds,
  hasUnconfirmedRows,
} from './unconfirmedRows';
import { hasRecoveryTimedOut } from './waitingGroups';

/** Leaves out the rows that an unsent op already creates. */
const IS_LOST = `id IN (
  SELECT rowId FROM unconfirmedRows WHERE farmId = :farmId AND tableName = :tableName
  EXCEPT
  SELECT rowId FROM syncOperations
  WHERE farmId = :farmId AND acknowledgedAt IS NULL AND baseVersion IS NULL
)`;

/** Call before `serverRows` replace the phone's, which may hold changes that the server has lost. */
export async function confirmRows(scope: FarmTransaction, serverRows: TableRow[]): Promise<void> {
  if (serverRows.length > 0 && (await hasUnconfirmedRows(scope))) {
    const rowIds = serverRows.map(({ row }) => row.id);
    const unconfirmedIds = await filterUnconfirmedRowIds(scope, rowIds);
    await queueLostChanges(
      scope,
      serverRows.filter(({ row }) => unconfirmedIds.has(row.id)),
    );
    await clearUnconfirmedRows(scope, [...unconfirmedIds]);
  }
  await savePulledEdits(scope, serverRows);
}

/**
 * Call after a complete pull, when an unconfirmed row is one that the server has lost. Queues each
 * that this user may write, because the phone that created it may never sync again. After the
 * recovery timeout it queues the others too, which lists them as failed. Resolves with the op count.
 */
export function queueLostRows(context: FarmContext): Promise<number> {
  return transactFarm(context, async (scope) => {
    const { permissions } = await getFarm(scope);
    const hasTimedOut = await hasRecoveryTimedOut(scope);
    let operationCount = 0;
    for (const table of SYNCED_TABLES) {
      const rows = await listRows(scope, table, {
        where: IS_LOST,
        parameters: { tableName: table.name },
        includeDeleted: true,
      });
      const operations = (await revertToLastPull(scope, rows))
        .filter((row) => hasTimedOut || canPushRestoreGroup(table, row, permissions))
        .flatMap((row) => buildRestoreGroup(table, row));
      await appendOperations(scope, operations);
      operationCount += operations.length;
    }
    return operationCount;
  });
}

/** Skips conflicts, which nobody edits, and rows with version 0, which this phone's own ops return. */
async function queueLostChanges(scope: FarmTransaction, serverRows: TableRow[]): Promise<void> {
  const { permissions } = await getFarm(scope);
  const serverRowsById = new Map(serverRows.map(({ row }) => [row.id, row]));
  const tables = without(SYNCED_TABLES, conflictTable).filter(({ name }) =>
    serverRows.some(({ tableName }) => tableName === name),
  );
  for (const table of tables) {
    const rows = await listRowsByIds(scope, table, [...serverRowsById.keys()]);
    const operations = (await revertToLastPull(scope, rows))
      .filter((row) => !hasSameContent(table, row, serverRowsById.get(row.id) ?? row))
      .filter((row) => row.version > 0 && canPushRestoreGroup(table, row, permissions))
      .flatMap((row) => buildRestoreGroup(table, row));
    await appendOperations(scope, operations);
  }
}

/** Returns `rows` without this phone's unsent or replayed edits. */
async function revertToLastPull(scope: FarmTransaction, rows: SyncedRow[]): Promise<SyncedRow[]> {
  const rowIds = rows.map(({ id }) => id);
  const serverCopies = await getServerCopies(scope, rowIds);
  const pulledEdits = await getPulledEdits(scope, rowIds);
  return rows.map((row) => ({ ...(serverCopies.get(row.id) ?? row), ...pulledEdits.get(row.id) }));
}
