import type { Instant } from '@aboio/domain/calendar';

import { listContributions } from '@/registry/feature';
import { appApi, defineFarmMutation, defineFarmQuery, type FarmEndpointContext } from '@/store';
import { dismissConflicts } from '@/sync/conflicts';
import { discardFailedGroup, listGroupsToDiscard, retryFailedGroups } from '@/sync/failedGroups';
import { getOutboxCounts } from '@/sync/outbox';
import { getSyncState } from '@/sync/syncState';

import { type ConflictList, describeConflicts } from '../services/describeConflicts';
import { describeOutbox, type UnsentChange } from '../services/describeOutbox';

export interface SyncDetails {
  lastSyncedAt: Instant | null;
  pendingChanges: UnsentChange[];
  /** Also counts the changes that `pendingChanges` leaves out. */
  pendingChangeCount: number;
  failedChanges: UnsentChange[];
  conflicts: ConflictList;
}

interface GroupArgs {
  operationGroupId: string;
}

async function getSyncDetails(context: FarmEndpointContext): Promise<SyncDetails> {
  const describers = listContributions(context.features, 'tableDescribers');
  return {
    conflicts: await describeConflicts(context, describers),
    lastSyncedAt: (await getSyncState(context)).lastSyncedAt,
    pendingChanges: await describeOutbox(context, describers, 'pending'),
    pendingChangeCount: (await getOutboxCounts(context.database)).pendingGroupCount,
    failedChanges: await describeOutbox(context, describers, 'failed'),
  };
}

async function countDependentChanges(
  context: FarmEndpointContext,
  { operationGroupId }: GroupArgs,
): Promise<number> {
  const groups = await listGroupsToDiscard(context, operationGroupId);
  return groups.slice(1).length;
}

export const {
  useGetSyncDetailsQuery,
  useLazyCountDependentChangesQuery,
  useRetryFailedChangesMutation,
  useDiscardFailedChangeMutation,
  useDismissConflictsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncDetails: build.query(
      defineFarmQuery(getSyncDetails, ['syncOperations', 'syncStates', 'conflicts', 'authors']),
    ),
    countDependentChanges: build.query(defineFarmQuery(countDependentChanges, [])),
    retryFailedChanges: build.mutation(
      defineFarmMutation((context, args: Partial<GroupArgs>) =>
        retryFailedGroups(context, args.operationGroupId),
      ),
    ),
    discardFailedChange: build.mutation(
      defineFarmMutation((context, args: GroupArgs) =>
        discardFailedGroup(context, args.operationGroupId),
      ),
    ),
    dismissConflicts: build.mutation(
      defineFarmMutation((context, args: { conflictIds: string[] }) =>
        dismissConflicts(context, args.conflictIds),
      ),
    ),
  }),
});
