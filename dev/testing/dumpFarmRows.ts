import type { FarmScope } from '@/database/context';

/** Returns one sorted line for each synced or derived row. Phones that agree return equal lines. */
export async function dumpFarmRows({ database, farmId }: FarmScope): Promise<string[]> {
  const tables = await database.getAll<{ name: string }>(
    `SELECT tables.name
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'farmId'
       AND tables.name NOT IN ('farms', 'syncStates', 'syncOperations', 'photoFiles')`,
  );
  const lines: string[][] = [];
  for (const { name } of tables) {
    const rows = await database.getAll(`SELECT * FROM ${name} WHERE farmId = :farmId`, { farmId });
    lines.push(rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  const dailyWeights = await database.getAll(
    `SELECT * FROM dailyWeights
     WHERE animalId NOT IN (SELECT id FROM animals WHERE farmId <> :farmId)`,
    { farmId },
  );
  lines.push(dailyWeights.map((row) => `dailyWeights ${JSON.stringify(row)}`));
  return lines.flat().sort();
}
