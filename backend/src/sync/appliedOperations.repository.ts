import type { OperationResult } from '@aboio/domain/sync';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

@Injectable()
export class AppliedOperationsRepository {
  async listResults(
    executor: SqlExecutor,
    farmId: string,
    operationIds: string[],
  ): Promise<OperationResult[]> {
    const { rows } = await executor.query<OperationResult>(
      `SELECT id, status
       FROM applied_operations
       WHERE farm_id = $1 AND id = ANY($2::uuid[])`,
      [farmId, operationIds],
    );
    return rows;
  }

  async insertResults(
    transaction: SqlExecutor,
    farmId: string,
    results: OperationResult[],
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO applied_operations (farm_id, id, status)
       SELECT $1, id, status
       FROM json_to_recordset($2) AS results (id uuid, status text)`,
      [farmId, JSON.stringify(results)],
    );
  }
}
