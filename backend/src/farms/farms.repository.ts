import type { Farm } from '@aboio/domain/farms';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

@Injectable()
export class FarmsRepository {
  /** Returns false when `farm.id` is taken. */
  async insertFarm(executor: SqlExecutor, farm: Farm): Promise<boolean> {
    const { rowCount } = await executor.query(
      `INSERT INTO farms
         (id, name, city, state, area_ha, time_zone, carcass_yield_percent, owner_id, created_at,
          last_version)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
               (SELECT start_versions[cardinality(start_versions)] FROM server_epoch))
       ON CONFLICT (id) DO NOTHING`,
      [
        farm.id,
        farm.name,
        farm.city,
        farm.state,
        farm.areaHa,
        farm.timeZone,
        farm.carcassYieldPercent,
        farm.ownerId,
        farm.createdAt,
      ],
    );
    return rowCount === 1;
  }

  async updateFarm(executor: SqlExecutor, farm: Farm): Promise<void> {
    await executor.query(
      `UPDATE farms
       SET name = $2, city = $3, state = $4, area_ha = $5, time_zone = $6, carcass_yield_percent = $7
       WHERE id = $1`,
      [
        farm.id,
        farm.name,
        farm.city,
        farm.state,
        farm.areaHa,
        farm.timeZone,
        farm.carcassYieldPercent,
      ],
    );
  }
}
