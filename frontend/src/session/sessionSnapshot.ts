import type { SubscriptionAccess } from '@aboio/domain/access';
import type { MemberFarm } from '@aboio/domain/farms';
import { sum } from 'es-toolkit';

import type { UserContext } from '@/database/context';
import { listFarms } from '@/database/farms';
import { getFarmSubscriptionAccess } from '@/database/subscriptionAccess';
import { getOutboxCounts } from '@/sync/outbox';
import { getSyncState } from '@/sync/syncState';

import type { Account } from './AccountStore';
import type { SyncTask } from './syncTask';

export interface SessionFarm extends MemberFarm {
  access: SubscriptionAccess;
  /** False until the farm's first pull has finished. */
  isDownloaded: boolean;
}

export interface UnsentCounts {
  pendingCount: number;
  failedCount: number;
}

/** The part of a session that screens read synchronously. */
export interface SessionSnapshot {
  account: Account;
  farms: SessionFarm[];
  unsentCounts: UnsentCounts;
  draftCount: number;
  /** By farm id. */
  pulledVersions: Record<string, number>;
}

export function listSessionFarms(context: UserContext): Promise<SessionFarm[]> {
  // One transaction, so that a sync cannot wipe a farm between the reads.
  return context.database.transact(async (database) => {
    const farms: SessionFarm[] = [];
    for (const farm of await listFarms(database)) {
      const scope = { ...context, database, farmId: farm.id };
      const access = await getFarmSubscriptionAccess(scope);
      const { lastSyncedAt } = await getSyncState(scope);
      farms.push({ ...farm, access, isDownloaded: lastSyncedAt !== null });
    }
    return farms;
  });
}

/** Counts on every farm. */
export async function getUnsentCounts(
  context: UserContext,
  syncTasks: readonly SyncTask[],
): Promise<UnsentCounts> {
  const { pendingGroupCount, failedGroupCount } = await getOutboxCounts(context.database);
  const taskCounts = await Promise.all(
    syncTasks.map(async (task) => (await task.countPending?.(context)) ?? 0),
  );
  return { pendingCount: pendingGroupCount + sum(taskCounts), failedCount: failedGroupCount };
}
