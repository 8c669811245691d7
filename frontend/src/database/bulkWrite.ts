import type { Transaction } from './Database';

interface BulkWrite<Row> {
  tableName: string;
  columns: readonly (keyof Row & string)[];
  rows: readonly Row[];
}

interface BulkStatement<Row> extends BulkWrite<Row> {
  /** Reads `rows` as the table `source`, and may use `:farmId`. */
  sql: string;
  farmId?: string;
}

interface BulkInsert<Row> extends BulkWrite<Row> {
  farmId: string;
  onConflict?: string;
}

export function joinColumns(columns: readonly string[], tableName?: string): string {
  return columns.map((column) => (tableName ? `${tableName}."${column}"` : `"${column}"`)).join();
}

/**
 * Each statement crosses to native code, so all rows travel in one JSON parameter. `->>` turns a
 * boolean into 0 or 1, and an array or object into JSON text. Without MATERIALIZED, SQLite would
 * parse a row again for each use of each column.
 */
export async function writeMany<Row>(
  transaction: Transaction,
  { tableName, columns, rows, sql, farmId }: BulkStatement<Row>,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await transaction.write(
    tableName,
    `WITH
       parsed (fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(:rows)),
       source (${joinColumns(columns)}) AS MATERIALIZED (
         SELECT ${columns.map((_column, index) => `fields ->> '$[${index}]'`).join()} FROM parsed
       )
     ${sql}`,
    {
      farmId: farmId ?? null,
      rows: JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    },
  );
}

export function insertMany<Row>(transaction: Transaction, insert: BulkInsert<Row>): Promise<void> {
  const { tableName, columns, onConflict = '' } = insert;
  return writeMany(transaction, {
    ...insert,
    sql: `INSERT INTO ${tableName} (farmId, ${joinColumns(columns)})
          SELECT :farmId, * FROM source WHERE true
          ${onConflict}`,
  });
}

/** Sets `columns` on the stored rows that have the ids of `rows`. Skips rows that already match. */
export function updateMany<Row extends { id: string }>(
  transaction: Transaction,
  { tableName, columns, rows }: BulkWrite<Row>,
): Promise<void> {
  const newValues = joinColumns(columns, 'source');
  return writeMany(transaction, {
    tableName,
    columns: ['id', ...columns],
    rows,
    sql: `UPDATE ${tableName}
          SET (${joinColumns(columns)}) = (${newValues})
          FROM source
          WHERE ${tableName}.id = +source.id
            AND (${joinColumns(columns, tableName)}) IS NOT (${newValues})`,
  });
}
