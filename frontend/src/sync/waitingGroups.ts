import { getWriteKind, listUsedRowIds } from '@aboio/domain/sync';
import { differenceInDays } from 'date-fns/differenceInDays';
import { difference } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { StoredOperation } from '@/database/operationLog';

import { getSyncState } from './syncState';
import { filterUnconfirmedRowIds } from './unconfirmedRows';

/** How long after a restore a phone waits for other phones to return the rows that it cannot. */
export const RECOVERY_TIMEOUT_DAYS = 30;

export async function hasRecoveryTimedOut(scope: FarmScope): Promise<boolean> {
  const { epochChangedAt } = await getSyncState(scope);
  return (
    epochChangedAt !== null &&
    differenceInDays(scope.clock.now(), epochChangedAt) >= RECOVERY_TIMEOUT_DAYS
  );
}

function isRefusedForMissingRow({ errorCode }: StoredOperation): boolean {
  return errorCode === 'row_not_found' || errorCode === 'reference_not_found';
}

function listRequiredRowIds(group: StoredOperation[]): string[] {
  const createdIds = group
    .filter((operation) => getWriteKind(operation) === 'create')
    .map(({ rowId }) => rowId);
  return difference(group.flatMap(listUsedRowIds), createdIds);
}

/**
 * Returns the groups that were refused for lack of a row that a restore removed. They stay pending,
 * and are not sent until a pull shows that some phone has returned that row, or the timeout.
 */
export async function findWaitingGroups(
  scope: FarmScope,
  groups: StoredOperation[][],
): Promise<Set<StoredOperation[]>> {
  const refusedGroups = groups.filter((group) => group.some(isRefusedForMissingRow));
  if (refusedGroups.length === 0 || (await hasRecoveryTimedOut(scope))) {
    return new Set();
  }
  const lostIds = await filterUnconfirmedRowIds(scope, refusedGroups.flatMap(listRequiredRowIds));
  return new Set(
    refusedGroups.filter((group) => listRequiredRowIds(group).some((rowId) => lostIds.has(rowId))),
  );
}
