import { type Conflict, conflictTable } from '@aboio/domain/sync';

import type { FarmContext, FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

/** Returns the conflicts that have not been dismissed on this phone, newest first. */
export function listConflicts(scope: FarmScope): Promise<Conflict[]> {
  return listRows(scope, conflictTable, { where: 'NOT isDismissed', orderBy: 'version DESC' });
}

export function dismissConflicts(
  { database }: FarmContext,
  conflictIds: readonly string[],
): Promise<void> {
  return database.transact((transaction) =>
    transaction.write(
      conflictTable.name,
      'UPDATE conflicts SET isDismissed = 1 WHERE id IN (SELECT value FROM json_each(:conflictIds))',
      { conflictIds: JSON.stringify(conflictIds) },
    ),
  );
}
