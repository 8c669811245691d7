import type { TableDefinition } from '../tables/index.ts';

export const FINANCE_TABLES: readonly TableDefinition[] = [];
