import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

@Injectable()
export class HealthRepository {
  /** Reads a table, so it also fails on a database that has lost its schema. */
  async probeDatabase(executor: SqlExecutor): Promise<void> {
    await executor.query('SELECT FROM server_epoch');
  }
}
