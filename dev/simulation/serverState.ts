import type { Permissions } from '@aboio/domain/access';
import type { ServerRecord } from '@aboio/domain/sync';
import type pg from 'pg';

export type StoredRecord = Pick<ServerRecord, 'tableName' | 'accessTableName' | 'row'>;

export async function listStoredRecords(pool: pg.Pool, farmId: string): Promise<StoredRecord[]> {
  const { rows } = await pool.query<StoredRecord>(
    `SELECT table_name AS "tableName", access_table_name AS "accessTableName", data AS "row"
     FROM synced_rows
     WHERE farm_id = $1`,
    [farmId],
  );
  return rows;
}

export async function listAppliedOperationIds(pool: pg.Pool, farmId: string): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>(
    'SELECT id FROM applied_operations WHERE farm_id = $1',
    [farmId],
  );
  return rows.map(({ id }) => id);
}

/** Returns undefined for a revoked member. */
export async function findPermissions(
  pool: pg.Pool,
  farmId: string,
  userId: string,
): Promise<Permissions | undefined> {
  const { rows } = await pool.query<{ permissions: Permissions }>(
    "SELECT permissions FROM memberships WHERE farm_id = $1 AND user_id = $2 AND status = 'active'",
    [farmId, userId],
  );
  return rows[0]?.permissions;
}
