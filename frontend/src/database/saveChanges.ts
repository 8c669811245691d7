import { RuleError } from '@aboio/domain/errors';
import { createId } from '@aboio/domain/ids';
import {
  applyOperationToRow,
  createRowFromOperation,
  groupRowsByTable,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_OPERATION_COUNT,
  type NewOperation,
  type TableRow,
} from '@aboio/domain/sync';
import { uniq } from 'es-toolkit';

import type { Change } from './changes';
import type { FarmContext, FarmScope } from './context';
import { getFarm } from './farms';
import { type FarmTransaction, transactFarm } from './farmTransaction';
import { buildOperation } from './operationBuilder';
import { appendOperations, listRowIdsWithUnsentOperations } from './operationLog';
import { listRowsByIds } from './rowReader';
import { writeRows } from './rowWriter';
import { saveServerCopies } from './serverCopies';
import { getFarmSubscriptionAccess, recordLatestTime } from './subscriptionAccess';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_GROUP_JSON_LENGTH = MAX_PUSH_BODY_BYTES / 3;

/** Runs inside the transaction, so what it reads through `scope` cannot change before the write. */
type Builder<Result> = (scope: FarmScope) => Result | Promise<Result>;

/**
 * The only write path for synced rows. Stores one user action's rows, their ops and the derived
 * state in one transaction. Resolves with the changes, whose `rowId` identifies a created row.
 */
export function saveChanges<const Changes extends readonly Change[]>(
  context: FarmContext,
  buildChanges: Builder<Changes>,
): Promise<Changes> {
  return transactFarm(context, async (scope) => {
    const changes = await buildChanges(scope);
    await writeChangeGroups(scope, [changes]);
    return changes;
  });
}

/** Like `saveChanges`, for many actions that sync independently, such as the rows of an import. */
export function saveChangeGroups(
  context: FarmContext,
  buildGroups: Builder<Change[][]>,
): Promise<void> {
  return transactFarm(context, async (scope) => writeChangeGroups(scope, await buildGroups(scope)));
}

/** For a use case that also writes local tables in the same `transactFarm` call. */
export async function writeChangeGroups(
  scope: FarmTransaction,
  groups: readonly (readonly Change[])[],
): Promise<void> {
  await assertFarmIsWritable(scope);
  const { permissions } = await getFarm(scope);
  const updatedAt = scope.clock.now().toISOString();
  const storedRows = await loadStoredRows(scope, groups.flat());
  await assertDeletionsAreSafe(scope, groups.flat(), storedRows);
  const writtenRows = new Map<string, TableRow>();

  const operations = groups.flatMap((changes) => {
    const operationGroupId = createId();
    const group: NewOperation[] = [];
    for (const change of changes) {
      const storedRow =
        (writtenRows.get(change.rowId) ?? storedRows.get(change.rowId))?.row ?? null;
      const operation = buildOperation({
        change,
        storedRow,
        permissions,
        operationGroupId,
        updatedAt,
        seenVersion: scope.seenVersion,
      });
      if (operation) {
        const row = storedRow
          ? applyOperationToRow(storedRow, operation, scope.userId)
          : createRowFromOperation(operation, scope.userId);
        writtenRows.set(row.id, { tableName: operation.table, row });
        group.push(operation);
      }
    }
    assertGroupFitsOneRequest(group);
    return group;
  });

  await preserveServerCopies(
    scope,
    [...storedRows.values()].filter(({ row }) => writtenRows.has(row.id)),
  );
  await appendOperations(scope, operations);
  await writeRows(scope, { upserted: groupRowsByTable([...writtenRows.values()]) });
}

async function assertFarmIsWritable(scope: FarmTransaction): Promise<void> {
  const access = await getFarmSubscriptionAccess(scope);
  if (access.level !== 'full') {
    throw new RuleError('subscription_read_only', { level: access.level });
  }
  await recordLatestTime(scope);
}

/** Until the first pull ends, a pulled lot, account or other row may only seem to be unused. */
async function assertDeletionsAreSafe(
  { database, farmId }: FarmScope,
  changes: Change[],
  storedRows: Map<string, TableRow>,
): Promise<void> {
  const deletion = changes.find(
    ({ kind, rowId }) => kind === 'delete' && (storedRows.get(rowId)?.row.version ?? 0) > 0,
  );
  if (!deletion) {
    return;
  }
  const unfinishedPull = await database.getFirst(
    'SELECT 1 FROM syncStates WHERE farmId = :farmId AND lastSyncedAt IS NULL',
    { farmId },
  );
  if (unfinishedPull) {
    throw new RuleError('farm_not_downloaded', { tableName: deletion.table.name });
  }
}

function assertGroupFitsOneRequest(group: NewOperation[]): void {
  if (
    group.length > MAX_PUSH_OPERATION_COUNT ||
    JSON.stringify(group).length > MAX_GROUP_JSON_LENGTH
  ) {
    throw new RuleError('action_too_large', { operationCount: group.length });
  }
}

async function loadStoredRows(scope: FarmScope, changes: Change[]): Promise<Map<string, TableRow>> {
  const storedRows = new Map<string, TableRow>();
  for (const table of uniq(changes.map((change) => change.table))) {
    const rowIds = changes.filter((change) => change.table === table).map((change) => change.rowId);
    for (const row of await listRowsByIds(scope, table, rowIds)) {
      storedRows.set(row.id, { tableName: table.name, row });
    }
  }
  return storedRows;
}

/** A row with no unsent op equals the server's row, so it is copied before its first edit. */
async function preserveServerCopies(scope: FarmTransaction, storedRows: TableRow[]): Promise<void> {
  const editedIds = await listRowIdsWithUnsentOperations(
    scope,
    storedRows.map(({ row }) => row.id),
  );
  await saveServerCopies(
    scope,
    storedRows.filter(({ row }) => !editedIds.has(row.id)),
  );
}
