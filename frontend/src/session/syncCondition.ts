import type { SyncStatus } from '@/sync/SyncScheduler';

import type { UnsentCounts } from './sessionSnapshot';

export type SyncCondition =
  'failed' | 'offline' | 'interrupted' | 'pending' | 'downloading' | 'synced';

/** Returns the most urgent condition that applies. */
export function getSyncCondition(status: SyncStatus, counts: UnsentCounts): SyncCondition {
  if (counts.failedCount > 0) {
    return 'failed';
  }
  if (!status.isOnline) {
    return 'offline';
  }
  if (Object.keys(status.errorCodes).length > 0) {
    return 'interrupted';
  }
  if (counts.pendingCount > 0) {
    return 'pending';
  }
  return status.pull ? 'downloading' : 'synced';
}
