import { isDerivedId } from '@aboio/domain/ids';
import { type ConflictFields, groupOperations } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';
import { isEqual } from 'es-toolkit';

import type { SavedOperation } from './SaveLog.ts';

// These rules use what each user saw and saved, and none of the versions or stamps of the merge.

export interface History {
  /** Every saved op, except those abandoned before they reached the server. */
  operations: SavedOperation[];
  /** The writes that the server or some phone still had after every restore, wipe and discard. */
  requiredOperations: SavedOperation[];
  serverRows: SyncedRow[];
  conflicts: ConflictFields[];
}

/** Describes each saved write that is not in effect, not listed, and not knowingly replaced. */
export function findLostWrites(history: History): string[] {
  const { operations, requiredOperations, serverRows, conflicts } = history;
  return requiredOperations.flatMap((operation) => {
    const isSameRow = ({ rowId }: { rowId: string }): boolean => rowId === operation.rowId;
    const row = serverRows.find(({ id }) => id === operation.rowId);
    const rowConflicts = conflicts.filter(isSameRow);
    const rowName = `${operation.table} ${operation.rowId}`;

    if (operation.op === 'delete') {
      const isSkipped = rowConflicts.some(
        ({ kind, discardedValues }) => kind === 'duplicate' && isEqual(discardedValues, {}),
      );
      return row?.deletedAt || isSkipped ? [] : [`${rowName} was not deleted`];
    }
    return Object.entries(operation.payload)
      .filter(([field, value]) => !(row?.deletedAt === null && isEqual(row[field], value)))
      .filter(
        ([field, value]) =>
          !rowConflicts.some(({ discardedValues }) => isEqual(discardedValues[field], value)),
      )
      .filter(
        ([field, value]) =>
          !operations.filter(isSameRow).some((other) => replacesSeenValue(other, field, value)),
      )
      .map(([field, value]) => `${rowName} lost ${field} = ${JSON.stringify(value)}`);
  });
}

function replacesSeenValue(
  { op, payload, seenValues }: SavedOperation,
  field: string,
  value: unknown,
): boolean {
  return (
    (op === 'delete' || field in payload) &&
    seenValues.some((values) => isEqual(values[field], value))
  );
}

/** Only a derived id can be created by two phones. Any other `duplicate` is an op applied twice. */
export function findRepeatedWrites({ operations, conflicts }: History): ConflictFields[] {
  const explainedIds = groupOperations(operations)
    .filter((group) => group.some(({ rowId }) => isDerivedId(rowId)))
    .flatMap((group) => group.map(({ rowId }) => rowId));
  return conflicts.filter(
    ({ kind, rowId }) => kind === 'duplicate' && !explainedIds.includes(rowId),
  );
}
