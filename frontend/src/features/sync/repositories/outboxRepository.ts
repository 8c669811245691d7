import type { FarmScope } from '@/database/context';
import { selectOperations, type StoredOperation } from '@/database/operationLog';

/** Returns the first op of each of the newest `groupCount` groups in `state`, newest first. */
export function listFirstOperations(
  scope: FarmScope,
  state: 'pending' | 'failed',
  groupCount: number,
): Promise<StoredOperation[]> {
  return selectOperations(
    scope,
    `WHERE sequence IN (
       SELECT MIN(sequence)
       FROM syncOperations
       WHERE farmId = :farmId AND acknowledgedAt IS NULL AND state = :state
       GROUP BY operationGroupId
     )
     ORDER BY sequence DESC
     LIMIT :groupCount`,
    { state, groupCount },
  );
}
