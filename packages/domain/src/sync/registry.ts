import type { Permissions } from '../access/index.ts';
import { animalTable, breedTable, lotTable, movementTable, paddockTable } from '../herd/index.ts';
import { WEIGHING_SESSION_TABLES } from '../weighingSessions/index.ts';
import { READING_TABLES } from '../readings/index.ts';
import { FINANCE_TABLES } from '../finance/index.ts';
import { HEALTH_TABLES } from '../health/index.ts';
import { breedingEventTable } from '../breeding/index.ts';
import { MILK_TABLES } from '../milk/index.ts';
import type { TableDefinition } from '../tables/index.ts';
import { weighingTable } from '../weight/index.ts';
import { authorTable, conflictTable } from './serverTables.ts';

/** Increment in each release that adds a table or field: updated phones then pull from the start. */
export const SCHEMA_VERSION = 1;

export const SYNCED_TABLES: readonly TableDefinition[] = [
  authorTable,
  conflictTable,
  breedTable,
  lotTable,
  paddockTable,
  animalTable,
  movementTable,
  weighingTable,
  ...WEIGHING_SESSION_TABLES,
  ...READING_TABLES,
  ...FINANCE_TABLES,
  ...HEALTH_TABLES,
  breedingEventTable,
  ...MILK_TABLES,
];

const TABLES_BY_NAME = new Map(SYNCED_TABLES.map((table) => [table.name, table]));

export function findTable(tableName: string): TableDefinition | undefined {
  return TABLES_BY_NAME.get(tableName);
}

export function listReadableTableNames(permissions: Permissions): string[] {
  return SYNCED_TABLES.filter((table) => table.canRead(permissions)).map((table) => table.name);
}
