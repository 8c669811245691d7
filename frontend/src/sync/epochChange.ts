import { findTable } from '@aboio/domain/sync';

import type { FarmContext } from '@/database/context';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { listRowsByIds } from '@/database/rowReader';
import { saveServerCopies } from '@/database/serverCopies';

import { requeueAcknowledgedOperations } from './outbox';
import { getSyncState, recordEpochChange } from './syncState';
import { markEveryRowUnconfirmed } from './unconfirmedRows';

/** The server was restored from a backup: push every retained op again and pull from the start. */
export function prepareForNewEpoch(context: FarmContext): Promise<void> {
  return transactFarm(context, async (scope) => {
    await copyAcknowledgedRows(scope);
    await requeueAcknowledgedOperations(scope);
    await markEveryRowUnconfirmed(scope);
    await recordEpochChange(scope);
  });
}

/**
 * Only a restore makes the server forget a membership that has synced. Its ops count as unsent from
 * now on, so a sign-out before the new invite keeps them.
 */
export async function prepareForLostMembership(context: FarmContext): Promise<void> {
  if ((await getSyncState(context)).epoch !== null) {
    await prepareForNewEpoch(context);
  }
}

/** These rows are about to have unsent ops, and a rebuild removes such a row if it has no copy. */
async function copyAcknowledgedRows(scope: FarmTransaction): Promise<void> {
  const tables = await scope.database.getAll<{ tableName: string; rowIds: string }>(
    `SELECT tableName, group_concat(DISTINCT rowId) AS rowIds
     FROM syncOperations
     WHERE farmId = :farmId AND acknowledgedAt IS NOT NULL
       AND rowId NOT IN (SELECT rowId FROM serverCopies)
     GROUP BY tableName`,
    { farmId: scope.farmId },
  );
  for (const { tableName, rowIds } of tables) {
    const table = findTable(tableName);
    const rows = table ? await listRowsByIds(scope, table, rowIds.split(',')) : [];
    await saveServerCopies(
      scope,
      rows.map((row) => ({ tableName, row })),
    );
  }
}
