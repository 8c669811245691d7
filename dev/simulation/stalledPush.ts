import { setTimeout } from 'node:timers/promises';

import type pg from 'pg';

const POLL_INTERVAL_MS = 10;
const FIRST_WRITER_LOCK = 1;
const STALL_LOCK = 2;

/** While a session holds `STALL_LOCK`, the first writer of rows waits, and later ones do not. */
export async function createStallTrigger(pool: pg.Pool): Promise<void> {
  await pool.query(`
    CREATE OR REPLACE FUNCTION stall_first_writer() RETURNS trigger AS $$
    BEGIN
      IF pg_try_advisory_xact_lock(${FIRST_WRITER_LOCK}) THEN
        PERFORM pg_advisory_xact_lock_shared(${STALL_LOCK});
      END IF;
      RETURN NULL;
    END $$ LANGUAGE plpgsql;
    CREATE OR REPLACE TRIGGER stall_first_writer BEFORE INSERT ON synced_rows
    EXECUTE FUNCTION stall_first_writer()`);
}

/**
 * Starts `syncs` in order, and stalls the first push after it has read the farm's counter, until
 * every other sync has ended or waits for a lock.
 */
export async function runWithStalledPush(
  pool: pg.Pool,
  syncs: (() => Promise<void>)[],
): Promise<void> {
  const client = await pool.connect();
  const errors: unknown[] = [];
  const runs: Promise<unknown>[] = [];
  let runningCount = 0;
  try {
    await client.query('SELECT pg_advisory_lock($1)', [STALL_LOCK]);
    for (const sync of syncs) {
      runningCount += 1;
      const run = sync().catch((error: unknown) => errors.push(error));
      runs.push(run.then(() => (runningCount -= 1)));
      while ((await countBlockedSessions(client)) < runningCount) {
        await setTimeout(POLL_INTERVAL_MS);
      }
    }
  } finally {
    await client.query('SELECT pg_advisory_unlock_all()');
    client.release();
  }
  await Promise.all(runs);
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function countBlockedSessions(client: pg.PoolClient): Promise<number> {
  const { rows } = await client.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}
