import { getWriteKind, listUsedRowIds } from '@aboio/domain/sync';
import { difference } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { StoredOperation } from '@/database/operationLog';

import { filterUnconfirmedRowIds } from './unconfirmedRows';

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
 * and are not sent until a pull shows that some phone has returned that row.
 */
export async function findWaitingGroups(
  scope: FarmScope,
  groups: StoredOperation[][],
): Promise<Set<StoredOperation[]>> {
  const refusedGroups = groups.filter((group) => group.some(isRefusedForMissingRow));
  const lostIds = await filterUnconfirmedRowIds(scope, refusedGroups.flatMap(listRequiredRowIds));
  return new Set(
    refusedGroups.filter((group) => listRequiredRowIds(group).some((rowId) => lostIds.has(rowId))),
  );
}
