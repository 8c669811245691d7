import { getSubscriptionAccess, type SubscriptionAccess } from '@aboio/domain/access';

import type { FarmScope } from './context';
import { getFarm } from './farms';
import type { FarmTransaction } from './farmTransaction';

// Expiry is judged by the phone's clock plus its offset from the server at the last pull, and
// never by a time earlier than one already recorded: setting the clock back extends nothing.

export async function getFarmSubscriptionAccess(scope: FarmScope): Promise<SubscriptionAccess> {
  const { coverage } = await getFarm(scope);
  const { timeMs } = await scope.database.getOne<{ timeMs: number }>(
    `SELECT MAX(latestTimeMs, :nowMs + clockOffsetMs) AS timeMs
     FROM syncStates
     WHERE farmId = :farmId`,
    { farmId: scope.farmId, nowMs: scope.clock.now().getTime() },
  );
  return getSubscriptionAccess(coverage, new Date(timeMs));
}

export function recordLatestTime({ database, farmId, clock }: FarmTransaction): Promise<void> {
  return database.write(
    'syncStates',
    `UPDATE syncStates
     SET latestTimeMs = MAX(latestTimeMs, :nowMs + clockOffsetMs)
     WHERE farmId = :farmId`,
    { farmId, nowMs: clock.now().getTime() },
  );
}
