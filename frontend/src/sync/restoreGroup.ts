import type { Permissions } from '@aboio/domain/access';
import { createId } from '@aboio/domain/ids';
import { canRestoreRow, type NewOperation } from '@aboio/domain/sync';
import type { Fields, SyncedRow, TableDefinition } from '@aboio/domain/tables';
import { isEqual, mapValues } from 'es-toolkit';

function buildPayload(table: TableDefinition, row: SyncedRow): Fields {
  return mapValues(table.fields.shape, (_schema, field) =>
    table.serverFields?.includes(field) ? null : row[field],
  );
}

/** Compares what a restore group carries. */
export function hasSameContent(table: TableDefinition, left: SyncedRow, right: SyncedRow): boolean {
  return (
    (left.deletedAt === null) === (right.deletedAt === null) &&
    isEqual(left.editTimes, right.editTimes) &&
    isEqual(buildPayload(table, left), buildPayload(table, right))
  );
}

export function canPushRestoreGroup(
  table: TableDefinition,
  row: SyncedRow,
  permissions: Permissions,
): boolean {
  return (
    canRestoreRow(table, permissions, buildPayload(table, row)) &&
    (row.deletedAt === null ||
      table.canWrite(permissions, { kind: 'delete', storedRow: row, payload: {} }))
  );
}

/** A deleted row returns as deleted. */
export function buildRestoreGroup(table: TableDefinition, row: SyncedRow): NewOperation[] {
  const target = { operationGroupId: createId(), table: table.name, rowId: row.id };
  const restoration: NewOperation = {
    ...target,
    id: createId(),
    op: 'restore',
    payload: buildPayload(table, row),
    editTimes: row.editTimes,
    baseVersion: null,
    updatedAt: row.createdAt,
  };
  if (row.deletedAt === null) {
    return [restoration];
  }
  // What the delete's author had seen is unknown, so version 0 lists every edit that it discards.
  return [
    restoration,
    {
      ...target,
      id: createId(),
      op: 'delete',
      payload: {},
      baseVersion: 0,
      updatedAt: row.deletedAt,
    },
  ];
}
