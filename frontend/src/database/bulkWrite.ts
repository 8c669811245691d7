import type { SqlParameters } from '@/platform/database';

import type { Transaction } from './Database';

// Each statement crosses to native code, so all rows travel in one JSON parameter. `->>` turns a
// boolean into 0 or 1, and an array or object into JSON text.

interface BulkWrite<Row> {
  tableName: string;
  columns: readonly (keyof Row & string)[];
  rows: readonly Row[];
}

interface BulkInsert<Row> extends BulkWrite<Row> {
  farmId: string;
  onConflict?: string;
}

function serializeRows<Row>(rows: readonly Row[], columns: readonly (keyof Row)[]): SqlParameters {
  return { rows: JSON.stringify(rows.map((row) => columns.map((column) => row[column]))) };
}

export async function insertMany<Row>(
  transaction: Transaction,
  { tableName, columns, rows, farmId, onConflict = '' }: BulkInsert<Row>,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await transaction.write(
    tableName,
    `INSERT INTO ${tableName} (farmId, ${columns.map((column) => `"${column}"`).join(', ')})
     SELECT :farmId, ${columns.map((_column, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(:rows)
     WHERE true
     ${onConflict}`,
    { farmId, ...serializeRows(rows, columns) },
  );
}

/** Sets `columns` on the stored rows that have the ids of `rows`. */
export async function updateMany<Row extends { id: string }>(
  transaction: Transaction,
  { tableName, columns, rows }: BulkWrite<Row>,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await transaction.write(
    tableName,
    `UPDATE ${tableName}
     SET ${columns.map((column, index) => `"${column}" = source.value ->> ${index + 1}`).join(', ')}
     FROM json_each(:rows) AS source
     WHERE ${tableName}.id = source.value ->> 0`,
    serializeRows(rows, ['id', ...columns]),
  );
}
