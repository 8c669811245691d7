import { MAX_PUSH_OPERATION_COUNT } from '@aboio/domain/sync';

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

/** Counts the other rows of the same table that the op's group writes. */
export async function countSiblingRows(
  { database }: FarmScope,
  { sequence, operationGroupId, table, rowId }: StoredOperation,
): Promise<number> {
  // A group's ops are consecutive, so the range of sequences spares a scan of the whole log.
  const { rowCount } = await database.getOne<{ rowCount: number }>(
    `SELECT COUNT(DISTINCT rowId) AS rowCount
     FROM syncOperations
     WHERE sequence BETWEEN :sequence AND :sequence + ${MAX_PUSH_OPERATION_COUNT}
       AND operationGroupId = :operationGroupId AND tableName = :table AND rowId <> :rowId`,
    { sequence, operationGroupId, table, rowId },
  );
  return rowCount;
}
