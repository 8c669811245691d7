import type { FarmScope } from '@/database/context';

import { FIRST_STEPS, type FirstStep } from '../firstSteps';

export async function listCompletedStepTables({
  database,
  farmId,
}: FarmScope): Promise<FirstStep['tableName'][]> {
  const tableNames: FirstStep['tableName'][] = [];
  for (const { tableName, initialRowCount = 0 } of FIRST_STEPS) {
    const row = await database.getFirst(
      `SELECT id FROM ${tableName}
       WHERE farmId = :farmId AND deletedAt IS NULL
       LIMIT 1 OFFSET :initialRowCount`,
      { farmId, initialRowCount },
    );
    if (row) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}
