import type { Permissions } from '@aboio/domain/access';
import type { Instant } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { createId } from '@aboio/domain/ids';
import { type NewOperation, parsePayload } from '@aboio/domain/sync';
import type { Fields, SyncedRow } from '@aboio/domain/tables';
import { isEqual, omitBy } from 'es-toolkit';

import type { Change } from './changes';

interface OperationSource {
  change: Change;
  storedRow: SyncedRow | null;
  permissions: Permissions;
  operationGroupId: string;
  updatedAt: Instant;
  seenVersion?: number;
}

/** Validates and authorizes `change` as the server will. Returns null when it changes nothing. */
export function buildOperation({
  change,
  storedRow,
  permissions,
  operationGroupId,
  updatedAt,
  seenVersion = Infinity,
}: OperationSource): NewOperation | null {
  const { kind, table, rowId } = change;
  if (kind === 'create' && storedRow) {
    throw new RuleError('row_exists', { tableName: table.name, rowId });
  }
  if (kind !== 'create' && !change.isRepeated && storedRow?.deletedAt !== null) {
    throw new RuleError('row_not_found', { tableName: table.name, rowId });
  }

  const parsed = parsePayload(table, kind, omitUnchangedFields(change.fields, storedRow));
  if (!parsed.isValid) {
    throw new RuleError(parsed.code, { tableName: table.name, field: parsed.field });
  }
  const { payload } = parsed;
  if (kind === 'update' && Object.keys(payload).length === 0) {
    return null;
  }
  if (!table.canWrite(permissions, { kind, storedRow, payload })) {
    throw new RuleError('forbidden', { tableName: table.name, kind });
  }

  return {
    id: createId(),
    operationGroupId,
    table: table.name,
    rowId,
    op: kind === 'delete' ? 'delete' : 'upsert',
    payload,
    baseVersion: storedRow && Math.min(storedRow.version, seenVersion),
    updatedAt,
  };
}

function omitUnchangedFields(fields: Fields, storedRow: SyncedRow | null): Fields {
  if (!storedRow) {
    return fields;
  }
  return omitBy(fields, (value, field) => value === undefined || isEqual(value, storedRow[field]));
}
