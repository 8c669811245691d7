import type pg from 'pg';
import { v7 as createId } from 'uuid';

import { CountersRepository } from '@backend/sync/counters.repository.ts';
import { calculateEpochStartVersion } from '@backend/sync/epoch.ts';

/** The rows of each table as JSON, in the order of their foreign keys. */
export type FarmBackup = Record<string, string>;

/** Copies a farm's records, counter and memberships. */
export async function createFarmBackup(pool: pg.Pool, farmId: string): Promise<FarmBackup> {
  const { rows } = await pool.query<FarmBackup>(
    `SELECT (SELECT json_agg(farms)::text FROM farms WHERE id = $1) AS farms,
       (SELECT json_agg(memberships)::text FROM memberships WHERE farm_id = $1) AS memberships,
       (SELECT json_agg(synced_rows)::text FROM synced_rows WHERE farm_id = $1) AS synced_rows,
       (SELECT json_agg(applied_operations)::text FROM applied_operations WHERE farm_id = $1)
         AS applied_operations`,
    [farmId],
  );
  return { ...rows[0] };
}

/** Puts the farm back as it was in `backup`, and starts a new epoch. */
export async function restoreFarmBackup(
  pool: pg.Pool,
  farmId: string,
  backup: FarmBackup,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('DELETE FROM memberships WHERE farm_id = $1', [farmId]);
    await client.query('DELETE FROM farms WHERE id = $1', [farmId]);
    for (const [tableName, json] of Object.entries(backup)) {
      const columns = (await listWritableColumns(pool, tableName)).join(', ');
      await client.query(
        `INSERT INTO ${tableName} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
        [json],
      );
    }
    await client.query('COMMIT');
  } finally {
    client.release();
  }
  await startEpoch(pool);
}

export function startEpoch(pool: pg.Pool): Promise<void> {
  return new CountersRepository().startEpoch(
    pool,
    createId(),
    calculateEpochStartVersion(new Date()),
  );
}

async function listWritableColumns(pool: pg.Pool, tableName: string): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT attname AS name
     FROM pg_attribute
     WHERE attrelid = $1::regclass AND attnum > 0 AND attgenerated = '' AND NOT attisdropped
     ORDER BY attnum`,
    [tableName],
  );
  return rows.map(({ name }) => name);
}
