import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';
import type { VersionGap } from './epoch.ts';

interface Counter {
  epoch: string;
  lastVersion: number;
}

/** Restoring a dump creates at least the table anew. */
const DATABASE_IDENTITY = `concat_ws(
  ':',
  (pg_control_system()).system_identifier,
  (SELECT oid FROM pg_database WHERE datname = current_database()),
  'server_epoch'::regclass::oid
)`;

/** Each farm's change counter, and the server epoch within which its values are comparable. */
@Injectable()
export class CountersRepository {
  /**
   * Blocks the farm's other writers until `transaction` ends. Versions therefore commit in
   * ascending order, and a cursor never passes a row that is still uncommitted.
   */
  async lockCounter(transaction: SqlExecutor, farmId: string): Promise<void> {
    await transaction.query('SELECT FROM farms WHERE id = $1 FOR NO KEY UPDATE', [farmId]);
  }

  async getCounter(executor: SqlExecutor, farmId: string): Promise<Counter> {
    const { rows } = await executor.query<{ epoch: string; lastVersion: string }>(
      `SELECT server_epoch.epoch, farms.last_version AS "lastVersion"
       FROM farms CROSS JOIN server_epoch
       WHERE farms.id = $1`,
      [farmId],
    );
    const [row] = rows;
    if (!row) {
      throw new Error(`farmId must name a stored farm, received ${farmId}`);
    }
    return { epoch: row.epoch, lastVersion: Number(row.lastVersion) };
  }

  async updateCounter(
    transaction: SqlExecutor,
    farmId: string,
    lastVersion: number,
  ): Promise<void> {
    await transaction.query(
      `UPDATE farms
       SET last_version = $2
       WHERE id = $1 AND last_version < $2`,
      [farmId, lastVersion],
    );
  }

  async startEpoch(transaction: SqlExecutor, epoch: string, startVersion: number): Promise<void> {
    await transaction.query('UPDATE farms SET last_version = greatest(last_version, $1)', [
      startVersion,
    ]);
    await transaction.query(
      `UPDATE server_epoch
       SET epoch = $1, start_versions = start_versions || $2::bigint, started_at = now()`,
      [epoch, startVersion],
    );
  }

  /** Locks the epoch, so that replicas which start together detect a restore once. */
  async hasDatabaseIdentityChanged(transaction: SqlExecutor): Promise<boolean> {
    const { rowCount } = await transaction.query(
      `SELECT FROM server_epoch WHERE database_identity <> ${DATABASE_IDENTITY} FOR UPDATE`,
    );
    return rowCount === 1;
  }

  async saveDatabaseIdentity(transaction: SqlExecutor): Promise<void> {
    await transaction.query(`UPDATE server_epoch SET database_identity = ${DATABASE_IDENTITY}`);
  }

  async listVersionGaps(executor: SqlExecutor, farmId: string): Promise<VersionGap[]> {
    const { rows } = await executor.query<VersionGap>(
      `SELECT start_version::float8 AS "endVersion",
              (start_version - greatest(
                lag(start_version, 1, 0) OVER (ORDER BY start_version),
                (SELECT max(version) FROM synced_rows WHERE farm_id = $1 AND version <= start_version)
              ))::float8 AS "versionCount"
       FROM server_epoch, unnest(start_versions) AS start_version`,
      [farmId],
    );
    return rows;
  }
}
