import { RuleError } from '@aboio/domain/errors';
import {
  type Fields,
  rowMetadataSchema,
  type RowOf,
  type TableDefinition,
} from '@aboio/domain/tables';
import { z } from 'zod';

import type { SqlParameters, SqlValue } from '@/platform/database';

import type { FarmScope } from './context';

export interface RowQuery {
  /** A SQL condition, with `:name` placeholders for `parameters`. */
  where?: string;
  orderBy?: string;
  limit?: number;
  parameters?: SqlParameters;
  includeDeleted?: boolean;
}

const NO_LIMIT = -1;

export function listSyncedColumns(table: TableDefinition): string[] {
  return [...Object.keys(rowMetadataSchema.shape), ...Object.keys(table.fields.shape)];
}

/** Reads whole rows of a synced table, with its boolean and JSON fields decoded. */
export async function listRows<Table extends TableDefinition>(
  { database, farmId }: FarmScope,
  table: Table,
  { where = 'true', orderBy = 'id', limit = NO_LIMIT, parameters, includeDeleted }: RowQuery = {},
): Promise<RowOf<Table>[]> {
  // The unary plus stops the planner from choosing an index on farmId, which matches most rows.
  const storedRows = await database.getAll<Record<string, SqlValue>>(
    `SELECT ${listSyncedColumns(table)
      .map((column) => `"${column}"`)
      .join(', ')}
     FROM ${table.name}
     WHERE +farmId = :farmId ${includeDeleted ? '' : 'AND deletedAt IS NULL'} AND (${where})
     ORDER BY ${orderBy}
     LIMIT :limit`,
    { ...parameters, farmId, limit },
  );
  return storedRows.map((storedRow) => decodeRow(table, storedRow));
}

/** Includes deleted rows. */
export function listRowsByIds<Table extends TableDefinition>(
  scope: FarmScope,
  table: Table,
  rowIds: readonly string[],
): Promise<RowOf<Table>[]> {
  return listRows(scope, table, {
    where: 'id IN (SELECT value FROM json_each(:rowIds))',
    parameters: { rowIds: JSON.stringify(rowIds) },
    includeDeleted: true,
  });
}

/** Returns null when the row does not exist or is deleted. */
export async function findRow<Table extends TableDefinition>(
  scope: FarmScope,
  table: Table,
  rowId: string,
): Promise<RowOf<Table> | null> {
  const [row] = await listRows(scope, table, { where: 'id = :rowId', parameters: { rowId } });
  return row ?? null;
}

export async function getRow<Table extends TableDefinition>(
  scope: FarmScope,
  table: Table,
  rowId: string,
): Promise<RowOf<Table>> {
  const row = await findRow(scope, table, rowId);
  if (!row) {
    throw new RuleError('row_not_found', { tableName: table.name, rowId });
  }
  return row;
}

function decodeRow<Table extends TableDefinition>(
  table: Table,
  storedRow: Record<string, SqlValue>,
): RowOf<Table> {
  const row: Fields = { ...storedRow };
  for (const [field, schema] of Object.entries(table.fields.shape)) {
    row[field] = decodeValue(schema, storedRow[field] ?? null);
  }
  // The write path or the server validated these values against `table.fields`.
  return row as RowOf<Table>;
}

function decodeValue(schema: z.core.SomeType, value: SqlValue): unknown {
  if (value === null) {
    return null;
  }
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return decodeValue(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodBoolean) {
    return value === 1;
  }
  if (
    schema instanceof z.ZodArray ||
    schema instanceof z.ZodRecord ||
    schema instanceof z.ZodObject
  ) {
    return JSON.parse(String(value));
  }
  return value;
}
