import type { Instant } from '@aboio/domain/calendar';
import { groupOperations, MAX_ATTEMPT_COUNT, MAX_PUSH_OPERATION_COUNT } from '@aboio/domain/sync';
import { subDays } from 'date-fns/subDays';

import type { FarmScope } from '@/database/context';
import type { SqlReader } from '@/database/Database';
import type { FarmTransaction } from '@/database/farmTransaction';
import { selectOperations, type StoredOperation } from '@/database/operationLog';
import type { SqlParameters } from '@/platform/database';

/** Acknowledged ops are pushed again if the server is restored from a backup this old or newer. */
const RETENTION_DAY_COUNT = 90;

export interface OutboxCounts {
  pendingGroupCount: number;
  failedGroupCount: number;
}

/** Counts the groups of `farmId`, or of every farm when it is omitted. */
export function getOutboxCounts(
  database: SqlReader,
  farmId: string | null = null,
): Promise<OutboxCounts> {
  return database.getOne<OutboxCounts>(
    `SELECT COUNT(DISTINCT operationGroupId) FILTER (WHERE state = 'pending') AS pendingGroupCount,
       COUNT(DISTINCT operationGroupId) FILTER (WHERE state = 'failed') AS failedGroupCount
     FROM farms
     CROSS JOIN syncOperations USING (farmId)
     WHERE acknowledgedAt IS NULL AND (:farmId IS NULL OR farms.farmId = :farmId)`,
    { farmId },
  );
}

/** Returns a value that changes with the set of pending ops, or null when there is none. */
export async function getPendingFingerprint(database: SqlReader): Promise<string | null> {
  const { fingerprint } = await database.getOne<{ fingerprint: string | null }>(
    `SELECT COUNT(*) || ':' || SUM(sequence) AS fingerprint
     FROM farms
     CROSS JOIN syncOperations USING (farmId)
     WHERE acknowledgedAt IS NULL AND state = 'pending'`,
  );
  return fingerprint;
}

/** Returns the whole groups that hold the first `operationCount` unsent ops after `afterSequence`. */
export async function listUnsentGroups(
  scope: FarmScope,
  afterSequence: number,
  operationCount: number,
): Promise<StoredOperation[][]> {
  const operations = await selectOperations(
    scope,
    `WHERE farmId = :farmId AND acknowledgedAt IS NULL AND sequence > :afterSequence
     ORDER BY sequence
     LIMIT :operationCount`,
    { afterSequence, operationCount },
  );
  const last = operations.at(-1);
  if (!last) {
    return [];
  }
  const restOfLastGroup = await selectOperations(
    scope,
    `WHERE sequence > :sequence AND sequence < :sequence + :maxGroupSize
       AND operationGroupId = :operationGroupId
     ORDER BY sequence`,
    {
      sequence: last.sequence,
      operationGroupId: last.operationGroupId,
      maxGroupSize: MAX_PUSH_OPERATION_COUNT,
    },
  );
  return groupOperations([...operations, ...restOfLastGroup]);
}

export function markOperationsAcknowledged(
  scope: FarmTransaction,
  operations: StoredOperation[],
  state: 'sent' | 'conflict',
  serverTime: Instant,
): Promise<void> {
  return updateOperations(
    scope,
    operations,
    'state = :state, errorCode = NULL, acknowledgedAt = :serverTime',
    { state, serverTime },
  );
}

export function recordFailedAttempt(
  scope: FarmTransaction,
  operations: StoredOperation[],
  errorCode: string,
): Promise<void> {
  return updateOperations(
    scope,
    operations,
    `attempts = attempts + 1,
     errorCode = :errorCode,
     state = IIF(:errorCode = 'forbidden' OR attempts + 1 >= :maxAttemptCount, 'failed', 'pending')`,
    { errorCode, maxAttemptCount: MAX_ATTEMPT_COUNT },
  );
}

export function markOperationsPending(
  scope: FarmTransaction,
  operations: StoredOperation[],
): Promise<void> {
  return updateOperations(
    scope,
    operations,
    "state = 'pending', attempts = 0, errorCode = NULL",
    {},
  );
}

export function deleteOperations(
  { database }: FarmTransaction,
  operations: StoredOperation[],
): Promise<void> {
  return database.write(
    'syncOperations',
    'DELETE FROM syncOperations WHERE sequence IN (SELECT value FROM json_each(:sequences))',
    { sequences: serializeSequences(operations) },
  );
}

export function requeueAcknowledgedOperations({
  database,
  farmId,
}: FarmTransaction): Promise<void> {
  return database.write(
    'syncOperations',
    `UPDATE syncOperations
     SET state = 'pending', attempts = 0, acknowledgedAt = NULL
     WHERE farmId = :farmId AND acknowledgedAt IS NOT NULL`,
    { farmId },
  );
}

export function deleteExpiredOperations(
  { database, farmId }: FarmTransaction,
  serverTime: Instant,
): Promise<void> {
  return database.write(
    'syncOperations',
    'DELETE FROM syncOperations WHERE farmId = :farmId AND acknowledgedAt < :cutoff',
    { farmId, cutoff: subDays(serverTime, RETENTION_DAY_COUNT).toISOString() },
  );
}

async function updateOperations(
  { database }: FarmTransaction,
  operations: StoredOperation[],
  assignments: string,
  parameters: SqlParameters,
): Promise<void> {
  if (operations.length === 0) {
    return;
  }
  await database.write(
    'syncOperations',
    `UPDATE syncOperations
     SET ${assignments}
     WHERE sequence IN (SELECT value FROM json_each(:sequences))`,
    { ...parameters, sequences: serializeSequences(operations) },
  );
}

function serializeSequences(operations: StoredOperation[]): string {
  return JSON.stringify(operations.map((operation) => operation.sequence));
}
